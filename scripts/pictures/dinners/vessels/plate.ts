import { applyBlur, CENTER, stackLayers, type Random } from "../core";
import {
  defineRimGradient,
  defineWallGradient,
  drawArcHighlight,
  drawCenteredCircle,
  drawSpeckles,
  drawVesselShadow,
  SHADOW_COLOR,
  VESSEL_COLORS,
} from "./surfaces";

interface PlateOptions {
  glazeColor?: string;
  rimColor?: string;
}

/** Draws a flat plate. Its well has a radius of 325 around `CENTER`; `contents` may reach 370. */
export function drawPlate(random: Random, contents: string, options: PlateOptions = {}): string {
  const { glazeColor = VESSEL_COLORS.white, rimColor = VESSEL_COLORS.cobalt } = options;
  return stackLayers(
    drawVesselShadow(drawCenteredCircle(402, SHADOW_COLOR)),
    drawCenteredCircle(406, defineRimGradient(rimColor)),
    drawCenteredCircle(396, defineWallGradient(glazeColor, 0.95)),
    drawCenteredCircle(382, "none", { stroke: rimColor, "stroke-width": 2.5, opacity: 0.8 }),
    applyBlur(2, drawCenteredCircle(338, defineWallGradient(glazeColor, 0.78))),
    applyBlur(8, drawCenteredCircle(316, glazeColor)),
    drawSpeckles(random, 120, 392),
    drawArcHighlight(
      { ...CENTER, radius: 401 },
      { side: "topLeft", width: 3, opacity: 0.7, blur: 1 },
    ),
    drawArcHighlight(
      { ...CENTER, radius: 342 },
      { side: "topLeft", width: 5, opacity: 0.5, blur: 2 },
    ),
    drawArcHighlight(
      { ...CENTER, radius: 329 },
      { side: "bottomRight", width: 7, opacity: 0.7, blur: 4 },
    ),
    contents,
  );
}
