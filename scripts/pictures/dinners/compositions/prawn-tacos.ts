import {
  drawParts,
  getPolarPoint,
  repeatMarkup,
  resolvePlacement,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawAvocadoSlice } from "../foods/avocado";
import { drawLimeWedge } from "../foods/citrus";
import { drawCorianderLeaf } from "../foods/coriander";
import { drawTaco } from "../foods/filled-tortillas";
import { drawLettuceLeaf } from "../foods/lettuce";
import { drawMayonnaiseDrizzle } from "../foods/mayonnaise";
import { drawPrawn } from "../foods/prawns";
import { drawPlate } from "../vessels/plate";

function drawPrawnTaco(random: Random, taco: Placement): string {
  const resolve = (placement: Placement): Placement => resolvePlacement(taco, placement);
  const salad = stackLayers(
    repeatMarkup(6, (index) => {
      const angle = index * 60 + 30;
      const { x, y } = getPolarPoint({ x: 0, y: 0 }, 124, angle);
      return drawLettuceLeaf(random, resolve({ x: x * 0.4, y, angle, scale: 0.85 }));
    }),
    drawAvocadoSlice(random, resolve({ x: -54, y: -16, angle: -88, scale: 0.95 })),
    drawAvocadoSlice(random, resolve({ x: 56, y: 22, angle: 94, scale: 0.95 })),
    drawMayonnaiseDrizzle(random, { ...taco, length: 270, amplitude: 52, turnCount: 11 }),
  );
  const prawns = repeatMarkup(3, (index) =>
    drawPrawn(
      random,
      resolve({
        x: index % 2 === 0 ? -8 : 10,
        y: index * 98 - 92,
        angle: index * 130 + random.range(-40, 40),
        scale: 1.1,
      }),
    ),
  );
  const coriander = repeatMarkup(2, (index) =>
    drawCorianderLeaf(
      random,
      resolve({
        x: 36 - index * 70,
        y: index * 110 - 60,
        angle: index * 180 + random.range(-40, 40),
        scale: 0.7,
      }),
    ),
  );
  return drawTaco(random, taco, salad, prawns + coriander);
}

function drawDinner(random: Random): string {
  const tacos = drawParts(random, drawPrawnTaco, [
    { x: 436, y: 254, angle: 78, scale: 1.2 },
    { x: 284, y: 524, angle: -26, scale: 1.2 },
    { x: 604, y: 540, angle: 28, scale: 1.2 },
  ]);
  const limes = drawParts(random, drawLimeWedge, [
    { x: 716, y: 290, angle: 240, scale: 1.05 },
    { x: 450, y: 764, angle: 4, scale: 1.05 },
  ]);
  return drawPlate(random, tacos + limes, { glazeColor: "#4cbcc4", rimColor: "#1c8a9a" });
}

export default { seed: 5, draw: drawDinner } satisfies Composition;
