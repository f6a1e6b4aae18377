import {
  applyBlur,
  applyMaterial,
  CENTER,
  defineMaterial,
  drawRect,
  insetBounds,
  PALE_SHADE,
  transformAround,
  type Attributes,
  type Bounds,
} from "../core";
import { defineRimGradient, defineWallGradient, drawVesselShadow, SHADOW_COLOR } from "./surfaces";

interface BakingSheetOptions {
  parchmentColor?: string;
  /** Rotation of the sheet and its contents in degrees, from -7 to 7. */
  angle?: number;
}

const OUTER_BOUNDS: Bounds = { left: 62, top: 124, right: 838, bottom: 760 };
const METAL_COLOR = "#57565a";

const PARCHMENT_MATERIAL = defineMaterial({
  warp: 9,
  warpFrequency: 0.02,
  bevel: 1,
  height: 16,
  bump: 0.8,
  bumpFrequency: 0.011,
  gloss: 0,
  elevation: 3,
  shadowColor: "#0c0806",
  margin: 4,
  shade: PALE_SHADE,
  stains: [{ color: "#c98c44", frequency: 0.008, threshold: 0.52, gain: 4, opacity: 0.5 }],
});

function drawInsetRect(inset: number, fill: string, attributes?: Attributes): string {
  return drawRect(insetBounds(OUTER_BOUNDS, inset), fill, { rx: 52 - inset, ...attributes });
}

/** Draws a dark metal baking sheet lined with parchment. */
export function drawBakingSheet(contents: string, options: BakingSheetOptions = {}): string {
  const { parchmentColor = "#f0dfc0", angle = 6 } = options;
  const parchment = drawRect(insetBounds(OUTER_BOUNDS, 40), parchmentColor);
  return transformAround(
    { ...CENTER, angle },
    drawVesselShadow(drawInsetRect(0, SHADOW_COLOR)),
    drawInsetRect(0, defineRimGradient(METAL_COLOR)),
    drawInsetRect(4, "none", { stroke: "#ffffff", "stroke-width": 2, opacity: 0.22 }),
    drawInsetRect(16, defineWallGradient("#2c2b2e", 0.5)),
    applyBlur(4, drawInsetRect(32, "#38373a")),
    applyMaterial(PARCHMENT_MATERIAL, transformAround({ ...CENTER, angle: -1.8 }, parchment)),
    contents,
  );
}
