/** Packaging and vessels shared by several ingredients, positioned on the 64-unit grid. */
import { drawHighlight, METAL, shadeParts, type Tint } from "./shading";
import {
  applyOpacity,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  strokePath,
  type Markup,
} from "./svg";

export const LABEL_COLOR = "#fff4dc";
export const GLASS_COLOR = "#cfe2f3";

interface JarOptions {
  centerX?: number;
  width: number;
  /** Y coordinate of the top of the lid. The base is always at y = 60. */
  top: number;
  contentsColor: string;
  lidColor: string;
  tint: Tint;
}

/** `decoration` is painted on the glass and shaded with it. */
export function drawJar(options: JarOptions, ...decoration: Markup[]): Markup {
  const { centerX = 32, width, top, contentsColor, lidColor, tint } = options;
  const left = centerX - width / 2;
  const right = centerX + width / 2;
  return [
    shadeParts(
      tint,
      fillRect(left + 4, top + 6, width - 8, 8, 0, contentsColor),
      fillRect(left, top + 10, width, 50 - top, width / 4.5, contentsColor),
      decoration,
    ),
    shadeParts("dark", fillRect(left + 1.5, top, width - 3, 9.5, 3, lidColor)),
    drawHighlight(`M${right - 4.5} ${top + 16}V53`, 1.6),
  ];
}

/** A 400 g tin. The centre of its label is at (32, 38). */
export function drawTin(labelColor: string, tint: Tint, ...emblem: Markup[]): Markup {
  return [
    fillPath("M12 11V54C12 63.5 52 63.5 52 54V11Z", METAL),
    shadeParts(tint, fillPath("M12 15C12 23 52 23 52 15V51C52 60 12 60 12 51Z", labelColor)),
    fillEllipse(32, 10.5, 20.6, 7, METAL),
    fillEllipse(32, 10.5, 17.5, 5.2, "#aeaac2"),
    fillEllipse(32, 11.2, 16.3, 4.4, "#dedce9"),
    strokePath("M21 11a4.5 1.9 0 1 0 9 0a4.5 1.9 0 1 0-9 0", "#8f8ba8", 1.4),
    emblem,
  ];
}

/** A sealed freezer bag. The centre of its print area is at (32, 37). */
export function drawFreezerBag(color: string, tint: Tint, ...emblem: Markup[]): Markup {
  const outline =
    "M10 4H54Q56 4 55.5 7Q52 32 55.5 57Q56 60 54 60H10Q8 60 8.5 57Q12 32 8.5 7Q8 4 10 4Z";
  return [
    shadeParts(tint, fillPath(outline, color)),
    applyOpacity(0.6, strokePath("M11 8H53M11 56H53", "#fff", 1)),
    strokePath("M32 11v8M28.5 13l7 4M35.5 13l-7 4", "#fff", 1.3),
    emblem,
  ];
}

/** The front of a bowl with its rim at y = 33. Paint the contents first. */
export function drawBowl(color: string, tint: Tint, ...decoration: Markup[]): Markup {
  const outline =
    "M4 35Q4 33 6 33H58Q60 33 60 35C60 46 52 52 44 54V56Q44 58 42 58H22Q20 58 20 56V54C12 52 4 46 4 35Z";
  return shadeParts(tint, fillPath(outline, color), decoration);
}

/** A tapered tub centred on x = 32, with its rim at `top` and its base at y = 59. */
export function drawTub(
  options: { width: number; top: number; color: string; tint: Tint },
  ...decoration: Markup[]
): Markup {
  const { width, top, color, tint } = options;
  const left = 32 - width / 2;
  const right = 32 + width / 2;
  const outline = `M${left} ${top}H${right}L${right - 5} 55Q${right - 5.5} 59 ${right - 10} 59H${left + 10}Q${left + 5.5} 59 ${left + 5} 55Z`;
  return shadeParts(tint, fillPath(outline, color), decoration);
}

/** `decoration` is painted on the body and shaded with it. */
export function drawBottle(
  options: { outline: string; color: string; tint: Tint; cap: Markup },
  ...decoration: Markup[]
): Markup {
  const { outline, color, tint, cap } = options;
  return [shadeParts(tint, fillPath(outline, color), decoration), shadeParts("dark", cap)];
}

interface BlockOptions {
  /** Horizontal extents of the two visible sides. */
  leftWidth: number;
  rightWidth: number;
  height: number;
  colors: { top: string; left: string; right: string };
}

/** An isometric cuboid whose nearest top corner is at the origin. */
export function drawBlock({ leftWidth, rightWidth, height, colors }: BlockOptions): Markup {
  const leftCorner = `${-leftWidth} ${-leftWidth / 2}`;
  const rightCorner = `${rightWidth} ${-rightWidth / 2}`;
  const backCorner = `${rightWidth - leftWidth} ${-(leftWidth + rightWidth) / 2}`;
  return [
    fillRoundedPath(`M0 0L${leftCorner}v${height}L0 ${height}Z`, colors.left, 1.2),
    fillRoundedPath(`M1 0L${rightCorner}v${height}L1 ${height}Z`, colors.right, 1.2),
    fillRoundedPath(`M0 0L${leftCorner}L${backCorner}L${rightCorner}Z`, colors.top, 1.2),
  ];
}
