import {
  applyBlur,
  applyMaterial,
  buildArc,
  buildBlob,
  clipToPath,
  defineMaterial,
  defineRadialGradient,
  drawCircle,
  drawPath,
  drawStroke,
  placePart,
  scatterParts,
  type BlobOptions,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const TOMATO_FILL = defineRadialGradient(
  [
    [0, "#ff7a45"],
    [0.4, "#ee3518"],
    [0.8, "#bd170a"],
    [1, "#8e0f06"],
  ],
  { x: 0.38, y: 0.34, radius: 0.7 },
);
const SAUCE_MATERIAL = defineMaterial({
  warp: 30,
  warpFrequency: 0.035,
  specularGain: 1.4,
  bevel: 7,
  height: 32,
  bump: 0.5,
  bumpFrequency: 0.035,
  gloss: 0.85,
  shininess: 70,
  elevation: 5,
  shadowColor: "#7a1400",
  margin: 25,
  stains: [
    { color: "#f0602a", frequency: 0.04, threshold: 0.5, gain: 5, opacity: 0.8 },
    { color: "#96140a", frequency: 0.06, threshold: 0.55, gain: 6, opacity: 0.7 },
    { color: "#39380e", frequency: 0.22, threshold: 0.7, gain: 16, opacity: 0.9 },
  ],
});
const PULP_MATERIAL = defineMaterial({
  warp: 8,
  warpFrequency: 0.06,
  bevel: 4,
  height: 9,
  bump: 0.25,
  bumpFrequency: 0.07,
  gloss: 0.75,
  shininess: 60,
  elevation: 3.5,
  shadowColor: "#6e1000",
  margin: 15,
  stains: [{ color: "#f26a35", frequency: 0.08, threshold: 0.52, gain: 5, opacity: 0.6 }],
});
const PULP_COLORS = ["#d62a12", "#e23c18", "#c4200e"];

/** Ignores `angle`, because the highlight is drawn at the top left. */
export function drawCherryTomato(random: Random, { x, y, scale = 1 }: Placement): string {
  const radius = 28 * scale;
  const outline = buildBlob(random, { radiusX: radius, radiusY: radius * 0.96, jitter: 0.05 });
  const reflectedLight = drawStroke(buildArc({ x: 0, y: 0, radius: radius - 4 }, 10, 85), {
    color: "#ff7a36",
    width: 4,
    opacity: 0.6,
  });
  const charCenter = { x: random.range(-2, 12), y: random.range(-8, 10) };
  const charPath = buildBlob(random, {
    ...charCenter,
    radiusX: 8,
    radiusY: 5,
    jitter: 0.4,
    vertexCount: 6,
  });
  const char = drawPath(charPath, "#4a0e04", { opacity: 0.55 });
  const splitPath = `M${-radius * 0.7} 8Q0 -2 ${radius * 0.8} 12Q0 9 ${-radius * 0.7} 8Z`;
  const split = placePart(
    { x: 0, y: 0, angle: random.range(0, 360) },
    drawPath(splitPath, "#ff8a44", { stroke: "#9a1406", "stroke-width": 0.8, opacity: 0.55 }),
  );
  const highlightPath = buildBlob(random, {
    radiusX: radius * 0.26,
    radiusY: radius * 0.13,
    jitter: 0.25,
    vertexCount: 6,
  });
  const highlight = placePart(
    { x: -radius * 0.36, y: -radius * 0.46, angle: -38 },
    drawPath(highlightPath, "#ffffff", { opacity: 0.85 }),
  );
  return placePart(
    { x, y },
    applyBlur(4, drawCircle({ x: 4, y: 6, radius: radius + 1 }, "#4a0c00", { opacity: 0.62 })),
    drawPath(outline, TOMATO_FILL),
    clipToPath(outline, applyBlur(2, reflectedLight + char) + split),
    applyBlur(1, highlight),
  );
}

export function drawTomatoSauce(random: Random, shape: BlobOptions, color = "#d62d12"): string {
  return applyMaterial(SAUCE_MATERIAL, drawPath(buildBlob(random, shape), color));
}

function drawPulpPiece(random: Random, { x, y }: Placement): string {
  const size = { radiusX: random.range(7, 19), radiusY: random.range(6, 14) };
  const outline = buildBlob(random, { x, y, ...size, jitter: 0.3, vertexCount: 6 });
  return drawPath(outline, random.pick(PULP_COLORS));
}

export function scatterTomatoPulp(random: Random, options: ScatterOptions): string {
  return applyMaterial(PULP_MATERIAL, scatterParts(random, drawPulpPiece, options));
}
