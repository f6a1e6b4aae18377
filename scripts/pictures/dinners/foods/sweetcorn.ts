import {
  applyMaterial,
  defineLinearGradient,
  defineMaterial,
  drawPath,
  placePart,
  scatterParts,
  TOP_TO_BOTTOM,
  type Placement,
  type Random,
  type ScatterOptions,
} from "../core";

const KERNEL_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 3.4,
  height: 8,
  bump: 0.04,
  gloss: 0.85,
  elevation: 4,
  shadowColor: "#8a4a00",
  margin: 12,
  shade: { red: ".72 .8 .87 .91 .95", green: ".44 .6 .76 .89 .96", blue: ".1 .3 .56 .82 .98" },
});
const KERNEL_PATH = "M-13-5C-14-17 14-17 13-5L9 11Q0 16-9 11Z";
const KERNEL_COLORS = ["#ffc81c", "#ffd434", "#fcba14"];

function drawKernel(random: Random, placement: Placement): string {
  const fill = defineLinearGradient(
    [
      [0.55, random.pick(KERNEL_COLORS)],
      [1, "#fff0a4"],
    ],
    TOP_TO_BOTTOM,
  );
  return placePart(placement, drawPath(KERNEL_PATH, fill));
}

export function scatterSweetcorn(random: Random, options: ScatterOptions): string {
  return applyMaterial(KERNEL_MATERIAL, scatterParts(random, drawKernel, options));
}
