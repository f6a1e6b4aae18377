import {
  createDiscRegion,
  createEllipseRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawMash, drawMeltingButter } from "../foods/mash";
import { drawPea } from "../foods/peas";
import { drawGravy } from "../foods/poured-sauces";
import { drawSausage } from "../foods/sausages";
import { drawPlate } from "../vessels/plate";

function drawPeas(random: Random): string {
  return stackLayers(
    scatterParts(random, drawPea, {
      region: createEllipseRegion({ x: 668, y: 440, radiusX: 112, radiusY: 176 }),
      count: 130,
      minDistance: 20,
    }),
    scatterParts(random, drawPea, {
      region: createDiscRegion({ x: 688, y: 440, radius: 84 }),
      count: 30,
      minDistance: 25,
    }),
  );
}

function drawDinner(random: Random): string {
  const gravyPool = drawGravy(random, {
    x: 424,
    y: 540,
    radiusX: 276,
    radiusY: 232,
    jitter: 0.06,
    vertexCount: 12,
  });
  const mash = stackLayers(
    drawMash(random, { x: 384, y: 366, radius: 244 }),
    drawMeltingButter(random, { x: 372, y: 262, angle: -20 }),
  );
  const sausages = drawParts(random, drawSausage, [
    { x: 286, y: 528, angle: -74, scale: 1.14 },
    { x: 398, y: 526, angle: -64, scale: 1.18 },
    { x: 510, y: 546, angle: -58, scale: 1.14 },
  ]);
  return drawPlate(random, stackLayers(gravyPool, drawPeas(random), mash, sausages));
}

export default { seed: 4, draw: drawDinner } satisfies Composition;
