import { GLASS_COLOR } from "./containers";
import { drawHighlight, METAL, shadeParts } from "./shading";
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
} from "./svg";

const HANDLE_COLOR = "#77657a";
const WOOD_COLOR = "#d9924a";
const STEEL_COLOR = "#aeaac2";

function drawFryingPan(): Markup {
  return transformParts(
    { x: 26, y: 38, angle: -43 },
    fillRect(20, -2.5, 10, 5, 0, STEEL_COLOR),
    shadeParts("gold", fillRect(26, -4, 20, 8, 4, WOOD_COLOR)),
    fillCircle(41.5, 0, 1.5, "#7c4418"),
    shadeParts("cool", fillCircle(0, 0, 23, "#9490a8")),
    fillCircle(0, 0, 20.3, "#443e50"),
    fillCircle(-0.5, 0.5, 15.5, "#5a5468"),
    drawHighlight("M4-11A12 12 0 0 1 11.5 2", 1.4),
  );
}

function drawSaucepan(): Markup {
  return [
    shadeParts(
      "dark",
      transformParts({ x: 42, y: 28, angle: -14 }, fillRect(0, -3, 21, 6, 3, HANDLE_COLOR)),
    ),
    shadeParts("warm", fillPath("M3 21H45V43C45 56 3 56 3 43Z", "#ee4636")),
    fillEllipse(24, 21, 22, 7.5, "#d9d6e8"),
    fillEllipse(24, 21.2, 19.3, 5.5, "#9f9bb5"),
    drawHighlight("M39 32V44"),
  ];
}

function drawRoastingTray(): Markup {
  return [
    strokePath("M9 25H5Q2 25 2.5 29L3 32H9M55 25H59Q62 25 61.5 29L61 32H55", "#4470c8", 2.4),
    shadeParts("cool", fillPath("M5 36H59L56 49Q55 53 50 53H14Q9 53 8 49Z", "#f6f2f4")),
    fillRoundedPath("M14 17H50L55 35H9Z", "#3a63b8", 4.5),
    fillRoundedPath("M14.5 17.5H49.5L54 34.5H10Z", "#d3cde0", 2.5),
    fillRoundedPath("M17 26H47L49.5 35.5H14.5Z", "#fbf9f8", 1.5),
  ];
}

function drawBakingTray(): Markup {
  return [
    fillRoundedPath("M16 21H48L58 46H6Z", "#6c667e", 4),
    shadeParts("cool", fillRoundedPath("M16 18H48L58 42H6Z", STEEL_COLOR, 4.5)),
    fillRoundedPath("M16.5 18.5H47.5L56.5 41.5H7.5Z", "#6c667e", 2),
    shadeParts("gold", fillRoundedPath("M17 20.5H47L54.5 35L48 41H8.5Z", "#f3d9a8", 0.6)),
    fillPath("M55 35L48 41.5L46 34Z", "#fff0cf"),
  ];
}

function drawMicrowaveBowl(): Markup {
  return [
    shadeParts("cool", fillPath("M7 33H57C57 50 50 58 41 58H23C14 58 7 50 7 33Z", "#b5dcf5")),
    strokePath(
      "M23 41.5q3-3 6 0t6 0t6 0M23 46.5q3-3 6 0t6 0t6 0M23 51.5q3-3 6 0t6 0t6 0",
      "#3a78c4",
      1.7,
    ),
    shadeParts("cool", fillRect(26, 16, 12, 8, 3, "#3a78c4")),
    shadeParts("cool", fillPath("M8 31Q14 20 32 20T56 31Z", "#62aef2")),
    shadeParts("cool", fillRect(3, 29, 58, 6, 3, "#4a92e0")),
    strokePath("M18 17q-3-3 0-6t0-5M46 17q-3-3 0-6t0-5", "#b6b2c9", 2),
  ];
}

function drawMixingBowl(): Markup {
  return [
    shadeParts(
      "green",
      fillPath("M4 27H60C60 42 53 50 44 53V57H20V53C11 50 4 42 4 27Z", "#4f9a94"),
    ),
    fillEllipse(32, 27, 28, 9, "#7dbfb7"),
    shadeParts("cream", fillEllipse(32, 27, 25, 7, "#f6f0e4")),
    shadeParts(
      "gold",
      fillPath("M30 33.9Q30 25 37 24L50 6Q52 4 54 5.5T54.5 9L41 26Q43 30 41 33.5Z", WOOD_COLOR),
    ),
    drawHighlight("M53 38Q51 44 45 47"),
  ];
}

