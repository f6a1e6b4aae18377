import {
  applyBlur,
  CENTER,
  createCenteredRegion,
  drawCircle,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Point,
  type Random,
} from "../core";
import { drawCucumberChunk } from "../foods/cucumber";
import { drawCutCherryTomato } from "../foods/cut-tomatoes";
import { drawFetaChunk, scatterFetaCrumbs } from "../foods/feta";
import { drawFlatbreadWedge } from "../foods/flatbread-wedge";
import { drawOlive } from "../foods/olives";
import { drawRedOnionSliver } from "../foods/onions";
import { scatterChickpeas } from "../foods/pulses";
import { scatterDriedOregano } from "../foods/seasoning";
import { drawBowl } from "../vessels/bowl";
import { drawMeanderBorder } from "../vessels/glaze-patterns";
import { VESSEL_COLORS } from "../vessels/surfaces";

function drawDinner(random: Random): string {
  const base = stackLayers(
    applyBlur(8, drawCircle({ ...CENTER, radius: 300 }, "#8a5a14")),
    scatterChickpeas(random, { region: createCenteredRegion(306), count: 170, minDistance: 36 }),
    scatterChickpeas(random, { region: createCenteredRegion(296), count: 110, minDistance: 38 }),
    drawParts(random, drawFlatbreadWedge, [
      { x: 600, y: 232, angle: 24, scale: 0.92 },
      { x: 676, y: 322, angle: 58, scale: 0.92 },
    ]),
    scatterParts(random, drawCucumberChunk, {
      region: createCenteredRegion(266),
      count: 24,
      minDistance: 92,
    }),
    scatterChickpeas(random, { region: createCenteredRegion(280), count: 30, minDistance: 38 }),
  );
  const occupiedPoints: Point[] = [];
  const top = stackLayers(
    scatterParts(random, drawCutCherryTomato, {
      region: createCenteredRegion(266),
      count: 10,
      minDistance: 140,
      occupiedPoints,
    }),
    scatterParts(random, drawRedOnionSliver, {
      region: createCenteredRegion(260),
      count: 10,
      minDistance: 100,
    }),
    scatterParts(random, drawFetaChunk, {
      region: createCenteredRegion(245),
      count: 11,
      minDistance: 84,
      occupiedPoints,
    }),
    scatterParts(random, drawOlive, {
      region: createCenteredRegion(276),
      count: 9,
      minDistance: 72,
      occupiedPoints,
    }),
    scatterFetaCrumbs(random, { region: createCenteredRegion(240), count: 16, minDistance: 36 }),
    scatterDriedOregano(random, { region: createCenteredRegion(270), count: 70 }),
  );
  return drawBowl(random, stackLayers(drawMeanderBorder("#2a5cb0"), base, top), {
    glazeColor: VESSEL_COLORS.white,
    rimColor: "#2a5cb0",
  });
}

export default { seed: 9, draw: drawDinner } satisfies Composition;
