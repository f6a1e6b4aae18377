import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  placePart,
  scatterParts,
  type MaterialOptions,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const FETA_OPTIONS: Partial<MaterialOptions> = {
  warp: 9,
  warpFrequency: 0.07,
  bevel: 3,
  height: 8,
  bump: 0.36,
  bumpFrequency: 0.08,
  gloss: 0.1,
  shadowColor: "#3a2004",
  shade: { red: ".7 .78 .85 .89 .92", green: ".62 .72 .82 .885 .92", blue: ".46 .6 .74 .86 .92" },
};
const CHUNK_MATERIAL = defineMaterial({
  ...FETA_OPTIONS,
  elevation: 8,
  stains: [{ color: "#eedc7a", frequency: 0.025, threshold: 0.58, gain: 6, opacity: 0.55 }],
});
const CRUMB_MATERIAL = defineMaterial({ ...FETA_OPTIONS, height: 5, elevation: 3.5, margin: 15 });
const FETA_COLOR = "#fffcf2";

export function drawFetaChunk(random: Random, placement: Placement): string {
  const outline = buildBlob(random, { radiusX: 32, radiusY: 25, jitter: 0.3, vertexCount: 9 });
  const side = { ...placement, x: placement.x + 5, y: placement.y + 7 };
  return applyMaterial(
    CHUNK_MATERIAL,
    placePart(side, drawPath(outline, "#e9ddc0")) +
      placePart(placement, drawPath(outline, FETA_COLOR)),
  );
}

function drawFetaCrumb(random: Random, placement: Placement): string {
  const size = { radiusX: random.range(4, 12), radiusY: random.range(4, 9) };
  const outline = buildBlob(random, { ...size, jitter: 0.35, vertexCount: 6 });
  return placePart(placement, drawPath(outline, FETA_COLOR));
}

export function scatterFetaCrumbs(random: Random, options: ScatterOptions): string {
  return applyMaterial(CRUMB_MATERIAL, scatterParts(random, drawFetaCrumb, options));
}