function drawKnifeAndBoard(): Markup {
  const board =
    "M26 14V8Q26 3 32 3T38 8V14H47Q53 14 53 20V55Q53 61 47 61H17Q11 61 11 55V20Q11 14 17 14ZM32 6.5a2.2 2.2 0 1 0 .01 0Z";
  return [
    shadeParts("gold", fillPath(board, "#e8ac62")),
    transformParts(
      { x: 31, y: 38, angle: 34 },
      shadeParts("cool", fillPath("M-4 6V-25Q8-16 7 6Z", "#f6f4fb")),
      fillRect(-4.5, 5, 6.5, 18, 3, "#4a3a48"),
      strokePath("M-1.2 10v.1M-1.2 18v.1", "#d9d6e8", 1.5),
    ),
  ];
}

function drawGrater(): Markup {
  const holeRow = repeatParts(
    [{ x: -7.5 }, {}, { x: 7.5 }],
    fillPath("M-2.2 1.5A2.2 3 0 0 1 2.2 1.5Z", "#5a5468"),
    strokePath("M-2.2 2.3h4.4", "#fff", 0.8),
  );
  return [
    shadeParts("warm", strokePath("M23 17V10Q23 6 27 6H37Q41 6 41 10V17", "#ee4636", 5)),
    fillRoundedPath("M40 17H46L53 56L44 59Z", "#8f8ba8", 1.5),
    fillRoundedPath("M18 17H40L44 59H12Z", METAL, 1.5),
    repeatParts(
      [24, 31.5, 39, 46.5, 54].map((y, index) => ({
        x: 28.8 - index * 0.2,
        y,
        scale: 0.95 + index * 0.06,
      })),
      holeRow,
    ),
    strokePath("M44.5 26l2.5-.5M45.3 35l3-.6M46.2 44l3.4-.8", "#5a5468", 1.4),
  ];
}

function drawPotatoMasher(): Markup {
  return transformParts(
    { x: 33, y: 31, angle: 32 },
    strokePath("M0-8V-2M-14 22V12Q-14 2 0-2Q14 2 14 12V22", STEEL_COLOR, 3),
    shadeParts("cool", fillEllipse(0, 22.5, 17, 8, "#c9c6da")),
    strokePath("M-10 20.5v3.5M-5 18.5v7.5M0 18v8.5M5 18.5v7.5M10 20.5v3.5", "#5a5468", 2.2),
    shadeParts("gold", fillRect(-4.5, -32, 9, 26, 4.5, WOOD_COLOR)),
    fillCircle(0, -27.5, 1.5, "#7c4418"),
  );
}

function drawMeasuringJug(): Markup {
  return [
    shadeParts("cool", strokePath("M46 17H53Q58 17 58 23V32Q58 41 46 43", "#b5d0ea", 4.5)),
    shadeParts(
      "cool",
      fillPath(
        "M4 8H47Q49 8 49 11L47 53Q47 59 41 59H19Q13 59 13 53L11 19Q6 13 3 10Q2.5 8 4 8Z",
        GLASS_COLOR,
      ),
      fillPath("M14.5 31H45.3L44.4 52Q44.4 56 40 56H20Q15.6 56 15.5 52Z", "#7cc2f2"),
    ),
    strokePath("M20 18h11M20 26h6M20 34h11M20 42h6M20 50h11", "#e5382e", 2),
    drawHighlight("M42 15L41 50"),
  ];
}

export const EQUIPMENT_DRAWINGS = {
  "baking-tray": drawBakingTray,
  "frying-pan": drawFryingPan,
  grater: drawGrater,
  "knife-and-board": drawKnifeAndBoard,
  "measuring-jug": drawMeasuringJug,
  "microwave-bowl": drawMicrowaveBowl,
  "mixing-bowl": drawMixingBowl,
  "potato-masher": drawPotatoMasher,
  "roasting-tray": drawRoastingTray,
  saucepan: drawSaucepan,
};
