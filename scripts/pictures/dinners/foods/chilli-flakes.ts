import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  placePart,
  scatterParts,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const FLAKE_MATERIAL = defineMaterial({
  warp: 2,
  warpFrequency: 0.2,
  bevel: 1,
  height: 2,
  gloss: 0.3,
  elevation: 1.8,
  margin: 12,
});
const FLAKE_COLORS = ["#d42a10", "#b81e0c", "#e8481a", "#d42a10", "#8e1808", "#f4b848"];

function drawChilliFlake(random: Random, placement: Placement): string {
  const outline = buildBlob(random, {
    radiusX: random.range(2.5, 6.5),
    radiusY: random.range(2, 4),
    jitter: 0.4,
    vertexCount: 5,
  });
  return placePart(placement, drawPath(outline, random.pick(FLAKE_COLORS)));
}

export function scatterChilliFlakes(random: Random, options: ScatterOptions): string {
  return applyMaterial(FLAKE_MATERIAL, scatterParts(random, drawChilliFlake, options));
}
