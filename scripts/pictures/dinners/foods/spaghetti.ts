import {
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
  type Material,
  type MaterialOptions,
  type Point,
  type Random,
  type Vertex,
} from "../core";

export interface StrandStyle {
  /** Each strand takes a colour between `lightColor` and `darkColor`. */
  lightColor: string;
  darkColor: string;
  edgeColor: string;
  gapColor: string;
  highlightColor: string;
  material: Material;
}

/** Parallel strands along a spiral arc around (`x`, `y`). Angles are in degrees. */
interface Bundle extends Point {
  startRadius: number;
  endRadius: number;
  startAngle: number;
  sweepAngle: number;
  strandCount: number;
}

/** Shape and lighting of strands. A style adds its sauce as `stains`. */
export const STRAND_MATERIAL_OPTIONS: Partial<MaterialOptions> = {
  warp: 2,
  specularGain: 1.25,
  bevel: 2,
  height: 8,
  bump: 0.24,
  bumpFrequency: 0.07,
  relief: 0.5,
  gloss: 0.7,
  shininess: 50,
  elevation: 7,
  shadowColor: "#701800",
  shadowOpacity: 0.6,
  margin: 10,
  shade: { red: ".6 .72 .84 .9 .95", green: ".3 .48 .68 .86 .96", blue: ".1 .3 .56 .82 .96" },
};

export const TOMATO_STRAND_STYLE: StrandStyle = {
  lightColor: "#ffd56e",
  darkColor: "#f7a540",
  edgeColor: "#e06e1a",
  gapColor: "#a8380c",
  highlightColor: "#ffdf94",
  material: defineMaterial({
    ...STRAND_MATERIAL_OPTIONS,
    stains: [
      { color: "#e8501a", frequency: 0.014, threshold: 0.48, gain: 4, opacity: 0.62 },
      { color: "#c8280c", frequency: 0.06, threshold: 0.62, gain: 8, opacity: 0.8 },
    ],
  }),
};

const STRAND_SPACING = 12.5;
const STRAND_VERTEX_COUNT = 15;

function drawStrand(random: Random, pathData: string, style: StrandStyle): string {
  const color = mixColors(style.lightColor, style.darkColor, random.next());
  return stackLayers(
    drawStroke(pathData, { color: style.gapColor, width: 14, opacity: 0.85 }),
    drawStroke(pathData, { color: mixColors(color, style.edgeColor, 0.4), width: 11.6 }),
    placePart({ x: -0.7, y: -0.9 }, drawStroke(pathData, { color, width: 8 })),
    placePart(
      { x: -1.4, y: -1.8 },
      drawStroke(pathData, { color: style.highlightColor, width: 3, opacity: 0.6 }),
    ),
  );
}

/** Unlit: apply `style.material` to the whole layer. */
export function drawSpaghettiBundle(random: Random, bundle: Bundle, style: StrandStyle): string {
  const bundlePhase = random.range(0, TAU);
  return repeatMarkup(bundle.strandCount, (strandIndex) => {
    const startAngle = bundle.startAngle + random.range(-8, 8);
    const strandPhase = random.range(0, TAU);
    const vertices = Array.from({ length: STRAND_VERTEX_COUNT }, (_, index): Vertex => {
      const ratio = index / (STRAND_VERTEX_COUNT - 1);
      const spiralRadius = bundle.startRadius + (bundle.endRadius - bundle.startRadius) * ratio;
      const wave = Math.sin(ratio * 5 + bundlePhase) * 6 + Math.sin(ratio * 7 + strandPhase) * 2.6;
      const radius = spiralRadius - strandIndex * STRAND_SPACING + wave;
      const { x, y } = getPolarPoint(bundle, radius, startAngle + bundle.sweepAngle * ratio);
      return [x, y];
    });
    return drawStrand(random, buildOpenSpline(vertices), style);
  });
}

/** Draws a heap of coiled spaghetti with a radius of about 310. */
export function drawSpaghettiNest(random: Random, center: Point, style: StrandStyle): string {
  const drawLayer = (count: number, getBundle: (index: number) => Bundle): string =>
    applyMaterial(
      style.material,
      repeatMarkup(count, (index) => drawSpaghettiBundle(random, getBundle(index), style)),
    );

  const base = drawLayer(7, (index) => ({
    ...center,
    startRadius: 300 - (index % 3) * 40,
    endRadius: 190,
    startAngle: index * 51.5,
    sweepAngle: 160,
    strandCount: 4,
  }));
  const outerCoils = repeatMarkup(3, (layerIndex) =>
    drawLayer(3, (index) => {
      const angle = index * 120 + layerIndex * 40;
      const coilCenter = getPolarPoint(center, random.range(150, 172), angle);
      const radius = random.range(128, 148);
      return {
        ...coilCenter,
        startRadius: radius,
        endRadius: radius * 0.86,
        startAngle: angle - 143,
        sweepAngle: 286,
        strandCount: 5,
      };
    }),
  );
  const innerCoils = repeatMarkup(2, (layerIndex) =>
    drawLayer(2, (index) => {
      const angle = index * 180 + layerIndex * 90 + 29;
      return {
        ...getPolarPoint(center, 70, angle),
        startRadius: 178,
        endRadius: 120,
        startAngle: angle - 166,
        sweepAngle: 309,
        strandCount: 5,
      };
    }),
  );
  return stackLayers(base, outerCoils, innerCoils);
}
