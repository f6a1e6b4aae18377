import {
  applyBlur,
  CENTER,
  createDiscRegion,
  createEllipseRegion,
  drawCircle,
  drawParts,
  placePart,
  repeatMarkup,
  scatterParts,
  stackLayers,
  transformAround,
  type Composition,
  type Random,
} from "../core";
import { drawAvocadoSlice } from "../foods/avocado";
import { scatterChilliFlakes } from "../foods/chilli-flakes";
import { drawCucumberSlice } from "../foods/cucumber";
import { drawMayonnaiseDrizzle } from "../foods/mayonnaise";
import { drawRiceMound } from "../foods/rice-mound";
import { scatterSpringOnions } from "../foods/spring-onions";
import { scatterSweetcorn } from "../foods/sweetcorn";
import { drawTunaFlake } from "../foods/tuna";
import { drawBowl } from "../vessels/bowl";

const TUNA_CENTER = { x: 455, y: 445 };

function drawTuna(random: Random): string {
  return stackLayers(
    repeatMarkup(3, (index) =>
      scatterParts(random, (_, placement) => drawTunaFlake(random, { ...placement, scale: 1.25 }), {
        region: createDiscRegion({ ...TUNA_CENTER, radius: 150 - index * 38 }),
        count: 36 - index * 13,
        minDistance: 40,
      }),
    ),
    drawMayonnaiseDrizzle(random, {
      ...TUNA_CENTER,
      angle: -35,
      length: 190,
      amplitude: 105,
      turnCount: 8,
    }),
    scatterSpringOnions(random, {
      region: createDiscRegion({ ...TUNA_CENTER, radius: 120 }),
      count: 9,
      minDistance: 44,
    }),
  );
}

function drawSweetcornHeap(random: Random): string {
  const layers = repeatMarkup(4, (index) => {
    const region = createEllipseRegion({
      x: 0,
      y: 0,
      radiusX: 138 - index * 16,
      radiusY: 70 - index * 8,
    });
    return scatterSweetcorn(random, { region, count: 70 - index * 16, minDistance: 23 });
  });
  return placePart({ x: 560, y: 656, angle: -28, scale: 1.2 }, layers);
}

function drawDinner(random: Random): string {
  const contents = stackLayers(
    transformAround({ ...CENTER, scale: 1.4 }, drawRiceMound(random, { ...CENTER, radius: 242 })),
    applyBlur(
      14,
      drawCircle({ x: TUNA_CENTER.x + 8, y: TUNA_CENTER.y + 12, radius: 176 }, "#7a4418", {
        opacity: 0.55,
      }),
    ),
    drawParts(random, drawCucumberSlice, [
      { x: 470, y: 178, scale: 1.35 },
      { x: 555, y: 200, angle: 40, scale: 1.35 },
      { x: 628, y: 248, angle: 80, scale: 1.35 },
      { x: 682, y: 320, angle: 20, scale: 1.35 },
      { x: 708, y: 405, angle: 60, scale: 1.35 },
    ]),
    drawSweetcornHeap(random),
    repeatMarkup(6, (index) =>
      drawAvocadoSlice(random, {
        x: 178 + index * 30,
        y: 358 + index * 9,
        angle: -70 + index * 3,
        scale: 1.45,
      }),
    ),
    drawTuna(random),
    scatterChilliFlakes(random, {
      region: createDiscRegion({ x: 400, y: 430, radius: 210 }, 0.6),
      count: 50,
      minDistance: 12,
    }),
  );
  return drawBowl(random, contents, { glazeColor: "#566468", rimColor: "#b8a488" });
}

export default { seed: 5, draw: drawDinner } satisfies Composition;
