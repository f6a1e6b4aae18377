/** Paints that are legible on both backing circles, #FFCBC6 (light) and #5E3233 (dark). */
import {
  applyFilter,
  applyOpacity,
  defineLinearGradient,
  defineRadialGradient,
  strokePath,
  type Markup,
} from "../ingredients/svg";

export const RED_ENAMEL = "url(#red-enamel)";
export const TEAL_ENAMEL = "url(#teal-enamel)";
export const AMBER_ENAMEL = "url(#amber-enamel)";
export const CREAM_ENAMEL = "url(#cream-enamel)";
export const KRAFT_PAPER = "url(#kraft-paper)";
export const FIRE = "url(#fire)";
export const GLOW = "url(#glow)";
export const REFLECTED_GLOW = "url(#reflected-glow)";

export const CREAM = "#FFF8EC";
export const INK = "#3A2A2B";
export const IRON = "#94797A";
export const LAMPLIGHT = "#FFD36B";

function defineCylinderGradient(
  id: string,
  left: string,
  highlight: string,
  base: string,
  right: string,
): string {
  return defineLinearGradient(
    id,
    "horizontal",
    [0, left],
    [0.22, highlight],
    [0.6, base],
    [1, right],
  );
}

/** Must be included in every document that uses the paints above. */
export const PALETTE_DEFINITIONS: Markup = [
  defineCylinderGradient("red-enamel", "#E63A2C", "#F8604A", "#DF2B28", "#B81C1A"),
  defineCylinderGradient("teal-enamel", "#35A094", "#5CC4B6", "#2F968B", "#1F7A72"),
  defineCylinderGradient("amber-enamel", "#FBB63A", "#FFD36B", "#F9AE2E", "#E28C1A"),
  defineCylinderGradient("cream-enamel", "#FBF0E0", "#FFFFFF", "#FFF6E8", "#EBD7C0"),
  defineCylinderGradient("kraft-paper", "#DDA05A", "#EDB873", "#DB9C54", "#C2813C"),
  defineLinearGradient("fire", "vertical", [0, "#F0452A"], [1, "#FF9A2E"]),
  defineLinearGradient("reflected-glow", "vertical", [0.55, "#FF9A3C", 0], [1, "#FF9A3C", 0.7]),
  defineRadialGradient("glow", [0, "#FFC15E"], [1, "#FFC15E", 0]),
  '<filter id="desaturate" color-interpolation-filters="sRGB"><feColorMatrix values=".3 .5 0 0 .2 .3 .5 0 0 .24 .3 .5 0 0 .32 0 0 0 1 0"/></filter>',
];

export function drawGloss(path: string, width = 3.5): string {
  return applyOpacity(0.55, strokePath(path, "#fff", width));
}

/** Maps the colours of `parts` to blue-grey. */
export function desaturateParts(...parts: Markup[]): string {
  return applyFilter("desaturate", parts);
}
