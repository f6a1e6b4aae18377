import {
  applyBlur,
  applyMaterial,
  buildBlob,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  defineRadialGradient,
  drawPath,
  drawStroke,
  getCyclicItem,
  placePart,
  repeatMarkup,
  stackLayers,
  type Ellipse,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const ROAST_MATERIAL = defineMaterial({
  warp: 10,
  warpFrequency: 0.022,
  bevel: 17,
  height: 52,
  bump: 0.2,
  bumpFrequency: 0.036,
  relief: 0.17,
  gloss: 0.72,
  shininess: 60,
  specularGain: 1.7,
  elevation: 13,
  shadowOpacity: 0.65,
  margin: 30,
  shade: { red: ".5 .66 .82 .92 1", green: ".2 .4 .66 .88 1", blue: ".08 .24 .52 .82 .98" },
  stains: [
    { color: "#ffc850", frequency: 0.022, threshold: 0.47, gain: 4.5, opacity: 0.8 },
    { color: "#9a3004", frequency: 0.026, threshold: 0.49, gain: 5, opacity: 0.82 },
    { color: "#3f1206", frequency: 0.05, threshold: 0.64, gain: 8, opacity: 0.75 },
    { color: "#a8280a", frequency: 0.3, threshold: 0.64, gain: 8, opacity: 0.5 },
  ],
});
const BONE_MATERIAL = defineMaterial({
  height: 11,
  bump: 0.16,
  bumpFrequency: 0.08,
  gloss: 0.45,
  elevation: 8,
  stains: [{ color: "#cf7412", frequency: 0.035, threshold: 0.52, gain: 5, opacity: 0.65 }],
});
const SKIN_FILL = defineRadialGradient(
  [
    [0, "#ac3e08"],
    [0.5, "#d46810"],
    [0.8, "#eca63e"],
    [1, "#f6cf86"],
  ],
  { x: 0.48, y: 0.48, radius: 0.56 },
);

const THIGH_OUTLINE: Vertex[] = [
  [-98, -22],
  [-66, -66],
  [0, -74],
  [70, -56],
  [102, -8],
  [82, 48],
  [20, 68],
  [-40, 70],
  [-88, 40],
];
const DRUMSTICK_PATH = buildClosedSpline([
  [-108, 0],
  [-88, -48],
  [-36, -62],
  [20, -44],
  [66, -22],
  [104, -16],
  [106, 16],
  [66, 22],
  [20, 46],
  [-36, 62],
  [-88, 48],
]);
const BONE_PATH = "M90-12H128C136-26 160-24 156-4C166 14 142 28 128 12H90Z";

/** Fills `pathData` with roast skin whose browning and creases lie in `area`. */
function drawSkin(random: Random, pathData: string, area: Ellipse): string {
  const browning = repeatMarkup(4, () => {
    const x = area.x + random.range(-0.55, 0.55) * area.radiusX;
    const y = area.y + random.range(-0.5, 0.5) * area.radiusY;
    const patch = buildBlob(random, {
      x,
      y,
      radiusX: 26,
      radiusY: 16,
      jitter: 0.3,
      vertexCount: 6,
    });
    return drawPath(patch, "#6e2208", { opacity: 0.6 });
  });
  const creases = repeatMarkup(4, (index) => {
    const start = `${area.x + (index - 1.5) * area.radiusX * 0.42} ${area.y - area.radiusY * random.range(0.3, 0.9)}`;
    const control = `${random.range(8, 24)} ${area.radiusY * 0.5}`;
    const end = `${random.range(-8, 12)} ${area.radiusY * random.range(0.8, 1.3)}`;
    const color = getCyclicItem(["#742608", "#f3b85e"], index);
    return drawStroke(`M${start}q${control} ${end}`, { color, width: 4, opacity: 0.5 });
  });
  return stackLayers(
    drawPath(pathData, SKIN_FILL),
    clipToPath(pathData, applyBlur(8, browning) + applyBlur(2, creases)),
  );
}

export function drawChickenThigh(random: Random, placement: Placement): string {
  const outline = THIGH_OUTLINE.map(([x, y]): Vertex => [
    x + random.range(-7, 7),
    y + random.range(-7, 7),
  ]);
  const skin = drawSkin(random, buildClosedSpline(outline), {
    x: 0,
    y: 0,
    radiusX: 96,
    radiusY: 68,
  });
  return applyMaterial(ROAST_MATERIAL, placePart(placement, skin));
}

export function drawChickenDrumstick(random: Random, placement: Placement): string {
  const skin = drawSkin(random, DRUMSTICK_PATH, { x: -25, y: 0, radiusX: 70, radiusY: 56 });
  return stackLayers(
    applyMaterial(BONE_MATERIAL, placePart(placement, drawPath(BONE_PATH, "#f6e0b8"))),
    applyMaterial(ROAST_MATERIAL, placePart(placement, skin)),
  );
}
