import {
  applyMaterial,
  defineMaterial,
  drawCircle,
  drawPath,
  drawStroke,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

export const CITRUS_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 3,
  height: 7,
  bump: 0.22,
  bumpFrequency: 0.13,
  relief: 0.2,
  gloss: 0.6,
  elevation: 7,
  stains: [{ color: "#b96a10", frequency: 0.03, threshold: 0.56, gain: 5, opacity: 0.55 }],
});
const SEGMENT_COUNT = 9;
const SEGMENT_PATH = "M6 0L34-10Q38 0 34 10Z";
const FLESH_COLOR = "#f6cf3c";

export function drawLemonSlice(_random: Random, placement: Placement): string {
  const rind = drawCircle({ x: 0, y: 0, radius: 46 }, "#f4c414");
  const pith = drawCircle({ x: 0, y: 0, radius: 41 }, "#fdf2bc");
  const segments = repeatMarkup(SEGMENT_COUNT, (index) =>
    placePart(
      { x: 0, y: 0, angle: (index * 360) / SEGMENT_COUNT },
      drawPath(SEGMENT_PATH, FLESH_COLOR),
      drawStroke(SEGMENT_PATH, { color: FLESH_COLOR, width: 2 }),
    ),
  );
  return applyMaterial(CITRUS_MATERIAL, placePart(placement, rind, pith, segments));
}
