import {
  CENTER,
  createCenteredRegion,
  drawCircle,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { scatterChilliFlakes } from "../foods/chilli-flakes";
import { drawLimeWedge } from "../foods/citrus";
import { drawNoodleHeap, drawNoodleLayer, PEANUT_NOODLE_STYLE } from "../foods/noodles";
import { drawWiltedSpinach } from "../foods/spinach";
import { scatterSpringOnions } from "../foods/spring-onions";
import { drawChopsticks } from "../vessels/chopsticks";
import { drawNoodleBowl } from "../vessels/noodle-bowl";
import { VESSEL_COLORS } from "../vessels/surfaces";

function drawDinner(random: Random): string {
  const noodles = stackLayers(
    drawCircle({ ...CENTER, radius: 312 }, "#9c5a1a"),
    drawNoodleHeap(random, { ...CENTER, radius: 328 }, PEANUT_NOODLE_STYLE),
    scatterParts(
      random,
      (_, placement) => drawWiltedSpinach(random, { ...placement, scale: 1.25 }),
      { region: createCenteredRegion(250), count: 13, minDistance: 128 },
    ),
    drawNoodleLayer(random, { ...CENTER, radius: 196 }, 3, PEANUT_NOODLE_STYLE),
  );
  const garnish = stackLayers(
    scatterSpringOnions(random, {
      region: createCenteredRegion(210, 0.9),
      count: 26,
      minDistance: 26,
    }),
    scatterChilliFlakes(random, {
      region: createCenteredRegion(260, 0.85),
      count: 120,
      minDistance: 9,
    }),
    drawParts(random, drawLimeWedge, [
      { x: 670, y: 590, angle: -65, scale: 1.25 },
      { x: 595, y: 675, angle: -25, scale: 1.25 },
    ]),
  );
  return stackLayers(
    drawNoodleBowl(noodles + garnish, {
      glazeColor: "#c4dfec",
      rimColor: "#4a86b4",
      patternColor: "#4a86b4",
    }),
    drawChopsticks({ x: 574, y: 168, angle: 24 }, VESSEL_COLORS.cobalt),
  );
}

export default { seed: 2, draw: drawDinner } satisfies Composition;
