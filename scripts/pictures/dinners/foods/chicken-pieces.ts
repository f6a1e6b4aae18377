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
  honeySoy: {
    color: "#e08c2c",
    searColor: "#8a340a",
    material: defineMaterial({
      ...CHICKEN_OPTIONS,
      warp: 12,
      bevel: 8,
      height: 26,
      bump: 0.2,
      bumpFrequency: 0.035,
      relief: 0.15,
      gloss: 0.9,
      shininess: 70,
      specularGain: 1.5,
      elevation: 9,
      shadowOpacity: 0.7,
      stains: [
        { color: "#92360a", frequency: 0.035, threshold: 0.48, gain: 5, opacity: 0.8 },
        { color: "#4a1604", frequency: 0.06, threshold: 0.62, gain: 8, opacity: 0.7 },
      ],
    }),
  },
  greenCurry: {
    color: "#fce2b2",
    searColor: "#dc9c48",
    material: defineMaterial({
      ...CHICKEN_OPTIONS,
      warp: 10,
      bevel: 11,
      height: 30,
      bump: 0.1,
      specularGain: 1.8,
      elevation: 5,
      shadowColor: "#46500a",
      shade: { red: ".6 .72 .83 .9 .95", green: ".44 .6 .76 .88 .95", blue: ".12 .3 .56 .83 .95" },
      stains: [{ color: "#d8c058", frequency: 0.02, threshold: 0.52, gain: 5, opacity: 0.5 }],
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

function drawChicken(random: Random, placement: ChickenPlacement, outline: string): string {
  const { color, searColor, material }: ChickenStyle = CHICKEN_STYLES[placement.finish ?? "seared"];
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

/** Draws a piece, about 92 long and 64 wide. */
export function drawChickenPiece(random: Random, placement: ChickenPlacement): string {
  const outline = buildClosedSpline(
    PIECE_OUTLINE.map(([x, y]): Vertex => [x + random.range(-8, 8), y + random.range(-7, 7)]),
  );
  return drawChicken(random, placement, outline);
}

/** Draws a strip, about 175 long and 72 wide. */
export function drawChickenStrip(random: Random, placement: ChickenPlacement): string {
  const outline = buildBlob(random, { radiusX: 88, radiusY: 36, jitter: 0.14, vertexCount: 10 });
  return drawChicken(random, placement, outline);
}
