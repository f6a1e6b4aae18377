import { drawBlock, drawTub } from "./containers";
import { drawBasilLeaf } from "./motifs";
import { scatterSpecks } from "./scatter";
import { drawHighlight, shadeParts } from "./shading";
import {
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
} from "./svg";

function drawMilk(): Markup {
  return [
    fillRect(21, 3, 27, 7, 1.5, "#3a86dc"),
    fillRoundedPath("M47 10L52 22V56L41 60V22Z", "#c3cde8", 1),
    fillRoundedPath("M41 36L52 33V56L41 60Z", "#2c6cbd", 1),
    shadeParts(
      "cool",
      fillRect(12, 21, 30, 40, 2, "#f5f7ff"),
      fillPath("M12 36q5-4 10 0t10 0t10 0V59q0 2-2 2H14q-2 0-2-2Z", "#4f9be8"),
    ),
    fillRoundedPath("M22 10H47L41 22H13Z", "#62aef2", 1),
    fillEllipse(31, 15.5, 4.4, 3.2, "#fff"),
    fillPath("M27 41C35 50 32 56 27 56S19 50 27 41Z", "#fff"),
  ];
}

function drawYoghurt(): Markup {
  return [
    transformParts(
      { x: 44, y: 18, angle: 28 },
      shadeParts("cool", fillRect(-2, -16, 4.4, 22, 2.2, "#b4b0c8")),
    ),
    shadeParts("cream", fillPath("M13 25Q15 15 27 14Q33 12 39 15Q49 17 51 25Z", "#fbf3e4")),
    drawTub(
      { width: 42, top: 25, color: "#f6f2fb", tint: "cool" },
      fillPath("M12.3 33H51.7L48.5 52H15.5Z", "#8f7be0"),
    ),
    fillEllipse(32, 42.5, 11, 6.8, "#fff"),
    fillPath("M32 37.5C37.5 44 35.5 47.5 32 47.5S26.5 44 32 37.5Z", "#8f7be0"),
    shadeParts("cool", fillRect(8, 23, 48, 5.5, 2.7, "#d9d2ee")),
  ];
}

function drawParmesan(): Markup {
  return [
    shadeParts("dark", fillPath("M40 9Q56 12 60 24V46Q60 48 57 49L48 50L36 12Z", "#cf8f36")),
    shadeParts(
      "gold",
      fillPath(
        "M4 35L54 24Q56 36 54 49L40 51L36 50L24 54L7 56Q4 56 4 53L5.5 46L3.5 42Z",
        "#f3d896",
      ),
    ),
    fillRoundedPath("M5 35L16 26L20 25L38 11Q50 14 53 24L38 28L33 27.5L20 32.5Z", "#fdedbd", 1),
    scatterSpecks({ x: 29, y: 41, radiusX: 20, radiusY: 7 }, 13, 0.8, ["#d9b262", "#fff6d8"]),
    repeatParts(
      [
        { x: 41, y: 57, angle: -12 },
        { x: 54, y: 55, angle: 24, scale: 0.8 },
      ],
      shadeParts("gold", fillRoundedPath("M-6 0L-2-3L6-2L4 2L-3 2.5Z", "#fdedbd", 0.8)),
    ),
  ];
}

function drawMozzarella(): Markup {
  return [
    shadeParts(
      "cream",
      fillPath(
        "M22 15Q19 8 25 8Q28 5 31 8Q37 9 33 15C44 18 50 26 50 35C50 47 40 53 27 53S4 47 4 35C4 25 11 17 22 15Z",
        "#fbf3e4",
      ),
    ),
    strokePath("M23 16Q27 18 32 16M23 19Q19 21 17 25", "#e3d0b2", 1.1),
    transformParts(
      { x: 44, y: 45, angle: -20 },
      shadeParts("cream", fillEllipse(0, 1.5, 16.5, 13, "#e9d8bb")),
      fillEllipse(0, -1, 15.5, 10.5, "#fffdf7"),
    ),
    repeatParts(
      [
        { x: 43, y: 43, angle: 42, scale: 0.75 },
        { x: 43, y: 43, angle: -55, scale: 0.52 },
      ],
      drawBasilLeaf("#43ad48"),
    ),
  ];
}

function drawFeta(): Markup {
  const colors = { top: "#fcf6e6", left: "#dccfb6", right: "#efe5d0" };
  return [
    shadeParts("cool", fillEllipse(32, 37, 30, 22, "#3a86dc")),
    fillEllipse(32, 36, 26, 18, "#74b6f3"),
    repeatParts(
      [
        { x: 33, y: 22 },
        { x: 20, y: 35, scale: 0.95 },
        { x: 43, y: 39, scale: 0.9 },
      ],
      shadeParts("cream", drawBlock({ leftWidth: 10.5, rightWidth: 10.5, height: 13, colors })),
      scatterSpecks({ x: 0, y: 4, radiusX: 8.5, radiusY: 5 }, 7, 0.7, ["#c9bca4"]),
      scatterSpecks({ x: 0, y: -5, radiusX: 6, radiusY: 2.6 }, 4, 0.9, ["#6c9a3a"]),
    ),
  ];
}

function drawHalloumi(): Markup {
  return repeatParts(
    [
      { x: 22, y: 29, angle: -14 },
      { x: 41, y: 35, angle: 14 },
    ],
    shadeParts("gold", fillRect(-14, -23, 28, 47, 6, "#edcf98")),
    fillRect(-12, -23, 26, 43, 6, "#fff0cc"),
    fillRect(-9, -19, 20, 35, 6, "#fbdd9c"),
    strokePath("M-7-10L9-16M-7 1L9-5M-7 12L9 6", "#a95c22", 3.2),
    drawHighlight("M11-18V12", 1.2),
  );
}

export const DAIRY_DRAWINGS = {
  feta: drawFeta,
  halloumi: drawHalloumi,
  milk: drawMilk,
  mozzarella: drawMozzarella,
  parmesan: drawParmesan,
  yoghurt: drawYoghurt,
};
