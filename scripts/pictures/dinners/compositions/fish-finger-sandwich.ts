import {
  createDiscRegion,
  drawParts,
  getPolarPoint,
  repeatMarkup,
  resolvePlacement,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawBreadSlice } from "../foods/bread";
import { drawLemonWedge } from "../foods/citrus";
import { drawFishFinger } from "../foods/fish-fingers";
import { drawLettuceLeaf } from "../foods/lettuce";
import { drawMayonnaiseDrizzle } from "../foods/mayonnaise";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawPlate } from "../vessels/plate";

const OPEN_SLICE: Placement = { x: 396, y: 492, angle: -14, scale: 1.34 };
const LETTUCE_LEAF_COUNT = 10;

function drawOpenHalf(random: Random): string {
  const resolve = (placement: Placement): Placement => resolvePlacement(OPEN_SLICE, placement);
  return stackLayers(
    drawBreadSlice(random, { ...OPEN_SLICE, scale: 1.38 }),
    repeatMarkup(LETTUCE_LEAF_COUNT, (index) => {
      const angle = (index * 360) / LETTUCE_LEAF_COUNT;
      const { x, y } = getPolarPoint({ x: 0, y: -10 }, random.range(92, 106), angle);
      return drawLettuceLeaf(random, resolve({ x: x * 1.08, y, angle, scale: 0.95 }));
    }),
    repeatMarkup(4, (index) =>
      drawFishFinger(
        random,
        resolve({
          x: (index - 1.5) * 68,
          y: random.range(-20, 4),
          angle: random.range(-2.5, 2.5),
          scale: 0.9,
        }),
      ),
    ),
    drawMayonnaiseDrizzle(random, {
      ...resolve({ x: 0, y: -8, angle: 78 }),
      length: 216,
      amplitude: 60,
      turnCount: 9,
    }),
    scatterBlackPepper(random, {
      region: createDiscRegion({ ...OPEN_SLICE, radius: 150 }),
      count: 70,
    }),
  );
}

function drawDinner(random: Random): string {
  const topSlice = drawBreadSlice(random, { x: 548, y: 346, angle: 26, scale: 1.24 });
  const lemon = drawParts(random, drawLemonWedge, [
    { x: 728, y: 580, angle: -64, scale: 1.25 },
    { x: 280, y: 176, angle: 150, scale: 1.15 },
  ]);
  return drawPlate(random, stackLayers(topSlice, drawOpenHalf(random), lemon), {
    glazeColor: "#bcd8e2",
    rimColor: "#c8342a",
  });
}

export default { seed: 3, draw: drawDinner } satisfies Composition;
