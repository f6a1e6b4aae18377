import {
  applyBlur,
  CENTER,
  drawCircle,
  mixColors,
  scaleBrightness,
  stackLayers,
  type Random,
} from "../core";
import {
  defineWallGradient,
  drawCenteredCircle,
  drawCenteredHighlight,
  drawRoundBody,
  drawSpeckles,
  VESSEL_COLORS,
} from "./surfaces";

interface BowlOptions {
  glazeColor?: string;
  rimColor?: string;
  /** Opacity of the shadow under a heap of food. Use 0 when the base of the bowl is visible. */
  foodShadowOpacity?: number;
}

/** Draws a wide, shallow bowl. `contents` fit within a radius of 330 around `CENTER`. */
export function drawBowl(random: Random, contents: string, options: BowlOptions = {}): string {
  const {
    glazeColor = VESSEL_COLORS.cream,
    rimColor = VESSEL_COLORS.teal,
    foodShadowOpacity = 0.4,
  } = options;
  const foodShadow = { x: CENTER.x + 4, y: CENTER.y + 6, radius: 322 };
  return stackLayers(
    drawRoundBody({
      radius: 402,
      rimWidth: 16,
      rimColor,
      wallFill: defineWallGradient(glazeColor),
    }),
    drawCenteredCircle(386, "none", { stroke: "#b98f5e", "stroke-width": 2.5, opacity: 0.6 }),
    drawSpeckles(random, 290, 383),
    drawCenteredHighlight(395, { side: "topLeft", width: 4, opacity: 0.7, blur: 2 }),
    drawCenteredHighlight(362, { side: "bottomRight", width: 12, opacity: 0.7, blur: 4 }),
    applyBlur(
      14,
      drawCircle(foodShadow, scaleBrightness(mixColors(glazeColor, "#a05010", 0.6), 0.7), {
        opacity: foodShadowOpacity,
      }),
    ),
    contents,
  );
}
