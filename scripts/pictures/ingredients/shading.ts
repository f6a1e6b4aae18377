/** Lighting that matches Fluent Emoji: a tinted shadow at bottom left, a highlight at top right. */
import { applyFilter, applyOpacity, defineLinearGradient, strokePath, type Markup } from "./svg";

const TINTS = {
  warm: { color: "#9c2f3c", depth: 2 },
  cool: { color: "#5b4c96", depth: 2 },
  green: { color: "#14603c", depth: 1.5 },
  gold: { color: "#b85a1c", depth: 1.4 },
  cream: { color: "#c49a6c", depth: 1.8 },
  dark: { color: "#24100c", depth: 1.4 },
};

export type Tint = keyof typeof TINTS;

export const METAL = "url(#metal)";

/** In user units, because a bounding-box region excludes stroke width and would crop lines. */
const FILTER_REGION = 'filterUnits="userSpaceOnUse" x="-44" y="-52" width="112" height="120"';

interface InnerShadow {
  offsetX: number;
  offsetY: number;
  blur: number;
  color: string;
  opacity: number;
}

function buildInnerShadow(shadow: InnerShadow, input: string, result: string): Markup {
  return [
    `<feOffset in="SourceAlpha" dx="${shadow.offsetX}" dy="${shadow.offsetY}"/>`,
    `<feGaussianBlur stdDeviation="${shadow.blur}" result="mask"/>`,
    `<feFlood flood-color="${shadow.color}" flood-opacity="${shadow.opacity}"/>`,
    '<feComposite in2="mask" operator="out"/>',
    `<feComposite in2="${input}" operator="atop" result="${result}"/>`,
  ];
}

function defineShadingFilter(id: string, color: string, depth: number): Markup {
  const shadow = { offsetX: depth * 0.7, offsetY: -depth, blur: depth, color, opacity: 0.55 };
  const highlight = {
    offsetX: depth * -0.5,
    offsetY: depth * 0.6,
    blur: depth * 0.6,
    color: "#fff",
    opacity: 0.32,
  };
  return [
    `<filter id="${id}" ${FILTER_REGION} color-interpolation-filters="sRGB">`,
    buildInnerShadow(shadow, "SourceGraphic", "shaded"),
    buildInnerShadow(highlight, "shaded", "lit"),
    "</filter>",
  ];
}

/** Must be included in every document that uses this module. */
export const SHADING_DEFINITIONS: Markup = [
  Object.entries(TINTS).map(([id, { color, depth }]) => defineShadingFilter(id, color, depth)),
  `<filter id="blur" ${FILTER_REGION}><feGaussianBlur stdDeviation=".8"/></filter>`,
  defineLinearGradient("metal", "horizontal", [0, "#9f9bb5"], [0.7, "#e6e4f0"], [1, "#b9b6cb"]),
];

/** Shades the combined silhouette of `parts` as one solid. */
export function shadeParts(tint: Tint, ...parts: Markup[]): string {
  return applyFilter(tint, parts);
}

export function blurParts(...parts: Markup[]): string {
  return applyFilter("blur", parts);
}

export function drawHighlight(path: string, width = 2): string {
  return applyOpacity(0.6, blurParts(strokePath(path, "#fff", width)));
}
