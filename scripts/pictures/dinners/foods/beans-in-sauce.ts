import {
  applyMaterial,
  buildBlob,
  createEllipseRegion,
  defineMaterial,
  drawPath,
  stackLayers,
  type Ellipse,
  type Random,
} from "../core";
import { scatterBakedBeans } from "./pulses";

const SAUCE_MATERIAL = defineMaterial({
  warp: 34,
  warpFrequency: 0.018,
  bevel: 6,
  height: 13,
  bump: 0.3,
  bumpFrequency: 0.025,
  gloss: 0.8,
  shininess: 60,
  specularGain: 1.4,
  elevation: 3,
  shadowColor: "#8a2c00",
  margin: 12,
  stains: [{ color: "#c43c0c", frequency: 0.025, threshold: 0.5, gain: 4, opacity: 0.6 }],
});

/** Draws baked beans spooned over `area`, in a spreading pool of their sauce. */
export function drawBakedBeanHeap(random: Random, area: Ellipse): string {
  const pool = buildBlob(random, { ...area, jitter: 0.13, vertexCount: 18 });
  const drawLayer = (factor: number, count: number): string =>
    scatterBakedBeans(random, {
      region: createEllipseRegion({
        ...area,
        radiusX: area.radiusX * factor,
        radiusY: area.radiusY * factor,
      }),
      count,
      minDistance: 33,
    });
  return stackLayers(
    applyMaterial(SAUCE_MATERIAL, drawPath(pool, "#e6661c")),
    drawLayer(0.94, 150),
    drawLayer(0.86, 100),
    drawLayer(0.66, 44),
  );
}
