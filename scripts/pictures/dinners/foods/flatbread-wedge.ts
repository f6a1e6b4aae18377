import { applyMaterial, placePart, type Placement, type Random } from "../core";
import { DOMED_TORTILLA_MATERIAL, drawTortillaSurface } from "./tortillas";

const WEDGE_PATH = "M-8 122Q0 132 8 122L112-70Q118-84 104-94Q0-150-104-94Q-118-84-112-70Z";

/** Draws a wedge, 230 wide and 250 long, whose tip points along the positive y axis. */
export function drawFlatbreadWedge(random: Random, placement: Placement): string {
  const surface = drawTortillaSurface(random, WEDGE_PATH, {
    fill: "#f8e2b0",
    spotCount: 44,
    radius: 135,
  });
  return applyMaterial(DOMED_TORTILLA_MATERIAL, placePart(placement, surface));
}
