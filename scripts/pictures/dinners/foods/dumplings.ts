import {
  applyBlur,
  applyMaterial,
  defineLinearGradient,
  defineMaterial,
  defineRadialGradient,
  drawEllipse,
  drawPath,
  drawStroke,
  getPolarPoint,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

const WRAPPER_MATERIAL = defineMaterial({
  warp: 6,
  warpFrequency: 0.03,
  bevel: 11,
  height: 38,
  bump: 0.1,
  bumpFrequency: 0.035,
  relief: 0.36,
  gloss: 0.85,
  shininess: 46,
  elevation: 8,
  shadowColor: "#5a2402",
  shadowOpacity: 0.5,
  margin: 25,
  shade: { red: ".7 .79 .86 .9 .93", green: ".5 .64 .78 .88 .93", blue: ".22 .4 .62 .84 .94" },
  stains: [{ color: "#e8b868", frequency: 0.02, threshold: 0.52, gain: 4, opacity: 0.35 }],
});
const BODY_PATH =
  "M-112 34C-104-22-56-56 0-56S104-22 112 34C116 56 98 54 78 52C36 60-36 60-78 52C-98 54-116 56-112 34Z";
const BODY_FILL = defineRadialGradient(
  [
    [0, "#fdeec4"],
    [0.65, "#f8dea4"],
    [1, "#e4b060"],
  ],
  { x: 0.5, y: 0.6, radius: 0.6 },
);
const FILLING_FILL = defineRadialGradient([
  [0, "#b4b450", 0.35],
  [1, "#c0b868", 0],
]);
const PLEAT_PATH = "M-19-17C-10-24 10-26 21-19C22-2 14 20-2 40C-4 22-20 6-17-18Z";
const PLEAT_FILL = defineLinearGradient(
  [
    [0, "#fff8e2"],
    [0.5, "#fcefcc", 0.95],
    [1, "#f8e4b6", 0],
  ],
  { x: 0, y: 1 },
);
const CREASE_PATH = "M-18-19C-21 4-8 18-5 38";
const PLEAT_COUNT = 7;
const PLEAT_ARC_CENTER = { x: 0, y: 66 };

/** Draws a pleated, crescent-shaped dumpling. At `angle` 0 the pleats are at the top. */
export function drawGyoza(random: Random, placement: Placement): string {
  const pleats = repeatMarkup(PLEAT_COUNT, (index) => {
    const angle = (index - (PLEAT_COUNT - 1) / 2) * 19 + random.range(-1.5, 1.5);
    return placePart(
      {
        ...getPolarPoint(PLEAT_ARC_CENTER, 106, angle - 90),
        angle: angle * 0.85 + 14,
        scale: 1.1 - Math.abs(angle) / 260,
      },
      drawPath(PLEAT_PATH, PLEAT_FILL),
      applyBlur(2.6, drawStroke(CREASE_PATH, { color: "#c8903c", width: 6, opacity: 0.55 })),
      drawStroke("M-18-19C-20-2-13 9-9 20", { color: "#b87c30", width: 1.6, opacity: 0.55 }),
    );
  });
  const filling = drawEllipse({ x: 0, y: 26, radiusX: 72, radiusY: 30 }, FILLING_FILL);
  return applyMaterial(
    WRAPPER_MATERIAL,
    placePart(placement, drawPath(BODY_PATH, BODY_FILL), filling, pleats),
  );
}
