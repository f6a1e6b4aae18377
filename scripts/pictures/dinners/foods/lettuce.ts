import {
  applyMaterial,
  buildClosedSpline,
  defineMaterial,
  defineRadialGradient,
  drawPath,
  drawStroke,
  getPolarPoint,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const LETTUCE_MATERIAL = defineMaterial({
  warp: 14,
  warpFrequency: 0.03,
  bevel: 3,
  height: 14,
  bump: 0.5,
  bumpFrequency: 0.04,
  relief: 0.25,
  gloss: 0.32,
  shininess: 30,
  elevation: 5,
  shadowColor: "#22300a",
  shadowOpacity: 0.48,
  margin: 30,
  shade: { red: ".26 .44 .66 .87 .98", green: ".46 .62 .78 .89 .96", blue: ".1 .26 .52 .82 .95" },
});
const LEAF_FILLS = ["#6ab02a", "#86c232", "#58a428"].map((edgeColor) =>
  defineRadialGradient(
    [
      [0, "#eef6bc"],
      [0.45, "#b9dd62"],
      [1, edgeColor],
    ],
    { x: 0.25, y: 0.5, radius: 0.75 },
  ),
);
const FRILL_VERTEX_COUNT = 36;

/** Draws a frilled leaf, about 140 by 104 units, whose tip points along `placement.angle`. */
export function drawLettuceLeaf(random: Random, placement: Placement): string {
  const outline = Array.from({ length: FRILL_VERTEX_COUNT }, (_, index): Vertex => {
    const radius = (index % 3 === 0 ? 61 : 71) + random.range(-2, 2);
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, radius, (index * 360) / FRILL_VERTEX_COUNT);
    return [x, y * 0.76];
  });
  const veins = repeatMarkup(4, (index) => {
    const start = index * 22 - 50;
    const spread = 38 - index * 4;
    return `M${start} 0q20 -6 34 ${-spread}M${start + 6} 0q20 6 32 ${spread}`;
  });
  return applyMaterial(
    LETTUCE_MATERIAL,
    placePart(
      placement,
      drawPath(buildClosedSpline(outline), random.pick(LEAF_FILLS)),
      drawStroke(veins, { color: "#e6f4b4", width: 2.4, opacity: 0.45 }),
      drawPath("M-62-6Q0-4 56 0Q0 4-62 6Z", "#f0f8cc", { opacity: 0.85 }),
    ),
  );
}
