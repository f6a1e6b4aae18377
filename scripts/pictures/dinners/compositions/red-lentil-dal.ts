import {
  applyBlur,
  CENTER,
  createCenteredRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawLemonWedge } from "../foods/citrus";
import { drawCorianderLeaf } from "../foods/coriander";
import { drawFlatbreadWedge } from "../foods/flatbread-wedge";
import { scatterChoppedHerbs } from "../foods/herbs";
import { scatterLentils } from "../foods/lentils";
import { scatterSpicePowder } from "../foods/seasoning";
import { drawSauceOverlay, drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { drawWiltedSpinach } from "../foods/spinach";
import { drawCopperBowl } from "../vessels/copper-bowl";

function drawDinner(random: Random): string {
  const dal = stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 332 }, SAUCE_STYLES.dal),
    scatterLentils(random, { region: createCenteredRegion(320), count: 560, minDistance: 15 }),
    drawSauceOverlay({ ...CENTER, radius: 324 }, SAUCE_STYLES.dal),
    scatterParts(
      random,
      (_, placement) => drawWiltedSpinach(random, { ...placement, scale: 0.85 }),
      { region: createCenteredRegion(280), count: 18, minDistance: 108 },
    ),
    scatterLentils(random, { region: createCenteredRegion(300), count: 210, minDistance: 22 }),
    scatterSpicePowder(random, { region: createCenteredRegion(220), count: 180 }),
  );
  const coriander = stackLayers(
    scatterChoppedHerbs(random, { region: createCenteredRegion(250), count: 30, minDistance: 36 }),
    drawParts(random, drawCorianderLeaf, [
      { x: 478, y: 410, angle: -40, scale: 1.4 },
      { x: 420, y: 424, angle: -150, scale: 1.3 },
      { x: 458, y: 468, angle: 80, scale: 1.35 },
      { x: 600, y: 290, angle: 20 },
      { x: 380, y: 660, angle: 150 },
    ]),
  );
  const sides = stackLayers(
    drawParts(random, drawFlatbreadWedge, [
      { x: 300, y: 204, angle: -20 },
      { x: 214, y: 276, angle: -58 },
    ]),
    drawLemonWedge(random, { x: 650, y: 620, angle: -50, scale: 1.3 }),
  );
  return drawCopperBowl(stackLayers(applyBlur(0.65, dal), coriander, sides));
}

export default { seed: 11, draw: drawDinner } satisfies Composition;
