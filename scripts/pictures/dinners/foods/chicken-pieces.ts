import {
  applyBlur,
  applyMaterial,
  buildBlob,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  drawPath,
  drawStroke,
  placePart,
  repeatMarkup,
  type Material,
  type MaterialOptions,
  type Placement,
  type Random,
  type Vertex,
} from "../core";

interface ChickenStyle {
  color: string;
  searColor: string;
  material: Material;
}

const CHICKEN_OPTIONS: Partial<MaterialOptions> = {
  warp: 9,
  warpFrequency: 0.035,
  bevel: 7,
  height: 20,
  bump: 0.18,
  bumpFrequency: 0.055,
  relief: 0.16,
  gloss: 0.65,
  shininess: 55,
  specularGain: 1.3,
  elevation: 7,
};

const CHICKEN_STYLES = {
  seared: {
    color: "#f2c682",
    searColor: "#b05a14",
    material: defineMaterial({
      ...CHICKEN_OPTIONS,
      stains: [
        { color: "#c8681a", frequency: 0.035, threshold: 0.48, gain: 5, opacity: 0.75 },
        { color: "#5a2008", frequency: 0.07, threshold: 0.63, gain: 8, opacity: 0.7 },
      ],
    }),
  },
  greenCurry: {
    color: "#f8e2b0",
    searColor: "#c47a22",
    material: defineMaterial({
      ...CHICKEN_OPTIONS,
      warp: 8,
      bevel: 9,
      height: 26,
      bump: 0.2,
      specularGain: 1.7,
      elevation: 5,
      shadowColor: "#3c4406",
      shade: {
        red: ".56 .69 .81 .89 .95",
        green: ".48 .63 .78 .88 .95",
        blue: ".18 .36 .6 .84 .95",
      },
      stains: [
        { color: "#c8801e", frequency: 0.05, threshold: 0.55, gain: 6, opacity: 0.55 },
        { color: "#ccc864", frequency: 0.03, threshold: 0.54, gain: 6, opacity: 0.65 },
      ],
    }),
  },
} satisfies Record<string, ChickenStyle>;

/** `finish` defaults to `"seared"`. */
type ChickenPlacement = Placement & { finish?: keyof typeof CHICKEN_STYLES };

const PIECE_OUTLINE: Vertex[] = [
  [-48, -12],
  [-34, -28],
  [-4, -28],
  [26, -36],
  [40, -22],
  [50, 12],
  [36, 24],
  [6, 26],
  [-24, 36],
  [-38, 20],
];

/** Draws a piece, about 92 long and 64 wide. */
export function drawChickenPiece(random: Random, placement: ChickenPlacement): string {
  const { color, searColor, material }: ChickenStyle = CHICKEN_STYLES[placement.finish ?? "seared"];
  const outline = buildClosedSpline(
    PIECE_OUTLINE.map(([x, y]): Vertex => [x + random.range(-6, 6), y + random.range(-5, 5)]),
  );
  const searPath = buildBlob(random, {
    x: random.range(-12, 12),
    radiusX: 34,
    radiusY: 18,
    jitter: 0.35,
  });
  const sear = applyBlur(5, drawPath(searPath, searColor, { opacity: 0.8 }));
  const fibers = repeatMarkup(10, (index) =>
    drawStroke(`M${index * 16 - 88 + random.range(-4, 4)} -34q16 26 20 ${random.range(40, 70)}`, {
      color: searColor,
      width: 3,
      opacity: 0.22,
    }),
  );
  return applyMaterial(
    material,
    placePart(placement, drawPath(outline, color), clipToPath(outline, sear + fibers)),
  );
}
