import {
  CENTER,
  createCenteredRegion,
  createDiscRegion,
  drawParts,
  stackLayers,
  transformAround,
  type Composition,
  type Random,
} from "../core";
import { drawCheeseShaving, scatterCheeseCrumbs } from "../foods/hard-cheese";
import { drawBasilLeaf } from "../foods/herbs";
import { drawMoundShading } from "../foods/mound";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawSpaghettiNest, TOMATO_STRAND_STYLE } from "../foods/spaghetti";
import { drawCherryTomato, drawTomatoSauce, scatterTomatoPulp } from "../foods/tomatoes";
import { drawBowl } from "../vessels/bowl";

function drawDinner(random: Random): string {
  const wholeRegion = createCenteredRegion(290);
  const pasta = stackLayers(
    drawTomatoSauce(random, { ...CENTER, radiusX: 282, jitter: 0.05, vertexCount: 14 }, "#c8300f"),
    drawSpaghettiNest(random, CENTER, TOMATO_STRAND_STYLE),
    drawMoundShading({ ...CENTER, radius: 312 }, 0.45),
  );
  const sauce = stackLayers(
    drawTomatoSauce(random, {
      ...CENTER,
      radiusX: 142,
      radiusY: 134,
      jitter: 0.17,
      vertexCount: 13,
    }),
    scatterTomatoPulp(random, {
      region: createCenteredRegion(275, 0.8),
      count: 52,
      minDistance: 30,
    }),
  );
  const tomatoes = drawParts(random, drawCherryTomato, [
    { x: 290, y: 350, scale: 1.18 },
    { x: 598, y: 318, scale: 1.1 },
    { x: 632, y: 520, scale: 1.2 },
    { x: 400, y: 640, scale: 1.14 },
    { x: 262, y: 520, scale: 1.04 },
    { x: 455, y: 232 },
    { x: 560, y: 596, scale: 0.96 },
  ]);
  const cheese = stackLayers(
    scatterCheeseCrumbs(random, {
      region: createDiscRegion({ x: 440, y: 454, radius: 120 }, 1.15),
      count: 420,
    }),
    scatterCheeseCrumbs(random, { region: wholeRegion, count: 110 }),
    drawParts(random, drawCheeseShaving, [
      { x: 392, y: 470, angle: -30 },
      { x: 430, y: 508, angle: 25 },
      { x: 372, y: 432, angle: 70 },
      { x: 545, y: 470, angle: -60 },
      { x: 520, y: 318, angle: 20 },
    ]),
  );
  const blackPepper = scatterBlackPepper(random, { region: wholeRegion, count: 170 });
  const basil = drawParts(random, drawBasilLeaf, [
    { x: 470, y: 418, angle: -48, scale: 1.14 },
    { x: 464, y: 416, angle: -152 },
    { x: 470, y: 422, angle: 42, scale: 0.92 },
    { x: 466, y: 416, angle: -100, scale: 0.55 },
    { x: 466, y: 420, angle: 120, scale: 0.5 },
    { x: 300, y: 590, angle: 150, scale: 0.62 },
    { x: 650, y: 400, angle: -20, scale: 0.58 },
    { x: 350, y: 268, angle: -130, scale: 0.54 },
  ]);
  return drawBowl(
    random,
    transformAround({ ...CENTER, scale: 1.08 }, pasta, sauce, tomatoes, cheese, blackPepper, basil),
  );
}

export default { seed: 5, draw: drawDinner } satisfies Composition;
