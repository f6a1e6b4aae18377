/** Single pieces of food, drawn around the origin, that appear loose and on labels. */
import { drawHighlight, shadeParts } from "./shading";
import { fillCircle, fillEllipse, fillPath, strokePath, type Markup } from "./svg";

export function drawTomato(): Markup {
  return [
    shadeParts("warm", fillEllipse(0, 0, 12, 11.3, "#f5402f")),
    fillPath("M0-12l5-2-1 3.5 4.5 2.5-5 .5L2.5-3.5-.5-7-5-4.5l1-4-4.5-2 5-.8-.5-3Z", "#4aa63a"),
    drawHighlight("M7-3.5Q8.5-1 8 2"),
  ];
}

/** 56 units long, with the stalk at the top. */
export function drawChilli(color: string, tint: "warm" | "green"): Markup {
  return [
    strokePath("M2-18Q1-26 8-27", "#4f9e34", 3.2),
    shadeParts(
      tint,
      fillPath("M-5-15Q2-21 9-15C13 4 6 21-11 29Q-14 29.5-12 26.5C-3 14-6-2-5-15Z", color),
    ),
    shadeParts(
      "green",
      fillPath("M-6-14Q-5-21 2-21T10-14Q7-12 5-14Q2-11-1-14Q-3-12-6-14Z", "#62b53c"),
    ),
    drawHighlight("M6-8Q7 3 3 12", 1.6),
  ];
}

/** 30 units long, growing upwards from the origin. */
export function drawBasilLeaf(color: string): Markup {
  return [
    shadeParts("green", fillPath("M0 0C-14-3-13-20 0-30C13-20 14-3 0 0Z", color)),
    strokePath("M0-1V-23M0-7q-4-1-6-5M0-7q4-1 6-5M0-14q-3-1-4-4M0-14q3-1 4-4", "#a5e07c", 0.9),
  ];
}

export function drawBean(color: string, highlightColor: string): Markup {
  return [
    fillPath("M-7 0C-7-6 7-6 7 0C7 4.5 3 4.5 1 3.2Q0 2.7-1 3.2C-3 4.5-7 4.5-7 0Z", color),
    strokePath("M-2-2.4Q2-3 4-1.4", highlightColor, 1.2),
  ];
}

export function drawPea(): Markup {
  return [
    fillCircle(0, 0, 4.4, "#459a30"),
    fillCircle(0.5, -0.5, 3.6, "#74c644"),
    fillCircle(1.4, -1.5, 1.2, "#c6f088"),
  ];
}

export function drawOlive(color: string, tint: "green" | "dark"): Markup {
  return [shadeParts(tint, fillEllipse(0, 0, 10.5, 14, color)), drawHighlight("M4-8Q7-4 6.5 1")];
}
