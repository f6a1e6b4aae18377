import { applyMaterial, CENTER, defineMaterial, drawPath, placePart, stackLayers } from "../core";
import {
  defineRimGradient,
  defineWallGradient,
  drawCenteredCircle,
  drawCenteredHighlight,
  drawVesselShadow,
  SHADOW_COLOR,
} from "./surfaces";

const IRON_COLOR = "#3c3937";
const HANDLE_PATH =
  "M370-70Q400-34 440-32L514-38Q556-38 556 0T514 38L440 32Q400 34 370 70ZM488-10Q478 0 488 10L518 15Q534 14 534 0T518-15Z";
const LUG_PATH =
  "M-366-100Q-440-84-440-40V40Q-440 84-366 100ZM-400-46Q-416-44-416-28V28Q-416 44-400 46Z";
const IRON_MATERIAL = defineMaterial({
  warp: 0,
  bevel: 5,
  height: 9,
  bump: 0.1,
  bumpFrequency: 0.3,
  gloss: 0.3,
  shininess: 16,
  elevation: 0,
  margin: 5,
  shade: { red: ".4 .55 .72 .86 .98", green: ".4 .55 .72 .86 .98", blue: ".4 .55 .72 .86 .98" },
});

function drawHandles(color: string): string {
  return placePart(
    { ...CENTER, angle: -44 },
    drawPath(HANDLE_PATH + LUG_PATH, color, { "fill-rule": "evenodd" }),
  );
}

/** Draws a cast-iron pan. Fill it to a radius of 340 around `CENTER`. */
export function drawCastIronPan(contents: string): string {
  return stackLayers(
    drawVesselShadow(drawCenteredCircle(388, SHADOW_COLOR) + drawHandles(SHADOW_COLOR)),
    applyMaterial(IRON_MATERIAL, drawHandles(IRON_COLOR)),
    drawCenteredCircle(390, defineRimGradient("#4a4644")),
    drawCenteredCircle(374, defineWallGradient("#242120", 0.5)),
    drawCenteredHighlight(383, { side: "topLeft", width: 3, opacity: 0.55, blur: 2 }),
    drawCenteredHighlight(362, { side: "bottomRight", width: 8, opacity: 0.25, blur: 4 }),
    contents,
  );
}
