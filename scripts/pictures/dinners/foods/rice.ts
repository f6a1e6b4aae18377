import {
  applyMaterial,
  defineMaterial,
  drawRect,
  placePart,
  scatterParts,
  type DrawPart,
  type Material,
  type MaterialOptions,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

export interface RiceStyle {
  colors: readonly string[];
  outlineColor: string;
  material: Material;
}

/** Shape and lighting of grains. A style adds its seasoning as `stains`. */
export const RICE_MATERIAL_OPTIONS: Partial<MaterialOptions> = {
  warp: 1.5,
  warpFrequency: 0.08,
  bevel: 1.7,
  height: 3,
  bump: 0.05,
  relief: 0.25,
  gloss: 0.6,
  shininess: 30,
  elevation: 3,
  shadowColor: "#9a5208",
  shadowOpacity: 0.4,
  margin: 5,
  shade: { red: ".74 .82 .88 .91 .94", green: ".56 .68 .8 .89 .94", blue: ".26 .44 .66 .85 .95" },
};

const FRIED_RICE_BASE = {
  outlineColor: "#cf9640",
  material: defineMaterial({
    ...RICE_MATERIAL_OPTIONS,
    stains: [{ color: "#d48c2c", frequency: 0.014, threshold: 0.5, gain: 4, opacity: 0.5 }],
  }),
};

/** Lower layers are darker, which gives a heap its depth. */
export const FRIED_RICE_STYLES = {
  bottom: { ...FRIED_RICE_BASE, colors: ["#efc474", "#e6b25c", "#f4d28a"] },
  middle: { ...FRIED_RICE_BASE, colors: ["#f9dd9a", "#f5d080", "#fce8b4"] },
  top: { ...FRIED_RICE_BASE, colors: ["#ffefc4", "#fde3a2", "#fff7dc", "#f8d584"] },
} satisfies Record<string, RiceStyle>;

function drawRiceGrain(random: Random, placement: Placement, style: RiceStyle): string {
  const bounds = { left: -10, top: -3.6, right: random.range(6, 11), bottom: 3.8 };
  const outline = { stroke: style.outlineColor, "stroke-opacity": 0.3, "stroke-width": 0.7 };
  return placePart(
    placement,
    drawRect(bounds, random.pick(style.colors), { rx: 6, ry: 3.7, ...outline }),
  );
}

export function scatterRice(random: Random, style: RiceStyle, options: ScatterOptions): string {
  const drawGrain: DrawPart = (_, placement) => drawRiceGrain(random, placement, style);
  return applyMaterial(style.material, scatterParts(random, drawGrain, options));
}
