import { scatterSpecks } from "./scatter";
import { drawHighlight, shadeParts } from "./shading";
import {
  clipParts,
  fillPath,
  fillRect,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
} from "./svg";

function drawChicken(): Markup {
  const bone = "M12-3H20C21-8 28-7 27-1C29 5 22 8 20 3H12Z";
  const meat =
    "M-24 0C-24-9-17-13-10-13C-1-13 5-5 15-4.5Q17 0 15 4.5C5 5-1 13-10 13C-17 13-24 9-24 0Z";
  return repeatParts(
    [
      { x: 23, y: 27, angle: -52, scale: 0.95 },
      { x: 37, y: 40, angle: -36, scale: 1.02 },
    ],
    shadeParts("warm", fillPath(bone, "#f6e6dc")),
    shadeParts("warm", fillPath(meat, "#fbb8a6")),
    strokePath("M-15 3h.1M-11 6h.1M-9 1.5h.1", "#e88f86", 1.4),
    drawHighlight("M-17-7Q-9-11-1-5", 2.2),
  );
}

function drawSausages(): Markup {
  const outline = "M-16-5.5Q0-10 16-5.5A6.3 6.3 0 0 1 13.5 6.8Q0 3-13.5 6.8A6.3 6.3 0 0 1-16-5.5Z";
  return repeatParts(
    [0, 1, 2].map((index) => ({
      x: 23 + index * 9.5,
      y: 20 + index * 12,
      angle: -36,
      scale: 1.08,
    })),
    shadeParts("warm", fillPath(outline, "#d9745f")),
    drawHighlight("M-12-3Q0-6.5 12-3", 1.5),
  );
}

function drawSalmon(): Markup {
  const skin = "M4 38L20 47L60 27V35Q60 38 57 40L23 56Q20 57 17 55L6 48Q4 47 4 44Z";
  const sides =
    "M4 35Q4 32 7 30C18 22 28 13 40 10Q43 9 46 11L58 21Q60 23 60 26V32Q60 35 57 36L23 52Q20 53 17 51L6 44Q4 43 4 40Z";
  const top = "M6 34Q4 32 7 30C18 22 28 13 40 10Q43 9 46 11L58 21Q61 24 57 26L23 42Q20 43 17 41Z";
  const fatLines = "M13 27q11 2 14 12v9M20 22q12 2 15 13v9M27 17q13 2 16 14v9M35 13q13 3 16 15v8";
  return [
    shadeParts("cool", fillPath(skin, "#8e93ad")),
    shadeParts("warm", fillPath(sides, "#ec5a36")),
    fillPath(top, "#fd854f"),
    strokePath(fatLines, "#ffd3b8", 1.4),
  ];
}

function drawHam(): Markup {
  return repeatParts(
    [
      { x: 26, y: 26, angle: -18 },
      { x: 37, y: 38, angle: -18 },
    ],
    shadeParts("warm", fillRect(-23, -17, 46, 35, 16, "#c9655a")),
    fillRect(-22, -17, 44, 32, 15, "#ffe6de"),
    fillRect(-19.5, -14.5, 39, 27.5, 13, "#f7939c"),
    strokePath("M-12-6Q-2-3 1 9M-2 0Q5-3 8-11M2 3Q9 2 15 5", "#ffc9ca", 1.3),
  );
}

function drawPrawns(): Markup {
  const body =
    "M12-19C-8-28-26-16-25 2C-24 18-8 26 10 20L9 13C-2 15-10 10-10 2C-10-5-1-7 10-4C19-3 20-16 12-19Z";
  const segments =
    "M4-24Q0-14 3-4M-10-23Q-11-12-5-4M-23-12Q-18-4-9-1M-26 6Q-17 9-9 5M-16 21Q-8 18-5 10M-1 24Q3 18 1 12";
  return transformParts(
    { x: 31.5, y: 32, angle: -8, scale: 1.1 },
    shadeParts("warm", fillPath("M7 14Q13 4 23 5Q23 13 16 16Q23 17 24 24Q14 27 8 20Z", "#f0553a")),
    shadeParts(
      "warm",
      fillPath(body, "#ff8d62"),
      clipParts(
        body,
        strokePath("M15-5C0-10-11-7-11 2S-2 16 9 13", "#ffd9c6", 9),
        strokePath(segments, "#ffe9dd", 1.7),
      ),
    ),
  );
}

function drawFishFingers(): Markup {
  const finger = [
    shadeParts("gold", fillRect(-22, -6.5, 44, 13, 3.5, "#f39c2c")),
    scatterSpecks({ x: 0, y: 0, radiusX: 21, radiusY: 5.5 }, 22, 0.7, ["#c96f1c", "#ffd884"]),
  ];
  const cutEnd = [
    fillRect(-25, -6.5, 9, 13, 3.5, "#d97f20"),
    fillRect(-23.6, -4.8, 6.2, 9.6, 2.4, "#fffaf0"),
  ];
  return [
    repeatParts(
      [
        { x: 25, y: 19, angle: -30 },
        { x: 32, y: 32, angle: -30 },
      ],
      finger,
    ),
    transformParts({ x: 40, y: 44.5, angle: -30 }, finger, cutEnd),
  ];
}

export const MEAT_AND_FISH_DRAWINGS = {
  chicken: drawChicken,
  "fish-fingers": drawFishFingers,
  ham: drawHam,
  prawns: drawPrawns,
  salmon: drawSalmon,
  sausages: drawSausages,
};
