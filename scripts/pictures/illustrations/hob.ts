import {
  applyOpacity,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
  type Transform,
} from "../ingredients/svg";
import {
  CREAM_ENAMEL,
  desaturateParts,
  drawGloss,
  FIRE,
  GLOW,
  IRON,
  RED_ENAMEL,
  REFLECTED_GLOW,
} from "./palette";
import { drawSteam } from "./props";

const POT_POSITION = { y: -6, scale: 0.94 };
const BURNER_TOP = 72;
const FLAME_PATH = "M0 0C-13-1-11-14 0-27C11-14 13-1 0 0Z";
const FLAME_CORE_PATH = "M0 0C-6.5-1-5.5-7 0-15C5.5-7 6.5-1 0 0Z";

/** `glowOpacity` is the strength of the firelight on the underside, from 0 to 1. */
function drawPot(glowOpacity: number): Markup {
  const body = "M-62-20H62V16Q62 40 38 40H-38Q-62 40-62 16Z";
  return transformParts(
    POT_POSITION,
    fillRect(-80, -13, 160, 11, 5.5, "#C4201E"),
    fillPath(body, RED_ENAMEL),
    applyOpacity(glowOpacity, fillPath(body, REFLECTED_GLOW)),
    applyOpacity(0.35, fillRect(-62, -20, 124, 5, 0, "#7A0E0E")),
    drawGloss("M-50-7V14Q-50 23-44 27"),
  );
}

/** `displacement` is relative to the closed position. */
function drawLid(displacement: Transform = {}): Markup {
  return transformParts(
    POT_POSITION,
    transformParts(
      displacement,
      fillRect(-5, -52, 10, 12, 0, "#7A6364"),
      fillRect(-13, -57, 26, 8, 4, IRON),
      fillPath("M-60-26Q-48-43 0-43T60-26Z", RED_ENAMEL),
      fillRect(-66, -28, 132, 8.5, 4, RED_ENAMEL),
      drawGloss("M-42-33Q-32-38-18-38.5"),
    ),
  );
}

function drawBurner(): Markup {
  return [
    strokePath("M-42 76Q-56 76-56 62V48Q-56 36-46 30M42 76Q56 76 56 62V48Q56 36 46 30", IRON, 4),
    fillRect(-30, 78, 60, 8, 3, "#7A6364"),
    fillRect(-46, BURNER_TOP, 92, 9, 4.5, IRON),
  ];
}

/** Each of `jets` is positioned relative to the top centre of the burner. */
function drawFlames(jets: Transform[], glowRadius: number): Markup {
  return transformParts(
    { y: BURNER_TOP },
    fillEllipse(0, -glowRadius * 0.28, glowRadius, glowRadius * 0.55, GLOW),
    repeatParts(jets, fillPath(FLAME_PATH, FIRE), fillPath(FLAME_CORE_PATH, "#FFE58A")),
  );
}

/** A desaturated pot over a blue pilot flame, to differ from `drawEnergyLow` at 48 pt. */
function drawEnergyEmpty(): Markup {
  return [
    drawBurner(),
    transformParts(
      { y: BURNER_TOP, scale: 0.7 },
      fillPath(FLAME_PATH, "#3F8FE8"),
      fillPath(FLAME_CORE_PATH, "#CDEBF9"),
    ),
    desaturateParts(drawPot(0), drawLid()),
  ];
}

function drawEnergyLow(): Markup {
  const jets = [
    { x: -19, angle: -8, scale: 0.9 },
    { x: 19, angle: 8, scale: 0.9 },
    { scale: 1.15 },
  ];
  return [
    drawBurner(),
    drawFlames(jets, 58),
    drawPot(0.6),
    drawLid(),
    repeatParts(
      [
        { x: -30, y: -56, scale: 0.9 },
        { x: 30, y: -56, scale: 0.9 },
      ],
      drawSteam(),
    ),
  ];
}

function drawEnergyOkay(): Markup {
  const jets = [
    { x: -34, angle: -18, scale: 1.35 },
    { x: 34, angle: 18, scale: 1.35 },
    { x: -18, angle: -11, scale: 1.65 },
    { x: 18, angle: 11, scale: 1.65 },
    { scale: 1.95 },
  ];
  return [
    drawBurner(),
    fillPath("M-54-24Q0-44 54-40V-22H-54Z", "#8A1414"),
    drawPot(1),
    drawFlames(jets, 70),
    drawLid({ x: -3, y: -8, angle: -7 }),
    repeatParts(
      [
        { x: -42, y: -56 },
        { x: 18, y: -68, scale: 1.15 },
        { x: 40, y: -60, scale: 1.1 },
        { x: 64, y: -44 },
      ],
      drawSteam(),
    ),
  ];
}

function drawBoiledOver(): Markup {
  const foam =
    "M-62-24C-70-34-58-46-48-42C-46-56-26-58-20-48C-12-60 10-60 16-48C26-56 44-52 44-42C58-48 70-34 62-24C64-14 54-14 52-10V12A7 7 0 0 1 38 12V-6C38-14 24-14 24-6A7 7 0 0 1 10-6C10-16-8-16-8-6V22A8 8 0 0 1-24 22V-4C-24-14-36-14-36-6V2A7 7 0 0 1-50 2C-50-14-62-12-62-24Z";
  return [
    drawBurner(),
    drawFlames([{ x: -20, angle: -14 }, { x: 20, angle: 14 }, { scale: 1.15 }], 56),
    drawPot(0.6),
    fillPath(foam, CREAM_ENAMEL),
    [
      fillCircle(-38, -32, 5, "#F0DFC8"),
      fillCircle(-8, -38, 3.5, "#F0DFC8"),
      fillCircle(22, -30, 6, "#F0DFC8"),
      fillCircle(44, -26, 3, "#F0DFC8"),
    ],
    drawLid({ x: -4, y: -37, angle: 14, scale: 0.9 }),
    repeatParts(
      [
        { x: -76, y: -44 },
        { x: -62, y: -64, scale: 0.7 },
        { x: 80, y: -34, scale: 0.8 },
        { x: 72, y: 20, scale: 0.9 },
        { x: -72, y: 14, scale: 0.7 },
      ],
      fillCircle(0, 0, 6, "#fff"),
    ),
  ];
}

export const HOB_DRAWINGS = {
  "boiled-over": drawBoiledOver,
  "energy-empty": drawEnergyEmpty,
  "energy-low": drawEnergyLow,
  "energy-okay": drawEnergyOkay,
};
