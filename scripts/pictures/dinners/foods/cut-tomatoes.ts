import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawCircle,
  drawEllipse,
  drawPath,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

const TOMATO_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 3,
  height: 8,
  bump: 0.16,
  bumpFrequency: 0.08,
  relief: 0.3,
  gloss: 0.8,
  elevation: 7,
});

function drawSeedChamber(index: number): string {
  const seeds = repeatMarkup(4, (seedIndex) =>
    placePart(
      { x: 0, y: 0, angle: seedIndex * 24 - 36 },
      drawEllipse({ x: 18, y: 0, radiusX: 4.2, radiusY: 2.2 }, "#ffcf5e"),
    ),
  );
  return placePart(
    { x: 0, y: 0, angle: index * 180 },
    drawPath("M6-25C36-22 36 22 6 25Q12 0 6-25Z", "#c4300c"),
    seeds,
  );
}

/** Draws a halved cherry tomato with its cut face up. */
export function drawCutCherryTomato(random: Random, placement: Placement): string {
  return applyMaterial(
    TOMATO_MATERIAL,
    placePart(
      placement,
      drawPath(buildBlob(random, { radiusX: 40, radiusY: 38, jitter: 0.03 }), "#dc1e0e"),
      drawCircle({ x: 0, y: 0, radius: 34 }, "#f8543a"),
      repeatMarkup(2, drawSeedChamber),
    ),
  );
}
