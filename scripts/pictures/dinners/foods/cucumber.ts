import {
  applyMaterial,
  buildBlob,
  clipToPath,
  defineMaterial,
  defineRadialGradient,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  repeatMarkup,
  stackLayers,
  type Placement,
  type Random,
} from "../core";

const CUCUMBER_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 2,
  height: 5,
  bump: 0.22,
  bumpFrequency: 0.09,
  relief: 0.2,
  gloss: 0.5,
  elevation: 6,
  shadowColor: "#22380a",
  shade: GREEN_SHADE,
});
const FLESH_FILL = defineRadialGradient([
  [0, "#dcecb0"],
  [0.68, "#e6f4c0"],
  [0.88, "#c4e288"],
  [1, "#7cb840"],
]);
const CHUNK_SKIN_PATH = "M20-44Q50 0 20 44";
const CHUNK_PATH = `${CHUNK_SKIN_PATH}L-32 5Q-36 0-32-5Z`;
const SEED_CHAMBER_PATH = "M4 0L20-21Q40 0 20 21Z";

function drawSeedChamber(index: number): string {
  const seeds = repeatMarkup(3, (seedIndex) =>
    placePart(
      { x: 0, y: 0, angle: (seedIndex - 1) * 28 },
      drawEllipse({ x: 20, y: 0, radiusX: 6, radiusY: 2.5 }, "#f6fadc"),
    ),
  );
  return placePart(
    { x: 0, y: 0, angle: index * 120 },
    drawPath(SEED_CHAMBER_PATH, "#b8d880", { opacity: 0.8 }),
    seeds,
  );
}

export function drawCucumberSlice(random: Random, placement: Placement): string {
  return applyMaterial(
    CUCUMBER_MATERIAL,
    placePart(
      placement,
      drawPath(buildBlob(random, { radiusX: 54, jitter: 0.02, vertexCount: 18 }), "#2c6a20"),
      drawCircle({ x: 0, y: 0, radius: 49 }, FLESH_FILL),
      repeatMarkup(3, drawSeedChamber),
    ),
  );
}

/** Draws a thick quarter of a slice, about 70 units across. */
export function drawCucumberChunk(_random: Random, placement: Placement): string {
  const side = { ...placement, x: placement.x + 7, y: placement.y + 10 };
  return applyMaterial(
    CUCUMBER_MATERIAL,
    stackLayers(
      placePart(
        side,
        drawPath(CHUNK_PATH, "#a8cc68"),
        drawStroke(CHUNK_SKIN_PATH, { color: "#245c1a", width: 11 }),
      ),
      placePart(
        placement,
        clipToPath(
          CHUNK_PATH,
          placePart(
            { x: -36, y: 0, scale: 1.45 },
            drawCircle({ x: 0, y: 0, radius: 49 }, FLESH_FILL),
            drawSeedChamber(0),
          ),
        ),
        drawStroke(CHUNK_SKIN_PATH, { color: "#2c6a20", width: 7 }),
      ),
    ),
  );
}
