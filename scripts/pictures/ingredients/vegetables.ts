import { drawFreezerBag } from "./containers";
import { drawChilli, drawOlive, drawPea, drawTomato } from "./motifs";
import { scatterParts, scatterSpecks } from "./scatter";
import { drawHighlight, shadeParts } from "./shading";
import {
  clipParts,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
} from "./svg";

function drawPeppers(): Markup {
  const outerLobes =
    "M7 29C7 13 24 13 32 17C40 13 57 13 57 29C57 42 53 57 43 57H21C11 57 7 42 7 29Z";
  const frontLobe = "M20 28C20 14 44 14 44 28C44 44 42 60 32 60C22 60 20 44 20 28Z";
  return [
    strokePath("M32 17Q31 8 38 6", "#4f9e34", 4.5),
    shadeParts("warm", fillPath(outerLobes, "#e02a26")),
    shadeParts("warm", fillPath(frontLobe, "#f5402f")),
    shadeParts("green", fillPath("M22 17Q32 9 42 17Q38 21 32 20.5Q26 21 22 17Z", "#62b53c")),
    drawHighlight("M38 26Q40 33 38 42M51 23Q53 28 52 34"),
  ];
}

function drawCherryTomatoes(): Markup {
  return [
    strokePath("M14 6Q28 6 36 12T47 20M26 8Q18 12 16 21M34 11Q30 22 33 38", "#4f9e34", 2.4),
    repeatParts(
      [
        { x: 15, y: 31, angle: 8 },
        { x: 49, y: 31, angle: -12 },
        { x: 33, y: 49 },
      ],
      drawTomato(),
    ),
  ];
}

function drawMushrooms(): Markup {
  const cap = "M-18 2C-19-21 19-21 18 2Q18 8 10 8H-10Q-18 8-18 2Z";
  const stalk = "M-5.5 2H5.5L7 17Q7 20 0 20T-7 17Z";
  return [
    transformParts(
      { x: 23, y: 22, angle: -18, scale: 1.05 },
      shadeParts("cream", fillPath(stalk, "#f3e2cb")),
      shadeParts("dark", fillPath(cap, "#b97d50")),
      drawHighlight("M3-11Q10-9 12-3"),
    ),
    transformParts(
      { x: 42, y: 40, angle: 16 },
      shadeParts("dark", fillPath(cap, "#c8905f")),
      fillPath("M-15.5 2C-16-17 16-17 15.5 2Q15.5 6 10 6H-10Q-15.5 6-15.5 2Z", "#f8ead6"),
      fillPath("M-5 5Q-4-4-9-2Q-14 2-9 5ZM5 5Q4-4 9-2Q14 2 9 5Z", "#7d5238"),
      fillPath(stalk, "#f8ead6"),
      strokePath("M-5.8 8L-6.8 17Q-7 20 0 20T6.8 17L5.8 8", "#dfc3a0", 1.1),
    ),
  ];
}

function drawCourgette(): Markup {
  const body = "M-6.5-24Q0-29 6.5-24C8-10 11 8 11 21C11 36-11 36-11 21C-11 8-8-10-6.5-24Z";
  return transformParts(
    { x: 32, y: 32, angle: 43 },
    shadeParts("green", fillPath("M-4-24L-3-31L-4-35H4L3-31L4-24Z", "#b3c865")),
    shadeParts(
      "green",
      fillPath(body, "#2f8a3e"),
      clipParts(
        body,
        strokePath("M-3.5-24Q-7 10-5.5 29M.3-25V31M4-24Q7.5 10 6 29", "#6db955", 1.2),
      ),
      scatterSpecks({ x: 0, y: 5, radiusX: 7, radiusY: 24 }, 34, 0.55, ["#b5df8a"]),
    ),
    fillEllipse(0, 32, 2.6, 1.5, "#d6b84a"),
  );
}

function drawCucumber(): Markup {
  const seed = fillEllipse(0, -4.6, 1.2, 2.3, "#fbffe9");
  return [
    shadeParts("green", strokePath("M11 37Q24 15 52 12", "#3fa648", 16)),
    drawHighlight("M20 21Q32 10 50 8.5", 1.6),
    repeatParts(
      [
        { x: 25, y: 47 },
        { x: 46, y: 42, scale: 1.08 },
      ],
      shadeParts("green", fillCircle(0, 0, 13.5, "#38993f")),
      fillCircle(0.3, -0.3, 11.5, "#e6f7c4"),
      fillCircle(0.3, -0.3, 8, "#bfe590"),
      repeatParts(
        [0, 60, 120, 180, 240, 300].map((angle) => ({ x: 0.3, y: -0.3, angle })),
        seed,
      ),
    ),
  ];
}

