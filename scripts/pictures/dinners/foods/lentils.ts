import {
  applyMaterial,
  defineMaterial,
  drawEllipse,
  placePart,
  scatterParts,
  type DrawPart,
  type Random,
  type ScatterOptions,
} from "../core";

const LENTIL_MATERIAL = defineMaterial({
  warp: 4,
  warpFrequency: 0.07,
  bevel: 3,
  height: 4.5,
  gloss: 0.5,
  elevation: 2.2,
  shadowColor: "#b04c04",
  shadowOpacity: 0.4,
  margin: 6,
  shade: { red: ".76 .83 .88 .91 .95", green: ".5 .64 .78 .88 .96", blue: ".2 .36 .6 .84 .96" },
  stains: [{ color: "#e88418", frequency: 0.016, threshold: 0.48, gain: 4, opacity: 0.65 }],
});
const LENTIL_COLORS = ["#f8bc42", "#f4ac32", "#fbcb5c", "#f09c2a"];

const drawLentil: DrawPart = (random, placement) => {
  const size = { radiusX: random.range(7, 9.5), radiusY: random.range(5, 8) };
  return placePart(placement, drawEllipse({ x: 0, y: 0, ...size }, random.pick(LENTIL_COLORS)));
};

export function scatterLentils(random: Random, options: ScatterOptions): string {
  return applyMaterial(LENTIL_MATERIAL, scatterParts(random, drawLentil, options));
}
