import {
  applyBlur,
  applyMaterial,
  defineMaterial,
  drawRect,
  insetBounds,
  placePart,
  type Bounds,
  type Placement,
  type Random,
} from "../core";

const BREADCRUMB_MATERIAL = defineMaterial({
  warp: 7,
  warpFrequency: 0.14,
  bevel: 6,
  height: 15,
  bump: 0.2,
  bumpFrequency: 0.11,
  gloss: 0.2,
  elevation: 9,
  shadowOpacity: 0.6,
  margin: 40,
  shade: { red: ".58 .72 .84 .91 .97", green: ".28 .46 .68 .87 .98", blue: ".08 .24 .52 .82 .98" },
  stains: [
    { color: "#c9620e", frequency: 0.018, threshold: 0.5, gain: 5, opacity: 0.6 },
    { color: "#ffd878", frequency: 0.15, threshold: 0.54, gain: 7, opacity: 0.65 },
    { color: "#9a420a", frequency: 0.16, threshold: 0.64, gain: 8, opacity: 0.5 },
  ],
});
const FINGER_BOUNDS: Bounds = { left: -34, top: -134, right: 34, bottom: 134 };

export function drawFishFinger(_random: Random, placement: Placement): string {
  return applyMaterial(
    BREADCRUMB_MATERIAL,
    placePart(
      placement,
      drawRect(FINGER_BOUNDS, "#dc8018", { rx: 15 }),
      applyBlur(4, drawRect(insetBounds(FINGER_BOUNDS, 11), "#f4a52c", { rx: 10 })),
    ),
  );
}
