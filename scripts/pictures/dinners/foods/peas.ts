import {
  applyBlur,
  buildBlob,
  defineRadialGradient,
  drawCircle,
  drawEllipse,
  drawPath,
  placePart,
  type Placement,
  type Random,
} from "../core";

const PEA_FILL = defineRadialGradient(
  [
    [0, "#c3e86a"],
    [0.4, "#86c22e"],
    [0.82, "#4f8f18"],
    [1, "#376e14"],
  ],
  { x: 0.36, y: 0.32, radius: 0.72 },
);

/** Ignores `angle`, because the highlight is drawn at the top left. */
export function drawPea(random: Random, { x, y, scale }: Placement): string {
  const radius = random.range(11.5, 14.5);
  const highlight = placePart(
    { x: -radius * 0.36, y: -radius * 0.44, angle: -38 },
    drawEllipse({ x: 0, y: 0, radiusX: 3.6, radiusY: 2.2 }, "#ffffff", { opacity: 0.8 }),
  );
  return placePart(
    { x, y, scale },
    applyBlur(2, drawCircle({ x: 2, y: 3.4, radius: radius + 0.6 }, "#3c2402", { opacity: 0.6 })),
    drawPath(buildBlob(random, { radiusX: radius, jitter: 0.04, vertexCount: 7 }), PEA_FILL),
    applyBlur(1, highlight),
  );
}
