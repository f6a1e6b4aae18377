import {
  CENTER,
  createCenteredRegion,
  drawParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { scatterChilliFlakes } from "../foods/chilli-flakes";
import { drawLemonWedge } from "../foods/citrus";
import { drawCorianderLeaf } from "../foods/coriander";
import { drawCourgetteSlice } from "../foods/courgette";
import { drawCouscousHeap } from "../foods/couscous";
import { drawCutCherryTomato } from "../foods/cut-tomatoes";
import { drawHalloumiSlice } from "../foods/halloumi";
import { scatterChoppedHerbs } from "../foods/herbs";
import { drawPlate } from "../vessels/plate";
import { VESSEL_COLORS } from "../vessels/surfaces";

function drawDinner(random: Random): string {
  const couscous = stackLayers(
    drawCouscousHeap(random, { ...CENTER, radius: 322 }),
    scatterChoppedHerbs(random, { region: createCenteredRegion(300), count: 40, minDistance: 28 }),
  );
  const courgettes = drawParts(random, drawCourgetteSlice, [
    { x: 300, y: 240 },
    { x: 358, y: 206, angle: 40 },
    { x: 520, y: 190, angle: 90 },
    { x: 704, y: 440, angle: 10 },
    { x: 680, y: 506, angle: 70 },
    { x: 520, y: 690, angle: 30 },
    { x: 450, y: 700, angle: 120 },
    { x: 192, y: 400, angle: 200 },
    { x: 280, y: 650, angle: 60 },
  ]);
  const tomatoes = drawParts(random, drawCutCherryTomato, [
    { x: 236, y: 312, angle: 165, scale: 0.85 },
    { x: 440, y: 214, angle: 23, scale: 0.85 },
    { x: 714, y: 350, angle: 165, scale: 0.85 },
    { x: 366, y: 680, angle: 165, scale: 0.85 },
    { x: 180, y: 530, angle: 115, scale: 0.85 },
    { x: 574, y: 570, angle: 23, scale: 0.85 },
  ]);
  const halloumi = drawParts(random, drawHalloumiSlice, [
    { x: 606, y: 366, angle: 86, scale: 1.12 },
    { x: 494, y: 396, angle: 72, scale: 1.16 },
    { x: 392, y: 454, angle: 58, scale: 1.16 },
    { x: 308, y: 538, angle: 44, scale: 1.12 },
  ]);
  const garnish = stackLayers(
    scatterChilliFlakes(random, { region: createCenteredRegion(190), count: 50 }),
    drawParts(random, drawCorianderLeaf, [
      { x: 350, y: 310, angle: -120, scale: 1.15 },
      { x: 610, y: 216, angle: -30 },
      { x: 486, y: 606, angle: 70, scale: 1.15 },
      { x: 636, y: 520, angle: 10 },
      { x: 226, y: 594, angle: 150 },
    ]),
    drawLemonWedge(random, { x: 648, y: 640, angle: -48, scale: 1.3 }),
  );
  return drawPlate(random, stackLayers(couscous, courgettes, tomatoes, halloumi, garnish), {
    glazeColor: VESSEL_COLORS.terracotta,
    rimColor: "#8e3c1e",
  });
}

export default { seed: 14, draw: drawDinner } satisfies Composition;
