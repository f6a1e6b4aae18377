import {
  applyBlur,
  applyMaterial,
  buildBlob,
  clipToPath,
  defineMaterial,
  drawCircle,
  drawEllipse,
  drawPath,
  placePart,
  repeatMarkup,
  stackLayers,
  type Placement,
  type Random,
} from "../core";

const COURGETTE_MATERIAL = defineMaterial({
  warp: 4,
  bevel: 3,
  height: 7,
  bump: 0.16,
  relief: 0.1,
  gloss: 0.6,
  elevation: 7,
  stains: [{ color: "#9a5410", frequency: 0.04, threshold: 0.55, gain: 6, opacity: 0.7 }],
});
const HALF_MOON_PATH = "M-60-4H60V60H-60Z";

/** Draws a fried half-moon with a radius of 52, whose skin faces the positive y axis. */
export function drawCourgetteSlice(random: Random, placement: Placement): string {
  const seeds = repeatMarkup(4, (index) =>
    placePart(
      { x: 0, y: 0, angle: 24 + index * 44 },
      drawEllipse({ x: 20, y: 0, radiusX: 5, radiusY: 2.4 }, "#fbf2c0"),
    ),
  );
  const sear = drawPath(
    buildBlob(random, { y: 12, radiusX: 28, radiusY: 16, jitter: 0.3 }),
    "#c07a1c",
    { opacity: 0.7 },
  );
  const slice = stackLayers(
    drawCircle({ x: 0, y: 2, radius: 52 }, "#2c6a1c"),
    drawCircle({ x: 0, y: 0, radius: 46 }, "#a4c848"),
    applyBlur(2, drawCircle({ x: 0, y: 0, radius: 39 }, "#e6e28c")),
    applyBlur(4, sear),
    seeds,
  );
  return applyMaterial(COURGETTE_MATERIAL, placePart(placement, clipToPath(HALF_MOON_PATH, slice)));
}
