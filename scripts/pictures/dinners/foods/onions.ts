import {
  applyMaterial,
  defineMaterial,
  drawEllipse,
  drawPath,
  mixColors,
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
const RED_ONION_LAYER_COLORS = ["#8a2a4c", "#c97a8e", "#e0a8a4", "#ecc4a8", "#f2d6a4"];
const SPRING_ONION_COLORS = ["#62b438", "#7cc444", "#a9d862", "#4ca42e"];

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

/** Unlit: apply `DICE_MATERIAL` to the whole layer. */
export function drawSpringOnionRing(random: Random, placement: Placement): string {
  const ring = { x: 0, y: 0, radiusX: random.range(11, 18), radiusY: random.range(8, 10.5) };
  const innerRing = { ...ring, radiusX: ring.radiusX - 2.4, radiusY: ring.radiusY - 2.4 };
  const color = random.pick(SPRING_ONION_COLORS);
  const sideColor = mixColors(color, "#2f7a18", 0.4);
  return placePart(
    placement,
    drawEllipse({ ...ring, x: 2, y: 2.5 }, "none", { stroke: sideColor, "stroke-width": 6 }),
    drawEllipse(ring, "none", { stroke: color, "stroke-width": 5 }),
    drawEllipse(innerRing, "none", { stroke: "#d9f0a6", "stroke-width": 1.8 }),
  );
}
