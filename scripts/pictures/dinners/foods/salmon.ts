import {
  applyBlur,
  applyMaterial,
  buildClosedSpline,
  clipToPath,
  defineMaterial,
  drawPath,
  drawRect,
  drawStroke,
  placePart,
  repeatMarkup,
  stackLayers,
  type Material,
  type MaterialOptions,
  type Placement,
  type Random,
} from "../core";

interface SalmonStyle {
  fleshColor: string;
  /** Colour of the middle of the top face. */
  surfaceColor: string;
  grooveColor: string;
  fatColor: string;
  material: Material;
}

const FILLET_OPTIONS: Partial<MaterialOptions> = {
  warp: 7,
  warpFrequency: 0.03,
  bevel: 13,
  height: 44,
  bump: 0.07,
  bumpFrequency: 0.035,
  relief: 0.16,
  shininess: 60,
  elevation: 14,
  shadowOpacity: 0.6,
  margin: 30,
  shade: { red: ".6 .72 .84 .91 .98", green: ".28 .46 .68 .87 .98", blue: ".16 .32 .58 .84 .98" },
};

export const SALMON_STYLES = {
  steamed: {
    fleshColor: "#fba470",
    surfaceColor: "#f98c4c",
    grooveColor: "#d85a2c",
    fatColor: "#ffe0c6",
    material: defineMaterial({
      ...FILLET_OPTIONS,
      gloss: 0.5,
      stains: [{ color: "#fdb890", frequency: 0.03, threshold: 0.52, gain: 4, opacity: 0.5 }],
    }),
  },
  glazed: {
    fleshColor: "#fb9658",
    surfaceColor: "#d4620e",
    grooveColor: "#7c2406",
    fatColor: "#f9a858",
    material: defineMaterial({
      ...FILLET_OPTIONS,
      gloss: 0.9,
      specularGain: 2,
      bump: 0.17,
      bumpFrequency: 0.028,
      stains: [
        { color: "#8a3004", frequency: 0.016, threshold: 0.47, gain: 5, opacity: 0.65 },
        { color: "#421406", frequency: 0.04, threshold: 0.62, gain: 7, opacity: 0.7 },
      ],
    }),
  },
} satisfies Record<string, SalmonStyle>;

const FILLET_PATH = buildClosedSpline([
  [-196, -62],
  [-176, -84],
  [-80, -86],
  [40, -80],
  [168, -66],
  [194, -48],
  [198, 4],
  [192, 50],
  [166, 66],
  [40, 76],
  [-80, 84],
  [-178, 82],
  [-198, 60],
  [-202, 0],
]);
const FLAKE_COUNT = 12;

function drawFlakeLines(random: Random, { grooveColor, fatColor }: SalmonStyle): string {
  return repeatMarkup(FLAKE_COUNT, (index) => {
    const x = index * 35 - 218 + random.range(-5, 5);
    const curve = `q${random.range(34, 44)} 44 52 104q-8 44 -34 80`;
    return stackLayers(
      drawStroke(`M${x + 4} -92${curve}`, {
        color: grooveColor,
        width: random.range(3, 6),
        opacity: 0.6,
      }),
      drawStroke(`M${x} -92${curve}`, {
        color: fatColor,
        width: random.range(3, 5),
        opacity: 0.75,
      }),
    );
  });
}

/** Draws a fillet, 400 long and 170 wide, along the x axis. */
export function drawSalmonFillet(random: Random, placement: Placement, style: SalmonStyle): string {
  const surface = drawRect({ left: -176, top: -64, right: 176, bottom: 54 }, style.surfaceColor, {
    rx: 40,
  });
  const details = applyBlur(10, surface) + applyBlur(1, drawFlakeLines(random, style));
  return applyMaterial(
    style.material,
    placePart(placement, drawPath(FILLET_PATH, style.fleshColor), clipToPath(FILLET_PATH, details)),
  );
}
