import {
  applyMaterial,
  buildBlob,
  createDiscRegion,
  defineMaterial,
  defineRadialGradient,
  drawCircle,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  scatterParts,
  stackLayers,
  type Circle,
  type DrawPart,
  type Placement,
  type Random,
} from "../core";

const STALK_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 5,
  height: 11,
  gloss: 0.45,
  elevation: 7,
  shade: GREEN_SHADE,
  shadowColor: "#1e1c02",
});
const CROWN_MATERIAL = defineMaterial({
  warp: 7,
  warpFrequency: 0.13,
  bevel: 8,
  height: 18,
  bump: 0.06,
  relief: 0.35,
  gloss: 0.22,
  elevation: 8,
  shade: GREEN_SHADE,
  shadowColor: "#141a02",
  stains: [{ color: "#4a3a0c", frequency: 0.035, threshold: 0.6, gain: 7, opacity: 0.55 }],
});
const CLUSTER_FILL = defineRadialGradient([
  [0, "#6aa42e"],
  [0.65, "#4c8622"],
  [1, "#2c5e16"],
]);
const BUD_COLORS = ["#74ac34", "#66a02c", "#84b840", "#487e20"];
const CLUSTERS: Circle[] = [
  { x: -38, y: -4, radius: 22 },
  { x: 38, y: -4, radius: 22 },
  { x: -24, y: -32, radius: 24 },
  { x: 25, y: -32, radius: 24 },
  { x: 0, y: -42, radius: 22 },
  { x: 0, y: -12, radius: 25 },
];

const drawBud: DrawPart = (random, { x, y }) =>
  drawCircle({ x, y, radius: random.range(1.8, 3) }, random.pick(BUD_COLORS));

function drawCluster(random: Random, cluster: Circle): string {
  const outline = buildBlob(random, {
    x: cluster.x,
    y: cluster.y,
    radiusX: cluster.radius,
    jitter: 0.12,
  });
  const region = createDiscRegion({ ...cluster, radius: cluster.radius - 3 });
  return (
    drawPath(outline, CLUSTER_FILL) +
    scatterParts(random, drawBud, { region, count: 34, minDistance: 5 })
  );
}

/** Draws a floret, 120 wide, whose stalk points along the positive y axis. */
export function drawBroccoliFloret(random: Random, placement: Placement): string {
  const stalk = stackLayers(
    drawStroke("M0 50Q-6 26-34 2M0 50Q6 26 34 2M0 50V0", { color: "#93c450", width: 14 }),
    drawPath("M-13 34H13L15 68Q0 74-15 68Z", "#a9d264"),
  );
  const crown = CLUSTERS.map((cluster) => drawCluster(random, cluster));
  return stackLayers(
    applyMaterial(STALK_MATERIAL, placePart(placement, stalk)),
    applyMaterial(CROWN_MATERIAL, placePart(placement, ...crown)),
  );
}
