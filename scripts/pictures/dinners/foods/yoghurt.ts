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
const SWIRL_MATERIAL = defineMaterial({
  warp: 16,
  warpFrequency: 0.018,
  bevel: 4,
  height: 6,
  gloss: 0.5,
  elevation: 1.5,
  shadowColor: "#b8600a",
  shadowOpacity: 0.4,
  margin: 20,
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

/** Draws a tapered spiral of yoghurt or coconut milk around `center`. */
export function drawCreamSwirl(center: Point, radius: number): string {
  const outerEdge = buildSpiralVertices(center, radius, 800);
  const innerEdge = outerEdge.map(([x, y], index): Vertex => {
    const width =
      Math.sin((Math.PI * index) / outerEdge.length) ** 0.7 * (27 + 8 * Math.sin(index * 0.6));
    const ratio = width / Math.hypot(x - center.x, y - center.y);
    return [x + (center.x - x) * ratio, y + (center.y - y) * ratio];
  });
  const outline = buildOpenSpline([...outerEdge, ...innerEdge.reverse()]);
  return applyBlur(
    1.2,
    applyMaterial(
      SWIRL_MATERIAL,
      applyBlur(5, drawStroke(outline, { color: "#fde6a8", width: 18, opacity: 0.55 })) +
        drawPath(outline, "#fffaea"),
    ),
  );
}
