import { applyBlur, defineRadialGradient, drawCircle, type Circle } from "../core";

const MOUND_FILL = defineRadialGradient(
  [
    [0, "#fff3d0", 0.2],
    [0.45, "#fff3d0", 0],
    [0.7, "#4a1a00", 0.06],
    [1, "#3a1200", 0.5],
  ],
  { x: 0.45, y: 0.43, radius: 0.58 },
);

/** Shades the layers below it, so that a flat scatter appears as a dome. */
export function drawMoundShading(area: Circle, opacity: number): string {
  return applyBlur(6, drawCircle(area, MOUND_FILL, { opacity }));
}
