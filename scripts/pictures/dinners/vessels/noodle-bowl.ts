import {
  applyBlur,
  CENTER,
  defineRadialGradient,
  drawStroke,
  placePart,
  repeatMarkup,
  stackLayers,
} from "../core";
import {
  defineWallGradient,
  drawCenteredCircle,
  drawCenteredHighlight,
  drawRoundBody,
  SHADOW_COLOR,
  VESSEL_COLORS,
} from "./surfaces";

interface NoodleBowlOptions {
  glazeColor?: string;
  rimColor?: string;
  /** Colour of the dashes on the inner wall. */
  patternColor?: string;
}

const DASH_COUNT = 72;
const DEPTH_SHADE = defineRadialGradient(
  [
    [0.82, SHADOW_COLOR, 0],
    [1, SHADOW_COLOR, 0.3],
  ],
  { x: 0.53, y: 0.54, radius: 0.55 },
);

function drawDashes(color: string): string {
  return repeatMarkup(DASH_COUNT, (index) =>
    placePart(
      { ...CENTER, angle: (index * 360) / DASH_COUNT },
      drawStroke(`M${index % 2 === 0 ? 330 : 346} 0H366`, { color, width: 5, opacity: 0.85 }),
    ),
  );
}

/** Draws a deep bowl whose wall shades `contents`. Fill it to a radius of 320 around `CENTER`. */
export function drawNoodleBowl(contents: string, options: NoodleBowlOptions = {}): string {
  const {
    glazeColor = VESSEL_COLORS.cream,
    rimColor = VESSEL_COLORS.cobalt,
    patternColor = rimColor,
  } = options;
  return stackLayers(
    drawRoundBody({
      radius: 396,
      rimWidth: 18,
      rimColor,
      wallFill: defineWallGradient(glazeColor, 0.72),
    }),
    drawDashes(patternColor),
    drawCenteredHighlight(388, { side: "topLeft", width: 5, opacity: 0.7, blur: 2 }),
    applyBlur(8, drawCenteredCircle(322, SHADOW_COLOR, { opacity: 0.35 })),
    contents,
    drawCenteredCircle(378, DEPTH_SHADE),
  );
}
