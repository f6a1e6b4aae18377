import {
  applyBlur,
  applyMaterial,
  defineMaterial,
  defineRadialGradient,
  drawPath,
  drawStroke,
  mixColors,
  placePart,
  roundToTenth,
  type Placement,
  type Random,
} from "../core";

const MUSHROOM_MATERIAL = defineMaterial({
  warp: 12,
  warpFrequency: 0.025,
  bevel: 3.5,
  height: 15,
  bump: 0.3,
  relief: 0.25,
  gloss: 0.75,
  shininess: 48,
  elevation: 7,
  shadowColor: "#4a2204",
  stains: [
    { color: "#b86416", frequency: 0.03, threshold: 0.48, gain: 5, opacity: 0.6 },
    { color: "#5e2c0c", frequency: 0.07, threshold: 0.63, gain: 7, opacity: 0.5 },
  ],
});
const CAP_EDGE_PATH = "M-40 14C-54 12-53-8-44-21C-26-47 26-47 44-21C53-8 54 12 40 14";
const SLICE_PATH = `${CAP_EDGE_PATH}C30 17 22 12 15 10L18 42Q0 49-18 42L-15 10C-22 12-30 17-40 14Z`;
const GILLS_PATH =
  "M14 10C11-8 30-14 38 4C34 12 22 12 14 10ZM-14 10C-11-8-30-14-38 4C-34 12-22 12-14 10Z";

/** Draws a browned slice through the cap and the stem. */
export function drawMushroomSlice(random: Random, placement: Placement): string {
  const scale = (placement.scale ?? 1) * random.range(0.88, 1.12);
  const fleshColor = mixColors("#fae0a4", "#e0a850", roundToTenth(random.next()));
  const fill = defineRadialGradient(
    [
      [0.3, fleshColor],
      [1, mixColors(fleshColor, "#8e5220", 0.6)],
    ],
    { x: 0.5, y: 0.5, radius: 0.6 },
  );
  return applyMaterial(
    MUSHROOM_MATERIAL,
    placePart(
      { ...placement, scale },
      drawPath(SLICE_PATH, "#7a4620", { transform: "translate(2 -5)" }),
      drawPath(SLICE_PATH, fill, { stroke: "#96602c", "stroke-width": 2 }),
      applyBlur(1.2, drawPath(GILLS_PATH, "#4e2a14")),
      drawStroke(CAP_EDGE_PATH, { color: "#6a3816", width: 5.5, opacity: 0.9 }),
      drawStroke("M-7 4L-8 38M1-4V40M8 8L9 36", { color: "#9a6430", width: 1.3, opacity: 0.35 }),
    ),
  );
}
