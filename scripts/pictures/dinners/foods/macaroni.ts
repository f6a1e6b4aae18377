import {
  applyMaterial,
  buildArc,
  buildBlob,
  defineMaterial,
  drawEllipse,
  drawPath,
  drawStroke,
  mixColors,
  placePart,
  type BlobOptions,
  type Placement,
  type Random,
  type Shade,
} from "../core";

const CHEESE_SHADE: Shade = {
  red: ".74 .82 .88 .91 .94",
  green: ".42 .58 .75 .88 .95",
  blue: ".08 .26 .52 .82 .98",
};
const MACARONI_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 5.5,
  height: 15,
  bump: 0.06,
  relief: 0.15,
  gloss: 0.8,
  shininess: 50,
  elevation: 6,
  shadowColor: "#984400",
  shadowOpacity: 0.68,
  margin: 35,
  shade: CHEESE_SHADE,
  stains: [{ color: "#fcb42a", frequency: 0.02, threshold: 0.48, gain: 5, opacity: 0.6 }],
});
const SAUCE_MATERIAL = defineMaterial({
  warp: 16,
  warpFrequency: 0.025,
  bevel: 6,
  height: 13,
  bump: 0.4,
  bumpFrequency: 0.022,
  gloss: 0.75,
  shininess: 55,
  elevation: 3,
  shadowColor: "#b86200",
  shadowOpacity: 0.35,
  margin: 20,
  shade: CHEESE_SHADE,
});
const BEND_RADIUS = 35;
const TUBE_RADIUS = 17;

export function drawMacaroniElbow(random: Random, placement: Placement): string {
  const sweepAngle = random.range(115, 155);
  const color = mixColors("#ffe890", "#ffd45a", random.next());
  const centerLine = buildArc({ x: 0, y: 0, radius: BEND_RADIUS }, 0, sweepAngle);
  const cutEnd = { x: BEND_RADIUS, y: 0, radiusX: TUBE_RADIUS, radiusY: 9 };
  const elbow = placePart(
    { x: -8, y: -20 },
    drawPath(centerLine, "none", { stroke: color, "stroke-width": TUBE_RADIUS * 2 }),
    placePart({ x: 0, y: 0, angle: sweepAngle }, drawEllipse({ ...cutEnd, radiusY: 6 }, color)),
    drawStroke(centerLine, { color: "#fff0b0", width: 8, opacity: 0.3 }),
    drawEllipse(cutEnd, "#ffeaa0"),
    drawEllipse({ ...cutEnd, radiusX: 10, radiusY: 5.2 }, "#c87410"),
  );
  return applyMaterial(MACARONI_MATERIAL, placePart(placement, elbow));
}

export function drawCheeseSauce(random: Random, outline: BlobOptions): string {
  return applyMaterial(SAUCE_MATERIAL, drawPath(buildBlob(random, outline), "#ffc843"));
}
