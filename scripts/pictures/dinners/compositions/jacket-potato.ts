import {
  CENTER,
  createCenteredRegion,
  createEllipseRegion,
  drawPath,
  placePart,
  repeatMarkup,
  stackLayers,
  transformAround,
  type Composition,
  type Random,
} from "../core";
import { drawBakedPotato } from "../foods/baked-potato";
import { applyMeltedCheddar, CHEDDAR_COLOR, scatterGratedCheese } from "../foods/melted-cheese";
import { scatterBlackPepper } from "../foods/seasoning";
import { scatterSpringOnions } from "../foods/spring-onions";
import { drawYoghurtDollop } from "../foods/yoghurt";
import { drawPlate } from "../vessels/plate";
import { VESSEL_COLORS } from "../vessels/surfaces";

/** A pool of cheese with two runs over the skin, relative to the centre of the potato. */
const CHEESE_PATH =
  "M-176-6C-184-56-124-50-104-76C-80-108-40-78-6-96C36-118 66-76 104-76C156-76 186-30 168 10C158 44 140 62 122 84C106 104 112 138 84 142C56 146 52 118 32 130C12 144 20 184-14 190C-52 196-56 150-66 122C-76 96-110 94-134 74C-158 54-172 30-176-6Z";

function drawDinner(random: Random): string {
  const toppingRegion = createEllipseRegion({ ...CENTER, radiusX: 190, radiusY: 96 });
  const plateRegion = createCenteredRegion(320);
  const spilledGarnish = stackLayers(
    scatterGratedCheese(random, { region: plateRegion, count: 30, minDistance: 50 }),
    scatterSpringOnions(random, { region: plateRegion, count: 26, minDistance: 70 }),
  );
  const toppings = stackLayers(
    applyMeltedCheddar(placePart(CENTER, drawPath(CHEESE_PATH, CHEDDAR_COLOR))),
    repeatMarkup(3, () =>
      scatterGratedCheese(random, {
        region: createEllipseRegion({ x: 410, y: 430, radiusX: 110, radiusY: 64 }),
        count: 12,
        minDistance: 26,
      }),
    ),
    drawYoghurtDollop(random, { x: 556, y: 420, scale: 1.05 }),
    scatterSpringOnions(random, { region: toppingRegion, count: 11, minDistance: 58 }),
    scatterBlackPepper(random, { region: toppingRegion, count: 110 }),
  );
  const potato = transformAround(
    { ...CENTER, angle: -26, scale: 1.12 },
    drawBakedPotato(random, CENTER),
    toppings,
  );
  return drawPlate(random, spilledGarnish + potato, {
    glazeColor: VESSEL_COLORS.sage,
    rimColor: VESSEL_COLORS.forest,
  });
}

export default { seed: 7, draw: drawDinner } satisfies Composition;
