import {
  CENTER,
  createCenteredRegion,
  drawParts,
  drawPath,
  getPolarPoint,
  placePart,
  repeatMarkup,
  resolvePlacement,
  scatterParts,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
  type Region,
} from "../core";
import { drawAvocadoSlice } from "../foods/avocado";
import { drawBlackBean } from "../foods/black-beans";
import { drawQuesadillaWedge } from "../foods/filled-tortillas";
import { applyMeltedCheddar, CHEDDAR_COLOR } from "../foods/melted-cheese";
import { scatterSpringOnions } from "../foods/spring-onions";
import { scatterSweetcorn } from "../foods/sweetcorn";
import { drawYoghurtDollop } from "../foods/yoghurt";
import { drawRoundSlate } from "../vessels/round-slate";

const CHEESE_PATH =
  "M0 10Q40 40 48 80Q84 110 90 150Q134 190 136 246Q90 290 20 284Q-60 290-126 250Z";

function drawBeanWedge(random: Random, wedge: Placement): string {
  const cutEdge: Region = () => {
    const y = random.range(60, 250);
    return resolvePlacement(wedge, { x: y * 0.54 - random.range(0, 44), y });
  };
  const outerEdge: Region = () =>
    resolvePlacement(
      wedge,
      getPolarPoint({ x: 0, y: 0 }, random.range(234, 274), random.range(66, 112)),
    );
  const filling = stackLayers(
    applyMeltedCheddar(placePart(wedge, drawPath(CHEESE_PATH, CHEDDAR_COLOR))),
    ...[cutEdge, outerEdge].map(
      (region) =>
        scatterParts(random, drawBlackBean, { region, count: 12, minDistance: 27 }) +
        scatterSweetcorn(random, { region, count: 3, minDistance: 50 }),
    ),
  );
  return drawQuesadillaWedge(random, wedge, filling);
}

function drawDinner(random: Random): string {
  const wedges = drawParts(
    random,
    drawBeanWedge,
    [62, 124, 186, 248, 310].map((angle) => ({
      ...getPolarPoint(CENTER, 38, angle + 45),
      angle: angle - 45,
      scale: 1.12,
    })),
  );
  const avocado = repeatMarkup(5, (index) =>
    drawAvocadoSlice(random, {
      ...getPolarPoint(CENTER, 304 - index * 34, 48),
      angle: 132 + index * 6,
      scale: 1.3 - index * 0.11,
    }),
  );
  const yoghurt = drawYoghurtDollop(random, { x: 454, y: 446, scale: 1.3 });
  const springOnions = scatterSpringOnions(random, {
    region: createCenteredRegion(280, 0.8),
    count: 14,
    minDistance: 70,
  });
  return drawRoundSlate(random, stackLayers(wedges, avocado, yoghurt, springOnions));
}

export default { seed: 11, draw: drawDinner } satisfies Composition;
