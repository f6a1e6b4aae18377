import {
  applyMaterial,
  defineMaterial,
  drawRect,
  placePart,
  scatterParts,
  type DrawPart,
  type Random,
  type ScatterOptions,
} from "../core";

/** Lights a whole layer of small cut pieces in one filter pass. */
export const DICE_MATERIAL = defineMaterial({
  warp: 3,
  warpFrequency: 0.08,
  bevel: 2,
  height: 3.2,
  gloss: 0.55,
  elevation: 3.6,
  shadowOpacity: 0.42,
  shadowColor: "#5a2a02",
  margin: 12,
});

export const CARROT_COLORS = ["#f5781c", "#ee6812", "#fa8c2a"];

/** Scatters small cubes, each in one of `colors`. */
export function scatterDice(
  random: Random,
  colors: readonly string[],
  options: ScatterOptions,
): string {
  const drawCube: DrawPart = (_, placement) => {
    const bounds = { left: -9, top: -9, right: random.range(7, 13), bottom: random.range(6, 10) };
    return placePart(placement, drawRect(bounds, random.pick(colors), { rx: 3.5 }));
  };
  return applyMaterial(DICE_MATERIAL, scatterParts(random, drawCube, options));
}
