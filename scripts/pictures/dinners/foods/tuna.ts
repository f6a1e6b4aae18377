import {
  applyMaterial,
  buildBlob,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

const TUNA_MATERIAL = defineMaterial({
  warp: 9,
  warpFrequency: 0.08,
  bevel: 3.5,
  height: 12,
  bump: 0.2,
  bumpFrequency: 0.05,
  relief: 0.35,
  gloss: 0.35,
  elevation: 6,
  shadowColor: "#6e3814",
  shadowOpacity: 0.6,
  shade: { red: ".66 .76 .85 .9 .94", green: ".46 .6 .76 .88 .94", blue: ".34 .5 .7 .86 .94" },
  stains: [{ color: "#fff0d2", frequency: 0.025, threshold: 0.52, gain: 6, opacity: 0.7 }],
});
const TUNA_COLORS = ["#f4c69c", "#eab48a", "#f8d4ac", "#e2a67c"];

/** Draws a chunk of tinned tuna with a thin coat of mayonnaise. */
export function drawTunaFlake(random: Random, placement: Placement): string {
  const outline = buildBlob(random, {
    radiusX: random.range(26, 44),
    radiusY: random.range(15, 24),
    jitter: 0.28,
    vertexCount: 9,
  });
  const fibers = repeatMarkup(
    5,
    (index) => `M-50 ${index * 9 - 20 + random.range(-2, 2)}q50 ${random.range(-9, 2)} 100 4`,
  );
  return applyMaterial(
    TUNA_MATERIAL,
    placePart(
      placement,
      drawPath(outline, random.pick(TUNA_COLORS)),
      clipToPath(outline, drawStroke(fibers, { color: "#b07c50", width: 1.8, opacity: 0.4 })),
    ),
  );
}
