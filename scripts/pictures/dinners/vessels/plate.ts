import { applyBlur, stackLayers, type Random } from "../core";
import {
  defineWallGradient,
  drawCenteredCircle,
  drawCenteredHighlight,
  drawRoundBody,
  drawSpeckles,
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
    drawRoundBody({
      radius: 406,
      rimWidth: 10,
      rimColor,
      wallFill: defineWallGradient(glazeColor, 0.95),
    }),
    drawCenteredCircle(382, "none", { stroke: rimColor, "stroke-width": 2.5, opacity: 0.8 }),
    applyBlur(2, drawCenteredCircle(338, defineWallGradient(glazeColor, 0.78))),
    applyBlur(8, drawCenteredCircle(316, glazeColor)),
    drawSpeckles(random, 120, 392),
    drawCenteredHighlight(401, { side: "topLeft", width: 3, opacity: 0.7, blur: 1 }),
    drawCenteredHighlight(342, { side: "topLeft", width: 5, opacity: 0.5, blur: 2 }),
    drawCenteredHighlight(329, { side: "bottomRight", width: 7, opacity: 0.7, blur: 4 }),
    contents,
  );
}
