import {
  applyBlur,
  applyMaterial,
  buildBlob,
  buildClosedSpline,
  defineMaterial,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const SPINACH_MATERIAL = defineMaterial({
  warp: 28,
  warpFrequency: 0.024,
  bevel: 4,
  height: 14,
  bump: 0.3,
  bumpFrequency: 0.045,
  relief: 0.35,
  gloss: 0.4,
  shininess: 55,
  elevation: 3.5,
  shade: GREEN_SHADE,
  shadowColor: "#4a2000",
});
const GREEN_BEAN_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 5,
  height: 11,
  gloss: 0.6,
  shininess: 50,
  elevation: 5,
  shade: GREEN_SHADE,
  shadowColor: "#283402",
  margin: 90,
});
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
const SPINACH_OUTLINE: Vertex[] = [
  [-48, 0],
  [-30, -22],
  [4, -26],
  [36, -16],
  [58, 2],
  [32, 18],
  [0, 24],
  [-30, 20],
];
const SPINACH_COLORS = ["#3c6a16", "#4a7a1c", "#345e14"];
const GREEN_BEAN_COLORS = ["#62a024", "#70ac2a", "#569420"];

export function drawWiltedSpinach(random: Random, placement: Placement): string {
  const outline = buildClosedSpline(
    SPINACH_OUTLINE.map(([x, y]): Vertex => [x + random.range(-7, 7), y + random.range(-8, 8)]),
  );
  const veins = repeatMarkup(
    3,
    (index) => `M${index * 22 - 32} 0q10-12 24-15M${index * 22 - 28} 0q10 10 22 13`,
  );
  return applyMaterial(
    SPINACH_MATERIAL,
    placePart(
      placement,
      drawPath(outline, random.pick(SPINACH_COLORS)),
      drawStroke(veins, { color: "#184a12", width: 3, opacity: 0.6 }),
      drawStroke(`M-56 ${random.range(-12, 12)}Q-20-4 44 1`, {
        color: "#86a83c",
        width: 3.4,
        opacity: 0.9,
      }),
    ),
  );
}

export function drawGreenBean(random: Random, placement: Placement): string {
  const halfLength = random.range(44, 60);
  const bend = random.range(6, 18);
  const pod = `M${-halfLength} -10Q0 ${-10 - bend} ${halfLength + 8} -10L${halfLength} 10Q0 ${10 - bend} ${-halfLength - 8} 10Z`;
  return applyMaterial(
    GREEN_BEAN_MATERIAL,
    placePart(
      placement,
      drawPath(pod, random.pick(GREEN_BEAN_COLORS)),
      drawStroke(`M${-halfLength} 2Q0 ${2 - bend} ${halfLength} 2`, {
        color: "#2e6c16",
        width: 1.6,
        opacity: 0.6,
      }),
      drawStroke(`M${halfLength + 5} -7L${halfLength} 7`, { color: "#b6dc78", width: 6 }),
    ),
  );
}

/** Draws a fried slice with a radius of 42. */
export function drawCourgetteSlice(random: Random, placement: Placement): string {
  const seeds = repeatMarkup(7, (index) =>
    placePart(
      { x: 0, y: 0, angle: (index * 360) / 7 },
      drawEllipse({ x: 16, y: 0, radiusX: 4.5, radiusY: 2.2 }, "#fbf2c0"),
    ),
  );
  const sear = drawPath(buildBlob(random, { radiusX: 24, jitter: 0.3 }), "#c8882a", {
    opacity: 0.7,
  });
  return applyMaterial(
    COURGETTE_MATERIAL,
    placePart(
      placement,
      drawCircle({ x: 2, y: 3, radius: 42 }, "#2c6a1c"),
      drawCircle({ x: 0, y: 0, radius: 37 }, "#b4d058"),
      applyBlur(2, drawCircle({ x: 0, y: 0, radius: 32 }, "#eee49a")),
      applyBlur(4, sear),
      seeds,
    ),
  );
}
