import { CENTER, drawStroke, getPolarPoint, placePart, repeatMarkup } from "../core";
import { drawCenteredCircle } from "./surfaces";

const MEANDER_UNIT_COUNT = 44;
const MEANDER_UNIT_PATH = "M-26 13H26M-19 13V-13H18V4H-4V-4";

/** Draws two broad bands on the rim of a plate. */
export function drawRimStripes(color: string): string {
  return repeatMarkup(2, (index) =>
    drawCenteredCircle(388 - index * 36, "none", {
      stroke: color,
      "stroke-width": 19,
      opacity: 0.92,
    }),
  );
}

/** Draws a Greek key border on the wall of a bowl. */
export function drawMeanderBorder(color: string): string {
  return repeatMarkup(MEANDER_UNIT_COUNT, (index) => {
    const angle = (index * 360) / MEANDER_UNIT_COUNT;
    return placePart(
      { ...getPolarPoint(CENTER, 362, angle), angle: angle + 90 },
      drawStroke(MEANDER_UNIT_PATH, { color, width: 4.5 }),
    );
  });
}
