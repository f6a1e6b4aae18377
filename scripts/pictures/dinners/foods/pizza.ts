import {
  applyBlur,
  applyMaterial,
  buildBlob,
  clipToPath,
  defineMaterial,
  drawPath,
  getPolarPoint,
  placePart,
  stackLayers,
  type Ellipse,
  type Point,
  type Random,
} from "../core";
import { drawTortillaSurface } from "./tortillas";

export interface PizzaSlice {
  startAngle: number;
  endAngle: number;
  /** Distance by which the slice is pulled away from the centre. */
  offset: number;
}

const CRUST_MATERIAL = defineMaterial({
  warp: 10,
  warpFrequency: 0.02,
  bevel: 11,
  height: 28,
  bump: 0.42,
  bumpFrequency: 0.022,
  gloss: 0.2,
  elevation: 0,
  margin: 5,
  shade: { red: ".58 .72 .83 .9 .95", green: ".32 .5 .7 .87 .95", blue: ".12 .3 .56 .83 .96" },
  stains: [
    { color: "#c4701c", frequency: 0.022, threshold: 0.48, gain: 6, opacity: 0.75 },
    { color: "#5e2608", frequency: 0.04, threshold: 0.64, gain: 10, opacity: 0.75 },
  ],
});
/** Longer than the radius of any pizza. */
const CUT_LENGTH = 700;

function buildSector(center: Point, { startAngle, endAngle }: PizzaSlice): string {
  const start = getPolarPoint(center, CUT_LENGTH, startAngle);
  const end = getPolarPoint(center, CUT_LENGTH, endAngle);
  return `M${center.x} ${center.y}L${start.x} ${start.y}L${end.x} ${end.y}Z`;
}

/** Draws a baked flatbread that fills `area`, covers it with `toppings` and cuts it into `slices`. */
export function drawFlatbreadPizza(
  random: Random,
  area: Ellipse,
  toppings: string,
  slices: readonly PizzaSlice[],
): string {
  const { radiusX, radiusY } = area;
  const center = { x: area.x, y: area.y };
  const outline = buildBlob(random, { radiusX, radiusY, jitter: 0.025, vertexCount: 14 });
  const surface = drawTortillaSurface(random, outline, {
    fill: "#f3cc80",
    spotCount: 170,
    radius: radiusX,
  });
  const pizza = applyMaterial(CRUST_MATERIAL, placePart(center, surface)) + toppings;
  const silhouette = placePart(center, drawPath(outline, "#4a1a04", { opacity: 0.7 }));

  const drawPerSlice = (markup: string): string =>
    slices
      .map((slice) => {
        const shift = getPolarPoint(
          { x: 0, y: 0 },
          slice.offset,
          (slice.startAngle + slice.endAngle) / 2,
        );
        return placePart(shift, clipToPath(buildSector(center, slice), markup));
      })
      .join("");
  const cutFaces = drawPerSlice(placePart(center, drawPath(outline, "#a8541c")));
  return stackLayers(
    placePart({ x: 5, y: 9 }, applyBlur(6, drawPerSlice(silhouette))),
    placePart({ x: 1, y: 4 }, cutFaces),
    drawPerSlice(pizza),
  );
}
