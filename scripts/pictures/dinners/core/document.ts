import { collectDefinitions } from "./definitions";
import type { Point } from "./geometry";
import { createRandom, type Random } from "./random";

/** A top-down picture on a transparent 900 x 900 canvas, lit from the top left. */
export interface Composition {
  seed: number;
  draw: (random: Random) => string;
}

const CANVAS_SIZE = 900;

/** The centre of a vessel: above the canvas centre, to leave a margin for the shadow. */
export const CENTER: Point = { x: 450, y: 442 };

export function buildDocument({ seed, draw }: Composition): string {
  const markup = draw(createRandom(seed));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}"><defs>${collectDefinitions(markup)}</defs>${markup}</svg>`;
}
