import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  GREEN_SHADE,
  type BlobOptions,
  type Random,
} from "../core";

const PESTO_MATERIAL = defineMaterial({
  warp: 14,
  warpFrequency: 0.04,
  bevel: 10,
  height: 26,
  bump: 0.25,
  bumpFrequency: 0.04,
  gloss: 0.65,
  shininess: 55,
  elevation: 7,
  shadowColor: "#2c4204",
  shade: GREEN_SHADE,
  stains: [
    { color: "#37680e", frequency: 0.09, threshold: 0.55, gain: 10, opacity: 0.7 },
    { color: "#d8dc80", frequency: 0.1, threshold: 0.63, gain: 14, opacity: 0.8 },
  ],
});

export function drawPesto(random: Random, outline: BlobOptions): string {
  return applyMaterial(PESTO_MATERIAL, drawPath(buildBlob(random, outline), "#6c9c1c"));
}
