import {
  applyBlur,
  applyMaterial,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  defineRadialGradient,
  drawEllipse,
  drawPath,
  drawStroke,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const GNOCCHI_MATERIAL = defineMaterial({
  warp: 4,
  bevel: 10,
  height: 32,
  bump: 0.07,
  bumpFrequency: 0.04,
  relief: 0.2,
  gloss: 0.75,
  shininess: 44,
  elevation: 9,
  shadowOpacity: 0.68,
  shadowColor: "#3a1602",
  margin: 35,
  shade: { red: ".62 .74 .85 .91 .95", green: ".38 .55 .73 .88 .95", blue: ".12 .3 .56 .83 .96" },
  stains: [{ color: "#d98a24", frequency: 0.04, threshold: 0.58, gain: 5, opacity: 0.45 }],
});
const SEAR_FILL = defineRadialGradient([
  [0, "#a04408"],
  [0.45, "#d87c14", 0.95],
  [0.75, "#f2b43c", 0.65],
  [1, "#f8c850", 0],
]);
const OUTLINE: Vertex[] = [
  [-50, 0],
  [-39, -26],
  [0, -34],
  [39, -26],
  [50, 0],
  [39, 26],
  [0, 34],
  [-39, 26],
];
const GROOVES = repeatMarkup(5, (index) => `M${index * 15 - 32} -32q${index * 3} 30 0 60`);

/** Draws one ridged, pan-fried potato dumpling. */
export function drawGnocco(random: Random, placement: Placement): string {
  const outline = buildClosedSpline(
    OUTLINE.map(([x, y]) => [x + random.range(-3, 3), y + random.range(-2.5, 2.5)]),
  );
  const sear = drawEllipse(
    {
      x: random.range(-12, 12),
      y: random.range(-9, 9),
      radiusX: random.range(38, 52),
      radiusY: random.range(24, 34),
    },
    SEAR_FILL,
    { opacity: random.range(0.65, 1) },
  );
  const grooves = applyBlur(
    1.3,
    drawStroke(GROOVES, { color: "#a85c14", width: 3.6, opacity: 0.45 }),
  );
  return applyMaterial(
    GNOCCHI_MATERIAL,
    placePart(placement, drawPath(outline, "#ffe490"), clipToPath(outline, sear + grooves)),
  );
}
