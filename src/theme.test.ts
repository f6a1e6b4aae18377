import { TONES } from "./components/ui/tones";
import { THEMES, type ColorName } from "./theme";

type ColorPair = [foreground: ColorName, background: ColorName];

function listPairs(foreground: ColorName, backgrounds: ColorName[]): ColorPair[] {
  return backgrounds.map((background) => [foreground, background]);
}

const TONE_BACKGROUNDS = Object.values(TONES).map(({ background }) => background);

const TEXT_PAIRS: ColorPair[] = [
  ...listPairs("textPrimary", ["background", "surface", "hero", ...TONE_BACKGROUNDS]),
  ...listPairs("textSecondary", ["background", "surface", ...TONE_BACKGROUNDS]),
  ...listPairs("accentText", ["background", "surface", "surfaceMuted", "hero"]),
  ...listPairs("surface", ["secondary", "warning", "accentText", "textSecondary"]),
  ...Object.values(TONES).map(({ foreground, background }): ColorPair => [foreground, background]),
  ["secondary", "surface"],
  ["onAccent", "accent"],
  ["background", "textPrimary"],
  ["hero", "textPrimary"],
];

const CONTROL_PAIRS: ColorPair[] = [
  ...listPairs("accent", ["surface", "background"]),
  ...listPairs("outline", ["surface", "secondarySoft"]),
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

describe.each(Object.values(THEMES))("the $scheme theme", ({ colors }) => {
  function listPairsBelow(minimumRatio: number, pairs: ColorPair[]) {
    return pairs.filter((pair) => {
      const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
    });
  }

  it("gives text a contrast of 4.5", () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it("gives controls a contrast of 3", () => {
    expect(listPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
  });
});
