import {
  buildBlob,
  drawElement,
  drawGroup,
  drawPath,
  placePart,
  scatterParts,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";
import { registerDefinition } from "../core/definitions";

const OREGANO_COLORS = ["#55621e", "#6e7428", "#3e4c18"];
const PAPRIKA_FILTER = registerDefinition(
  "filter",
  { "color-interpolation-filters": "sRGB" },
  drawElement("feColorMatrix", { values: "1 0 0 0 0 0 .9 0 0 0 0 0 .74 0 0 0 0 0 1 0" }),
);

/** Tints `markup` red, as a coat of smoked paprika does. */
export function applyPaprika(markup: string): string {
  return drawGroup({ filter: PAPRIKA_FILTER }, markup);
}

function drawOreganoFlake(random: Random, placement: Placement): string {
  const size = { radiusX: random.range(2, 5), radiusY: random.range(1.2, 2.6) };
  const outline = buildBlob(random, { ...size, jitter: 0.4, vertexCount: 5 });
  return placePart(placement, drawPath(outline, random.pick(OREGANO_COLORS)));
}

export function scatterDriedOregano(random: Random, options: ScatterOptions): string {
  return scatterParts(random, drawOreganoFlake, options);
}
