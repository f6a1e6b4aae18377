const LIGHT_COLORS = {
  background: "#F5E7E8",
  surface: "#FFFFFF",
  surfaceMuted: "#F9EFEF",
  hero: "#FFCBC6",
  divider: "#EBDADB",
  border: "#D8BFC1",
  outline: "#917B7C",
  textPrimary: "#241718",
  textSecondary: "#655152",
  accent: "#D92626",
  onAccent: "#FFFFFF",
  accentText: "#AE1818",
  accentSoft: "#FFD6D3",
  secondary: "#17655F",
  secondarySoft: "#DCEFEB",
  warning: "#764300",
  warningSoft: "#FFE9C2",
  scrim: "#24171880",
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: "#211617",
  surface: "#342627",
  surfaceMuted: "#443233",
  hero: "#5E3233",
  divider: "#4C3A3B",
  border: "#5A4647",
  outline: "#A08A8B",
  textPrimary: "#F9EFEF",
  textSecondary: "#D2BDBD",
  accent: "#D93232",
  onAccent: "#FFFFFF",
  accentText: "#FFA9A2",
  accentSoft: "#5E3233",
  secondary: "#8AD8CC",
  secondarySoft: "#1F3D3A",
  warning: "#FFD28A",
  warningSoft: "#48341C",
  scrim: "#0E0809A6",
};

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<ColorName, string>;
  shadows: Record<"card" | "button", { boxShadow?: string }>;
  /** Opacity of the picture on an out-of-stock tile. */
  dimmedOpacity: number;
}

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: {
    scheme: "light",
    colors: LIGHT_COLORS,
    shadows: {
      card: { boxShadow: "0 4px 16px rgba(110, 40, 40, 0.08)" },
      button: { boxShadow: "0 8px 18px rgba(217, 38, 38, 0.28)" },
    },
    dimmedOpacity: 0.6,
  },
  dark: {
    scheme: "dark",
    colors: DARK_COLORS,
    shadows: { card: {}, button: {} },
    dimmedOpacity: 0.75,
  },
};

/** Android needs one family per weight. */
export const FONT_FAMILIES = {
  regular: "Roboto_400Regular",
  medium: "Roboto_500Medium",
  heavy: "Roboto_700Bold",
};

/** Font size, line height and letter spacing in points. */
export const TYPE_SCALE = {
  display: [36, 40, -0.8],
  title: [26, 32, -0.5],
  step: [24, 31, -0.3],
  stepCompact: [20, 26, -0.2],
  heading: [18, 24, 0],
  body: [16, 22, 0],
  small: [14, 20, 0],
  caption: [12, 16, 0],
} as const;

export const RADII = { checkbox: 8, chip: 12, tile: 14, button: 18, card: 20, sheet: 28, hero: 36 };
