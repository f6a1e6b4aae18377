import {
  applyBlur,
  applyMaterial,
  CENTER,
  defineMaterial,
  drawRect,
  insetBounds,
  placePart,
  transformAround,
  type Bounds,
} from "../core";
import { drawVesselShadow, SHADOW_COLOR } from "./surfaces";

interface WoodenBoardOptions {
  woodColor?: string;
  /** Rotation of the board and its contents in degrees, from -9 to 9. */
  angle?: number;
}

const OUTER_BOUNDS: Bounds = { left: 62, top: 124, right: 838, bottom: 760 };
const CORNER_RADIUS = 84;

const BOARD_MATERIAL = defineMaterial({
  warp: 0,
  bevel: 5,
  height: 8,
  bump: 0.02,
  gloss: 0.1,
  shininess: 14,
  elevation: 0,
  margin: 3,
  stains: [
    { color: "#a8682e", frequency: "0.0012 0.022", threshold: 0.44, gain: 4, opacity: 0.55 },
    { color: "#7a4218", frequency: "0.004 0.24", threshold: 0.5, gain: 4, opacity: 0.42 },
  ],
});

function drawGroove(color: string, opacity: number): string {
  const attributes = { rx: CORNER_RADIUS - 28, stroke: color, "stroke-width": 9, opacity };
  return applyBlur(1, drawRect(insetBounds(OUTER_BOUNDS, 28), "none", attributes));
}

export function drawWoodenBoard(contents: string, options: WoodenBoardOptions = {}): string {
  const { woodColor = "#dcab6e", angle = -8 } = options;
  return transformAround(
    { ...CENTER, angle },
    drawVesselShadow(drawRect(OUTER_BOUNDS, SHADOW_COLOR, { rx: CORNER_RADIUS })),
    applyMaterial(BOARD_MATERIAL, drawRect(OUTER_BOUNDS, woodColor, { rx: CORNER_RADIUS })),
    placePart({ x: 2, y: 3 }, drawGroove("#fff0d0", 0.35)),
    drawGroove("#6a3610", 0.4),
    contents,
  );
}
