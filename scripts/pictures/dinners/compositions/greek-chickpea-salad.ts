import {
  applyBlur,
  CENTER,
  createDiscRegion,
  drawCircle,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Point,
  type Random,
  type Region,
} from "../core";
import { drawCucumberSlice } from "../foods/cucumber";
import { scatterDriedOregano } from "../foods/dry-spices";
import { drawFetaChunk, scatterFetaCrumbs } from "../foods/feta";
import { drawFlatbreadWedge } from "../foods/flatbread-wedge";
import { drawOlive } from "../foods/olives";
import { scatterChickpeas } from "../foods/pulses";
import { drawCutCherryTomato, drawRedOnionSliver } from "../foods/salad-vegetables";
import { drawCherryTomato } from "../foods/tomatoes";
import { drawBowl } from "../vessels/bowl";
import { drawMeanderBorder } from "../vessels/glaze-patterns";
import { VESSEL_COLORS } from "../vessels/surfaces";

function getRegion(radius: number): Region {
  return createDiscRegion({ ...CENTER, radius });
}

function drawDinner(random: Random): string {
  const base = stackLayers(
    applyBlur(8, drawCircle({ ...CENTER, radius: 300 }, "#8a5a14")),
    scatterChickpeas(random, { region: getRegion(306), count: 170, minDistance: 36 }),
    scatterChickpeas(random, { region: getRegion(296), count: 110, minDistance: 38 }),
    drawParts(random, drawFlatbreadWedge, [
      { x: 600, y: 232, angle: 24, scale: 0.92 },
      { x: 676, y: 322, angle: 58, scale: 0.92 },
    ]),
    scatterParts(random, drawCucumberSlice, {
      region: getRegion(266),
      count: 17,
      minDistance: 112,
    }),
    scatterParts(random, (_, point) => drawCherryTomato(random, { ...point, scale: 1.3 }), {
      region: getRegion(276),
      count: 8,
      minDistance: 160,
    }),
    scatterChickpeas(random, { region: getRegion(280), count: 50, minDistance: 38 }),
  );
  const occupiedPoints: Point[] = [];
  const top = stackLayers(
    scatterParts(random, drawCutCherryTomato, {
      region: getRegion(266),
      count: 10,
      minDistance: 140,
      occupiedPoints,
    }),
    scatterParts(random, drawRedOnionSliver, {
      region: getRegion(260),
      count: 10,
      minDistance: 100,
    }),
    scatterParts(random, drawFetaChunk, {
      region: getRegion(245),
      count: 11,
      minDistance: 84,
      occupiedPoints,
    }),
    scatterParts(random, drawOlive, {
      region: getRegion(276),
      count: 9,
      minDistance: 72,
      occupiedPoints,
    }),
    scatterFetaCrumbs(random, { region: getRegion(240), count: 16, minDistance: 36 }),
    scatterDriedOregano(random, { region: getRegion(270), count: 70 }),
  );
  return drawBowl(random, stackLayers(drawMeanderBorder("#2a5cb0"), base, top), {
    glazeColor: VESSEL_COLORS.white,
    rimColor: "#2a5cb0",
  });
}

export default { seed: 9, draw: drawDinner } satisfies Composition;
