import {
  applyBlur,
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  drawRect,
  getPolarPoint,
  placePart,
  repeatMarkup,
  stackLayers,
  type Circle,
  type Placement,
  type Random,
} from "../core";

const MASH_SHADE = {
  red: ".76 .82 .87 .9 .92",
  green: ".6 .71 .81 .885 .92",
  blue: ".3 .48 .67 .85 .93",
};
const MASH_MATERIAL = defineMaterial({
  warp: 24,
  warpFrequency: 0.024,
  bevel: 20,
  height: 66,
  bump: 0.1,
  bumpFrequency: 0.03,
  relief: 0.52,
  gloss: 0.2,
  elevation: 12,
  shadowColor: "#5a3008",
  shadowOpacity: 0.45,
  margin: 20,
  shade: MASH_SHADE,
});
const BUTTER_MATERIAL = defineMaterial({
  bevel: 4,
  height: 9,
  bump: 0.03,
  elevation: 4,
  shadowColor: "#b87400",
  shade: MASH_SHADE,
});
const SCOOP_COUNT = 22;
const GOLDEN_ANGLE = 137.5;

/** Luminance sets the height, so a blurred dark edge and a light centre form a rounded ridge. */
function drawScoop(random: Random, placement: Placement): string {
  const outline = buildBlob(random, { radiusX: 62, radiusY: random.range(86, 112), jitter: 0.16 });
  return placePart(
    placement,
    applyBlur(2.5, drawPath(outline, "#f4dc96")),
    applyBlur(11, placePart({ x: 0, y: 0, scale: 0.76 }, drawPath(outline, "#fff3ca"))),
  );
}

export function drawMash(random: Random, area: Circle): string {
  const outline = buildBlob(random, {
    x: area.x,
    y: area.y,
    radiusX: area.radius + 8,
    jitter: 0.05,
    vertexCount: 14,
  });
  const base = drawPath(outline, "#f8e4a6");
  const scoops = repeatMarkup(SCOOP_COUNT, (index) => {
    const angle = index * GOLDEN_ANGLE;
    const distance =
      (area.radius - 76) * Math.min(1, 1.25 * Math.sqrt(1 - (index + 1) / SCOOP_COUNT));
    return drawScoop(random, { ...getPolarPoint(area, distance, angle), angle: angle + 18 });
  });
  return applyMaterial(MASH_MATERIAL, base + scoops);
}

export function drawMeltingButter(random: Random, placement: Placement): string {
  const pool = drawPath(buildBlob(random, { radiusX: 50, radiusY: 42, jitter: 0.2 }), "#fbcc3c", {
    opacity: 0.6,
  });
  const pat = drawRect({ left: -27, top: -22, right: 27, bottom: 22 }, "#ffe272", { rx: 8 });
  return stackLayers(
    applyBlur(5, placePart(placement, pool)),
    applyMaterial(BUTTER_MATERIAL, placePart(placement, pat)),
  );
}
