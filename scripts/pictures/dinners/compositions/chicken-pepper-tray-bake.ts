import {
  createRectRegion,
  drawParts,
  getCyclicItem,
  insetBounds,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
  type Region,
} from "../core";
import { drawLemonWedge } from "../foods/citrus";
import { drawRosemarySprig, scatterChoppedHerbs } from "../foods/herbs";
import { drawRedOnionWedge } from "../foods/onions";
import { drawPepperStrip, type PepperColor } from "../foods/peppers";
import { drawPotatoHalf } from "../foods/potatoes";
import { drawChickenDrumstick, drawChickenThigh } from "../foods/roast-chicken";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawCherryTomato } from "../foods/tomatoes";
import { drawEnamelTray, TRAY_FOOD_BOUNDS } from "../vessels/enamel-tray";

const PEPPER_COLOR_CYCLE: PepperColor[] = ["red", "yellow", "red", "orange"];

function createInsetRegion(inset: number): Region {
  return createRectRegion(insetBounds(TRAY_FOOD_BOUNDS, inset));
}

function drawDinner(random: Random): string {
  const potatoes = scatterParts(random, drawPotatoHalf, {
    region: createInsetRegion(20),
    count: 44,
    minDistance: 66,
  });
  const lowerPeppers = scatterParts(
    random,
    (_, placement, index) =>
      drawPepperStrip(random, { ...placement, color: getCyclicItem(PEPPER_COLOR_CYCLE, index) }),
    { region: createInsetRegion(42), count: 22, minDistance: 88 },
  );
  const onions = drawParts(random, drawRedOnionWedge, [
    { x: 170, y: 450, angle: 80 },
    { x: 440, y: 236, angle: 190 },
    { x: 738, y: 420, angle: -80 },
    { x: 470, y: 668, angle: 10 },
    { x: 420, y: 440, angle: 40 },
    { x: 170, y: 250, angle: -40 },
    { x: 730, y: 660, angle: 140 },
  ]);
  const chicken = stackLayers(
    drawChickenThigh(random, { x: 278, y: 318, angle: -18, scale: 1.04 }),
    drawChickenDrumstick(random, { x: 590, y: 305, angle: -14 }),
    drawChickenThigh(random, { x: 628, y: 560, angle: 158, scale: 1.04 }),
    drawChickenDrumstick(random, { x: 300, y: 572, angle: 152 }),
    drawChickenThigh(random, { x: 462, y: 450, angle: 58, scale: 0.94 }),
  );
  const upperPeppers = drawParts(random, drawPepperStrip, [
    { x: 262, y: 452, angle: 8, color: "red" },
    { x: 660, y: 418, angle: 188, color: "yellow" },
    { x: 440, y: 622, angle: -30, color: "red" },
    { x: 708, y: 222, angle: 20, color: "yellow" },
    { x: 168, y: 668, angle: 10, color: "orange" },
    { x: 608, y: 664, angle: 185, color: "red" },
    { x: 278, y: 222, angle: 5, color: "red" },
    { x: 718, y: 520, angle: 80, color: "yellow" },
    { x: 360, y: 660, angle: 170, color: "yellow" },
  ]);
  const lemon = drawParts(random, drawLemonWedge, [
    { x: 728, y: 352, angle: -70, scale: 0.95 },
    { x: 172, y: 520, angle: 60, scale: 0.95 },
  ]);
  const tomatoes = drawParts(random, drawCherryTomato, [
    { x: 425, y: 292, scale: 0.9 },
    { x: 590, y: 412, scale: 0.9 },
    { x: 522, y: 660, scale: 0.9 },
    { x: 150, y: 372, scale: 0.9 },
  ]);
  const rosemary = drawParts(random, drawRosemarySprig, [
    { x: 320, y: 440, angle: -62, scale: 1.04 },
    { x: 500, y: 570, angle: 32 },
    { x: 620, y: 250, angle: -8, scale: 0.94 },
  ]);
  const seasoning = stackLayers(
    scatterChoppedHerbs(random, { region: createInsetRegion(0), count: 56, minDistance: 26 }),
    scatterBlackPepper(random, { region: createInsetRegion(0), count: 150 }),
  );
  return drawEnamelTray(
    stackLayers(
      potatoes,
      lowerPeppers,
      onions,
      chicken,
      upperPeppers,
      lemon,
      tomatoes,
      rosemary,
      seasoning,
    ),
  );
}

export default { seed: 12, draw: drawDinner } satisfies Composition;
