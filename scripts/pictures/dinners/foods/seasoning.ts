import {
  buildBlob,
  drawElement,
  drawGroup,
  drawPath,
  placePart,
  scatterParts,
  type DrawPart,
  type Random,
  type ScatterOptions,
} from "../core";
import { registerDefinition } from "../core/definitions";

interface FleckStyle {
  colors: string[];
  minRadius: number;
  maxRadius: number;
}

const BLACK_PEPPER_STYLE: FleckStyle = { colors: ["#2a140a"], minRadius: 0.9, maxRadius: 2.2 };
const SPICE_POWDER_STYLE: FleckStyle = {
  colors: ["#b8240c", "#d43c10", "#8e1a08"],
  minRadius: 0.9,
  maxRadius: 1.9,
};
const OREGANO_STYLE: FleckStyle = {
  colors: ["#55621e", "#6e7428", "#3e4c18"],
  minRadius: 2,
  maxRadius: 4.5,
};
const PAPRIKA_FILTER = registerDefinition(
  "filter",
  { "color-interpolation-filters": "sRGB" },
  drawElement("feColorMatrix", { values: "1 0 0 0 0 0 .9 0 0 0 0 0 .74 0 0 0 0 0 1 0" }),
);

/** Tints `markup` red, as a coat of smoked paprika does. */
export function applyPaprika(markup: string): string {
  return drawGroup({ filter: PAPRIKA_FILTER }, markup);
}

function scatterFlecks(random: Random, style: FleckStyle, options: ScatterOptions): string {
  const drawFleck: DrawPart = (_, placement) => {
    const radiusX = random.range(style.minRadius, style.maxRadius);
    const outline = buildBlob(random, {
      radiusX,
      radiusY: radiusX * 0.7,
      jitter: 0.4,
      vertexCount: 5,
    });
    return placePart(placement, drawPath(outline, random.pick(style.colors), { opacity: 0.88 }));
  };
  return scatterParts(random, drawFleck, options);
}

export function scatterBlackPepper(random: Random, options: ScatterOptions): string {
  return scatterFlecks(random, BLACK_PEPPER_STYLE, options);
}

/** Scatters paprika or curry powder. */
export function scatterSpicePowder(random: Random, options: ScatterOptions): string {
  return scatterFlecks(random, SPICE_POWDER_STYLE, options);
}

export function scatterDriedOregano(random: Random, options: ScatterOptions): string {
  return scatterFlecks(random, OREGANO_STYLE, options);
}
