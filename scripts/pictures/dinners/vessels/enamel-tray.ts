import {
  applyBlur,
  applyMaterial,
  CENTER,
  defineMaterial,
  drawRect,
  drawStroke,
  insetBounds,
  mixColors,
  stackLayers,
  transformAround,
  type Attributes,
  type Bounds,
} from "../core";
import { defineWallGradient, drawVesselShadow, SHADOW_COLOR, VESSEL_COLORS } from "./surfaces";

interface EnamelTrayOptions {
  rimColor?: string;
  /** Rotation of the tray and its contents in degrees, from -8 to 8. */
  angle?: number;
  hasRoastingJuices?: boolean;
}

const OUTER_BOUNDS: Bounds = { left: 62, top: 140, right: 838, bottom: 750 };

/** The area that contents can cover, before rotation. */
export const TRAY_FOOD_BOUNDS: Bounds = { left: 120, top: 200, right: 780, bottom: 690 };

const JUICE_MATERIAL = defineMaterial({
  warp: 16,
  warpFrequency: 0.014,
  bevel: 3,
  height: 4,
  bump: 0.3,
  gloss: 0.4,
  elevation: 0,
  margin: 8,
  stains: [
    { color: "#d98420", frequency: 0.016, threshold: 0.5, gain: 5, opacity: 0.8 },
    { color: "#5a1e06", frequency: 0.025, threshold: 0.5, gain: 5, opacity: 0.75 },
  ],
});

function drawInsetRect(inset: number, fill: string, attributes?: Attributes): string {
  return drawRect(insetBounds(OUTER_BOUNDS, inset), fill, { rx: 78 - inset * 0.6, ...attributes });
}

function drawRoastingJuices(): string {
  return stackLayers(
    applyBlur(8, drawInsetRect(40, "#d98e28", { opacity: 0.8 })),
    applyBlur(4, applyMaterial(JUICE_MATERIAL, drawInsetRect(52, "#86380c"))),
  );
}

export function drawEnamelTray(contents: string, options: EnamelTrayOptions = {}): string {
  const { rimColor = VESSEL_COLORS.cobalt, angle = -7, hasRoastingJuices = true } = options;
  const rimHighlightColor = mixColors(rimColor, "#ffffff", 0.3);
  return transformAround(
    { ...CENTER, angle, scale: 0.99 },
    drawVesselShadow(drawInsetRect(0, SHADOW_COLOR)),
    drawInsetRect(0, rimColor),
    drawInsetRect(4, "none", { stroke: rimHighlightColor, "stroke-width": 2, opacity: 0.7 }),
    drawInsetRect(10, "#fffdf7"),
    drawInsetRect(24, defineWallGradient("#efe8dc")),
    hasRoastingJuices ? drawRoastingJuices() : "",
    applyBlur(
      1,
      drawStroke("M68 330V220Q68 146 142 146H380", { color: "#ffffff", width: 2.5, opacity: 0.75 }),
    ),
    contents,
  );
}
