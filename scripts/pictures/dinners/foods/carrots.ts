import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawEllipse,
  drawPath,
  placePart,
  type Placement,
  type Random,
} from "../core";
import { CARROT_COLORS } from "./dice";

const CARROT_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 2.5,
  height: 7,
  bump: 0.2,
  relief: 0.15,
  gloss: 0.7,
  elevation: 6,
});

/** Draws a thin, diagonal slice. */
export function drawCarrotSlice(random: Random, placement: Placement): string {
  const outline = buildBlob(random, { radiusX: 40, radiusY: 27, jitter: 0.04 });
  const core = { x: 0, y: 0, radiusX: 20, radiusY: 12 };
  return applyMaterial(
    CARROT_MATERIAL,
    placePart(
      placement,
      drawPath(outline, random.pick(CARROT_COLORS)),
      drawEllipse(core, "#fc9830", { stroke: "#ffb456", "stroke-width": 3, opacity: 0.8 }),
    ),
  );
}
