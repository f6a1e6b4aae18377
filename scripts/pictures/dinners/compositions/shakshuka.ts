import {
  applyBlur,
  CENTER,
  createCenteredRegion,
  drawParts,
  repeatMarkup,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawCorianderLeaf } from "../foods/coriander";
import { drawPoachedEgg } from "../foods/eggs";
import { scatterFetaCrumbs } from "../foods/feta";
import { scatterChoppedHerbs } from "../foods/herbs";
import { drawPepperStrip } from "../foods/peppers";
import { scatterSpicePowder } from "../foods/seasoning";
import { drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { scatterTomatoPulp } from "../foods/tomatoes";
import { drawCastIronPan } from "../vessels/cast-iron-pan";

const EGG_PLACEMENTS = [
  { x: 366, y: 268, scale: 1.15 },
  { x: 622, y: 368, scale: 1.12 },
  { x: 530, y: 616, scale: 1.17 },
  { x: 274, y: 520, scale: 1.12 },
];

function drawDinner(random: Random): string {
  const sauce = stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 346 }, SAUCE_STYLES.tomato),
    scatterParts(
      random,
      (_, placement, index) =>
        drawPepperStrip(random, {
          ...placement,
          scale: 0.66,
          color: index % 3 === 0 ? "orange" : "red",
        }),
      { region: createCenteredRegion(290), count: 24, minDistance: 88 },
    ),
    scatterTomatoPulp(random, { region: createCenteredRegion(322), count: 70, minDistance: 40 }),
  );
  const eggs = drawParts(random, drawPoachedEgg, EGG_PLACEMENTS);
  const garnish = stackLayers(
    scatterSpicePowder(random, { region: createCenteredRegion(290), count: 180 }),
    repeatMarkup(4, () =>
      scatterFetaCrumbs(random, {
        region: createCenteredRegion(320),
        count: 10,
        minDistance: 112,
        occupiedPoints: [...EGG_PLACEMENTS],
      }),
    ),
    scatterChoppedHerbs(random, {
      region: createCenteredRegion(310),
      count: 44,
      minDistance: 54,
      occupiedPoints: [...EGG_PLACEMENTS],
    }),
    drawParts(random, drawCorianderLeaf, [
      { x: 460, y: 430, angle: -50, scale: 1.25 },
      { x: 432, y: 456, angle: 140, scale: 1.15 },
      { x: 540, y: 214, angle: -20, scale: 1.1 },
      { x: 680, y: 530, angle: 60, scale: 1.1 },
      { x: 356, y: 676, angle: 130, scale: 1.1 },
      { x: 214, y: 360, angle: -140, scale: 1.1 },
    ]),
  );
  return drawCastIronPan(stackLayers(applyBlur(0.7, sauce), eggs, garnish));
}

export default { seed: 7, draw: drawDinner } satisfies Composition;
