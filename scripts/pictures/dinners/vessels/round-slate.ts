import {
  applyMaterial,
  buildBlob,
  CENTER,
  defineMaterial,
  drawPath,
  stackLayers,
  type Random,
} from "../core";
import { defineRimGradient, drawVesselShadow, SHADOW_COLOR } from "./surfaces";

const SLATE_MATERIAL = defineMaterial({
  warp: 8,
  warpFrequency: 0.04,
  bevel: 3,
  height: 8,
  bump: 0.5,
  bumpFrequency: 0.014,
  gloss: 0.1,
  shininess: 12,
  elevation: 0,
  margin: 3,
  shade: { red: ".3 .5 .7 .88 1", green: ".3 .5 .7 .88 1", blue: ".34 .54 .73 .9 1" },
  stains: [{ color: "#7c8896", frequency: "0.004 0.03", threshold: 0.52, gain: 4, opacity: 0.35 }],
});

/** Draws a slate with a chipped edge. `contents` fit within a radius of 380 around `CENTER`. */
export function drawRoundSlate(random: Random, contents: string): string {
  const buildOutline = (radiusX: number): string =>
    buildBlob(random, { ...CENTER, radiusX, jitter: 0.006, vertexCount: 60 });
  const edge = buildOutline(405);
  return stackLayers(
    drawVesselShadow(drawPath(edge, SHADOW_COLOR)),
    applyMaterial(
      SLATE_MATERIAL,
      drawPath(edge, defineRimGradient("#66717e")) + drawPath(buildOutline(393), "#48525e"),
    ),
    contents,
  );
}
