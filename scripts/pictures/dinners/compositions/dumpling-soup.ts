import {
  applyMaterial,
  CENTER,
  createCenteredRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawBroth, drawOilDroplet } from "../foods/broth";
import { DICE_MATERIAL } from "../foods/dice";
import { drawGyoza } from "../foods/dumplings";
import { drawMushroomSlice } from "../foods/mushrooms";
import { drawChilliRing } from "../foods/peppers";
import { drawPartRing } from "../foods/ring";
import { drawSpinachLeaf } from "../foods/spinach";
import { scatterSpringOnions } from "../foods/spring-onions";
import { drawNoodleBowl } from "../vessels/noodle-bowl";

const BROTH_AREA = { ...CENTER, radius: 340 };

function drawDinner(random: Random): string {
  const submergedLayer = stackLayers(
    drawBroth(BROTH_AREA),
    drawPartRing(random, drawSpinachLeaf, { ...CENTER, radius: 268, count: 6, angleJitter: 25 }),
    scatterParts(random, drawMushroomSlice, {
      region: createCenteredRegion(270),
      count: 6,
      minDistance: 170,
    }),
    drawBroth(BROTH_AREA, 0.6),
  );
  const surfaceLayer = stackLayers(
    scatterParts(random, drawOilDroplet, {
      region: createCenteredRegion(322, 0.3),
      count: 80,
      minDistance: 22,
    }),
    drawParts(random, drawSpinachLeaf, [
      { x: 250, y: 300, angle: -120 },
      { x: 660, y: 330, angle: -40 },
      { x: 590, y: 650, angle: 60 },
      { x: 240, y: 560, angle: 150 },
      { x: 470, y: 330, angle: -60 },
    ]),
    drawParts(random, drawGyoza, [
      { x: 390, y: 245, angle: -22, scale: 1.08 },
      { x: 600, y: 330, angle: 52 },
      { x: 620, y: 545, angle: 112, scale: 1.08 },
      { x: 405, y: 660, angle: 8, scale: 1.08 },
      { x: 248, y: 450, angle: -72 },
      { x: 440, y: 445, angle: -15, scale: 1.05 },
    ]),
    drawParts(random, drawMushroomSlice, [
      { x: 545, y: 185, angle: 30, scale: 0.9 },
      { x: 725, y: 440, angle: 80, scale: 0.85 },
      { x: 335, y: 555, angle: -30, scale: 0.9 },
      { x: 500, y: 560, angle: 40, scale: 0.85 },
    ]),
  );
  const garnish = stackLayers(
    scatterSpringOnions(random, { region: createCenteredRegion(300), count: 15, minDistance: 70 }),
    applyMaterial(
      DICE_MATERIAL,
      scatterParts(random, drawChilliRing, {
        region: createCenteredRegion(270),
        count: 7,
        minDistance: 130,
      }),
    ),
  );
  return drawNoodleBowl(stackLayers(submergedLayer, surfaceLayer, garnish), {
    glazeColor: "#a81c1c",
    rimColor: "#c22c24",
    patternColor: "#d8583c",
  });
}

export default { seed: 4, draw: drawDinner } satisfies Composition;
