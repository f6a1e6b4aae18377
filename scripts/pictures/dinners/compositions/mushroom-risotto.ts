import {
  applyBlur,
  applyMaterial,
  buildBlob,
  CENTER,
  createCenteredRegion,
  defineMaterial,
  drawEllipse,
  drawParts,
  drawPath,
  placePart,
  scatterParts,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawCheeseShaving, scatterCheeseCrumbs } from "../foods/hard-cheese";
import { scatterChoppedHerbs } from "../foods/herbs";
import { drawMoundShading } from "../foods/mound";
import { drawMushroomSlice } from "../foods/mushrooms";
import { RICE_MATERIAL_OPTIONS } from "../foods/rice";
import { drawPartRing } from "../foods/ring";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawPlate } from "../vessels/plate";
import { VESSEL_COLORS } from "../vessels/surfaces";

const CREAM_MATERIAL = defineMaterial({
  ...RICE_MATERIAL_OPTIONS,
  warp: 14,
  warpFrequency: 0.03,
  bevel: 7,
  height: 14,
  bump: 0.3,
  elevation: 7,
  shadowColor: "#3c3408",
  margin: 10,
});
const GRAIN_MATERIAL = defineMaterial({
  ...RICE_MATERIAL_OPTIONS,
  bevel: 3.6,
  height: 9,
  relief: 0.1,
  gloss: 0.8,
  elevation: 3.5,
  shadowOpacity: 0.36,
  stains: [{ color: "#ecc470", frequency: 0.012, threshold: 0.48, gain: 4, opacity: 0.55 }],
});
const GRAIN_COLORS = ["#fff4d0", "#feecb8", "#fffae4"];

function drawGrain(random: Random, placement: Placement): string {
  const grain = { x: 0, y: 0, radiusX: random.range(13, 16), radiusY: 7.6 };
  return placePart(placement, drawEllipse(grain, random.pick(GRAIN_COLORS)));
}

function drawDinner(random: Random): string {
  const drawRiceLayer = (radius: number, count: number, minDistance: number): string =>
    applyMaterial(
      GRAIN_MATERIAL,
      scatterParts(random, drawGrain, { region: createCenteredRegion(radius), count, minDistance }),
    );
  const cream = buildBlob(random, { ...CENTER, radiusX: 316, jitter: 0.035, vertexCount: 18 });
  const contents = stackLayers(
    applyMaterial(CREAM_MATERIAL, drawPath(cream, "#fae6ac")),
    applyBlur(0.7, drawRiceLayer(298, 440, 21)),
    drawRiceLayer(280, 150, 30),
    drawPartRing(random, drawMushroomSlice, { ...CENTER, radius: 232, count: 7, angleJitter: 180 }),
    drawMoundShading({ ...CENTER, radius: 312 }, 0.22),
    drawParts(random, drawMushroomSlice, [
      { x: 352, y: 392, angle: -60, scale: 1.15 },
      { x: 440, y: 318, angle: 15, scale: 1.1 },
      { x: 560, y: 372, angle: 110, scale: 1.05 },
      { x: 548, y: 498, angle: 50, scale: 1.2 },
      { x: 372, y: 520, angle: -150, scale: 1.1 },
      { x: 462, y: 560, angle: 130, scale: 0.95 },
      { x: 490, y: 400, angle: 35, scale: 1.15 },
      { x: 428, y: 450, angle: -25, scale: 1.3 },
    ]),
    drawParts(random, drawCheeseShaving, [
      { x: 500, y: 480, angle: -40, scale: 1.25 },
      { x: 388, y: 345, angle: 30, scale: 1.15 },
      { x: 320, y: 470, angle: 80, scale: 1.05 },
    ]),
    scatterCheeseCrumbs(random, { region: createCenteredRegion(190, 0.7), count: 90 }),
    scatterChoppedHerbs(random, {
      region: createCenteredRegion(280, 0.65),
      count: 64,
      minDistance: 22,
    }),
    scatterBlackPepper(random, { region: createCenteredRegion(290), count: 140 }),
  );
  return drawPlate(random, contents, { glazeColor: VESSEL_COLORS.sage, rimColor: "#5f7f62" });
}

export default { seed: 9, draw: drawDinner } satisfies Composition;
