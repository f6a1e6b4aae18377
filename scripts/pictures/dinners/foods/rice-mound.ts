import {
  applyBlur,
  buildBlob,
  createDiscRegion,
  defineMaterial,
  drawCircle,
  drawPath,
  stackLayers,
  type Circle,
  type Random,
} from "../core";
import { drawMoundShading } from "./mound";
import { RICE_MATERIAL_OPTIONS, scatterRice, type RiceStyle } from "./rice";

const WHITE_RICE_STYLE: RiceStyle = {
  colors: ["#fffdf6", "#fdf8ea", "#faf2e0"],
  outlineColor: "#d8c8a4",
  material: defineMaterial({
    ...RICE_MATERIAL_OPTIONS,
    shadowColor: "#b0905a",
    shadowOpacity: 0.26,
    margin: 8,
    shade: {
      red: ".82 .86 .89 .91 .93",
      green: ".76 .82 .87 .905 .93",
      blue: ".62 .72 .82 .89 .93",
    },
  }),
};

export function drawRiceMound(random: Random, area: Circle): string {
  const { x, y, radius } = area;
  const base = buildBlob(random, { x, y, radiusX: radius - 10, jitter: 0.02, vertexCount: 16 });
  const grainCount = Math.round(radius ** 2 / 62);
  const mound = stackLayers(
    applyBlur(
      10,
      drawCircle({ x: x + 7, y: y + 10, radius: radius + 4 }, "#1e1604", { opacity: 0.42 }),
    ),
    applyBlur(2, drawPath(base, "#f3e9d2")),
    scatterRice(random, WHITE_RICE_STYLE, {
      region: createDiscRegion({ x, y, radius: radius - 2 }, 0.03),
      count: radius,
      minDistance: 7,
    }),
    scatterRice(random, WHITE_RICE_STYLE, {
      region: createDiscRegion({ x, y, radius: radius - 8 }),
      count: grainCount,
      minDistance: 9,
    }),
    scatterRice(random, WHITE_RICE_STYLE, {
      region: createDiscRegion({ x, y, radius: radius - 16 }),
      count: grainCount / 2,
      minDistance: 15,
    }),
    drawMoundShading({ x, y, radius: radius + 4 }, 0.3),
  );
  return applyBlur(0.6, mound);
}
