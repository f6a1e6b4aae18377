import {
  applyBlur,
  applyMaterial,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  stackLayers,
  type Placement,
  type Random,
} from "../core";

const AVOCADO_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 3,
  height: 6,
  bump: 0.12,
  gloss: 0.3,
  elevation: 6,
  shadowColor: "#2c3c04",
  shade: GREEN_SHADE,
});
const OUTER_EDGE_PATH = "M-104 22C-84-52 70-62 104 22";
const SLICE_PATH = `${OUTER_EDGE_PATH}C84 30 62 22 44 15C16 2-22 4-46 16C-66 24-88 30-104 22Z`;

/** At `angle` 0 the dark outer edge is at the top. */
export function drawAvocadoSlice(_random: Random, placement: Placement): string {
  const outerFlesh = stackLayers(
    applyBlur(7, drawStroke(OUTER_EDGE_PATH, { color: "#9cc83c", width: 38 })),
    applyBlur(2, drawStroke(OUTER_EDGE_PATH, { color: "#4c8c20", width: 11 })),
  );
  return applyMaterial(
    AVOCADO_MATERIAL,
    placePart(placement, drawPath(SLICE_PATH, "#eeea8c"), clipToPath(SLICE_PATH, outerFlesh)),
  );
}
