import {
  applyMaterial,
  buildClosedSpline,
  defineMaterial,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const SPINACH_MATERIAL = defineMaterial({
  warp: 16,
  warpFrequency: 0.028,
  bevel: 4,
  height: 14,
  bump: 0.45,
  bumpFrequency: 0.035,
  relief: 0.2,
  gloss: 0.45,
  shininess: 50,
  elevation: 5,
  shade: GREEN_SHADE,
  stains: [{ color: "#22581a", frequency: 0.03, threshold: 0.5, gain: 5, opacity: 0.6 }],
});
const OUTLINE: Vertex[] = [
  [-48, 0],
  [-38, -28],
  [0, -37],
  [40, -25],
  [62, 0],
  [40, 24],
  [0, 35],
  [-38, 27],
];
const LEAF_COLORS = ["#3f8a26", "#4a962a", "#357c22"];
const VEINS = repeatMarkup(4, (index) => {
  const x = index * 20 - 40;
  const spread = 27 - index * 3;
  return `M${x} 0q8 ${-spread * 0.7} 26 ${-spread}M${x + 4} 0q8 ${spread * 0.7} 24 ${spread}`;
});

/** Draws a wilted leaf, 150 units long with its stalk, whose tip points along `angle`. */
export function drawSpinachLeaf(random: Random, placement: Placement): string {
  const outline = buildClosedSpline(
    OUTLINE.map(([x, y]) => [x + random.range(-5, 5), y + random.range(-5, 5)]),
  );
  return applyMaterial(
    SPINACH_MATERIAL,
    placePart(
      placement,
      drawPath(outline, random.pick(LEAF_COLORS)),
      drawStroke(VEINS, { color: "#8cc454", width: 1.6, opacity: 0.6 }),
      drawPath("M-88 9Q-50-8 52 0Q-50 0-86 15Z", "#9cce60"),
    ),
  );
}
