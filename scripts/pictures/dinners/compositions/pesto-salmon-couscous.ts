import {
  CENTER,
  createCenteredRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawLemonWedge } from "../foods/citrus";
import { drawCouscousHeap, scatterCouscous } from "../foods/couscous";
import { drawPea } from "../foods/peas";
import { drawPestoSpread } from "../foods/poured-sauces";
import { drawSalmonFillet, SALMON_STYLES } from "../foods/salmon";
import { drawCherryTomato } from "../foods/tomatoes";
import { drawPlate } from "../vessels/plate";

function drawDinner(random: Random): string {
  const couscous = stackLayers(
    drawCouscousHeap(random, { ...CENTER, radius: 318 }),
    scatterParts(random, drawPea, {
      region: createCenteredRegion(300),
      count: 80,
      minDistance: 32,
    }),
    scatterCouscous(random, { region: createCenteredRegion(290), count: 60 }),
  );
  const tomatoes = drawParts(random, drawCherryTomato, [
    { x: 250, y: 330, scale: 1.2 },
    { x: 312, y: 268, scale: 1.1 },
    { x: 448, y: 204, scale: 1.15 },
    { x: 690, y: 490, scale: 1.15 },
    { x: 424, y: 686, scale: 1.2 },
  ]);
  const salmon = stackLayers(
    drawSalmonFillet(random, { x: 446, y: 440, angle: -32, scale: 1.3 }, SALMON_STYLES.steamed),
    drawPestoSpread(random, [
      { x: 370, y: 482, radiusX: 60, radiusY: 50 },
      { x: 448, y: 436, radiusX: 76, radiusY: 64 },
      { x: 526, y: 384, radiusX: 62, radiusY: 52 },
    ]),
  );
  const lemon = drawParts(random, drawLemonWedge, [
    { x: 650, y: 606, angle: -56, scale: 1.3 },
    { x: 572, y: 668, angle: -22, scale: 1.3 },
  ]);
  return drawPlate(random, stackLayers(couscous, tomatoes, salmon, lemon), {
    glazeColor: "#bcd8e8",
    rimColor: "#6c9cbe",
  });
}

export default { seed: 6, draw: drawDinner } satisfies Composition;
