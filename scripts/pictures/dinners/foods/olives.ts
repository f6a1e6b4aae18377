import {
  applyMaterial,
  defineMaterial,
  drawEllipse,
  placePart,
  type Placement,
  type Random,
} from "../core";

const OLIVE_OPTIONS = {
  warp: 2,
  bump: 0.03,
  gloss: 0.85,
  shininess: 60,
  specularGain: 1.4,
  shadowColor: "#240a06",
  margin: 60,
};
const WHOLE_MATERIAL = defineMaterial({ ...OLIVE_OPTIONS, bevel: 9, height: 24, relief: 0.1 });
const RING_MATERIAL = defineMaterial({ ...OLIVE_OPTIONS, bevel: 3, height: 6, elevation: 4 });
const OLIVE_COLORS = ["#46202f", "#55263a", "#38202c"];

export function drawOlive(random: Random, placement: Placement): string {
  return applyMaterial(
    WHOLE_MATERIAL,
    placePart(
      placement,
      drawEllipse({ x: 0, y: 0, radiusX: 31, radiusY: 22 }, random.pick(OLIVE_COLORS)),
      drawEllipse({ x: 21, y: 0, radiusX: 5, radiusY: 8 }, "#1a0a10", {
        stroke: "#8a5258",
        "stroke-width": 2.5,
      }),
    ),
  );
}

export function drawOliveRing(random: Random, placement: Placement): string {
  const ring = { x: 0, y: 0, radiusX: random.range(14, 16), radiusY: 12.5 };
  return applyMaterial(
    RING_MATERIAL,
    placePart(placement, drawEllipse(ring, "none", { stroke: "#33222a", "stroke-width": 11 })),
  );
}
