import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  defineRadialGradient,
  drawPath,
  drawStroke,
  placePart,
  scatterParts,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const BEAN_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 5,
  height: 13,
  bump: 0.04,
  relief: 0.2,
  gloss: 0.9,
  shininess: 55,
  specularGain: 1.3,
  elevation: 4,
  shadowColor: "#8a1c00",
  shadowOpacity: 0.55,
  margin: 12,
  shade: { red: ".66 .76 .85 .91 .97", green: ".3 .48 .68 .87 .98", blue: ".12 .28 .54 .82 .98" },
  stains: [{ color: "#dc5014", frequency: 0.02, threshold: 0.5, gain: 4, opacity: 0.5 }],
});
const CHICKPEA_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 6,
  height: 15,
  bump: 0.08,
  bumpFrequency: 0.08,
  relief: 0.15,
  gloss: 0.55,
  shininess: 40,
  elevation: 4.5,
  shadowColor: "#8a2c00",
  shadowOpacity: 0.5,
  margin: 12,
  shade: { red: ".62 .74 .84 .91 .97", green: ".34 .5 .7 .87 .98", blue: ".1 .26 .52 .82 .98" },
  stains: [{ color: "#d8701a", frequency: 0.03, threshold: 0.44, gain: 5, opacity: 0.7 }],
});
const BEAN_FILLS = ["#faae58", "#f89e48", "#fcbc6c"].map((color) =>
  defineRadialGradient([
    [0.35, color],
    [1, "#ec7c28"],
  ]),
);
const CHICKPEA_COLORS = ["#f4c468", "#eeb552", "#f8d180"];

function drawBakedBean(random: Random, placement: Placement): string {
  const size = { radiusX: random.range(18, 22), radiusY: random.range(12, 14) };
  return placePart(
    placement,
    drawPath(buildBlob(random, { ...size, jitter: 0.07 }), random.pick(BEAN_FILLS)),
  );
}

/** Beans in one layer merge when `minDistance` is below 32. */
export function scatterBakedBeans(random: Random, options: ScatterOptions): string {
  return applyMaterial(BEAN_MATERIAL, scatterParts(random, drawBakedBean, options));
}

function drawChickpea(random: Random, placement: Placement): string {
  const radius = random.range(18, 21);
  const color = random.pick(CHICKPEA_COLORS);
  return placePart(
    placement,
    drawPath(buildBlob(random, { radiusX: radius, radiusY: radius * 0.94, jitter: 0.06 }), color),
    drawPath(`M10-12L${radius + 3} -2L12 10Z`, color),
    drawStroke(`M${radius} -1Q6 -4 -6 3`, { color: "#b8701c", width: 1.8, opacity: 0.35 }),
  );
}

/** Chickpeas in one layer merge when `minDistance` is below 39. */
export function scatterChickpeas(random: Random, options: ScatterOptions): string {
  return applyMaterial(CHICKPEA_MATERIAL, scatterParts(random, drawChickpea, options));
}
