import {
  applyMaterial,
  buildArc,
  buildBlob,
  defineMaterial,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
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
const ONION_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 2,
  height: 4,
  gloss: 0.6,
  elevation: 4.5,
  shadowColor: "#3a0c1c",
  shade: { red: ".5 .66 .8 .9 .95", green: ".2 .4 .66 .87 .95", blue: ".34 .52 .72 .88 .95" },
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

/** Draws a raw cherry tomato with its cut face up. */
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

export function drawRedOnionSliver(random: Random, placement: Placement): string {
  const radius = random.range(46, 62);
  const halfSweep = random.range(55, 80);
  const buildLayer = (inset: number): string =>
    buildArc({ x: -radius * 0.7, y: 0, radius: radius - inset }, -halfSweep, halfSweep);
  return applyMaterial(
    ONION_MATERIAL,
    placePart(
      placement,
      drawStroke(buildLayer(0), { color: "#94286a", width: 11 }),
      drawStroke(buildLayer(4), { color: "#f2d8e6", width: 6 }),
    ),
  );
}
