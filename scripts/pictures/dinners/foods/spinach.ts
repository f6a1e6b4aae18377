import {
  applyMaterial,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  repeatMarkup,
  type Material,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

interface SpinachStyle {
  colors: string[];
  veinColor: string;
  stalkColor: string;
  /** Factor applied to the width of `OUTLINE`. */
  widthScale: number;
  material: Material;
}

const WHOLE_STYLE: SpinachStyle = {
  colors: ["#3f8a26", "#4a962a", "#357c22"],
  veinColor: "#8cc454",
  stalkColor: "#9cce60",
  widthScale: 1,
  material: defineMaterial({
    warp: 16,
    warpFrequency: 0.028,
    bevel: 4,
    height: 14,
    bump: 0.45,
    bumpFrequency: 0.035,
    relief: 0.2,
    gloss: 0.45,
    shininess: 50,
    elevation: 5,
    shade: GREEN_SHADE,
    stains: [{ color: "#22581a", frequency: 0.03, threshold: 0.5, gain: 5, opacity: 0.6 }],
  }),
};
const WILTED_STYLE: SpinachStyle = {
  colors: ["#3c701a", "#4a801e", "#346618"],
  veinColor: "#184a12",
  stalkColor: "#7ca438",
  widthScale: 0.7,
  material: defineMaterial({
    warp: 28,
    warpFrequency: 0.024,
    bevel: 4,
    height: 14,
    bump: 0.3,
    bumpFrequency: 0.045,
    relief: 0.35,
    gloss: 0.4,
    shininess: 55,
    elevation: 3.5,
    shade: GREEN_SHADE,
    shadowColor: "#4a2000",
  }),
};
const OUTLINE: Vertex[] = [
  [-48, 0],
  [-38, -28],
  [0, -37],
  [40, -25],
  [62, 0],
  [40, 24],
  [0, 35],
  [-38, 27],
];
const VEINS = repeatMarkup(4, (index) => {
  const x = index * 20 - 40;
  const spread = 27 - index * 3;
  return `M${x} 0q8 ${-spread * 0.7} 26 ${-spread}M${x + 4} 0q8 ${spread * 0.7} 24 ${spread}`;
});

const STALK_PATH = "M-72 6Q-44-7 52 0Q-44 0-70 12Z";

function drawSpinach(random: Random, placement: Placement, style: SpinachStyle): string {
  const outline = buildClosedSpline(
    OUTLINE.map(([x, y]) => [x + random.range(-6, 6), y * style.widthScale + random.range(-6, 6)]),
  );
  return applyMaterial(
    style.material,
    placePart(
      placement,
      drawPath(outline, random.pick(style.colors)),
      clipToPath(outline, drawStroke(VEINS, { color: style.veinColor, width: 2, opacity: 0.6 })),
      drawPath(STALK_PATH, style.stalkColor),
    ),
  );
}

/** Draws a leaf, 135 units long with its stalk, whose tip points along `angle`. */
export function drawSpinachLeaf(random: Random, placement: Placement): string {
  return drawSpinach(random, placement, WHOLE_STYLE);
}

/** Draws a narrower, darker leaf than `drawSpinachLeaf`. */
export function drawWiltedSpinach(random: Random, placement: Placement): string {
  return drawSpinach(random, placement, WILTED_STYLE);
}
