import {
  applyBlur,
  applyMaterial,
  buildBlob,
  createDiscRegion,
  defineMaterial,
  drawCircle,
  drawPath,
  scatterParts,
  stackLayers,
  type Circle,
  type DrawPart,
  type Random,
  type ScatterOptions,
} from "../core";
import { drawMoundShading } from "./mound";

const COUSCOUS_SHADE = {
  red: ".76 .83 .88 .91 .94",
  green: ".6 .71 .81 .89 .94",
  blue: ".28 .46 .67 .85 .95",
};
const HEAP_MATERIAL = defineMaterial({
  warp: 24,
  bevel: 12,
  height: 34,
  bump: 0.6,
  bumpFrequency: 0.025,
  gloss: 0,
  elevation: 7,
  shadowColor: "#6a3c08",
  shadowOpacity: 0.45,
  margin: 12,
  shade: COUSCOUS_SHADE,
});
const GRAIN_MATERIAL = defineMaterial({
  warp: 2,
  warpFrequency: 0.12,
  bevel: 1.8,
  height: 2.1,
  bump: 0.05,
  relief: 0.2,
  gloss: 0.2,
  elevation: 2.6,
  shadowColor: "#a8701a",
  shadowOpacity: 0.25,
  margin: 8,
  shade: COUSCOUS_SHADE,
});
const GRAIN_COLORS = ["#fbe29a", "#f8dc8c", "#fde8ac"];

const drawGrain: DrawPart = (random, { x, y }) =>
  drawCircle({ x, y, radius: random.range(3.4, 4.8) }, random.pick(GRAIN_COLORS));

const drawClump: DrawPart = (random, { x, y }) =>
  scatterParts(random, drawGrain, {
    region: createDiscRegion({ x, y, radius: random.range(9, 20) }),
    count: 14,
    minDistance: 6.5,
  });

export function scatterCouscous(random: Random, options: ScatterOptions): string {
  return applyMaterial(GRAIN_MATERIAL, scatterParts(random, drawGrain, options));
}

export function drawCouscousHeap(random: Random, area: Circle): string {
  const { x, y, radius } = area;
  const outline = buildBlob(random, { x, y, radiusX: radius - 14, jitter: 0.025, vertexCount: 18 });
  const clumpScatter = {
    region: createDiscRegion({ x, y, radius: radius - 8 }),
    count: Math.round(radius ** 2 / 600),
    minDistance: 30,
  };
  const heap = stackLayers(
    applyMaterial(HEAP_MATERIAL, drawPath(outline, "#f4d484")),
    scatterCouscous(random, {
      region: createDiscRegion(area),
      count: Math.round(radius ** 2 / 38),
      minDistance: 7.5,
    }),
    applyMaterial(GRAIN_MATERIAL, scatterParts(random, drawClump, clumpScatter)),
    drawMoundShading(area, 0.45),
    scatterCouscous(random, {
      region: createDiscRegion({ x, y, radius: radius + 16 }, 0.06),
      count: 40,
      minDistance: 9,
    }),
  );
  return applyBlur(0.85, heap);
}
