import { drawBottle, drawJar, drawTub, GLASS_COLOR, LABEL_COLOR } from "./containers";
import { drawBasilLeaf, drawChilli, drawOlive, drawTomato } from "./motifs";
import { scatterSpecks } from "./scatter";
import { drawHighlight, shadeParts } from "./shading";
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  strokePath,
  transformParts,
  type Markup,
} from "./svg";

function drawPesto(): Markup {
  return drawJar(
    { width: 38, top: 5, contentsColor: "#6faa34", lidColor: "#f2b93a", tint: "green" },
    scatterSpecks({ x: 32, y: 38, radiusX: 15, radiusY: 20 }, 32, 1, ["#3f7c22", "#e0e79a"]),
    fillRect(13, 28, 38, 21, 0, LABEL_COLOR),
    transformParts({ x: 22, y: 44, angle: 60, scale: 0.75 }, drawBasilLeaf("#3f9e42")),
  );
}

function drawGreenCurryPaste(): Markup {
  return [
    drawJar(
      {
        centerX: 27,
        width: 46,
        top: 18,
        contentsColor: "#a3b24a",
        lidColor: "#8a4cb8",
        tint: "green",
      },
      scatterSpecks({ x: 26, y: 44, radiusX: 19, radiusY: 13 }, 26, 0.9, ["#66802a", "#d6dc8c"]),
      fillRect(4, 37, 46, 14, 0, "#8a4cb8"),
      fillPath(
        "M25 39q4 4 0 9q-4-5 0-9ZM24 49q-7 0-8-7q6 1 8 7ZM26 49q7 0 8-7q-6 1-8 7Z",
        "#ffd966",
      ),
    ),
    transformParts({ x: 50, y: 33, angle: 4, scale: 0.95 }, drawChilli("#3fae3f", "green")),
  ];
}

function drawPeanutButter(): Markup {
  const shell =
    "M-14 0C-14-9-5-9-1-5.5Q0-5 1-5.5C5-9 14-9 14 0S5 9 1 5.5Q0 5-1 5.5C-5 9-14 9-14 0Z";
  return drawJar(
    { width: 44, top: 5, contentsColor: "#c9843c", lidColor: "#e5382e", tint: "gold" },
    fillRect(10, 26, 44, 25, 0, "#2f55a0"),
    transformParts(
      { x: 31, y: 38.5, angle: -24 },
      shadeParts("gold", fillPath(shell, "#f6d196")),
      strokePath(
        "M-10-2h1.5M-6-3h1.5M-9 2.5h1.5M-4.5 1.5h1.5M4-2h1.5M8.5-2.5h1.5M4.5 2.5h1.5M9 2h1.5",
        "#c9924a",
        1.1,
      ),
    ),
  );
}

function drawHoney(): Markup {
  return [
    transformParts(
      { x: 40, y: 18, angle: 40 },
      shadeParts(
        "gold",
        fillRect(-1.8, -16, 3.6, 20, 1.8, "#c98a48"),
        fillCircle(0, -15.5, 3.2, "#c98a48"),
      ),
    ),
    shadeParts("gold", fillPath("M17 21H47C60 30 59 60 43 60H21C5 60 4 30 17 21Z", "#fbae1c")),
    shadeParts("cool", fillRect(13, 16, 38, 7, 3.5, GLASS_COLOR)),
    shadeParts(
      "gold",
      fillPath("M18 16H36V22Q36 25 33 25T30 23V28Q30 31 27 31T24 28V24Q18 25 18 16Z", "#ffcb3d"),
    ),
    fillRoundedPath("M32 33.5l9 5v10l-9 5l-9-5v-10Z", LABEL_COLOR, 1),
    fillEllipse(30.5, 39.5, 2, 3, "#9fd0f2"),
    fillEllipse(34, 39.8, 2, 2.7, "#bfe0f7"),
    fillEllipse(32, 44.5, 5.8, 4, "#f7b81e"),
    strokePath("M30.5 41.4v6.2M34 41.6v5.8", "#4d2a22", 1.6),
    drawHighlight("M48 30Q53 39 51 48"),
  ];
}

