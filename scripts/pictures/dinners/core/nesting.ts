import { getPolarPoint } from "./geometry";
import type { Placement } from "./placement";

/**
 * Converts `child` from the coordinates of `parent` to canvas coordinates. Unlike `placePart`, it
 * lets each child apply its own material without rotating the light.
 */
export function resolvePlacement(parent: Placement, child: Placement): Placement {
  const { angle = 0, scale = 1 } = parent;
  const pointOnAxis = getPolarPoint(parent, child.x * scale, angle);
  return {
    ...getPolarPoint(pointOnAxis, child.y * scale, angle + 90),
    angle: angle + (child.angle ?? 0),
    scale: scale * (child.scale ?? 1),
  };
}
