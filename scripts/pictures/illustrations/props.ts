/** Small objects that several scenes share, drawn around the origin. */
import {
  applyOpacity,
  fillCircle,
  fillEllipse,
  fillPath,
  strokeCircle,
  strokePath,
  type Markup,
} from "../ingredients/svg";
import { AMBER_ENAMEL } from "./palette";

/** Rises 25 units from the origin. */
export function drawSteam(): Markup {
  return applyOpacity(0.92, strokePath("M0 0c-9-9 8-14 0-25", "#fff", 5));
}

export function drawSparkle(): Markup {
  return fillPath("M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12Z", "#fff");
}

export function drawBubble(): Markup {
  return [
    fillCircle(0, 0, 10, "#CDEBF9"),
    strokeCircle(0, 0, 10, "#8FCBE8", 1.6),
    strokePath("M-6-1Q-5.5-5.5-1-6", "#fff", 2),
  ];
}

export function drawCrescentMoon(): Markup {
  return fillPath("M2-15A15 15 0 1 0 15 4A12 12 0 0 1 2-15Z", AMBER_ENAMEL);
}

export function drawGroundShadow(y: number, radiusX: number): Markup {
  return applyOpacity(0.16, fillEllipse(0, y, radiusX, 7, "#4A0E0E"));
}
