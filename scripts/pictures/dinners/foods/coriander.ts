import {
  applyMaterial,
  defineMaterial,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  scaleBrightness,
  stackLayers,
  type Placement,
  type Random,
} from "../core";

const CORIANDER_MATERIAL = defineMaterial({
  warp: 3,
  warpFrequency: 0.09,
  bevel: 3,
  height: 6,
  bump: 0.2,
  relief: 0.15,
  gloss: 0.2,
  elevation: 4.5,
  shade: GREEN_SHADE,
  shadowColor: "#2a1400",
});
const LOBE_PATH =
  "M0 0Q8-5 15-12Q22-17 25-13L23-9Q32-13 33-7L30-4Q38-4 39 0Q38 4 30 4L33 7Q32 13 23 9L25 13Q22 17 15 12Q8 5 0 0Z";
const LEAF_COLORS = ["#4c9e2c", "#5cae34", "#42922a"];

function drawLobe(angle: number, scale: number, color: string): string {
  return placePart(
    { x: 0, y: 0, angle, scale },
    drawPath(LOBE_PATH, color),
    drawStroke("M0 0H31M11 0L23-9M11 0L23 9", { color: "#a4d670", width: 0.9, opacity: 0.6 }),
  );
}

/** Draws a three-lobed leaf, about 60 wide. `placement` is the base of the leaf. */
export function drawCorianderLeaf(random: Random, placement: Placement): string {
  const color = random.pick(LEAF_COLORS);
  const leaf = stackLayers(
    drawStroke(`M2 0Q-12 0-24 ${random.range(-8, 8)}`, { color: "#8cc454", width: 2.6 }),
    drawLobe(-random.range(52, 66), 0.86, color),
    drawLobe(random.range(52, 66), 0.86, scaleBrightness(color, 0.88)),
    drawLobe(0, 1, scaleBrightness(color, 1.06)),
  );
  return applyMaterial(CORIANDER_MATERIAL, placePart(placement, leaf));
}
