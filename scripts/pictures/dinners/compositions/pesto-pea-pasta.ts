import {
  CENTER,
  createCenteredRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type DrawPart,
  type Random,
} from "../core";
import { drawPestoFusillo } from "../foods/fusilli";
import { drawCheeseShaving, scatterCheeseCrumbs } from "../foods/hard-cheese";
import { drawPea } from "../foods/peas";
import { drawPesto } from "../foods/pesto";
import { drawPartRing } from "../foods/ring";
import { drawBowl } from "../vessels/bowl";
import { VESSEL_COLORS } from "../vessels/surfaces";

function drawPasta(random: Random): string {
  const createDrawFusillo =
    (depth: number): DrawPart =>
    (_, placement) =>
      drawPestoFusillo(random, { ...placement, depth, scale: 1.3 - depth * 0.15 });
  const drawLargePea: DrawPart = (_, placement) => drawPea(random, { ...placement, scale: 1.35 });
  return stackLayers(
    drawPesto(random, { ...CENTER, radiusX: 300, jitter: 0.03, vertexCount: 16 }),
    scatterParts(random, createDrawFusillo(1), {
      region: createCenteredRegion(250),
      count: 36,
      minDistance: 62,
    }),
    scatterParts(random, createDrawFusillo(0.5), {
      region: createCenteredRegion(225),
      count: 16,
      minDistance: 90,
    }),
    drawPartRing(random, createDrawFusillo(0.2), {
      ...CENTER,
      radius: 292,
      count: 13,
      angleJitter: 18,
    }),
    drawPartRing(random, drawLargePea, { ...CENTER, radius: 290, count: 9, angleJitter: 0 }),
    drawParts(random, createDrawFusillo(0), [
      { x: 330, y: 245, angle: 25 },
      { x: 505, y: 225, angle: -30 },
      { x: 635, y: 320, angle: 85 },
      { x: 665, y: 495, angle: 35 },
      { x: 555, y: 640, angle: 5 },
      { x: 385, y: 660, angle: -60 },
      { x: 245, y: 555, angle: 5 },
      { x: 225, y: 380, angle: 65 },
    ]),
    scatterParts(random, drawLargePea, {
      region: createCenteredRegion(255, 0.3),
      count: 22,
      minDistance: 50,
    }),
    drawParts(random, createDrawFusillo(0), [
      { x: 345, y: 370, angle: -55 },
      { x: 490, y: 320, angle: 15 },
      { x: 565, y: 450, angle: -70 },
      { x: 480, y: 560, angle: -20 },
      { x: 345, y: 515, angle: 50 },
    ]),
    drawParts(random, drawLargePea, [
      { x: 405, y: 345 },
      { x: 515, y: 490 },
      { x: 310, y: 445 },
      { x: 550, y: 370 },
      { x: 410, y: 540 },
    ]),
  );
}

function drawDinner(random: Random): string {
  const topping = stackLayers(
    drawPesto(random, { x: 452, y: 436, radiusX: 72, radiusY: 64, vertexCount: 11 }),
    scatterCheeseCrumbs(random, { region: createCenteredRegion(150, 1), count: 130 }),
    drawParts(random, drawCheeseShaving, [
      { x: 505, y: 392, angle: -35, scale: 1.15 },
      { x: 482, y: 378, angle: -80, scale: 1.05 },
      { x: 398, y: 480, angle: 25, scale: 1.15 },
      { x: 600, y: 570, angle: -50 },
      { x: 285, y: 300, angle: -30 },
    ]),
  );
  return drawBowl(random, drawPasta(random) + topping, {
    glazeColor: "#fcefd6",
    rimColor: VESSEL_COLORS.terracotta,
  });
}

export default { seed: 3, draw: drawDinner } satisfies Composition;