function drawSpringOnions(): Markup {
  const onion = [
    strokePath("M0 25l-2.5 4M0 25v5M0 25l2.5 4", "#cdb184", 0.9),
    shadeParts(
      "green",
      strokePath("M0 2Q-1-14-4-29", "#3fa648", 4),
      strokePath("M0 2Q1-14 3.5-32", "#58bd4c", 4),
    ),
    shadeParts(
      "cream",
      fillPath("M-3 2H3V14C6.5 22 4 26 0 26S-6.5 22-3 14Z", "#f9f8e6"),
      fillRect(-3, -2, 6, 10, 2, "#b5e07c"),
    ),
  ];
  return [
    repeatParts(
      [
        { x: 27, y: 31, angle: 42 },
        { x: 38, y: 35, angle: 30 },
        { x: 32, y: 34, angle: 37, scale: 1.04 },
      ],
      onion,
    ),
    strokePath("M24 31L38 41", "#8f7be0", 2.4),
  ];
}

function drawRedChilli(): Markup {
  return transformParts({ x: 33, y: 32, angle: 22, scale: 1.12 }, drawChilli("#ee2f28", "warm"));
}

function drawGreenBeans(): Markup {
  const pod = "M-28 4Q-22-3-12-4.5Q0-7 12-4.5Q22-3 26 1Q22 3 12 2Q0-.5-12 2Q-20 4-28 4Z";
  return repeatParts(
    [
      { x: 26, y: 22, angle: -42, scale: 0.95 },
      { x: 30, y: 30, angle: -42, scale: 1.15 },
      { x: 33.5, y: 37, angle: -36, scale: 1.08 },
      { x: 36.5, y: 46, angle: -28, scale: 0.92 },
    ],
    strokePath("M25 1l3.5 1.5", "#3d8a30", 1.5),
    shadeParts("green", fillPath(pod, "#66bf42")),
    strokePath("M-15-1.6l4-.8M-4-3.2h4M7-2.8l4 .6", "#a8e276", 1.2),
  );
}

function drawOlives(): Markup {
  return [
    repeatParts(
      [
        { x: 30, y: 22, angle: -12 },
        { x: 31, y: 23, angle: -140, scale: 0.85 },
      ],
      shadeParts("green", fillPath("M0 0Q12-14 30-6Q16 5 0 0Z", "#6d9f62")),
      strokePath("M1 0Q13-5 24-5.5", "#b4d2a2", 0.9),
    ),
    transformParts({ x: 45, y: 38, angle: -22, scale: 1.12 }, drawOlive("#6b4468", "dark")),
    transformParts(
      { x: 22, y: 42, angle: 24, scale: 1.25 },
      drawOlive("#a3b638", "green"),
      fillEllipse(0, -9, 3.6, 2.5, "#5d7420"),
    ),
  ];
}

function drawPeas(): Markup {
  return drawFreezerBag(
    "#58b4ee",
    "cool",
    fillEllipse(32, 37.5, 17, 15.5, "#f2fbff"),
    repeatParts(
      [
        { x: 27.5, y: 30 },
        { x: 36.5, y: 30 },
        { x: 23, y: 37.5 },
        { x: 32, y: 37.5 },
        { x: 41, y: 37.5 },
        { x: 27.5, y: 45 },
        { x: 36.5, y: 45 },
      ],
      drawPea(),
    ),
  );
}

function drawSweetcorn(): Markup {
  const cob = "M0-30C9-30 11-14 11 0V20H-11V0C-11-14-9-30 0-30Z";
  const kernelRow = [-12, -6, 0, 6].map((x) => fillRect(x + 0.4, 0, 5.2, 4.4, 1.8, "#ffd93f"));
  const kernel = [
    fillRect(-2.8, -2.8, 5.6, 5.6, 2.2, "#f7b81e"),
    fillRect(-1.8, -2.4, 4, 3.8, 1.6, "#ffdd4f"),
  ];
  return [
    transformParts(
      { x: 29, y: 30, angle: 36 },
      shadeParts(
        "gold",
        fillPath(cob, "#eda51c"),
        clipParts(
          cob,
          repeatParts(
            Array.from({ length: 10 }, (_, index) => ({ y: -30 + index * 5 })),
            kernelRow,
          ),
        ),
      ),
      shadeParts("green", fillPath("M2 29C-14 29-13 10-18-4C-4 0 3 14 2 29Z", "#47a83f")),
      shadeParts("green", fillPath("M-3 29C12 31 13 14 17 2C5 4-3 16-3 29Z", "#66bf42")),
    ),
    scatterParts({ x: 49, y: 52, radiusX: 10, radiusY: 8 }, 5, kernel),
  ];
}

export const VEGETABLE_DRAWINGS = {
  "cherry-tomatoes": drawCherryTomatoes,
  courgette: drawCourgette,
  cucumber: drawCucumber,
  "green-beans": drawGreenBeans,
  mushrooms: drawMushrooms,
  olives: drawOlives,
  peas: drawPeas,
  peppers: drawPeppers,
  "red-chilli": drawRedChilli,
  "spring-onions": drawSpringOnions,
  sweetcorn: drawSweetcorn,
};
