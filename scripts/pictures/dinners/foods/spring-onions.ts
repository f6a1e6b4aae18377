import {
  applyMaterial,
  scatterParts,
  type DrawPart,
  type Random,
  type ScatterOptions,
} from "../core";
import { DICE_MATERIAL } from "./dice";
import { drawSpringOnionRing } from "./onions";

export function scatterSpringOnions(random: Random, options: ScatterOptions): string {
  const drawRing: DrawPart = (_, placement) =>
    drawSpringOnionRing(random, { ...placement, scale: 1.15 });
  return applyMaterial(DICE_MATERIAL, scatterParts(random, drawRing, options));
}
