import {
  buildBlob,
  drawPath,
  scatterParts,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

function drawPepperFleck(random: Random, { x, y }: Placement): string {
  const size = { radiusX: random.range(0.8, 2.2), radiusY: random.range(0.7, 1.6) };
  const outline = buildBlob(random, { x, y, ...size, jitter: 0.4, vertexCount: 5 });
  return drawPath(outline, "#2a140a", { opacity: 0.82 });
}

export function scatterBlackPepper(random: Random, options: ScatterOptions): string {
  return scatterParts(random, drawPepperFleck, options);
}
