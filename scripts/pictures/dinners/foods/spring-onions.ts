import {
  applyMaterial,
  drawEllipse,
  mixColors,
  placePart,
  scatterParts,
  type DrawPart,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";
import { DICE_MATERIAL } from "./dice";

const SPRING_ONION_COLORS = ["#62b438", "#7cc444", "#a9d862", "#4ca42e"];

/** Unlit: apply `DICE_MATERIAL` to the whole layer. */
export function drawSpringOnionRing(random: Random, placement: Placement): string {
  const ring = { x: 0, y: 0, radiusX: random.range(11, 18), radiusY: random.range(8, 10.5) };
  const innerRing = { ...ring, radiusX: ring.radiusX - 2.4, radiusY: ring.radiusY - 2.4 };
  const color = random.pick(SPRING_ONION_COLORS);
  const sideColor = mixColors(color, "#2f7a18", 0.4);
  return placePart(
    placement,
    drawEllipse({ ...ring, x: 2, y: 2.5 }, "none", { stroke: sideColor, "stroke-width": 6 }),
    drawEllipse(ring, "none", { stroke: color, "stroke-width": 5 }),
    drawEllipse(innerRing, "none", { stroke: "#d9f0a6", "stroke-width": 1.8 }),
  );
}

export function scatterSpringOnions(random: Random, options: ScatterOptions): string {
  const drawRing: DrawPart = (_, placement) =>
    drawSpringOnionRing(random, { ...placement, scale: 1.15 });
  return applyMaterial(DICE_MATERIAL, scatterParts(random, drawRing, options));
}
