import {
  applyBlur,
  applyMaterial,
  buildBlob,
  drawCircle,
  drawPath,
  repeatMarkup,
  scatterParts,
  stackLayers,
  type Composition,
  type Point,
  type Random,
} from "../core";
import { CARROT_COLORS, DICE_MATERIAL, scatterDice } from "../foods/dice";
import { drawMoundShading } from "../foods/mound";
import { drawPea } from "../foods/peas";
import { drawChilliRing } from "../foods/peppers";
import { FRIED_RICE_STYLES, scatterRice } from "../foods/rice";
import { drawEggCurd } from "../foods/scrambled-egg";
import { drawSpringOnionRing } from "../foods/spring-onions";
import { createPanRegion, drawFryingPan, PAN_CENTER } from "../vessels/frying-pan";

function drawRiceHeap(random: Random): string {
  const { bottom, middle, top } = FRIED_RICE_STYLES;
  const shadow = { x: PAN_CENTER.x + 3, y: PAN_CENTER.y + 5, radius: 318 };
  const base = buildBlob(random, { ...PAN_CENTER, radiusX: 306, jitter: 0.02, vertexCount: 16 });
  return stackLayers(
    applyBlur(8, drawCircle(shadow, "#000000", { opacity: 0.5 })),
    applyBlur(4, drawPath(base, "#d49c48")),
    scatterRice(random, bottom, { region: createPanRegion(322), count: 1700, minDistance: 9.5 }),
    scatterRice(random, middle, { region: createPanRegion(312), count: 1500, minDistance: 10 }),
    scatterParts(random, drawPea, { region: createPanRegion(290), count: 26, minDistance: 60 }),
    scatterRice(random, top, { region: createPanRegion(300), count: 1000, minDistance: 12 }),
  );
}

function drawToppings(random: Random): string {
  const { top } = FRIED_RICE_STYLES;
  const occupiedPoints: Point[] = [];
  return stackLayers(
    scatterDice(random, CARROT_COLORS, {
      region: createPanRegion(290),
      count: 38,
      minDistance: 56,
    }),
    scatterParts(random, drawEggCurd, {
      region: createPanRegion(258),
      count: 19,
      minDistance: 96,
      occupiedPoints,
    }),
    scatterRice(random, top, { region: createPanRegion(290), count: 170, minDistance: 24 }),
    scatterParts(random, drawPea, {
      region: createPanRegion(288),
      count: 50,
      minDistance: 34,
      occupiedPoints,
    }),
    scatterRice(random, top, { region: createPanRegion(330), count: 40, minDistance: 30 }),
  );
}

function drawGarnish(random: Random): string {
  const springOnionScatter = { region: createPanRegion(240, 0.8), count: 12, minDistance: 40 };
  const chilliScatter = { region: createPanRegion(210, 0.6), count: 6, minDistance: 100 };
  return stackLayers(
    repeatMarkup(2, () =>
      applyMaterial(DICE_MATERIAL, scatterParts(random, drawSpringOnionRing, springOnionScatter)),
    ),
    applyMaterial(DICE_MATERIAL, scatterParts(random, drawChilliRing, chilliScatter)),
  );
}

function drawDinner(random: Random): string {
  return drawFryingPan(
    stackLayers(
      drawRiceHeap(random),
      drawToppings(random),
      drawMoundShading({ ...PAN_CENTER, radius: 322 }, 0.7),
      drawGarnish(random),
    ),
  );
}

export default { seed: 8, draw: drawDinner } satisfies Composition;
