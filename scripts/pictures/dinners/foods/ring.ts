import { getPolarPoint, repeatMarkup, type Circle, type DrawPart, type Random } from "../core";

interface Ring extends Circle {
  count: number;
  /** Maximum deviation of a part from the tangent, in degrees. */
  angleJitter: number;
}

/** Draws parts at even intervals along `ring`, which gives a heap a round outline. */
export function drawPartRing(random: Random, draw: DrawPart, ring: Ring): string {
  const startAngle = random.range(0, 360);
  return repeatMarkup(ring.count, (index) => {
    const angle = startAngle + (index * 360) / ring.count;
    const point = getPolarPoint(ring, ring.radius + random.range(-10, 10), angle);
    return draw(random, {
      ...point,
      angle: angle + 90 + random.range(-ring.angleJitter, ring.angleJitter),
    });
  });
}
