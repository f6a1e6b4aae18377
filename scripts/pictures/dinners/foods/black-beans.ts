import {
  applyMaterial,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  type Placement,
  type Random,
} from "../core";

const BEAN_MATERIAL = defineMaterial({
  warp: 1.5,
  bevel: 4.5,
  height: 11,
  bump: 0.03,
  gloss: 0.7,
  shininess: 50,
  specularGain: 1.3,
  elevation: 3.5,
  margin: 60,
});
const BEAN_PATH = "M-17 0C-17-15 17-15 17 0C17 12 7 11 0 9C-7 11-17 12-17 0Z";
const BEAN_COLORS = ["#2e1c22", "#3c2226", "#261a20", "#47282a"];

export function drawBlackBean(random: Random, placement: Placement): string {
  return applyMaterial(
    BEAN_MATERIAL,
    placePart(
      placement,
      drawPath(BEAN_PATH, random.pick(BEAN_COLORS)),
      drawStroke("M-3 6.5H3", { color: "#d8c2b0", width: 1.8, opacity: 0.7 }),
    ),
  );
}
