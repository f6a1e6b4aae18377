import {
  applyBlur,
  applyMaterial,
  buildBlob,
  createEllipseRegion,
  defineRadialGradient,
  drawPath,
  drawStroke,
  placePart,
  scatterParts,
  stackLayers,
  type Placement,
  type Random,
} from "../core";
import {
  DOMED_TORTILLA_MATERIAL,
  drawTortillaSurface,
  FLAT_TORTILLA_MATERIAL,
  type TortillaStyle,
} from "./tortillas";

const SOFT_STYLE: TortillaStyle = { fill: "#f9e8c2", spotCount: 120, radius: 300 };
const CORN_STYLE: TortillaStyle = { fill: "#f9df9e", spotCount: 80, radius: 190 };
const CRISP_STYLE: TortillaStyle = {
  fill: defineRadialGradient(
    [
      [0, "#d88626"],
      [0.5, "#efb85a"],
      [1, "#f9e2ac"],
    ],
    { x: 0.5, y: 0.5, radius: 0.6 },
  ),
  spotCount: 250,
  radius: 320,
};

const WRAP_BACK_PATH = "M-132-110C-160-220-90-280 0-280C90-280 160-220 132-110L84 200H-84Z";
const WRAP_LEFT_EDGE = "M-138-160C-120-50-40 20 96 70";
const WRAP_RIGHT_EDGE = "M138-160C124-40 20 70-92 190";
const WRAP_SIDES = "M-150-120L-104 250L-60 280H60L98 250L140-120";
const WRAP_LEFT_PATH = `${WRAP_LEFT_EDGE}L88 230Q84 266 50 268H-56Q-92 266-98 230C-112 110-146-40-138-160Z`;
const WRAP_RIGHT_PATH = `${WRAP_RIGHT_EDGE}Q-100 266-56 270H56Q92 266 98 230C112 110 146-40 138-160Z`;

const TACO_SIDE_PATHS = [
  "M-50-168C-168-120-168 120-50 168C-114 90-114-90-50-168Z",
  "M50-168C168-120 168 120 50 168C114 90 114-90 50-168Z",
];

const FOLD_BASE_PATH = "M-296 0C-304-166-160-276 0-276C160-276 304-166 296 0Z";
const FOLD_TOP_PATH =
  "M-298-4C-282-128-150-190 0-190C150-190 282-128 298-4Q296 18 262 20Q0 32-262 20Q-296 18-298-4Z";

const WEDGE_BASE_PATH = "M6-14L160 254Q0 340-150 258Z";
const WEDGE_TOP_PATH = "M-10-8Q-4-12 0-2L84 206Q-30 258-146 226Z";

function drawFlatLayer(
  random: Random,
  placement: Placement,
  pathData: string,
  style: TortillaStyle,
): string {
  return applyMaterial(
    FLAT_TORTILLA_MATERIAL,
    placePart(placement, drawTortillaSurface(random, pathData, style)),
  );
}

function drawWrapFlap(
  random: Random,
  placement: Placement,
  pathData: string,
  edge: string,
): string {
  const edgeHighlight = applyBlur(2, drawStroke(edge, { color: "#fff8e2", width: 12 }));
  const shading = applyBlur(
    16,
    drawStroke(WRAP_SIDES, { color: "#b87830", width: 46, opacity: 0.55 }),
  );
  return applyMaterial(
    DOMED_TORTILLA_MATERIAL,
    placePart(
      placement,
      drawTortillaSurface(random, pathData, SOFT_STYLE, shading + edgeHighlight),
    ),
  );
}

/** Draws a rolled wrap, 550 units long. `filling` shows in the open end, from y -270 to 20. */
export function drawWrap(random: Random, placement: Placement, filling: string): string {
  return stackLayers(
    drawFlatLayer(random, placement, WRAP_BACK_PATH, SOFT_STYLE),
    filling,
    drawWrapFlap(random, placement, WRAP_LEFT_PATH, WRAP_LEFT_EDGE),
    drawWrapFlap(random, placement, WRAP_RIGHT_PATH, WRAP_RIGHT_EDGE),
  );
}

/** Draws an open taco along the y axis, whose sides curl over `lowerFilling`. */
export function drawTaco(
  random: Random,
  placement: Placement,
  lowerFilling: string,
  upperFilling: string,
): string {
  const base = buildBlob(random, { radiusX: 134, radiusY: 182, jitter: 0.01, vertexCount: 12 });
  return stackLayers(
    drawFlatLayer(random, placement, base, CORN_STYLE),
    lowerFilling,
    ...TACO_SIDE_PATHS.map((pathData) =>
      applyMaterial(
        DOMED_TORTILLA_MATERIAL,
        placePart(placement, drawTortillaSurface(random, pathData, CORN_STYLE)),
      ),
    ),
    upperFilling,
  );
}

function drawToastedPatches(random: Random): string {
  const patches = scatterParts(
    random,
    (_, placement) => {
      const outline = buildBlob(random, {
        radiusX: random.range(12, 34),
        radiusY: random.range(9, 18),
        jitter: 0.4,
      });
      return placePart(
        placement,
        drawPath(outline, random.pick(["#b45c14", "#96420c", "#c8741c"]), { opacity: 0.6 }),
      );
    },
    {
      region: createEllipseRegion({ x: 0, y: -70, radiusX: 220, radiusY: 76 }),
      count: 36,
      minDistance: 26,
    },
  );
  return applyBlur(3.5, patches);
}

/** Draws a tortilla folded along y 0. `filling` shows along the open, curved edge above it. */
export function drawTortillaFold(random: Random, placement: Placement, filling: string): string {
  return stackLayers(
    drawFlatLayer(random, placement, FOLD_BASE_PATH, CRISP_STYLE),
    filling,
    applyMaterial(
      DOMED_TORTILLA_MATERIAL,
      placePart(
        placement,
        drawTortillaSurface(random, FOLD_TOP_PATH, CRISP_STYLE, drawToastedPatches(random)),
      ),
    ),
  );
}

/** `placement` is the tip. `filling` shows along the cut edge at positive x and along the arc. */
export function drawQuesadillaWedge(random: Random, placement: Placement, filling: string): string {
  return stackLayers(
    drawFlatLayer(random, placement, WEDGE_BASE_PATH, SOFT_STYLE),
    filling,
    drawFlatLayer(random, placement, WEDGE_TOP_PATH, CRISP_STYLE),
  );
}
