import {
  applyMaterial,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  stackLayers,
  type Placement,
  type Random,
} from "../core";

const BACON_MATERIAL = defineMaterial({
  warp: 15,
  warpFrequency: 0.035,
  bevel: 2.6,
  height: 14,
  bump: 0.42,
  bumpFrequency: 0.045,
  gloss: 0.8,
  shininess: 55,
  elevation: 6,
  stains: [
    { color: "#b8480e", frequency: 0.05, threshold: 0.52, gain: 5, opacity: 0.5 },
    { color: "#5c1406", frequency: 0.08, threshold: 0.62, gain: 8, opacity: 0.6 },
  ],
});
const LEAN_COLORS = ["#cc4c2c", "#b83c20", "#d86038"];

/** Draws a crisp, snipped piece of streaky bacon. */
export function drawBaconPiece(random: Random, placement: Placement): string {
  const halfLength = random.range(20, 40);
  const bend = random.range(-9, 9);
  const outline = `M${-halfLength} -19Q0 ${bend - 19} ${halfLength} -20L${halfLength + random.range(-8, 6)} 19Q0 ${bend + 20} ${-halfLength + random.range(-6, 8)} 20Z`;
  const drawFatStreak = (y: number, width: number): string =>
    drawStroke(`M-46 ${y}Q-20 ${y + bend} 0 ${y + bend / 2}T46 ${y + random.range(-4, 4)}`, {
      color: "#f8c890",
      width,
      opacity: 0.92,
    });
  const streaks = stackLayers(
    drawFatStreak(-9, random.range(6, 9)),
    drawFatStreak(8, random.range(2.5, 5)),
  );
  return applyMaterial(
    BACON_MATERIAL,
    placePart(
      placement,
      drawPath(outline, random.pick(LEAN_COLORS)),
      clipToPath(outline, streaks),
      drawStroke(outline, { color: "#8e2810", width: 3.5, opacity: 0.75 }),
    ),
  );
}
