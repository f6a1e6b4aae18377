import { drawBlock, drawJar, LABEL_COLOR } from "./containers";
import { drawChilli } from "./motifs";
import { scatterSpecks } from "./scatter";
import { drawHighlight, shadeParts } from "./shading";
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
} from "./svg";

const SPICE_JAR = { centerX: 23, width: 28, top: 4 };
const SPICE_JAR_CONTENTS = { x: 22.5, y: 38, radiusX: 10.5, radiusY: 20 };

function drawPowderHeap(color: string, speckColor: string, tint: "gold" | "warm"): Markup {
  return [
    shadeParts(tint, fillPath("M28 57C34 52 39 40 45 40S56 52 62 57C60 62 30 62 28 57Z", color)),
    scatterSpecks({ x: 45, y: 53, radiusX: 9, radiusY: 6 }, 14, 0.6, [speckColor]),
  ];
}

function drawCurryPowder(): Markup {
  return [
    drawJar(
      { ...SPICE_JAR, contentsColor: "#e9a21c", lidColor: "#8a4a2c", tint: "gold" },
      fillRect(9, 27, 28, 18, 0, LABEL_COLOR),
      repeatParts(
        [0, 45, 90, 135].map((angle) => ({ x: 22.5, y: 36, angle })),
        fillEllipse(0, 0, 6.5, 1.6, "#b8541c"),
      ),
    ),
    drawPowderHeap("#f8bd2a", "#c97c14", "gold"),
  ];
}

function drawSmokedPaprika(): Markup {
  return [
    shadeParts("warm", fillRect(5, 13, 39, 46, 4, "#c92a22")),
    fillRect(10, 22, 29, 31, 3, "#fbd25a"),
    fillPath("M15 34C20 31 25 33 26 36C27 42 22 48 14 50C17 45 13 39 15 34Z", "#c92a22"),
    strokePath("M20.5 32.5q0-3 2-4", "#3f8a34", 2),
    strokePath("M30.5 39q-3-3 0-6t0-7M35 38q-2.5-2.5 0-5t0-5", "#8a5a4c", 1.4),
    shadeParts("gold", fillRect(3.5, 8, 42, 9, 2.5, "#e9b040")),
    drawPowderHeap("#e2482a", "#9c2418", "warm"),
  ];
}

function drawChilliFlakes(): Markup {
  return [
    drawJar(
      { ...SPICE_JAR, contentsColor: "#e2582e", lidColor: "#6a5866", tint: "warm" },
      scatterSpecks(SPICE_JAR_CONTENTS, 24, 1.5, ["#9c1c16", "#ffd980"]),
    ),
    transformParts({ x: 49, y: 36, angle: 6, scale: 0.85 }, drawChilli("#ee2f28", "warm")),
  ];
}

function drawDriedHerbs(): Markup {
  const leaf = shadeParts("green", fillPath("M0 0C-5-3-4-9 0-12C4-9 5-3 0 0Z", "#86ad58"));
  return [
    drawJar(
      { ...SPICE_JAR, contentsColor: "#8f9c58", lidColor: "#2f8a52", tint: "green" },
      scatterSpecks(SPICE_JAR_CONTENTS, 36, 1.2, ["#55682c", "#d0d49a"]),
    ),
    transformParts(
      { x: 46, y: 60, angle: 8 },
      strokePath("M0 0V-32", "#9a7444", 1.6),
      repeatParts(
        [{ y: -7 }, { y: -17 }, { y: -27, scale: 0.85 }],
        repeatParts([{ angle: -56 }, { angle: 56 }], leaf),
      ),
      transformParts({ y: -31, scale: 0.9 }, leaf),
    ),
  ];
}

function drawBlackPepper(): Markup {
  const body =
    "M18 23H38C38 30 34 33 34 39S40 50 40 57Q40 61 36 61H20Q16 61 16 57C16 50 22 45 22 39S18 30 18 23Z";
  return [
    shadeParts("cool", fillCircle(28, 5.5, 3.2, "#cfcce0")),
    shadeParts("dark", fillPath(body, "#96603c")),
    shadeParts("dark", fillEllipse(28, 15, 11, 8, "#a56c44")),
    shadeParts("cool", fillRect(17, 21, 22, 4, 2, "#d9d6e8")),
    drawHighlight("M33 28Q29 39 35 53M32 11q3 1 3.5 4", 1.5),
    repeatParts(
      [
        { x: 50, y: 51 },
        { x: 46, y: 57.5 },
        { x: 54, y: 57.5 },
      ],
      fillCircle(0, 0, 3.7, "#6e5a56"),
      fillCircle(-0.3, 0.3, 2.9, "#3a2c2c"),
      fillCircle(1, -1.1, 0.9, "#a8948e"),
    ),
  ];
}

function drawStockCubes(): Markup {
  const colors = { top: "#e2a556", left: "#a9682e", right: "#c8843a" };
  return [
    shadeParts("gold", fillPath("M32 28L61 37L51 48L55 54L32 60L9 54L12 47L3 37Z", "#f5cf5e")),
    strokePath("M12 47L24 46M51 48L40 46M32 60V52", "#d79f2e", 0.9),
    transformParts(
      { x: 32, y: 26 },
      drawBlock({ leftWidth: 17, rightWidth: 17, height: 23, colors }),
    ),
    scatterSpecks({ x: 32, y: 29, radiusX: 15, radiusY: 16 }, 14, 0.9, ["#55782a", "#7c4418"]),
  ];
}

function drawGravyGranules(): Markup {
  return [
    shadeParts(
      "warm",
      fillPath("M6 12V50C6 58 42 58 42 50V12Z", "#c9402a"),
      fillEllipse(24, 32, 13, 9, LABEL_COLOR),
    ),
    scatterSpecks({ x: 24, y: 32, radiusX: 10, radiusY: 6.5 }, 15, 1.2, ["#6b3418", "#a9682e"]),
    shadeParts("gold", fillPath("M4.5 9V14C4.5 22 43.5 22 43.5 14V9Z", "#e98a26")),
    fillEllipse(24, 9, 19.5, 6, "#fbb04a"),
    strokePath("M53 44C63 38 64 53 51 54", "#cfc8e2", 2.4),
    shadeParts(
      "cool",
      fillPath(
        "M13 39Q22 38 30 41T55 41C55 51 50 55 44 57L47 61H30L33 57C23 55 22 45 13 39Z",
        "#f6f2fb",
      ),
    ),
    fillPath("M18 40.5Q25 40.5 31 42.5T53 43Q47 49 34 47.5Q24 46 18 40.5Z", "#7c3f1c"),
  ];
}

export const SEASONING_DRAWINGS = {
  "black-pepper": drawBlackPepper,
  "chilli-flakes": drawChilliFlakes,
  "curry-powder": drawCurryPowder,
  "dried-herbs": drawDriedHerbs,
  "gravy-granules": drawGravyGranules,
  "smoked-paprika": drawSmokedPaprika,
  "stock-cubes": drawStockCubes,
};
