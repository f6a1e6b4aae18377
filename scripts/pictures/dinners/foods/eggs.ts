import {
  applyBlur,
  applyMaterial,
  buildArc,
  buildBlob,
  defineMaterial,
  defineRadialGradient,
  drawCircle,
  drawPath,
  drawStroke,
  placePart,
  stackLayers,
  type Placement,
  type Random,
} from "../core";

const WHITE_MATERIAL = defineMaterial({
  warp: 22,
  warpFrequency: 0.022,
  bevel: 8,
  height: 26,
  bump: 0.32,
  bumpFrequency: 0.022,
  gloss: 0.7,
  shininess: 60,
  elevation: 2.5,
  shadowColor: "#7a1400",
  margin: 25,
  shade: { red: ".76 .82 .87 .895 .92", green: ".58 .7 .81 .885 .92", blue: ".4 .56 .72 .86 .92" },
  stains: [{ color: "#f4a060", frequency: 0.022, threshold: 0.58, gain: 5, opacity: 0.4 }],
});
const YOLK_FILL = defineRadialGradient(
  [
    [0, "#ffd23c"],
    [0.5, "#fdb010"],
    [0.85, "#f28a06"],
    [1, "#dc7004"],
  ],
  { x: 0.4, y: 0.36, radius: 0.68 },
);
const YOLK_RADIUS = 39;

function drawYolk(random: Random): string {
  const center = { x: random.range(-12, 12), y: random.range(-12, 12) };
  const highlightCircle = { x: 0, y: 0, radius: YOLK_RADIUS - 12 };
  return placePart(
    center,
    applyBlur(5, drawCircle({ x: 0, y: 0, radius: YOLK_RADIUS + 9 }, "#ffdf94", { opacity: 0.8 })),
    applyBlur(4, drawCircle({ x: 4, y: 5, radius: YOLK_RADIUS }, "#b8640c", { opacity: 0.6 })),
    drawPath(buildBlob(random, { radiusX: YOLK_RADIUS, jitter: 0.03 }), YOLK_FILL),
    applyBlur(
      1.5,
      drawStroke(buildArc(highlightCircle, 205, 250), {
        color: "#ffffff",
        width: 8,
        opacity: 0.85,
      }),
    ),
    applyBlur(
      2,
      drawStroke(buildArc({ ...highlightCircle, radius: YOLK_RADIUS - 6 }, 15, 80), {
        color: "#ffc84a",
        width: 4,
        opacity: 0.7,
      }),
    ),
  );
}

/** Has a radius of about 95 and an edge stained by tomato sauce. Ignores `angle`. */
export function drawPoachedEgg(random: Random, { x, y, scale }: Placement): string {
  const outline = buildBlob(random, { radiusX: 96, radiusY: 90, jitter: 0.13, vertexCount: 10 });
  const edge = applyBlur(4, drawStroke(outline, { color: "#ec6428", width: 10, opacity: 0.8 }));
  return stackLayers(
    applyMaterial(WHITE_MATERIAL, placePart({ x, y, scale }, drawPath(outline, "#fffaf0"), edge)),
    placePart({ x, y, scale }, drawYolk(random)),
  );
}
