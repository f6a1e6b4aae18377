import {
  applyMaterial,
  buildArc,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  roundToTenth,
  type Placement,
  type Random,
} from "../core";

const ONION_MATERIAL = defineMaterial({
  bevel: 4,
  bump: 0.08,
  relief: 0.35,
  gloss: 0.6,
  elevation: 7,
  stains: [
    { color: "#b0601c", frequency: 0.03, threshold: 0.52, gain: 5, opacity: 0.5 },
    { color: "#2e0c12", frequency: 0.05, threshold: 0.64, gain: 9, opacity: 0.8 },
  ],
});
const SLIVER_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 2,
  height: 4,
  gloss: 0.6,
  elevation: 4.5,
  shadowColor: "#3a0c1c",
  shade: { red: ".5 .66 .8 .9 .95", green: ".2 .4 .66 .87 .95", blue: ".34 .52 .72 .88 .95" },
});
const RED_ONION_LAYER_COLORS = ["#8a2a4c", "#c97a8e", "#e0a8a4", "#ecc4a8", "#f2d6a4"];

export function drawRedOnionWedge(random: Random, placement: Placement): string {
  const scale = (placement.scale ?? 1) * roundToTenth(random.range(0.85, 1.05));
  const layers = RED_ONION_LAYER_COLORS.map((color, index) => {
    const halfWidth = 54 - index * 8;
    const top = index * 12 - 44;
    const outline = `M${-halfWidth} 18C${-halfWidth} ${top} ${halfWidth} ${top} ${halfWidth} 18Q0 26 ${-halfWidth} 18Z`;
    return drawPath(outline, color, { stroke: "#7c2244", "stroke-width": 3.4 - index * 0.5 });
  });
  return applyMaterial(ONION_MATERIAL, placePart({ ...placement, scale }, ...layers));
}

export function drawRedOnionSliver(random: Random, placement: Placement): string {
  const radius = random.range(46, 62);
  const halfSweep = random.range(55, 80);
  const buildLayer = (inset: number): string =>
    buildArc({ x: -radius * 0.7, y: 0, radius: radius - inset }, -halfSweep, halfSweep);
  return applyMaterial(
    SLIVER_MATERIAL,
    placePart(
      placement,
      drawStroke(buildLayer(0), { color: "#94286a", width: 11 }),
      drawStroke(buildLayer(4), { color: "#f2d8e6", width: 6 }),
    ),
  );
}
