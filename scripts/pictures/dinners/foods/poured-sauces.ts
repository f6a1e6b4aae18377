import {
  applyBlur,
  applyMaterial,
  buildArc,
  buildBlob,
  defineMaterial,
  drawPath,
  drawStroke,
  stackLayers,
  type BlobOptions,
  type Random,
} from "../core";

const GRAVY_MATERIAL = defineMaterial({
  warp: 8,
  warpFrequency: 0.012,
  bevel: 7,
  height: 16,
  bump: 0.12,
  bumpFrequency: 0.01,
  gloss: 0.8,
  shininess: 70,
  specularGain: 1.9,
  elevation: 2.5,
  margin: 20,
  stains: [{ color: "#94501a", frequency: 0.007, threshold: 0.46, gain: 4, opacity: 0.7 }],
});
const PESTO_MATERIAL = defineMaterial({
  warp: 30,
  warpFrequency: 0.028,
  bevel: 7,
  height: 20,
  bump: 0.3,
  bumpFrequency: 0.04,
  gloss: 0.75,
  shininess: 60,
  specularGain: 1.3,
  elevation: 3,
  shadowColor: "#6a5a02",
  margin: 30,
  shade: { red: ".42 .58 .75 .88 .98", green: ".48 .62 .77 .88 .98", blue: ".1 .26 .52 .82 .95" },
  stains: [
    { color: "#aabc34", frequency: 0.03, threshold: 0.5, gain: 5, opacity: 0.75 },
    { color: "#386414", frequency: 0.09, threshold: 0.57, gain: 12, opacity: 0.8 },
    { color: "#f0e6a4", frequency: 0.1, threshold: 0.69, gain: 16, opacity: 0.9 },
  ],
});

export function drawGravy(random: Random, shape: BlobOptions): string {
  const { x = 0, y = 0, radiusX, radiusY = radiusX } = shape;
  const reflectionCircle = { x, y, radius: Math.min(radiusX, radiusY) * 0.88 };
  const reflections = buildArc(reflectionCircle, 40, 72) + buildArc(reflectionCircle, 78, 84);
  const outline = buildBlob(random, shape);
  return stackLayers(
    applyBlur(1.5, drawStroke(outline, { color: "#c8843a", width: 9, opacity: 0.7 })),
    applyMaterial(GRAVY_MATERIAL, drawPath(outline, "#6c300c")),
    applyBlur(2.5, drawStroke(reflections, { color: "#ffe8cc", width: 7, opacity: 0.55 })),
  );
}

/** Draws overlapping `shapes` as one layer of pesto with a border of oil. */
export function drawPestoSpread(random: Random, shapes: readonly BlobOptions[]): string {
  const outline = shapes.map((shape) => buildBlob(random, shape)).join("");
  const oil = applyBlur(2, drawStroke(outline, { color: "#c4b41c", width: 16, opacity: 0.5 }));
  return oil + applyMaterial(PESTO_MATERIAL, drawPath(outline, "#739c22"));
}
