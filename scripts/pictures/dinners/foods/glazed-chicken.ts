import {
  applyBlur,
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

const GLAZE_MATERIAL = defineMaterial({
  warp: 12,
  warpFrequency: 0.035,
  bevel: 8,
  height: 26,
  bump: 0.2,
  bumpFrequency: 0.035,
  relief: 0.15,
  gloss: 0.9,
  shininess: 70,
  specularGain: 1.5,
  elevation: 9,
  shadowOpacity: 0.7,
  stains: [
    { color: "#92360a", frequency: 0.035, threshold: 0.48, gain: 5, opacity: 0.8 },
    { color: "#4a1604", frequency: 0.06, threshold: 0.62, gain: 8, opacity: 0.7 },
  ],
});

/** Draws a strip in honey and soy glaze, about 175 by 80 units. */
export function drawGlazedChickenStrip(random: Random, placement: Placement): string {
  const outline = buildBlob(random, { radiusX: 88, radiusY: 41, jitter: 0.14, vertexCount: 10 });
  const fibers = repeatMarkup(
    7,
    (index) => `M${index * 21 - 76 + random.range(-5, 5)} -34q16 26 20 ${random.range(40, 70)}`,
  );
  const grain = applyBlur(1, drawStroke(fibers, { color: "#7a2c08", width: 3, opacity: 0.5 }));
  return applyMaterial(
    GLAZE_MATERIAL,
    placePart(placement, drawPath(outline, "#e08c2c"), clipToPath(outline, grain)),
  );
}
