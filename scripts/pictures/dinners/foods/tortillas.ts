import {
  applyBlur,
  buildBlob,
  clipToPath,
  createDiscRegion,
  defineMaterial,
  drawPath,
  placePart,
  scatterParts,
  stackLayers,
  type MaterialOptions,
  type Placement,
  type Random,
} from "../core";

export interface TortillaStyle {
  fill: string;
  /** Number of toasted spots in a disc of `radius` around the origin. */
  spotCount: number;
  radius: number;
}

const TORTILLA_OPTIONS: Partial<MaterialOptions> = {
  warp: 6,
  warpFrequency: 0.025,
  gloss: 0.08,
  shininess: 16,
  shadowColor: "#4a2004",
  shadowOpacity: 0.5,
  margin: 22,
  shade: { red: ".62 .73 .83 .895 .93", green: ".42 .58 .75 .875 .93", blue: ".2 .38 .62 .84 .94" },
  stains: [
    { color: "#d99a44", frequency: 0.03, threshold: 0.53, gain: 5, opacity: 0.42 },
    { color: "#b87428", frequency: 0.12, threshold: 0.67, gain: 7, opacity: 0.3 },
  ],
};

export const FLAT_TORTILLA_MATERIAL = defineMaterial({
  ...TORTILLA_OPTIONS,
  bevel: 3,
  height: 10,
  bump: 0.5,
  bumpFrequency: 0.022,
  elevation: 7,
});
/** For a tortilla that curves over a filling. */
export const DOMED_TORTILLA_MATERIAL = defineMaterial({
  ...TORTILLA_OPTIONS,
  bevel: 15,
  height: 30,
  bump: 0.22,
  bumpFrequency: 0.022,
  elevation: 9,
});

function drawToastedSpot(random: Random, placement: Placement): string {
  const radius = 3 + random.next() ** 2 * 13;
  const buildOutline = (factor: number): string =>
    buildBlob(random, {
      radiusX: radius * factor,
      radiusY: radius * factor * 0.7,
      jitter: 0.38,
      vertexCount: 8,
    });
  return placePart(
    placement,
    drawPath(buildOutline(1.8), "#d48c32", { opacity: 0.35 }),
    drawPath(buildOutline(1.1), "#b4641c", { opacity: 0.6 }),
    drawPath(buildOutline(0.55), "#73320c", { opacity: radius > 7 ? 0.7 : 0.2 }),
  );
}

/** Unlit: fills `pathData` with toasted tortilla, and clips `shading` to it. */
export function drawTortillaSurface(
  random: Random,
  pathData: string,
  style: TortillaStyle,
  shading = "",
): string {
  const spots = scatterParts(random, drawToastedSpot, {
    region: createDiscRegion({ x: 0, y: 0, radius: style.radius }),
    count: style.spotCount,
    minDistance: 16,
  });
  return stackLayers(
    drawPath(pathData, style.fill),
    clipToPath(pathData, applyBlur(1.5, spots) + shading),
  );
}
