import {
  CENTER,
  createCenteredRegion,
  drawCircle,
  drawParts,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawBroccoliFloret } from "../foods/broccoli";
import { drawCarrotSlice } from "../foods/carrots";
import { drawChickenStrip } from "../foods/chicken-pieces";
import { drawNoodleHeap, SOY_NOODLE_STYLE } from "../foods/noodles";
import { scatterSpringOnions } from "../foods/spring-onions";
import { drawChopsticks } from "../vessels/chopsticks";
import { drawNoodleBowl } from "../vessels/noodle-bowl";

function drawGlazedChickenStrip(random: Random, placement: Placement): string {
  return drawChickenStrip(random, { ...placement, finish: "honeySoy" });
}

function drawDinner(random: Random): string {
  const contents = stackLayers(
    drawCircle({ ...CENTER, radius: 318 }, "#8a4810"),
    drawNoodleHeap(random, { ...CENTER, radius: 336 }, SOY_NOODLE_STYLE),
    drawParts(random, drawCarrotSlice, [
      { x: 400, y: 205, angle: 20 },
      { x: 215, y: 400, angle: -60 },
      { x: 250, y: 440, angle: -30 },
      { x: 660, y: 330, angle: 60 },
      { x: 440, y: 670, angle: -15 },
      { x: 600, y: 560, angle: -40 },
      { x: 490, y: 290, angle: -30 },
      { x: 330, y: 540, angle: 50 },
    ]),
    drawParts(random, drawBroccoliFloret, [
      { x: 290, y: 285, angle: -40 },
      { x: 565, y: 245, angle: 40 },
      { x: 660, y: 460, angle: 100, scale: 0.95 },
      { x: 290, y: 600, angle: -130 },
      { x: 520, y: 635, angle: 160, scale: 0.85 },
    ]),
    drawParts(random, drawGlazedChickenStrip, [
      { x: 420, y: 315, angle: -25, scale: 0.9 },
      { x: 570, y: 385, angle: 20, scale: 0.85 },
      { x: 410, y: 575, angle: -15, scale: 0.85 },
      { x: 325, y: 440, angle: -60, scale: 0.9 },
      { x: 540, y: 505, angle: 60, scale: 0.9 },
      { x: 445, y: 440, angle: -45 },
    ]),
    scatterSpringOnions(random, {
      region: createCenteredRegion(250, 0.7),
      count: 13,
      minDistance: 64,
    }),
  );
  return stackLayers(
    drawNoodleBowl(contents, {
      glazeColor: "#2c2a2c",
      rimColor: "#38363a",
      patternColor: "#4a4648",
    }),
    drawChopsticks({ x: 606, y: 652, angle: -41 }, "#c42c1c"),
  );
}

export default { seed: 7, draw: drawDinner } satisfies Composition;
