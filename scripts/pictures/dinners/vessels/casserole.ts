import {
  applyBlur,
  applyMaterial,
  CENTER,
  defineMaterial,
  drawStroke,
  placePart,
  stackLayers,
} from "../core";
import {
  defineRimGradient,
  defineWallGradient,
  drawCenteredCircle,
  drawCenteredHighlight,
  drawVesselShadow,
  SHADOW_COLOR,
  VESSEL_COLORS,
} from "./surfaces";

interface CasseroleOptions {
  enamelColor?: string;
  /** Rotation of the handles in degrees. They fit on the canvas from 35 to 55, in either sign. */
  handleAngle?: number;
}

const HANDLE_PATH = "M352-88C410-84 446-76 446-36V36C446 76 410 84 352 88";
const ENAMEL_MATERIAL = defineMaterial({
  warp: 0,
  bevel: 6,
  height: 12,
  bump: 0,
  gloss: 0.55,
  elevation: 0,
  margin: 10,
  shade: { red: ".4 .55 .72 .86 .98", green: ".36 .52 .7 .86 .98", blue: ".36 .52 .7 .86 .98" },
});

function drawHandles(angle: number, color: string): string {
  const handle = drawStroke(HANDLE_PATH, { color, width: 32 });
  return stackLayers(
    placePart({ ...CENTER, angle }, handle),
    placePart({ ...CENTER, angle: angle + 180 }, handle),
  );
}

/** Draws a shallow two-handled casserole. Fill it to a radius of 335 around `CENTER`. */
export function drawCasserole(contents: string, options: CasseroleOptions = {}): string {
  const { enamelColor = VESSEL_COLORS.orange, handleAngle = -40 } = options;
  return stackLayers(
    drawVesselShadow(
      drawCenteredCircle(388, SHADOW_COLOR) + drawHandles(handleAngle, SHADOW_COLOR),
    ),
    applyMaterial(ENAMEL_MATERIAL, drawHandles(handleAngle, enamelColor)),
    drawCenteredCircle(390, defineRimGradient(enamelColor)),
    drawCenteredCircle(371, "#3a302c"),
    drawCenteredCircle(366, defineWallGradient(VESSEL_COLORS.cream, 0.76)),
    drawCenteredHighlight(381, { side: "topLeft", width: 5, opacity: 0.7, blur: 2 }),
    drawCenteredHighlight(353, { side: "bottomRight", width: 8, opacity: 0.9, blur: 4 }),
    applyBlur(8, drawCenteredCircle(336, "#8a5a30", { opacity: 0.45 })),
    contents,
  );
}
