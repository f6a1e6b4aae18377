import type { Config } from "tailwindcss";
import { FONT_FAMILIES, RADII, THEMES, TYPE_SCALE } from "./src/theme";

const POINTS_PER_REM = 16;
const POINTS_PER_SPACING_UNIT = 4;
const SPACING_UNITS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15, 16, 18, 20,
];

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

export default {
  content: { relative: true, files: ["./src/**/*.tsx"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typed export
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Spacing is in px and type is in rem, so that only text follows the user's text size.
    spacing: Object.fromEntries(
      SPACING_UNITS.map((unit) => [unit, `${unit * POINTS_PER_SPACING_UNIT}px`]),
    ),
    fontSize: mapValues(TYPE_SCALE, ([size, lineHeight, letterSpacing]): [string, object] => [
      `${size / POINTS_PER_REM}rem`,
      { lineHeight: `${lineHeight / POINTS_PER_REM}rem`, letterSpacing: `${letterSpacing}px` },
    ]),
    extend: {
      colors: mapValues(THEMES.light.colors, (_color, name) => `var(--color-${name})`),
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
