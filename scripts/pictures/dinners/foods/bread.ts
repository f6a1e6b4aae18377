import {
  applyBlur,
  applyMaterial,
  buildBlob,
  clipToPath,
  createRectRegion,
  defineMaterial,
  defineRadialGradient,
  drawPath,
  drawStroke,
  PALE_SHADE,
  placePart,
  scatterParts,
  stackLayers,
  type DrawPart,
  type Material,
  type MaterialOptions,
  type Placement,
  type Random,
} from "../core";

interface CrumbStyle {
  material: Material;
  fill: string;
  poreColor: string;
  crustColor: string;
}

const SLICE_PATH =
  "M-138-62C-176-84-168-150-98-163C-40-175 40-175 98-163C168-150 176-84 138-62C134 0 144 70 143 128Q142 156 114 157Q0 151-114 157Q-142 156-143 128C-144 70-134 0-138-62Z";
const PORE_REGION = createRectRegion({ left: -155, top: -165, right: 155, bottom: 150 });

const CRUST_MATERIAL = defineMaterial({
  warp: 6,
  warpFrequency: 0.03,
  bevel: 6,
  height: 12,
  bump: 0.2,
  bumpFrequency: 0.07,
  gloss: 0.15,
  elevation: 11,
  shadowOpacity: 0.42,
  margin: 16,
  stains: [{ color: "#7e380c", frequency: 0.02, threshold: 0.5, gain: 5, opacity: 0.55 }],
});
const CRUMB_OPTIONS: Partial<MaterialOptions> = {
  warp: 6,
  warpFrequency: 0.03,
  bevel: 2,
  height: 5,
  bump: 0.28,
  bumpFrequency: 0.1,
  relief: 0.4,
  gloss: 0,
  elevation: 0,
  margin: 5,
  shade: PALE_SHADE,
};
const SOFT_STYLE: CrumbStyle = {
  material: defineMaterial(CRUMB_OPTIONS),
  fill: defineRadialGradient([
    [0.6, "#fdf2d6"],
    [1, "#f8e4b8"],
  ]),
  poreColor: "#dcbc80",
  crustColor: "#cf8a3a",
};
const TOASTED_STYLE: CrumbStyle = {
  material: defineMaterial({
    ...CRUMB_OPTIONS,
    gloss: 0.25,
    stains: [
      { color: "#b4621a", frequency: 0.016, threshold: 0.46, gain: 4, opacity: 0.7 },
      { color: "#fbdf94", frequency: 0.12, threshold: 0.55, gain: 6, opacity: 0.42 },
    ],
  }),
  fill: defineRadialGradient(
    [
      [0.45, "#d68a2c"],
      [0.72, "#ecb860"],
      [0.9, "#fbe2a8"],
    ],
    { x: 0.5, y: 0.5, radius: 0.6 },
  ),
  poreColor: "#9a5416",
  crustColor: "#9e5016",
};

function drawSlice(random: Random, placement: Placement, style: CrumbStyle): string {
  const drawPore: DrawPart = (_, { x, y }) => {
    const size = { radiusX: random.range(1, 3.4), radiusY: random.range(1.4, 5) };
    const outline = buildBlob(random, { x, y, ...size, jitter: 0.4, vertexCount: 5 });
    return drawPath(outline, style.poreColor, { opacity: 0.5 });
  };
  const pores = scatterParts(random, drawPore, { region: PORE_REGION, count: 180 });
  const crustEdge = applyBlur(2.5, drawStroke(SLICE_PATH, { color: style.crustColor, width: 17 }));
  const side = { ...placement, x: placement.x + 7, y: placement.y + 12 };
  return stackLayers(
    applyMaterial(
      CRUST_MATERIAL,
      placePart(
        side,
        drawPath(SLICE_PATH, style.crustColor, { stroke: style.crustColor, "stroke-width": 8 }),
      ),
    ),
    applyMaterial(
      style.material,
      placePart(
        placement,
        drawPath(SLICE_PATH, style.fill),
        clipToPath(SLICE_PATH, pores + crustEdge),
      ),
    ),
  );
}

/** Draws a thick slice of white bread, about 320 by 330 units. */
export function drawBreadSlice(random: Random, placement: Placement): string {
  return drawSlice(random, placement, SOFT_STYLE);
}

export function drawToastSlice(random: Random, placement: Placement): string {
  return drawSlice(random, placement, TOASTED_STYLE);
}
