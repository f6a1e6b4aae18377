import {
  buildArc,
  drawParts,
  drawStroke,
  getPolarPoint,
  placePart,
  repeatMarkup,
  resolvePlacement,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawTortillaFold } from "../foods/filled-tortillas";
import { drawHamPiece } from "../foods/ham";
import { applyMeltedCheddar, CHEDDAR_COLOR } from "../foods/melted-cheese";
import { drawEggCurd } from "../foods/scrambled-egg";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawWiltedSpinach } from "../foods/spinach";
import { drawPlate } from "../vessels/plate";
import { VESSEL_COLORS } from "../vessels/surfaces";

const ORIGIN = { x: 0, y: 0 };

function drawHamEggFold(random: Random, fold: Placement): string {
  const resolveOnArc = (radius: number, angle: number, part: Partial<Placement>): Placement =>
    resolvePlacement(fold, {
      ...getPolarPoint(ORIGIN, radius, angle),
      ...part,
      angle: angle + (part.angle ?? 0),
    });
  const filling = stackLayers(
    repeatMarkup(5, (index) =>
      drawWiltedSpinach(
        random,
        resolveOnArc(262, 206 + index * 31, { angle: random.range(55, 80), scale: 1.05 }),
      ),
    ),
    repeatMarkup(5, (index) =>
      drawHamPiece(
        random,
        resolveOnArc(234, 210 + index * 30, { angle: random.range(70, 110), scale: 1.3 }),
      ),
    ),
    applyMeltedCheddar(
      placePart(
        fold,
        drawStroke(buildArc({ ...ORIGIN, radius: 214 }, 200, 340), {
          color: CHEDDAR_COLOR,
          width: 44,
        }),
      ),
    ),
    repeatMarkup(9, (index) =>
      drawEggCurd(
        random,
        resolveOnArc(random.range(204, 232), 212 + index * 14.5, {
          angle: random.range(20, 160),
          scale: 1.1,
        }),
      ),
    ),
    scatterBlackPepper(random, {
      region: (): Placement => resolveOnArc(random.range(170, 240), random.range(215, 325), {}),
      count: 70,
    }),
  );
  return drawTortillaFold(random, fold, filling);
}

function drawDinner(random: Random): string {
  const folds = drawParts(random, drawHamEggFold, [
    { x: 438, y: 418, angle: -24, scale: 1.1 },
    { x: 532, y: 656, angle: -20, scale: 0.98 },
  ]);
  return drawPlate(random, folds, {
    glazeColor: VESSEL_COLORS.sky,
    rimColor: VESSEL_COLORS.cobalt,
  });
}

export default { seed: 8, draw: drawDinner } satisfies Composition;
