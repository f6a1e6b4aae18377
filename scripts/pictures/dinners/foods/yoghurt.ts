import {
  applyBlur,
  applyMaterial,
  buildBlob,
  buildOpenSpline,
  defineMaterial,
  drawPath,
  drawStroke,
  getPolarPoint,
  placePart,
  type Placement,
  type Point,
  type Random,
  type Vertex,
} from "../core";

const CREAM_SHADE = {
  red: ".72 .8 .86 .895 .92",
  green: ".6 .71 .81 .885 .92",
  blue: ".44 .58 .73 .86 .92",
};
const DOLLOP_MATERIAL = defineMaterial({
  warp: 7,
  warpFrequency: 0.025,
  bevel: 9,
  height: 30,
  bump: 0.06,
  bumpFrequency: 0.03,
  relief: 0.5,
  gloss: 0.7,
  elevation: 6,
  shadowOpacity: 0.45,
  shade: CREAM_SHADE,
});

function buildSpiralVertices(center: Point, radius: number, sweepAngle: number): Vertex[] {
  const vertexCount = Math.round(sweepAngle / 20);
  return Array.from({ length: vertexCount }, (_, index): Vertex => {
    const ratio = (index + 1) / vertexCount;
    const { x, y } = getPolarPoint(center, radius * ratio, sweepAngle * ratio);
    return [x, y];
  });
}

/** Has a radius of about 62. */
export function drawYoghurtDollop(random: Random, placement: Placement): string {
  const outline = buildBlob(random, { radiusX: 64, radiusY: 58, jitter: 0.09 });
  const spiral = buildOpenSpline(buildSpiralVertices({ x: 0, y: 0 }, 48, 620));
  const groove = applyBlur(3, drawStroke(spiral, { color: "#dccdb4", width: 8, opacity: 0.9 }));
  return applyMaterial(DOLLOP_MATERIAL, placePart(placement, drawPath(outline, "#fffdf6"), groove));
}
