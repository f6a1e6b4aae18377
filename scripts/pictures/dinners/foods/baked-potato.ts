import {
  applyBlur,
  applyMaterial,
  buildBlob,
  buildClosedSpline,
  createEllipseRegion,
  defineMaterial,
  defineRadialGradient,
  drawParts,
  drawPath,
  drawStroke,
  placePart,
  resolvePlacement,
  scatterParts,
  stackLayers,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const SKIN_MATERIAL = defineMaterial({
  warp: 9,
  warpFrequency: 0.02,
  bevel: 26,
  height: 50,
  bump: 0.17,
  bumpFrequency: 0.024,
  gloss: 0.4,
  shininess: 36,
  elevation: 18,
  shadowColor: "#1e1404",
  shadowOpacity: 0.55,
  margin: 18,
  stains: [
    { color: "#ecbc6c", frequency: 0.018, threshold: 0.5, gain: 5, opacity: 0.6 },
    { color: "#8e4814", frequency: "0.016 0.03", threshold: 0.53, gain: 5, opacity: 0.55 },
    { color: "#46200a", frequency: 0.16, threshold: 0.68, gain: 12, opacity: 0.45 },
  ],
});
const TORN_EDGE_MATERIAL = defineMaterial({
  warp: 14,
  warpFrequency: 0.05,
  bevel: 3,
  height: 6,
  bump: 0.3,
  gloss: 0.2,
  elevation: 5,
  margin: 8,
});
const FLESH_MATERIAL = defineMaterial({
  warp: 16,
  warpFrequency: 0.07,
  bevel: 8,
  height: 17,
  bump: 0.3,
  bumpFrequency: 0.075,
  gloss: 0,
  elevation: 5,
  shadowColor: "#9a5c10",
  shadowOpacity: 0.5,
  margin: 50,
  shade: { red: ".78 .84 .88 .9 .92", green: ".62 .72 .81 .885 .92", blue: ".28 .46 .66 .85 .93" },
});
const SKIN_FILL = defineRadialGradient([
  [0.55, "#e2a854"],
  [0.85, "#cc8a3c"],
  [1, "#a86426"],
]);
const FLESH_COLORS = ["#fff3c8", "#ffedb4", "#fff8dc"];
const SKIN_PATH = buildClosedSpline([
  [-306, 10],
  [-268, -122],
  [-140, -208],
  [20, -226],
  [180, -194],
  [284, -104],
  [304, 30],
  [244, 152],
  [100, 220],
  [-70, 224],
  [-226, 160],
]);
const OPENING_OUTLINE: Vertex[] = [
  [-268, 4],
  [-206, -52],
  [-140, -104],
  [-60, -126],
  [-4, -168],
  [50, -128],
  [140, -106],
  [210, -56],
  [272, -4],
  [206, 54],
  [136, 104],
  [56, 124],
  [2, 166],
  [-54, 126],
  [-142, 102],
  [-208, 56],
];
const OPENING_PATH = buildClosedSpline(OPENING_OUTLINE);

function drawFleshLump(random: Random, placement: Placement): string {
  const size = { radiusX: random.range(26, 40), radiusY: random.range(20, 30) };
  const outline = buildBlob(random, { ...size, jitter: 0.25 });
  return applyMaterial(
    FLESH_MATERIAL,
    placePart(placement, drawPath(outline, random.pick(FLESH_COLORS))),
  );
}

/** Draws a potato, 620 by 440 units, split open to show its fluffed flesh. */
export function drawBakedPotato(random: Random, placement: Placement): string {
  const opening =
    drawPath(OPENING_PATH, "#f6dc94") +
    drawStroke(OPENING_PATH, { color: "#8a4614", width: 13 }) +
    applyBlur(
      1,
      placePart(
        { x: 0, y: 0, scale: 0.97 },
        drawStroke(OPENING_PATH, { color: "#f6d890", width: 7 }),
      ),
    );
  const edgeFlesh = drawParts(
    random,
    drawFleshLump,
    OPENING_OUTLINE.map(([x, y]) => resolvePlacement(placement, { x: x * 0.92, y: y * 0.94 })),
  );
  const flesh = scatterParts(
    random,
    (_, lump) => drawFleshLump(random, resolvePlacement(placement, lump)),
    {
      region: createEllipseRegion({ x: 0, y: 0, radiusX: 218, radiusY: 116 }),
      count: 70,
      minDistance: 27,
    },
  );
  return stackLayers(
    applyMaterial(SKIN_MATERIAL, placePart(placement, drawPath(SKIN_PATH, SKIN_FILL))),
    applyMaterial(TORN_EDGE_MATERIAL, placePart(placement, opening)),
    edgeFlesh,
    flesh,
  );
}
