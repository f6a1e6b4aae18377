import {
  applyBlur,
  CENTER,
  createEllipseRegion,
  defineRadialGradient,
  drawCircle,
  scatterParts,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
  type Region,
} from "../core";
import { drawCheeseSauce, drawMacaroniElbow } from "../foods/macaroni";
import { drawPea } from "../foods/peas";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawOvalDish, OVAL_FOOD_AREA } from "../vessels/oval-dish";

const PAPRIKA_HAZE_FILL = defineRadialGradient([
  [0, "#e0560e", 0.3],
  [1, "#e0560e", 0],
]);

function createInsetRegion(inset: number, concentration?: number): Region {
  const { radiusX, radiusY } = OVAL_FOOD_AREA;
  return createEllipseRegion(
    { ...CENTER, radiusX: radiusX - inset, radiusY: radiusY - inset },
    concentration,
  );
}

function drawPaprikaPinch(random: Random, { x, y }: Placement): string {
  const grains = scatterParts(
    random,
    (_, point) =>
      drawCircle({ ...point, radius: random.range(0.6, 1.9) }, "#c4380c", { opacity: 0.8 }),
    {
      region: createEllipseRegion({ x, y, radiusX: 80, radiusY: 60 }, 0.9),
      count: 110,
    },
  );
  return drawCircle({ x, y, radius: 70 }, PAPRIKA_HAZE_FILL) + applyBlur(0.3, grains);
}

function drawDinner(random: Random): string {
  const drawSaucePool = (_: Random, { x, y }: Placement): string =>
    drawCheeseSauce(random, { x, y, radiusX: 62, radiusY: 46, jitter: 0.3 });
  return drawOvalDish(
    stackLayers(
      drawCheeseSauce(random, { ...OVAL_FOOD_AREA, jitter: 0.01, vertexCount: 20 }),
      scatterParts(random, drawMacaroniElbow, {
        region: createInsetRegion(38, 0.3),
        count: 130,
        minDistance: 42,
      }),
      scatterParts(random, drawSaucePool, {
        region: createInsetRegion(80),
        count: 7,
        minDistance: 150,
      }),
      scatterParts(random, drawPea, { region: createInsetRegion(30), count: 24, minDistance: 70 }),
      scatterParts(random, drawMacaroniElbow, {
        region: createInsetRegion(60),
        count: 60,
        minDistance: 60,
      }),
      scatterParts(random, drawPaprikaPinch, {
        region: createInsetRegion(150),
        count: 4,
        minDistance: 130,
      }),
      scatterParts(random, drawPea, { region: createInsetRegion(50), count: 14, minDistance: 100 }),
      scatterBlackPepper(random, { region: createInsetRegion(50), count: 170 }),
    ),
  );
}

export default { seed: 6, draw: drawDinner } satisfies Composition;
