import { getPolarPoint, roundToTenth, type Point } from "./geometry";
import type { Random } from "./random";
import { drawGroup } from "./shapes";

export interface Placement extends Point {
  /** Clockwise rotation in degrees. */
  angle?: number;
  scale?: number;
}

export type DrawPart = (random: Random, placement: Placement) => string;

/** Moves `layers`, which are drawn around the origin, to `placement`. */
export function placePart({ x, y, angle = 0, scale = 1 }: Placement, ...layers: string[]): string {
  const transform = `translate(${roundToTenth(x)} ${roundToTenth(y)}) rotate(${roundToTenth(angle)}) scale(${scale})`;
  return drawGroup({ transform }, layers.join(""));
}

/** Rotates and scales `layers`, which are in canvas coordinates, around the point of `pivot`. */
export function transformAround(pivot: Placement, ...layers: string[]): string {
  return placePart(pivot, placePart({ x: -pivot.x, y: -pivot.y }, ...layers));
}

/** Draws one part at each of `placements`. */
export function drawParts<PartPlacement extends Placement>(
  random: Random,
  draw: (random: Random, placement: PartPlacement) => string,
  placements: readonly PartPlacement[],
): string {
  return placements.map((placement) => draw(random, placement)).join("");
}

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
