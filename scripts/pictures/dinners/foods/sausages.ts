import {
  applyBlur,
  applyMaterial,
  buildBlob,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  drawGroup,
  drawPath,
  placePart,
  repeatMarkup,
  stackLayers,
  type MaterialOptions,
  type Placement,
  type Random,
} from "../core";

const SAUSAGE_OPTIONS: Partial<MaterialOptions> = {
  warp: 5,
  warpFrequency: 0.022,
  bevel: 15,
  height: 50,
  bump: 0.065,
  bumpFrequency: 0.05,
  gloss: 0.85,
  shininess: 60,
  specularGain: 1.5,
  elevation: 12,
  shadowOpacity: 0.68,
  margin: 40,
  shade: { red: ".5 .66 .82 .92 1", green: ".22 .42 .66 .88 1", blue: ".1 .26 .54 .82 .98" },
  stains: [
    { color: "#dc8434", frequency: 0.06, threshold: 0.55, gain: 5, opacity: 0.4 },
    { color: "#7c2206", frequency: 0.03, threshold: 0.52, gain: 5, opacity: 0.55 },
  ],
};
const SAUSAGE_MATERIAL = defineMaterial(SAUSAGE_OPTIONS);
const CHUNK_MATERIAL = defineMaterial({
  ...SAUSAGE_OPTIONS,
  warp: 7,
  bevel: 11,
  height: 34,
  elevation: 9,
});
const CUT_FACE_MATERIAL = defineMaterial({
  warp: 6,
  bevel: 3,
  height: 8,
  bump: 0.4,
  bumpFrequency: 0.13,
  gloss: 0.5,
  elevation: 0,
  stains: [
    { color: "#f6cc88", frequency: 0.2, threshold: 0.56, gain: 8, opacity: 0.55 },
    { color: "#8c3a10", frequency: 0.08, threshold: 0.52, gain: 6, opacity: 0.7 },
  ],
});
const CHUNK_PATH = "M-38-37Q0-42 38-38C62-36 62 36 38 38Q0 42-38 37C-60 34-60-34-38-37Z";

function buildOutline(bend: number): string {
  return buildClosedSpline([
    [-152, bend + 3],
    [-134, bend * 0.75 - 30],
    [-72, bend * 0.22 - 39],
    [0, -40],
    [72, bend * 0.22 - 39],
    [134, bend * 0.75 - 30],
    [152, bend + 3],
    [122, bend * 0.75 + 33],
    [64, bend * 0.22 + 38],
    [0, 38],
    [-64, bend * 0.22 + 38],
    [-122, bend * 0.75 + 33],
  ]);
}

/** Draws a browned sausage, 304 long and 78 wide, along the x axis. */
export function drawSausage(random: Random, placement: Placement): string {
  const bend = random.range(14, 28);
  const outline = buildOutline(bend);
  const char = repeatMarkup(5, (index) => {
    const center = { x: (index - 2) * 44 + random.range(-12, 12), y: random.range(-6, 16) };
    const patch = buildBlob(random, { ...center, radiusX: 20, radiusY: 8, jitter: 0.4 });
    return drawPath(patch, "#3c0e04", { opacity: 0.6 });
  });
  const sear = placePart(
    { x: 0, y: random.range(-5, 7) },
    drawGroup({ transform: "scale(.9 .62)" }, drawPath(outline, "#7c2406")),
  );
  return applyMaterial(
    SAUSAGE_MATERIAL,
    placePart(
      placement,
      drawPath(outline, "#c86c28"),
      clipToPath(outline, applyBlur(9, sear) + applyBlur(4, char)),
    ),
  );
}

/** Draws a browned chunk, 110 long and 78 wide, whose cut face is at positive x. */
export function drawSausageChunk(random: Random, placement: Placement): string {
  const sear = buildBlob(random, {
    x: -10,
    y: random.range(-8, 8),
    radiusX: 36,
    radiusY: 20,
    jitter: 0.3,
  });
  const casing = placePart(
    placement,
    drawPath(CHUNK_PATH, "#b45a20"),
    applyBlur(6, drawPath(sear, "#5c1804", { opacity: 0.85 })),
  );
  const cutFace = buildBlob(random, { x: 34, radiusX: 19, radiusY: 33, jitter: 0.06 });
  return stackLayers(
    applyMaterial(CHUNK_MATERIAL, casing),
    applyMaterial(CUT_FACE_MATERIAL, placePart(placement, drawPath(cutFace, "#dc9848"))),
  );
}
