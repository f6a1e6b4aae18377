import {
  applyMaterial,
  createDiscRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawBroccoliFloret } from "../foods/broccoli";
import { drawLimeWedge } from "../foods/citrus";
import { DICE_MATERIAL } from "../foods/dice";
import { drawRiceMound } from "../foods/rice-mound";
import { drawSalmonFillet, SALMON_STYLES } from "../foods/salmon";
import { drawSpringOnionRing } from "../foods/spring-onions";
import { drawPlate } from "../vessels/plate";

function drawDinner(random: Random): string {
  const rice = drawRiceMound(random, { x: 396, y: 398, radius: 272 });
  const broccoli = drawParts(random, drawBroccoliFloret, [
    { x: 684, y: 320, angle: 40, scale: 1.25 },
    { x: 716, y: 452, angle: 100, scale: 1.3 },
    { x: 420, y: 714, angle: 170, scale: 1.2 },
    { x: 548, y: 690, angle: 140, scale: 1.3 },
    { x: 664, y: 592, angle: 120, scale: 1.35 },
    { x: 600, y: 496, angle: 20, scale: 1.15 },
    { x: 530, y: 594, angle: 250, scale: 1.1 },
  ]);
  const salmon = drawSalmonFillet(
    random,
    { x: 410, y: 412, angle: -52, scale: 1.26 },
    SALMON_STYLES.glazed,
  );
  const springOnions = scatterParts(random, drawSpringOnionRing, {
    region: createDiscRegion({ x: 392, y: 402, radius: 220 }, 0.8),
    count: 15,
    minDistance: 42,
  });
  const lime = drawLimeWedge(random, { x: 258, y: 668, angle: 36, scale: 1.3 });
  return drawPlate(
    random,
    stackLayers(rice, broccoli, salmon, applyMaterial(DICE_MATERIAL, springOnions), lime),
    { glazeColor: "#3a424c", rimColor: "#66707c" },
  );
}

export default { seed: 9, draw: drawDinner } satisfies Composition;
