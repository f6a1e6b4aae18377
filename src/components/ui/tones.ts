import type { ColorName } from "@/theme";

/** Pairs of text and background colours. */
export const TONES = {
  accent: { foreground: "accentText", background: "accentSoft" },
  secondary: { foreground: "secondary", background: "secondarySoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
