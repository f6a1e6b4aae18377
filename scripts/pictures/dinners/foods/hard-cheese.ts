import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  drawStroke,
  PALE_SHADE,
  placePart,
  roundToTenth,
  scatterParts,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const CRUMB_MATERIAL = defineMaterial({
  warp: 3,
  warpFrequency: 0.2,
  bevel: 1.2,
  height: 2,
  gloss: 0,
  elevation: 2,
  shadowOpacity: 0.4,
  shadowColor: "#6e1800",
  margin: 12,
  shade: PALE_SHADE,
});
const SHAVING_MATERIAL = defineMaterial({
  warp: 5,
  warpFrequency: 0.08,
  bevel: 1.2,
  height: 3,
  bump: 0.4,
  bumpFrequency: 0.06,
  gloss: 0,
  elevation: 5,
  shadowColor: "#6e1800",
  shade: PALE_SHADE,
});
const CRUMB_COLORS = ["#fff6dc", "#fdeebe", "#fffaea"];

function drawCheeseCrumb(random: Random, { x, y }: Placement): string {
  const size = { radiusX: random.range(1.2, 4), radiusY: random.range(1.2, 3) };
  const outline = buildBlob(random, { x, y, ...size, jitter: 0.4, vertexCount: 5 });
  return drawPath(outline, random.pick(CRUMB_COLORS));
}

export function scatterCheeseCrumbs(random: Random, options: ScatterOptions): string {
  return applyMaterial(CRUMB_MATERIAL, scatterParts(random, drawCheeseCrumb, options));
}

export function drawCheeseShaving(random: Random, placement: Placement): string {
  const scale = (placement.scale ?? 1) * roundToTenth(random.range(0.85, 1.2));
  return applyMaterial(
    SHAVING_MATERIAL,
    placePart(
      { ...placement, scale },
      drawPath("M-28-9L-6-15L24-13L31 2L20 13L-12 12L-24 7Z", "#fdefc4"),
      drawStroke("M-22-3L24-5M-16 5L20 5", { color: "#f0d898", width: 1.6, opacity: 0.7 }),
    ),
  );
}
