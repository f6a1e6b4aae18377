import {
  applyMaterial,
  createDiscRegion,
  defineLinearGradient,
  defineMaterial,
  drawCircle,
  drawPath,
  placePart,
  repeatMarkup,
  stackLayers,
  TOP_TO_BOTTOM,
  type Circle,
  type Point,
  type Region,
} from "../core";
import { defineRimGradient, drawArcHighlight, drawVesselShadow, SHADOW_COLOR } from "./surfaces";

interface FryingPanOptions {
  rimColor?: string;
  handleColor?: string;
}

/** Offset towards the top left, so that the handle fits on the canvas. */
export const PAN_CENTER: Point = { x: 408, y: 408 };

const HANDLE_PLACEMENT = { ...PAN_CENTER, angle: 42 };
const HANDLE_PATH = "M416-25L551-35Q591-36 591 0T551 35L416 25Z";
const BRACKET_PATH = "M362-56Q388-24 424-22V22Q388 24 362 56Z";
const STEEL_FILL = defineLinearGradient(
  [
    [0, "#e9e7e4"],
    [0.5, "#a5a2a0"],
    [1, "#5f5c5b"],
  ],
  TOP_TO_BOTTOM,
);
const WALL_FILL = defineLinearGradient([
  [0.1, "#121111"],
  [0.55, "#292727"],
  [0.9, "#565251"],
]);
const HANDLE_MATERIAL = defineMaterial({
  warp: 0,
  bevel: 9,
  height: 16,
  bump: 0.02,
  gloss: 0.12,
  shininess: 14,
  elevation: 0,
  stains: [{ color: "#7a4218", frequency: "0.008 0.22", threshold: 0.48, gain: 4, opacity: 0.6 }],
});

function getCircle(radius: number): Circle {
  return { ...PAN_CENTER, radius };
}

function drawHandle(color: string): string {
  return placePart(
    HANDLE_PLACEMENT,
    drawPath(BRACKET_PATH, STEEL_FILL),
    applyMaterial(HANDLE_MATERIAL, drawPath(HANDLE_PATH, color)),
    drawCircle({ x: 558, y: 0, radius: 11 }, "#3a2110", { stroke: "#d8d2c8", "stroke-width": 3 }),
  );
}

/** Draws a dark frying pan. `contents` fit within a radius of 325 around `PAN_CENTER`. */
export function drawFryingPan(contents: string, options: FryingPanOptions = {}): string {
  const { rimColor = "#5e5a59", handleColor = "#c58a4c" } = options;
  const silhouette = stackLayers(
    drawCircle(getCircle(376), SHADOW_COLOR),
    placePart(HANDLE_PLACEMENT, drawPath(HANDLE_PATH, SHADOW_COLOR)),
  );
  const machiningRings = repeatMarkup(7, (index) =>
    drawCircle(getCircle(358 - index * 6), "none", {
      stroke: "#ffffff",
      "stroke-width": 0.8,
      opacity: 0.05,
    }),
  );
  return stackLayers(
    drawVesselShadow(silhouette),
    drawHandle(handleColor),
    drawCircle(getCircle(376), defineRimGradient(rimColor)),
    drawCircle(getCircle(365), WALL_FILL),
    machiningRings,
    drawArcHighlight(getCircle(371), { side: "topLeft", width: 2.5, opacity: 0.65, blur: 1 }),
    drawArcHighlight(getCircle(348), { side: "bottomRight", width: 12, opacity: 0.22, blur: 8 }),
    contents,
  );
}

/** Returns a disc around `PAN_CENTER`. See `createEllipseRegion` for `concentration`. */
export function createPanRegion(radius: number, concentration?: number): Region {
  return createDiscRegion({ ...PAN_CENTER, radius }, concentration);
}
