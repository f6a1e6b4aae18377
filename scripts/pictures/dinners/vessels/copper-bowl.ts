import {
  applyBlur,
  applyMaterial,
  CENTER,
  defineLinearGradient,
  defineMaterial,
  drawEllipse,
  drawStroke,
  placePart,
  repeatMarkup,
  stackLayers,
} from "../core";
import {
  defineWallGradient,
  drawCenteredCircle,
  drawCenteredHighlight,
  drawVesselShadow,
  SHADOW_COLOR,
} from "./surfaces";

const COPPER_FILL = defineLinearGradient([
  [0.1, "#f6b888"],
  [0.3, "#c4662e"],
  [0.48, "#eea06a"],
  [0.68, "#a84c20"],
  [0.9, "#7c3414"],
]);
const BRASS_MATERIAL = defineMaterial({
  warp: 0,
  bevel: 4,
  height: 10,
  bump: 0,
  gloss: 0.95,
  shininess: 24,
  elevation: 0,
  margin: 5,
});
const HANDLE_PATH = "M376-70C478-84 478 84 376 70";
const HANDLE_ANGLES = [-45, 135];
const DIMPLE_COUNT = 64;

function drawHandles(color: string): string {
  return stackLayers(
    ...HANDLE_ANGLES.map((angle) =>
      placePart({ ...CENTER, angle }, drawStroke(HANDLE_PATH, { color, width: 19 })),
    ),
  );
}

function drawDimples(): string {
  return repeatMarkup(DIMPLE_COUNT, (index) =>
    placePart(
      { ...CENTER, angle: (index * 360) / DIMPLE_COUNT },
      drawEllipse({ x: 379, y: 0, radiusX: 7, radiusY: 11 }, "#6a280c", { opacity: 0.26 }),
      drawEllipse({ x: 378, y: 18, radiusX: 5, radiusY: 6 }, "#ffe0c0", { opacity: 0.34 }),
    ),
  );
}

/** Draws a hammered copper bowl with a steel lining. Fill it to a radius of 330 around `CENTER`. */
export function drawCopperBowl(contents: string): string {
  return stackLayers(
    drawVesselShadow(drawCenteredCircle(392, SHADOW_COLOR) + drawHandles(SHADOW_COLOR)),
    applyMaterial(BRASS_MATERIAL, drawHandles("#d8a444")),
    drawCenteredCircle(394, COPPER_FILL),
    applyBlur(2, drawDimples()),
    drawCenteredCircle(364, "#6a3416"),
    drawCenteredCircle(361, defineWallGradient("#a8a29c", 0.45)),
    drawCenteredHighlight(389, { side: "topLeft", width: 3, opacity: 0.8, blur: 1 }),
    drawCenteredHighlight(350, { side: "bottomRight", width: 9, opacity: 0.8, blur: 4 }),
    contents,
  );
}
