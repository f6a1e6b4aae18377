import {
  applyBlur,
  applyMaterial,
  buildOpenSpline,
  defineMaterial,
  drawStroke,
  getPolarPoint,
  mixColors,
  placePart,
  repeatMarkup,
  stackLayers,
  TAU,
  type Circle,
  type Random,
  type Vertex,
} from "../core";
import { STRAND_MATERIAL_OPTIONS, type StrandStyle } from "./spaghetti";

export interface NoodleStyle extends StrandStyle {
  width: number;
  /** Amplitude of the crimp in canvas units. */
  crimp: number;
}

const NOODLE_MATERIAL_OPTIONS = {
  ...STRAND_MATERIAL_OPTIONS,
  bump: 0.14,
  bumpFrequency: 0.035,
  height: 11,
  elevation: 9,
};

export const SOY_NOODLE_STYLE: NoodleStyle = {
  width: 15,
  crimp: 0.8,
  lightColor: "#fcd070",
  darkColor: "#eeb04c",
  edgeColor: "#d48c30",
  gapColor: "#a86018",
  highlightColor: "#ffe2a0",
  material: defineMaterial({
    ...NOODLE_MATERIAL_OPTIONS,
    shadowColor: "#6a2c00",
    stains: [{ color: "#c87420", frequency: 0.014, threshold: 0.5, gain: 4, opacity: 0.5 }],
  }),
};
export const PEANUT_NOODLE_STYLE: NoodleStyle = {
  width: 15,
  crimp: 1.8,
  lightColor: "#ffdc92",
  darkColor: "#f2bc66",
  edgeColor: "#cc8636",
  gapColor: "#a05c18",
  highlightColor: "#ffecbc",
  material: defineMaterial({
    ...NOODLE_MATERIAL_OPTIONS,
    shadowColor: "#6a2c04",
    gloss: 0.8,
    stains: [{ color: "#d0842a", frequency: 0.016, threshold: 0.48, gain: 7, opacity: 0.7 }],
  }),
};

const LAYER_COUNT = 6;
const BUNDLES_PER_LAYER = 5;
const VERTEX_SPACING = 12;
const CRIMP_WAVELENGTH = 76;

function drawNoodle(random: Random, pathData: string, style: NoodleStyle): string {
  const { width } = style;
  const color = mixColors(style.lightColor, style.darkColor, random.next());
  const body = stackLayers(
    drawStroke(pathData, { color: style.gapColor, width: width + 2.4, opacity: 0.7 }),
    drawStroke(pathData, { color: mixColors(color, style.edgeColor, 0.4), width }),
    placePart({ x: -0.9, y: -1.1 }, drawStroke(pathData, { color, width: width * 0.7 })),
  );
  const highlight = drawStroke(pathData, {
    color: style.highlightColor,
    width: width / 4,
    opacity: 0.5,
  });
  return body + placePart({ x: -1.8, y: -2.2 }, highlight);
}

/** Draws loosely parallel noodles along `loop`, centred on `middleAngle` in degrees. */
function drawNoodleBundle(
  random: Random,
  loop: Circle,
  middleAngle: number,
  style: NoodleStyle,
): string {
  const bundlePhase = random.range(0, TAU);
  return repeatMarkup(random.pick([3, 4]), (strandIndex) => {
    const strandPhase = random.range(0, TAU);
    const halfSweep = random.range(140, 175);
    const vertexCount = Math.round((halfSweep * TAU * loop.radius) / 180 / VERTEX_SPACING);
    const vertices = Array.from({ length: vertexCount }, (_, index): Vertex => {
      const angle = middleAngle + halfSweep * ((2 * index) / (vertexCount - 1) - 1);
      const radians = (angle * TAU) / 360;
      const drift =
        Math.sin(radians * 2 + bundlePhase) * 13 + Math.sin(radians * 1.5 + strandPhase) * 5;
      const crimp =
        Math.sin((radians * loop.radius * TAU) / CRIMP_WAVELENGTH + strandIndex * 0.5) *
        style.crimp;
      const radius = loop.radius - strandIndex * (style.width + 2) + drift + crimp;
      const { x, y } = getPolarPoint(loop, radius, angle);
      return [x, y];
    });
    return drawNoodle(random, buildOpenSpline(vertices), style);
  });
}

/** Draws loops of noodles that touch the edge of `area`. `layerIndex` 0 is the bottom layer. */
export function drawNoodleLayer(
  random: Random,
  area: Circle,
  layerIndex: number,
  style: NoodleStyle,
): string {
  const bundles = repeatMarkup(BUNDLES_PER_LAYER, (index) => {
    const angle = (index * 360) / BUNDLES_PER_LAYER + layerIndex * 29;
    const radius = area.radius * random.range(0.4, layerIndex < 2 ? 0.85 : 0.62);
    const loop = { ...getPolarPoint(area, area.radius - radius, angle), radius };
    return drawNoodleBundle(random, loop, angle, style);
  });
  return applyMaterial(style.material, applyBlur(1.1, bundles));
}

/** Fills `area` with tangled noodles. Each layer is narrower than the one below it. */
export function drawNoodleHeap(random: Random, area: Circle, style: NoodleStyle): string {
  return repeatMarkup(LAYER_COUNT, (layerIndex) => {
    const radius = area.radius - 8 - layerIndex ** 2 * 4;
    return drawNoodleLayer(random, { ...area, radius }, layerIndex, style);
  });
}
