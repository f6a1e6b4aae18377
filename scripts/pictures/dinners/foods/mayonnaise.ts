import {
  applyMaterial,
  buildOpenSpline,
  defineMaterial,
  drawStroke,
  placePart,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

interface DrizzlePlacement extends Placement {
  length: number;
  amplitude: number;
  turnCount: number;
}

const MAYONNAISE_MATERIAL = defineMaterial({
  warp: 7,
  warpFrequency: 0.03,
  bevel: 3,
  height: 6,
  bump: 0.08,
  gloss: 0.7,
  elevation: 3.5,
  shadowColor: "#5a2402",
  shadowOpacity: 0.45,
  margin: 20,
  shade: { red: ".8 .85 .88 .9 .92", green: ".7 .77 .84 .89 .92", blue: ".5 .62 .76 .87 .92" },
});

/** Draws a zigzag of mayonnaise that is centred on the placement and runs along its y axis. */
export function drawMayonnaiseDrizzle(random: Random, placement: DrizzlePlacement): string {
  const { length, amplitude, turnCount } = placement;
  const vertices = Array.from({ length: turnCount }, (_, index): Vertex => [
    (index % 2 === 0 ? -amplitude : amplitude) * random.range(0.75, 1.1),
    (index / (turnCount - 1) - 0.5) * length + random.range(-5, 5),
  ]);
  return applyMaterial(
    MAYONNAISE_MATERIAL,
    placePart(placement, drawStroke(buildOpenSpline(vertices), { color: "#fff6dc", width: 9 })),
  );
}
