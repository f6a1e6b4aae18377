import {
  buildBlob,
  drawPath,
  scatterParts,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const POWDER_COLORS = ["#b8240c", "#d43c10", "#8e1a08"];

function drawPowderFleck(random: Random, { x, y }: Placement): string {
  const size = { radiusX: random.range(0.8, 1.9), radiusY: random.range(0.8, 1.5) };
  const outline = buildBlob(random, { x, y, ...size, jitter: 0.45, vertexCount: 5 });
  return drawPath(outline, random.pick(POWDER_COLORS), { opacity: 0.9 });
}

/** Scatters paprika or curry powder. */
export function scatterSpicePowder(random: Random, options: ScatterOptions): string {
  return scatterParts(random, drawPowderFleck, options);
}
