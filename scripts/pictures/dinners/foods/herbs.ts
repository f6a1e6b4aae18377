import {
  applyMaterial,
  buildBlob,
  defineLinearGradient,
  defineMaterial,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  repeatMarkup,
  roundToTenth,
  scatterParts,
  TOP_TO_BOTTOM,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const LEAF_MATERIAL = defineMaterial({
  warp: 2.5,
  bevel: 7,
  height: 20,
  bump: 0.14,
  bumpFrequency: 0.045,
  relief: 0.24,
  gloss: 0.26,
  shininess: 22,
  elevation: 8,
  shade: GREEN_SHADE,
  shadowColor: "#2a0c00",
});
const HERB_MATERIAL = defineMaterial({
  warp: 2,
  warpFrequency: 0.15,
  bevel: 1.4,
  height: 2.5,
  gloss: 0.2,
  elevation: 2.4,
  shade: GREEN_SHADE,
  margin: 12,
});
const BASIL_FILL = defineLinearGradient(
  [
    [0, "#74b436"],
    [0.49, "#54992a"],
    [0.51, "#3b7d1e"],
    [1, "#54982a"],
  ],
  TOP_TO_BOTTOM,
);
const BASIL_PATH = "M0 0C8-34 44-44 72-30C90-21 100-8 112 2C98 10 86 28 62 34C34 40 6 28 0 0Z";
const NEEDLE_PATH = "M0 0Q16-6 33 0Q16 5 0 0Z";
const NEEDLE_COUNT = 26;
const NEEDLE_COLORS = ["#3f6f2a", "#578a36", "#2f5a22", "#6a9a44"];
const FLAKE_COLORS = ["#4a7f20", "#66992c", "#3a641a"];

/** `placement` is the base of the stem. */
export function drawRosemarySprig(random: Random, placement: Placement): string {
  const length = 115;
  const stem = drawStroke(`M0 0Q${length / 2} -10 ${length} 0`, { color: "#6a5a26", width: 3.4 });
  const needles = repeatMarkup(NEEDLE_COUNT, (index) => {
    const ratio = index / (NEEDLE_COUNT - 1);
    const side = index % 2 === 0 ? -1 : 1;
    const needlePlacement = {
      x: length * (0.08 + ratio * 0.92),
      y: -20 * ratio * (1 - ratio),
      angle: side * random.range(22, 52) * (1.15 - ratio * 0.6),
      scale: roundToTenth(random.range(0.8, 1.1)),
    };
    return placePart(needlePlacement, drawPath(NEEDLE_PATH, random.pick(NEEDLE_COLORS)));
  });
  return applyMaterial(HERB_MATERIAL, placePart(placement, stem, needles));
}

/** `placement` is the base of the leaf. */
export function drawBasilLeaf(_random: Random, placement: Placement): string {
  const veins = repeatMarkup(4, (index) => {
    const start = 12 + index * 19;
    const spread = 28 - index * 4.5;
    return `M${start} -1q8 ${-spread * 0.7} 26 ${-spread}M${start + 3} -1q8 ${spread * 0.7} 24 ${spread}`;
  });
  return applyMaterial(
    LEAF_MATERIAL,
    placePart(
      placement,
      drawPath(BASIL_PATH, BASIL_FILL),
      drawStroke(veins, { color: "#215c16", width: 2.6, opacity: 0.5 }),
      drawStroke(veins, { color: "#9ad262", width: 0.8, opacity: 0.5 }),
      drawStroke("M-6 0Q50-4 106 2", { color: "#9ccf66", width: 1.8, opacity: 0.8 }),
    ),
  );
}

function drawHerbFlake(random: Random, placement: Placement): string {
  const size = { radiusX: random.range(3, 8), radiusY: random.range(2, 4.5) };
  const outline = buildBlob(random, { ...size, jitter: 0.45, vertexCount: 6 });
  return placePart(placement, drawPath(outline, random.pick(FLAKE_COLORS)));
}

export function scatterChoppedHerbs(random: Random, options: ScatterOptions): string {
  return applyMaterial(HERB_MATERIAL, scatterParts(random, drawHerbFlake, options));
}
