import {
  applyBlur,
  applyMaterial,
  buildBlob,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

const HAM_MATERIAL = defineMaterial({
  warp: 10,
  warpFrequency: 0.035,
  bevel: 3,
  height: 13,
  bump: 0.25,
  bumpFrequency: 0.025,
  relief: 0.45,
  gloss: 0.4,
  elevation: 5,
  shadowColor: "#5a1408",
  shade: { red: ".62 .74 .84 .9 .95", green: ".26 .46 .68 .87 .96", blue: ".24 .42 .64 .85 .96" },
  stains: [{ color: "#fbd0c4", frequency: "0.03 0.09", threshold: 0.55, gain: 7, opacity: 0.45 }],
});
const HAM_COLORS = ["#ec9886", "#efa290", "#e68c7c"];

/** Draws a torn, rippled piece of sliced ham, about 100 by 66 units. */
export function drawHamPiece(random: Random, placement: Placement): string {
  const outline = buildBlob(random, { radiusX: 50, radiusY: 33, jitter: 0.27, vertexCount: 11 });
  const ripples = repeatMarkup(2, (index) => {
    const pathData = `M${index * 34 - 24} -40q${random.range(-18, 18)} 40 ${random.range(-14, 22)} 80`;
    return (
      drawStroke(pathData, { color: "#c05c50", width: 6, opacity: 0.45 }) +
      placePart({ x: 8, y: 0 }, drawStroke(pathData, { color: "#ffc8be", width: 8, opacity: 0.5 }))
    );
  });
  const edge = drawStroke(outline, { color: "#b8502e", width: 8, opacity: 0.75 });
  return applyMaterial(
    HAM_MATERIAL,
    placePart(
      placement,
      drawPath(outline, random.pick(HAM_COLORS)),
      clipToPath(outline, applyBlur(2, ripples + edge)),
    ),
  );
}
