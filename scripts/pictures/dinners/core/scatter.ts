import { CENTER } from "./document";
import { TAU, type Bounds, type Circle, type Ellipse, type Point } from "./geometry";
import type { Placement } from "./placement";
import type { Random } from "./random";

/** Returns a random point in an area. */
export type Region = (random: Random) => Point;

export interface ScatterOptions {
  region: Region;
  count: number;
  minDistance?: number;
  /** Points to keep `minDistance` from. New points are appended, so layers can share one array. */
  occupiedPoints?: Point[];
}

const UNIFORM_CONCENTRATION = 0.5;
const ATTEMPTS_PER_PART = 60;

/** A `concentration` of 0.5 is uniform; higher values cluster points at the centre. */
export function createEllipseRegion(
  ellipse: Ellipse,
  concentration = UNIFORM_CONCENTRATION,
): Region {
  return (random) => {
    const radians = random.range(0, TAU);
    const ratio = random.next() ** concentration;
    return {
      x: ellipse.x + Math.cos(radians) * ellipse.radiusX * ratio,
      y: ellipse.y + Math.sin(radians) * ellipse.radiusY * ratio,
    };
  };
}

/** See `createEllipseRegion` for `concentration`. */
export function createDiscRegion({ x, y, radius }: Circle, concentration?: number): Region {
  return createEllipseRegion({ x, y, radiusX: radius, radiusY: radius }, concentration);
}

/** Returns a disc around `CENTER`. See `createEllipseRegion` for `concentration`. */
export function createCenteredRegion(radius: number, concentration?: number): Region {
  return createDiscRegion({ ...CENTER, radius }, concentration);
}

export function createRectRegion({ left, top, right, bottom }: Bounds): Region {
  return (random) => ({ x: random.range(left, right), y: random.range(top, bottom) });
}

/** Draws up to `count` randomly rotated parts in `region` by rejection sampling. */
export function scatterParts(
  random: Random,
  draw: (random: Random, placement: Placement, index: number) => string,
  { region, count, minDistance = 0, occupiedPoints = [] }: ScatterOptions,
): string {
  const parts: string[] = [];
  for (let attempt = 0; parts.length < count && attempt < count * ATTEMPTS_PER_PART; attempt++) {
    const { x, y } = region(random);
    if (occupiedPoints.every((point) => Math.hypot(point.x - x, point.y - y) >= minDistance)) {
      occupiedPoints.push({ x, y });
      parts.push(draw(random, { x, y, angle: random.range(0, 360) }, parts.length));
    }
  }
  return parts.join("");
}
