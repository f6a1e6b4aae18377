import { drawBowl, drawTin, LABEL_COLOR } from "./containers";
import { drawBean, drawTomato } from "./motifs";
import { scatterParts } from "./scatter";
import { blurParts, METAL, shadeParts } from "./shading";
import {
  clipParts,
  fillCircle,
  fillEllipse,
  fillPath,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
  type Point,
} from "./svg";

const CHICKPEA_CENTERS: Point[] = [
  [31, 15],
  [22, 19],
  [40, 19],
  [15, 26],
  [47, 25],
  [26, 24],
  [36, 24],
  [11, 32],
  [52, 32],
  [20, 31],
  [30, 31],
  [41, 31],
];

function drawTinnedTomatoes(): Markup {
  return drawTin(
    "#e5382e",
    "warm",
    fillEllipse(32, 39, 15.5, 14.5, LABEL_COLOR),
    transformParts({ x: 32, y: 40, scale: 0.92 }, drawTomato()),
  );
}

function drawBakedBeans(): Markup {
  const bean = transformParts(
    { scale: 0.62 },
    transformParts({ scale: 1.18 }, drawBean("#c9481c", "none")),
    drawBean("#fb9a4a", "#ffd2a0"),
  );
  return [
    drawTin(
      "#1fb0b0",
      "green",
      fillEllipse(32, 40, 15.5, 12.5, LABEL_COLOR),
      fillEllipse(32, 40, 13, 10, "#e2602a"),
      scatterParts({ x: 32, y: 40, radiusX: 10, radiusY: 7 }, 8, bean),
    ),
    fillEllipse(32, 10.5, 17.5, 5.4, "#e2602a"),
    scatterParts({ x: 32, y: 9, radiusX: 14, radiusY: 4.5 }, 13, bean),
  ];
}

function drawBlackBeans(): Markup {
  const bean = [
    transformParts({ scale: 1.14 }, drawBean("#6a5c78", "none")),
    drawBean("#2e2433", "#9a8fa8"),
  ];
  return drawTin(
    "#fbc531",
    "gold",
    fillEllipse(32, 39, 17, 15.5, LABEL_COLOR),
    scatterParts(
      { x: 32, y: 39, radiusX: 12, radiusY: 11 },
      13,
      transformParts({ scale: 0.62 }, bean),
    ),
  );
}

function drawCoconutMilk(): Markup {
  return [
    transformParts(
      { x: -5 },
      drawTin(
        "#f7f3ee",
        "cool",
        fillPath("M12 15C12 23 52 23 52 15V22C52 30 12 30 12 22Z", "#3fa648"),
      ),
    ),
    transformParts(
      { x: 42, y: 43, angle: -22 },
      shadeParts("dark", fillPath("M-19-2C-19 24 19 24 19-2Z", "#96592f")),
      strokePath("M-11 9l2 3M-3 11v3M6 10l-1 3M13 7l-1.5 3", "#c48a56", 1),
      fillEllipse(0, -2, 19, 10.5, "#7a4524"),
      fillEllipse(0, -2.2, 16.8, 8.6, "#fff"),
      fillEllipse(0, -1.8, 12, 5.4, "#e6dfe0"),
    ),
  ];
}

function drawTuna(): Markup {
  return [
    fillPath("M4 22V43C4 57 60 57 60 43V22Z", METAL),
    shadeParts("cool", fillPath("M4 25V40C4 54 60 54 60 40V25Z", "#3a86dc")),
    fillEllipse(32, 22, 28, 11, METAL),
    fillEllipse(32, 22, 24, 8.5, "#b6b2c9"),
    fillEllipse(32, 22.6, 22, 7.3, "#dedce9"),
    strokePath("M18 22a6 2.8 0 1 0 12 0a6 2.8 0 1 0-12 0", "#8f8ba8", 1.8),
    fillPath("M18 42q11-10 22-1l6-4v10l-6-4q-11 9-22-1Z", "#fff"),
    fillCircle(24, 41.3, 1, "#3a86dc"),
  ];
}

function drawChickpeas(): Markup {
  return [
    repeatParts(
      CHICKPEA_CENTERS.map(([x, y], index) => ({ x, y, angle: (index % 3) * -35 })),
      shadeParts("gold", fillCircle(0, 0, 5.6, "#efc070"), fillCircle(3.8, -3.6, 1.3, "#efc070")),
      blurParts(fillCircle(1.2, -1.4, 2.2, "#fbdc9e")),
    ),
    drawBowl("#e9694c", "warm"),
  ];
}

function drawRedLentils(): Markup {
  const lentil = [fillEllipse(0, 0, 2.7, 2.3, "#d9531c"), fillEllipse(0, 0, 2.2, 1.8, "#ff9046")];
  return [
    clipParts(
      "M0 0H64V35H0Z",
      fillEllipse(32, 34, 24, 20, "#d9531c"),
      scatterParts({ x: 32, y: 34, radiusX: 24, radiusY: 21 }, 130, lentil),
    ),
    drawBowl("#3f9a92", "green"),
    repeatParts(
      [
        { x: 52, y: 56 },
        { x: 58, y: 54 },
        { x: 11, y: 56 },
      ],
      lentil,
    ),
  ];
}

export const TIN_AND_PULSE_DRAWINGS = {
  "baked-beans": drawBakedBeans,
  "black-beans": drawBlackBeans,
  chickpeas: drawChickpeas,
  "coconut-milk": drawCoconutMilk,
  "red-lentils": drawRedLentils,
  "tinned-tomatoes": drawTinnedTomatoes,
  tuna: drawTuna,
};
