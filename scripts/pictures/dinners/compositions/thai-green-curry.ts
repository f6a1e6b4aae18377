import {
  applyMaterial,
  CENTER,
  createCenteredRegion,
  createDiscRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawOilDroplet } from "../foods/broth";
import { drawChickenPiece } from "../foods/chicken-pieces";
import { drawLimeWedge } from "../foods/citrus";
import { DICE_MATERIAL } from "../foods/dice";
import { drawGreenBean } from "../foods/green-beans";
import { drawBasilLeaf, scatterChoppedHerbs } from "../foods/herbs";
import { drawChilliRing, drawPepperStrip } from "../foods/peppers";
import { drawRiceMound } from "../foods/rice-mound";
import { drawSauceOverlay, drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { drawNoodleBowl } from "../vessels/noodle-bowl";
import { VESSEL_COLORS } from "../vessels/surfaces";

const RICE_AREA = { x: 312, y: 338, radius: 176 };

function drawChickenInCurry(random: Random, placement: Placement): string {
  return drawChickenPiece(random, { ...placement, scale: 1.15, finish: "greenCurry" });
}

function drawRedPepperStrip(random: Random, placement: Placement): string {
  return drawPepperStrip(random, { ...placement, scale: 0.8, color: "red" });
}

function drawCurry(random: Random): string {
  const region = createCenteredRegion(276);
  const submergedLayer = stackLayers(
    scatterParts(random, drawGreenBean, { region, count: 22, minDistance: 84 }),
    scatterParts(random, drawChickenInCurry, { region, count: 14, minDistance: 120 }),
  );
  return stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 340 }, SAUCE_STYLES.greenCurry),
    submergedLayer,
    drawSauceOverlay({ ...CENTER, radius: 334 }, SAUCE_STYLES.greenCurry),
    scatterParts(random, drawOilDroplet, {
      region: createCenteredRegion(324),
      count: 60,
      minDistance: 26,
    }),
    scatterParts(random, drawGreenBean, { region, count: 24, minDistance: 80 }),
    drawParts(random, drawRedPepperStrip, [
      { x: 620, y: 250, angle: 40 },
      { x: 650, y: 600, angle: 130 },
      { x: 490, y: 630, angle: -70 },
      { x: 320, y: 650, angle: 240 },
      { x: 650, y: 412, angle: 10 },
    ]),
    drawParts(random, drawChickenInCurry, [
      { x: 536, y: 212, angle: 20 },
      { x: 676, y: 336, angle: 70 },
      { x: 566, y: 334, angle: -30 },
      { x: 690, y: 494, angle: 120 },
      { x: 584, y: 544, angle: 10 },
      { x: 556, y: 676, angle: -30 },
      { x: 418, y: 574, angle: 60 },
      { x: 404, y: 694, angle: 190 },
      { x: 286, y: 584, angle: 30 },
    ]),
    scatterChoppedHerbs(random, { region: createCenteredRegion(318), count: 40, minDistance: 44 }),
  );
}

function drawDinner(random: Random): string {
  const curry = drawCurry(random);
  const rice = drawRiceMound(random, RICE_AREA);
  const basil = drawParts(random, drawBasilLeaf, [
    { x: 486, y: 450, angle: -24, scale: 1.05 },
    { x: 482, y: 452, angle: 128, scale: 0.9 },
    { x: 482, y: 448, angle: -128, scale: 0.9 },
    { x: 484, y: 452, angle: 48, scale: 0.6 },
  ]);
  const chilli = scatterParts(random, drawChilliRing, {
    region: createDiscRegion({ x: 530, y: 500, radius: 190 }),
    count: 7,
    minDistance: 100,
  });
  const lime = drawLimeWedge(random, { x: 200, y: 512, angle: 52, scale: 1.25 });
  return drawNoodleBowl(
    stackLayers(curry, rice, applyMaterial(DICE_MATERIAL, chilli), basil, lime),
    {
      glazeColor: VESSEL_COLORS.cream,
      rimColor: VESSEL_COLORS.cobalt,
    },
  );
}

export default { seed: 3, draw: drawDinner } satisfies Composition;
