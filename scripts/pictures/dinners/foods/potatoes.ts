import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  defineRadialGradient,
  drawPath,
  placePart,
  type Placement,
  type Random,
} from "../core";

const POTATO_MATERIAL = defineMaterial({
  height: 11,
  bump: 0.16,
  bumpFrequency: 0.08,
  gloss: 0.45,
  elevation: 8,
  stains: [
    { color: "#cf7412", frequency: 0.035, threshold: 0.52, gain: 5, opacity: 0.65 },
    { color: "#7b3008", frequency: 0.1, threshold: 0.68, gain: 9, opacity: 0.6 },
  ],
});
const CUT_FACE_FILL = defineRadialGradient([
  [0, "#ffe89a"],
  [0.62, "#fdd468"],
  [0.88, "#eba63a"],
  [1, "#bd6c1a"],
]);

export function drawPotatoHalf(random: Random, placement: Placement): string {
  const radius = random.range(36, 45);
  const skin = buildBlob(random, {
    x: 2,
    y: 3,
    radiusX: radius + 3,
    radiusY: radius * 0.82 + 3,
    jitter: 0.05,
  });
  const cutFace = buildBlob(random, { radiusX: radius, radiusY: radius * 0.78, jitter: 0.05 });
  return applyMaterial(
    POTATO_MATERIAL,
    placePart(placement, drawPath(skin, "#b9752c"), drawPath(cutFace, CUT_FACE_FILL)),
  );
}
