import {
  applyMaterial,
  defineMaterial,
  drawPath,
  placePart,
  stackLayers,
  type Placement,
} from "../core";

const LACQUER_MATERIAL = defineMaterial({
  warp: 0,
  bevel: 3,
  height: 7,
  bump: 0,
  gloss: 0.4,
  shininess: 24,
  elevation: 11,
  shadowOpacity: 0.45,
  margin: 25,
});
const SHAFT_PATH = "M-300-4.5L300-10Q308 0 300 10L-300 4.5Q-306 0-300-4.5Z";
const GRIP_PATH = "M150-8.6L300-10Q308 0 300 10L150 8.6Z";
const BAND_PATH = "M160-8.7h7V8.7h-7Z";

/** Draws a pair, 600 units long. At `angle` 0 the tips point left. */
export function drawChopsticks(placement: Placement, gripColor: string): string {
  const chopstick = stackLayers(
    drawPath(SHAFT_PATH, "#e6bc7c"),
    drawPath(GRIP_PATH, gripColor),
    drawPath(BAND_PATH, "#f8e8c4"),
  );
  return applyMaterial(
    LACQUER_MATERIAL,
    placePart(
      placement,
      placePart({ x: 0, y: -16, angle: -1.4 }, chopstick),
      placePart({ x: 8, y: 16, angle: 1.4 }, chopstick),
    ),
  );
}
