import { registerDefinition } from "./definitions";
import type { Circle, Point } from "./geometry";
import { drawElement } from "./shapes";

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

export const TOP_TO_BOTTOM: Point = { x: 0, y: 1 };
const TOP_LEFT_TO_BOTTOM_RIGHT: Point = { x: 1, y: 1 };

function buildStops(stops: readonly GradientStop[]): string {
  return stops
    .map(([offset, color, opacity = 1]) =>
      drawElement("stop", { offset, "stop-color": color, "stop-opacity": opacity }),
    )
    .join("");
}

/** Returns a fill value. `extent` is in fractions of the filled shape's bounding box. */
export function defineRadialGradient(
  stops: readonly GradientStop[],
  extent: Circle = { x: 0.5, y: 0.5, radius: 0.5 },
): string {
  const attributes = { cx: extent.x, cy: extent.y, r: extent.radius };
  return registerDefinition("radialGradient", attributes, buildStops(stops));
}

/** Returns a fill value. `direction` is a vector in fractions of the filled shape's bounding box. */
export function defineLinearGradient(
  stops: readonly GradientStop[],
  direction: Point = TOP_LEFT_TO_BOTTOM_RIGHT,
): string {
  const attributes = { x1: 0, y1: 0, x2: direction.x, y2: direction.y };
  return registerDefinition("linearGradient", attributes, buildStops(stops));
}