function drawMiso(): Markup {
  // The word "miso" in hiragana, as packs print it.
  const lettering =
    "M19.5 40H25L22 48Q20 52 18.3 50T21 45.5Q26 45.5 30.5 48.5M28.5 43.5Q28.5 49.5 25 52M36.5 39.5H42.5L34.5 45.5L45.5 44.5Q39 46 39 49T43.5 52";
  return [
    drawTub(
      { width: 54, top: 22, color: "#c9302a", tint: "warm" },
      fillRect(14, 34, 36, 21, 4, LABEL_COLOR),
    ),
    transformParts({ y: -1.2 }, strokePath(lettering, "#4a1a18", 1.9)),
    shadeParts("cream", fillRect(3, 10, 58, 20, 8, "#f9ecd6")),
    shadeParts("gold", fillRect(6.5, 13, 51, 13.5, 6, "#e2ac54")),
    scatterSpecks({ x: 32, y: 19.5, radiusX: 21, radiusY: 5 }, 14, 0.8, ["#f8e0ac", "#bc7c30"]),
  ];
}

function drawMayonnaise(): Markup {
  return drawBottle(
    {
      outline: "M24 15H40C48 20 50 34 49 52Q48.5 61 40 61H24Q15.5 61 15 52C14 34 16 20 24 15Z",
      color: "#fcf0cc",
      tint: "cream",
      cap: [fillPath("M30 2H34L36 10H28Z", "#3f7fd8"), fillRect(22, 8, 20, 9, 2.5, "#3f7fd8")],
    },
    fillEllipse(32, 41, 13, 14.5, "#3f7fd8"),
    fillPath("M32 30.5C37 30.5 40 38 40 43A8 8 0 0 1 24 43C24 38 27 30.5 32 30.5Z", "#fff"),
    fillCircle(32, 43, 4.6, "#fbbf24"),
  );
}

function drawSoySauce(): Markup {
  return drawBottle(
    {
      outline: "M26 15H38C38 28 50 36 50 52Q50 61 41 61H23Q14 61 14 52C14 36 26 28 26 15Z",
      color: "#d9d6e8",
      tint: "cool",
      cap: fillPath("M25 4H39Q41 4 41 7H45V10H41V16H23V7Q23 4 25 4Z", "#ee3a48"),
    },
    fillPath(
      "M25 29H39C43 36 48 42 48 52Q48 59 41 59H23Q16 59 16 52C16 42 21 36 25 29Z",
      "#4d2a22",
    ),
    fillCircle(32, 46.5, 7.5, "#ffe2a8"),
    fillPath("M32 41.5q6 8 0 9.5q-6-1.5 0-9.5Z", "#4d2a22"),
    drawHighlight("M39 33Q46 43 45 52", 1.6),
  );
}

function drawOil(): Markup {
  return drawBottle(
    {
      outline: "M28 10H36V19C36 23 45 24 45 31V57Q45 61 41 61H23Q19 61 19 57V31C19 24 28 23 28 19Z",
      color: "#dfc935",
      tint: "gold",
      cap: fillRect(27, 3, 10, 9, 2, "#478a44"),
    },
    fillRect(19, 35, 26, 18, 0, LABEL_COLOR),
    transformParts({ x: 30.5, y: 45, angle: 30, scale: 0.42 }, drawOlive("#7fae34", "green")),
    fillPath("M33 40q4-4 8-1q-4 3-8 1Z", "#3e7a3c"),
    drawHighlight("M41 30V56", 1.4),
  );
}

function drawTomatoPuree(): Markup {
  return transformParts(
    { x: 32, y: 32, angle: 42 },
    fillRect(-4, -26, 8, 6, 0, "#b4b0c8"),
    shadeParts("warm", fillPath("M-9-18Q-8-23 0-23T9-18L13 25H-13Z", "#e5382e")),
    shadeParts("green", fillRect(-6, -33, 12, 8.5, 2, "#47a83f")),
    shadeParts("cool", fillRect(-13.5, 22, 27, 5.5, 1.2, "#d9d6e8")),
    fillCircle(0, 3, 9.8, LABEL_COLOR),
    transformParts({ y: 3.4, angle: -42, scale: 0.6 }, drawTomato()),
  );
}

export const CONDIMENT_DRAWINGS = {
  "green-curry-paste": drawGreenCurryPaste,
  honey: drawHoney,
  mayonnaise: drawMayonnaise,
  miso: drawMiso,
  oil: drawOil,
  "peanut-butter": drawPeanutButter,
  pesto: drawPesto,
  "soy-sauce": drawSoySauce,
  "tomato-puree": drawTomatoPuree,
};
