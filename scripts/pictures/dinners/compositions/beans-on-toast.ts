import {
  createDiscRegion,
  drawParts,
  repeatMarkup,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawBakedBeanHeap } from "../foods/beans-in-sauce";
import { drawToastSlice } from "../foods/bread";
import { scatterChilliFlakes } from "../foods/chilli-flakes";
import { drawMeltedCheddar, scatterGratedCheese } from "../foods/melted-cheese";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawRimStripes } from "../vessels/glaze-patterns";
import { drawPlate } from "../vessels/plate";

const STRIPE_COLOR = "#5b93c8";
const HEAP_CENTER = { x: 446, y: 510 };

function drawDinner(random: Random): string {
  const toast = drawParts(random, drawToastSlice, [
    { x: 336, y: 388, angle: -24, scale: 1.26 },
    { x: 548, y: 448, angle: 17, scale: 1.3 },
  ]);
  const beans = drawBakedBeanHeap(random, { x: 432, y: 536, radiusX: 222, radiusY: 190 });
  const cheese = stackLayers(
    drawMeltedCheddar(random, { ...HEAP_CENTER, radiusX: 76, radiusY: 60 }),
    repeatMarkup(3, (index) =>
      scatterGratedCheese(random, {
        region: createDiscRegion({ ...HEAP_CENTER, radius: 112 - index * 24 }),
        count: 15,
        minDistance: 20,
      }),
    ),
  );
  const region = createDiscRegion({ ...HEAP_CENTER, radius: 160 });
  const seasoning =
    scatterChilliFlakes(random, { region, count: 26 }) +
    scatterBlackPepper(random, { region, count: 110 });
  return drawPlate(
    random,
    stackLayers(drawRimStripes(STRIPE_COLOR), toast, beans, cheese, seasoning),
    { rimColor: STRIPE_COLOR },
  );
}

export default { seed: 4, draw: drawDinner } satisfies Composition;
