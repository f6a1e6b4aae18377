import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  scatterParts,
  type BlobOptions,
  type MaterialOptions,
  type Placement,
  type Random,
  type ScatterOptions,
  type Shade,
} from "../core";

const CHEDDAR_SHADE: Shade = {
  red: ".78 .84 .88 .9 .93",
  green: ".46 .6 .75 .87 .94",
  blue: ".08 .24 .5 .8 .96",
};
const MELTED_OPTIONS: Partial<MaterialOptions> = {
  warp: 16,
  warpFrequency: 0.022,
  bevel: 7,
  height: 24,
  bump: 0.5,
  bumpFrequency: 0.024,
  gloss: 0.75,
  shininess: 55,
  specularGain: 1.4,
  elevation: 3.5,
  shadowColor: "#7a2800",
  shadowOpacity: 0.45,
  margin: 25,
};
const CHEDDAR_MATERIAL = defineMaterial({
  ...MELTED_OPTIONS,
  shade: CHEDDAR_SHADE,
  stains: [
    { color: "#ffe27a", frequency: 0.02, threshold: 0.46, gain: 5, opacity: 0.8 },
    { color: "#ee8f14", frequency: 0.035, threshold: 0.58, gain: 6, opacity: 0.6 },
  ],
});
const MOZZARELLA_MATERIAL = defineMaterial({
  ...MELTED_OPTIONS,
  warp: 26,
  height: 11,
  shade: { red: ".82 .86 .88 .9 .92", green: ".58 .7 .8 .88 .92", blue: ".26 .44 .64 .84 .92" },
  stains: [
    { color: "#fbd070", frequency: 0.022, threshold: 0.42, gain: 4, opacity: 0.8 },
    { color: "#d67c18", frequency: 0.032, threshold: 0.56, gain: 5, opacity: 0.85 },
  ],
});
const SHRED_MATERIAL = defineMaterial({
  warp: 4,
  warpFrequency: 0.06,
  bevel: 1.6,
  height: 2.2,
  gloss: 0.25,
  elevation: 3.4,
  shadowColor: "#7a3000",
  shadowOpacity: 0.45,
  margin: 15,
  shade: CHEDDAR_SHADE,
});
const SHRED_COLORS = ["#ffd95a", "#ffe484", "#ffcc42", "#ffeb9e"];

export const CHEDDAR_COLOR = "#ffc533";

/** Lights `markup`, which is filled with `CHEDDAR_COLOR`, as one pool of melted cheese. */
export function applyMeltedCheddar(markup: string): string {
  return applyMaterial(CHEDDAR_MATERIAL, markup);
}

export function drawMeltedCheddar(random: Random, shape: BlobOptions): string {
  const outline = buildBlob(random, { jitter: 0.22, vertexCount: 14, ...shape });
  return applyMeltedCheddar(drawPath(outline, CHEDDAR_COLOR));
}

function drawMozzarellaPool(random: Random, placement: Placement): string {
  const size = { radiusX: random.range(52, 68), radiusY: random.range(40, 52) };
  return placePart(placement, drawPath(buildBlob(random, { ...size, jitter: 0.22 }), "#fff4d6"));
}

export function scatterMeltedMozzarella(random: Random, options: ScatterOptions): string {
  return applyMaterial(MOZZARELLA_MATERIAL, scatterParts(random, drawMozzarellaPool, options));
}

function drawShred(random: Random, placement: Placement): string {
  const halfLength = random.range(13, 28);
  const pathData = `M${-halfLength} 0Q0 ${random.range(-10, 10)} ${halfLength} 0`;
  const style = { color: random.pick(SHRED_COLORS), width: random.range(8, 12) };
  return placePart(placement, drawStroke(pathData, style));
}

/** Draws one layer of shreds. Stack several layers for a heap. */
export function scatterGratedCheese(random: Random, options: ScatterOptions): string {
  return applyMaterial(SHRED_MATERIAL, scatterParts(random, drawShred, options));
}
