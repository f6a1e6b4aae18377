import {
  applyBlur,
  applyMaterial,
  buildArc,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  getPolarPoint,
  placePart,
  repeatMarkup,
  type Circle,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

const PRAWN_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 6,
  height: 17,
  bump: 0.06,
  relief: 0.24,
  gloss: 0.75,
  shininess: 55,
  specularGain: 1.3,
  elevation: 7,
  shadowOpacity: 0.62,
  shade: { red: ".66 .78 .86 .91 .96", green: ".24 .44 .68 .87 .97", blue: ".14 .3 .58 .84 .97" },
  stains: [
    { color: "#e2541c", frequency: 0.04, threshold: 0.55, gain: 5, opacity: 0.5 },
    { color: "#9c240a", frequency: 0.26, threshold: 0.64, gain: 10, opacity: 0.75 },
  ],
});
const CURL: Circle = { x: 0, y: 0, radius: 33 };
/** Angle in degrees and half of the thickness of the body, from the head end to the tail. */
const BODY_SECTIONS = [
  [140, 10],
  [156, 18],
  [190, 21],
  [228, 21],
  [266, 19],
  [304, 17],
  [342, 14],
  [374, 10],
  [404, 6],
] as const;
const TAIL_PATH = "M26 17Q14 16 0 26Q8 32 17 31Q12 40 14 51Q30 42 31 24Z";

function buildBodyEdge(side: 1 | -1): Vertex[] {
  return BODY_SECTIONS.map(([angle, halfThickness]) => {
    const { x, y } = getPolarPoint(CURL, CURL.radius + side * halfThickness, angle);
    return [x, y];
  });
}

const BODY_PATH = buildClosedSpline([...buildBodyEdge(1), ...buildBodyEdge(-1).reverse()]);

/** Draws a cooked, curled prawn, about 105 units across. */
export function drawPrawn(_random: Random, placement: Placement): string {
  const back = drawStroke(buildArc({ ...CURL, radius: 49 }, 165, 420), {
    color: "#f87434",
    width: 27,
  });
  const segments = repeatMarkup(7, (index) =>
    placePart(
      { ...CURL, angle: 186 + index * 33 },
      drawStroke("M14 0Q36 8 58 0", { color: "#e4521c", width: 4, opacity: 0.65 }),
      drawStroke("M14 3Q36 13 58 5", { color: "#fff0e0", width: 3.5, opacity: 0.65 }),
    ),
  );
  return applyMaterial(
    PRAWN_MATERIAL,
    placePart(
      placement,
      drawPath(TAIL_PATH, "#ea4c22"),
      drawPath(BODY_PATH, "#ffd9bc"),
      clipToPath(BODY_PATH, applyBlur(5, back) + applyBlur(1, segments)),
    ),
  );
}
