import {
  drawParts,
  resolvePlacement,
  stackLayers,
  type Composition,
  type Placement,
  type Random,
} from "../core";
import { drawChickenStrip } from "../foods/chicken-pieces";
import { drawLimeWedge } from "../foods/citrus";
import { drawWrap } from "../foods/filled-tortillas";
import { drawLettuceLeaf } from "../foods/lettuce";
import { drawMayonnaiseDrizzle } from "../foods/mayonnaise";
import { applyPaprika } from "../foods/seasoning";
import { drawWoodenBoard } from "../vessels/wooden-board";

const LETTUCE_PLACEMENTS: Placement[] = [
  { x: -76, y: -180, angle: -130 },
  { x: 76, y: -184, angle: -50 },
  { x: 0, y: -206, angle: -90 },
  { x: -60, y: -90, angle: -120 },
  { x: 56, y: -90, angle: -60 },
  { x: 0, y: -20, angle: -90 },
];
const CHICKEN_PLACEMENTS: Placement[] = [
  { x: 0, y: -20, angle: 84, scale: 0.75 },
  { x: -66, y: -136, angle: 66, scale: 0.78 },
  { x: 68, y: -140, angle: -68, scale: 0.78 },
  { x: -20, y: -164, angle: 80, scale: 0.75 },
  { x: 28, y: -156, angle: -76, scale: 0.75 },
  { x: -30, y: -70, angle: 58, scale: 0.75 },
  { x: 26, y: -72, angle: -62, scale: 0.78 },
];

function drawChickenWrap(random: Random, wrap: Placement): string {
  const resolve = (placement: Placement): Placement => resolvePlacement(wrap, placement);
  const filling = stackLayers(
    drawParts(random, drawLettuceLeaf, LETTUCE_PLACEMENTS.map(resolve)),
    applyPaprika(drawParts(random, drawChickenStrip, CHICKEN_PLACEMENTS.map(resolve))),
    // A drizzle of yoghurt has the same appearance as one of mayonnaise.
    drawMayonnaiseDrizzle(random, {
      ...resolve({ x: 0, y: -116, angle: -16 }),
      length: 140,
      amplitude: 58,
      turnCount: 6,
    }),
  );
  return drawWrap(random, wrap, filling);
}

function drawDinner(random: Random): string {
  const wraps = drawParts(random, drawChickenWrap, [
    { x: 286, y: 436, angle: 17, scale: 1.08 },
    { x: 570, y: 448, angle: 21, scale: 1.08 },
  ]);
  const limes = drawParts(random, drawLimeWedge, [
    { x: 742, y: 560, angle: -70, scale: 1.1 },
    { x: 690, y: 668, angle: -20, scale: 1.1 },
    { x: 144, y: 262, angle: 110, scale: 1.05 },
  ]);
  return drawWoodenBoard(wraps + limes, { woodColor: "#b87a42" });
}

export default { seed: 2, draw: drawDinner } satisfies Composition;
