import {
  applyMaterial,
  CENTER,
  createDiscRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
  type Region,
} from "../core";
import { drawOilDroplet } from "../foods/broth";
import { drawChickenPiece } from "../foods/chicken-pieces";
import { drawLimeWedge } from "../foods/citrus-wedges";
import { drawGreenBean } from "../foods/cooked-greens";
import { DICE_MATERIAL } from "../foods/dice";
import { drawBasilLeaf, scatterChoppedHerbs } from "../foods/herbs";
import { drawChilliRing, drawPepperStrip } from "../foods/peppers";
import { drawRiceMound } from "../foods/rice-mound";
import { drawSauceOverlay, drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { drawNoodleBowl } from "../vessels/noodle-bowl";

const CHICKEN_PLACEMENTS = [
  { x: 530, y: 192, angle: 20 },
  { x: 690, y: 330, angle: 70 },
  { x: 572, y: 316, angle: -30 },
  { x: 712, y: 490, angle: 120 },
  { x: 590, y: 544, angle: 10 },
  { x: 566, y: 690, angle: -30 },
  { x: 420, y: 590, angle: 60 },
  { x: 396, y: 716, angle: 190 },
  { x: 270, y: 596, angle: 30 },
];

function getRegion(radius: number): Region {
  return createDiscRegion({ ...CENTER, radius });
}

function drawChickenInCurry(random: Random, placement: Placement): string {
  return drawChickenPiece(random, { ...placement, scale: 1.2, finish: "greenCurry" });
}

function drawDinner(random: Random): string {
  const curry = stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 344 }, SAUCE_STYLES.greenCurry),
    scatterParts(random, drawGreenBean, { region: getRegion(286), count: 22, minDistance: 84 }),
    drawSauceOverlay({ ...CENTER, radius: 336 }, SAUCE_STYLES.greenCurry),
    scatterParts(random, drawOilDroplet, { region: getRegion(326), count: 70, minDistance: 26 }),
    scatterChoppedHerbs(random, { region: getRegion(324), count: 44, minDistance: 44 }),
    scatterParts(random, drawGreenBean, { region: getRegion(282), count: 26, minDistance: 76 }),
    drawParts(random, drawPepperStrip, [
      { x: 630, y: 236, angle: 40, scale: 0.75, color: "red" },
      { x: 664, y: 608, angle: 130, scale: 0.8, color: "red" },
      { x: 490, y: 640, angle: -70, scale: 0.75, color: "red" },
      { x: 306, y: 660, angle: 240, scale: 0.7, color: "red" },
      { x: 650, y: 412, angle: 10, scale: 0.7, color: "red" },
    ]),
    drawParts(random, drawChickenInCurry, CHICKEN_PLACEMENTS),
  );
  const rice = drawRiceMound(random, { x: 318, y: 330, radius: 168 });
  const basil = drawParts(random, drawBasilLeaf, [
    { x: 506, y: 460, angle: -24, scale: 0.95 },
    { x: 502, y: 462, angle: 128, scale: 0.8 },
    { x: 502, y: 458, angle: -128, scale: 0.75 },
    { x: 504, y: 462, angle: 48, scale: 0.5 },
  ]);
  const chilli = scatterParts(random, drawChilliRing, {
    region: createDiscRegion({ x: 550, y: 520, radius: 200 }),
    count: 7,
    minDistance: 110,
  });
  const lime = drawLimeWedge(random, { x: 190, y: 504, angle: 62, scale: 1.2 });
  return drawNoodleBowl(
    stackLayers(curry, rice, applyMaterial(DICE_MATERIAL, chilli), basil, lime),
    { glazeColor: "#2c2e32", rimColor: "#45484e", patternColor: "none" },
  );
}

export default { seed: 3, draw: drawDinner } satisfies Composition;
