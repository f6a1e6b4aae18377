import {
  applyBlur,
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawCircle,
  drawPath,
  drawStroke,
  stackLayers,
  type Circle,
  type Material,
  type MaterialOptions,
  type Random,
} from "../core";

interface SauceStyle {
  color: string;
  /** Colour of the oil that separates at the edge. */
  edgeColor: string;
  material: Material;
}

const THICK_SAUCE_OPTIONS: Partial<MaterialOptions> = {
  warp: 12,
  warpFrequency: 0.035,
  bevel: 6,
  height: 22,
  bump: 0.55,
  bumpFrequency: 0.02,
  gloss: 0.75,
  shininess: 70,
  specularGain: 1.4,
  elevation: 2,
  shadowColor: "#7a2400",
  margin: 8,
};

export const SAUCE_STYLES = {
  bakedBean: {
    color: "#d44a14",
    edgeColor: "#b8480c",
    material: defineMaterial({
      ...THICK_SAUCE_OPTIONS,
      height: 16,
      stains: [{ color: "#b02c0a", frequency: 0.025, threshold: 0.5, gain: 4, opacity: 0.6 }],
    }),
  },
  tomatoCurry: {
    color: "#d4641a",
    edgeColor: "#d87c0c",
    material: defineMaterial({
      ...THICK_SAUCE_OPTIONS,
      stains: [
        { color: "#ec962a", frequency: 0.03, threshold: 0.5, gain: 5, opacity: 0.75 },
        { color: "#b0340c", frequency: 0.04, threshold: 0.52, gain: 5, opacity: 0.7 },
      ],
    }),
  },
  tomato: {
    color: "#d23012",
    edgeColor: "#a83208",
    material: defineMaterial({
      ...THICK_SAUCE_OPTIONS,
      height: 30,
      bumpFrequency: 0.024,
      stains: [
        { color: "#ee5c1e", frequency: 0.025, threshold: 0.5, gain: 5, opacity: 0.75 },
        { color: "#a01a0a", frequency: 0.03, threshold: 0.54, gain: 5, opacity: 0.65 },
      ],
    }),
  },
  greenCurry: {
    color: "#d0cc68",
    edgeColor: "#98a02a",
    material: defineMaterial({
      ...THICK_SAUCE_OPTIONS,
      warp: 5,
      height: 26,
      bumpFrequency: 0.014,
      shadowColor: "#2c3406",
      shade: { red: ".5 .64 .78 .88 .95", green: ".56 .68 .8 .89 .95", blue: ".2 .4 .62 .84 .95" },
      stains: [
        { color: "#f0ecb4", frequency: 0.009, threshold: 0.48, gain: 5, opacity: 0.7 },
        { color: "#8ea422", frequency: 0.014, threshold: 0.5, gain: 4, opacity: 0.7 },
      ],
    }),
  },
  dal: {
    color: "#eea426",
    edgeColor: "#d8740c",
    material: defineMaterial({
      ...THICK_SAUCE_OPTIONS,
      gloss: 0.55,
      shade: {
        red: ".66 .76 .85 .91 .96",
        green: ".36 .54 .72 .87 .97",
        blue: ".1 .26 .52 .82 .98",
      },
      stains: [
        { color: "#f9c84e", frequency: 0.03, threshold: 0.48, gain: 5, opacity: 0.7 },
        { color: "#dc7012", frequency: 0.018, threshold: 0.52, gain: 5, opacity: 0.7 },
      ],
    }),
  },
} satisfies Record<string, SauceStyle>;

/** Fills the round `area` of a vessel with sauce. */
export function drawSimmeredSauce(random: Random, area: Circle, style: SauceStyle): string {
  const outline = buildBlob(random, {
    x: area.x,
    y: area.y,
    radiusX: area.radius,
    jitter: 0.008,
    vertexCount: 24,
  });
  return stackLayers(
    applyBlur(2, drawStroke(outline, { color: style.edgeColor, width: 16, opacity: 0.7 })),
    applyMaterial(style.material, drawPath(outline, style.color)),
  );
}

/** Draws a translucent layer of sauce, so that the layers below it appear submerged. */
export function drawSauceOverlay(area: Circle, style: SauceStyle): string {
  return applyBlur(4, drawCircle(area, style.color, { opacity: 0.42 }));
}
