import {
  CENTER,
  createEllipseRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Point,
  type Random,
} from "../core";
import { drawHamPiece } from "../foods/ham";
import { drawBasilLeaf } from "../foods/herbs";
import { scatterMeltedMozzarella } from "../foods/melted-cheese";
import { drawMushroomSlice } from "../foods/mushrooms";
import { drawOliveRing } from "../foods/olives";
import { drawFlatbreadPizza, type PizzaSlice } from "../foods/pizza";
import { scatterDriedOregano } from "../foods/seasoning";
import { drawTomatoSauce } from "../foods/tomatoes";
import { drawBakingSheet } from "../vessels/baking-sheet";

const PIZZA_CENTER = { x: CENTER.x - 8, y: CENTER.y - 4 };
const SLICES: PizzaSlice[] = [
  { startAngle: 62, endAngle: 130, offset: 3 },
  { startAngle: 130, endAngle: 186, offset: 3 },
  { startAngle: 186, endAngle: 242, offset: 3 },
  { startAngle: 242, endAngle: 310, offset: 3 },
  { startAngle: 310, endAngle: 366, offset: 3 },
  { startAngle: 6, endAngle: 62, offset: 38 },
];

function drawDinner(random: Random): string {
  const region = createEllipseRegion({ ...PIZZA_CENTER, radiusX: 250, radiusY: 186 });
  const occupiedPoints: Point[] = [];
  const toppings = stackLayers(
    drawTomatoSauce(random, {
      ...PIZZA_CENTER,
      radiusX: 294,
      radiusY: 230,
      jitter: 0.025,
      vertexCount: 16,
    }),
    scatterMeltedMozzarella(random, { region, count: 20, minDistance: 84 }),
    scatterParts(random, (_, placement) => drawHamPiece(random, { ...placement, scale: 0.9 }), {
      region,
      count: 9,
      minDistance: 138,
      occupiedPoints,
    }),
    scatterParts(
      random,
      (_, placement) => drawMushroomSlice(random, { ...placement, scale: 0.82 }),
      { region, count: 10, minDistance: 78, occupiedPoints },
    ),
    scatterParts(random, drawOliveRing, { region, count: 10, minDistance: 52, occupiedPoints }),
    scatterDriedOregano(random, { region, count: 90 }),
  );
  const basil = drawParts(random, drawBasilLeaf, [
    { x: 420, y: 410, angle: -50, scale: 0.72 },
    { x: 416, y: 410, angle: -160, scale: 0.6 },
    { x: 260, y: 490, angle: 120, scale: 0.58 },
    { x: 590, y: 340, angle: 10, scale: 0.56 },
    { x: 560, y: 550, angle: 30, scale: 0.56 },
  ]);
  const pizza = drawFlatbreadPizza(
    random,
    { ...PIZZA_CENTER, radiusX: 336, radiusY: 272 },
    toppings,
    SLICES,
  );
  return drawBakingSheet(pizza + basil, { angle: -6, parchmentColor: "#f6ecda" });
}

export default { seed: 6, draw: drawDinner } satisfies Composition;
