import {
  buildDocument,
  defineLinearGradient,
  defineRadialGradient,
  fillCircle,
  fillRect,
  transformParts,
  type Markup,
} from "../ingredients/svg";
import type { Picture } from "../picture";
import { drawFlameSilhouette, drawOnBurner, drawShadedFlame } from "./flame";

/** Android's adaptive icon canvas: 108 units, of which a circle of diameter 66 is never masked. */
const VIEW_BOX = "-54 -54 108 108";
const ICON_SCALE = 3.15;
const ADAPTIVE_SCALE = 2;
const SPLASH_SCALE = 2.7;

const BURNER_COLOR_ON_LIGHT = "#3A2A2B";
const BURNER_COLOR_ON_DARK = "#D2BDBD";

function drawLogo(scale: number, burnerColor: string): Markup {
  return transformParts({ scale }, drawOnBurner(drawShadedFlame(), burnerColor));
}

function drawIconBackground(): Markup {
  return [
    defineLinearGradient("background", "vertical", [0, "#FFDFD8"], [1, "#FFB9B2"]),
    defineRadialGradient("glow", [0, "#FFF1C9"], [0.45, "#FFE9C2", 0.75], [1, "#FFE0C2", 0]),
    fillRect(-54, -54, 108, 108, 0, "url(#background)"),
    fillCircle(0, 4, 52, "url(#glow)"),
  ];
}

export const IDENTITY_PICTURES: Picture[] = [
  {
    path: "identity/icon.png",
    size: 1024,
    buildSvg: () =>
      buildDocument(VIEW_BOX, drawIconBackground(), drawLogo(ICON_SCALE, BURNER_COLOR_ON_LIGHT)),
  },
  {
    path: "identity/adaptive-foreground.png",
    size: 1024,
    buildSvg: () => buildDocument(VIEW_BOX, drawLogo(ADAPTIVE_SCALE, BURNER_COLOR_ON_LIGHT)),
  },
  {
    path: "identity/adaptive-monochrome.png",
    size: 1024,
    buildSvg: () =>
      buildDocument(
        VIEW_BOX,
        transformParts(
          { scale: ADAPTIVE_SCALE },
          drawOnBurner(drawFlameSilhouette("#000"), "#000"),
        ),
      ),
  },
  {
    path: "identity/notification-icon.png",
    size: 96,
    buildSvg: () => buildDocument("0 0 24 24", drawFlameSilhouette("#fff")),
  },
  {
    path: "identity/splash-light.png",
    size: 512,
    buildSvg: () => buildDocument(VIEW_BOX, drawLogo(SPLASH_SCALE, BURNER_COLOR_ON_LIGHT)),
  },
  {
    path: "identity/splash-dark.png",
    size: 512,
    buildSvg: () => buildDocument(VIEW_BOX, drawLogo(SPLASH_SCALE, BURNER_COLOR_ON_DARK)),
  },
];
