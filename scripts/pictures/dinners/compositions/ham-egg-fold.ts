import {
  buildArc,
  drawParts,
  drawStroke,
  getPolarPoint,
  placePart,
  repeatMarkup,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { resolvePlacement } from "../core/nesting";
import { drawTortillaFold } from "../foods/filled-tortillas";
import { drawHamPiece } from "../foods/ham";
import { applyMeltedCheddar, CHEDDAR_COLOR } from "../foods/melted-cheese";
import { drawEggCurd } from "../foods/scrambled-egg";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawSpinachLeaf } from "../foods/spinach";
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
      drawSpinachLeaf(
        random,
        resolveOnArc(250, 206 + index * 31, { angle: random.range(30, 60), scale: 1.05 }),
      ),
    ),
    repeatMarkup(5, (index) =>
      drawHamPiece(
        random,
        resolveOnArc(220, 214 + index * 28, { angle: random.range(70, 110), scale: 1.4 }),
      ),
    ),
    applyMeltedCheddar(
      placePart(
        fold,
        drawStroke(buildArc({ ...ORIGIN, radius: 208 }, 200, 340), {
          color: CHEDDAR_COLOR,
          width: 44,
        }),
      ),
    ),
    repeatMarkup(7, (index) =>
      drawEggCurd(
        random,
        resolveOnArc(random.range(184, 204), 219 + index * 17, {
          angle: random.range(20, 160),
          scale: 1.2,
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
  return drawPlate(random, folds, { glazeColor: VESSEL_COLORS.teal, rimColor: "#2a5a5a" });
}

export default { seed: 8, draw: drawDinner } satisfies Composition;
