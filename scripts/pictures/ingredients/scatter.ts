import { fillEllipse, repeatParts, type Markup } from "./svg";

interface EllipticalRegion {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

interface Placement {
  x: number;
  y: number;
  angle: number;
}

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const ROTATION_STEP_DEGREES = 67;

/** Returns `count` evenly spaced points of a Vogel spiral that fills `region`. */
function createSpiral(region: EllipticalRegion, count: number): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / count);
    return {
      x: region.x + Math.cos(index * GOLDEN_ANGLE_RADIANS) * distance * region.radiusX,
      y: region.y + Math.sin(index * GOLDEN_ANGLE_RADIANS) * distance * region.radiusY,
      angle: index * ROTATION_STEP_DEGREES,
    };
  });
}

/** Spreads `count` copies of `part` evenly over `region`, painted top to bottom. */
export function scatterParts(region: EllipticalRegion, count: number, part: Markup): Markup {
  return repeatParts(
    createSpiral(region, count).sort((first, second) => first.y - second.y),
    part,
  );
}

/** Spreads `countPerColor` specks of each of `colors` evenly over `region`. */
export function scatterSpecks(
  region: EllipticalRegion,
  countPerColor: number,
  radius: number,
  colors: string[],
): Markup {
  const placements = createSpiral(region, countPerColor * colors.length);
  return colors.map((color, colorIndex) =>
    repeatParts(
      placements.filter((_, index) => index % colors.length === colorIndex),
      fillEllipse(radius / 2, 0, radius, radius * 0.65, color),
    ),
  );
}
