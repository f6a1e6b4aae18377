import {
  applyOpacity,
  fillCircle,
  fillPath,
  fillRect,
  repeatParts,
  transformParts,
  type Markup,
} from "../ingredients/svg";
import { AMBER_ENAMEL, CREAM_ENAMEL, drawGloss, IRON, RED_ENAMEL, TEAL_ENAMEL } from "./palette";
import { drawBubble, drawGroundShadow, drawSparkle } from "./props";

/** The origin is the centre of the base, as for the other crockery. The rim is at y = -64. */
function drawSaucepan(): Markup {
  return [
    transformParts(
      { x: 46, y: -46, angle: -14 },
      fillRect(0, -4, 20, 8, 0, "#CDBDBD"),
      fillRect(14, -6.5, 46, 13, 6.5, IRON),
      fillCircle(53, 0, 2.6, "#5C4647"),
    ),
    fillPath("M-50-60H50V-22Q50 0 28 0H-28Q-50 0-50-22Z", RED_ENAMEL),
    applyOpacity(0.3, fillRect(-50, -57, 100, 5, 0, "#7A0E0E")),
    fillRect(-54, -64, 108, 8, 4, CREAM_ENAMEL),
    drawGloss("M-39-44V-24Q-39-16-33-12"),
  ];
}

function drawBowl(): Markup {
  return [
    fillRect(-20, -8, 40, 8, 3, "#1F7A72"),
    fillPath("M-48-44H48C48-18 30-5 16-5H-16C-30-5-48-18-48-44Z", TEAL_ENAMEL),
    fillRect(-51, -49, 102, 8, 4, CREAM_ENAMEL),
    drawGloss("M-37-33Q-34-21-23-15"),
  ];
}

function drawPlate(fill: string): Markup {
  const underside = "M-54-9H54Q44 0 30 0H-30Q-44 0-54-9Z";
  return [
    fillPath(underside, fill),
    applyOpacity(0.2, fillPath(underside, "#7A3A0E")),
    fillRect(-62, -13, 124, 6, 3, fill),
  ];
}

function drawCup(): Markup {
  return [
    fillPath("M14-26a11 11 0 1 1 0 21v-5a5.5 5.5 0 1 0 0-11Z", "#E28C1A"),
    fillPath("M-18-32H18V-10Q18 0 8 0H-8Q-18 0-18-10Z", AMBER_ENAMEL),
    drawGloss("M-11-25V-12", 3),
  ];
}

function drawSuds(): Markup {
  const circles = [
    { x: -22, y: 2, scale: 0.75 },
    { x: -8, y: -6, scale: 1.1 },
    { x: 10, y: -2 },
    { x: 24, y: 3, scale: 0.65 },
  ];
  return [
    repeatParts(circles, fillCircle(0, 0.5, 14, "#BFE0F2")),
    repeatParts(circles, fillCircle(-0.3, 0, 12.2, "#fff")),
  ];
}

function drawWashOne(): Markup {
  return [
    transformParts({ x: -10 }, drawGroundShadow(52, 58)),
    transformParts(
      { x: -14, y: 51, scale: 1.05 },
      transformParts({ x: -8, y: -68, scale: 1.1 }, drawSuds()),
      drawSaucepan(),
    ),
    repeatParts(
      [
        { x: 26, y: -54, scale: 1.2 },
        { x: -2, y: -72, scale: 0.7 },
      ],
      drawBubble(),
    ),
    transformParts({ x: -56, y: -54 }, drawSparkle()),
  ];
}

function drawWashTwo(): Markup {
  return [
    transformParts({ x: -24 }, drawGroundShadow(45, 52)),
    transformParts({ x: 32 }, drawGroundShadow(62, 38)),
    transformParts(
      { x: -27, y: 44 },
      transformParts({ x: -8, y: -68 }, drawSuds()),
      drawSaucepan(),
    ),
    transformParts({ x: 34, y: 62, scale: 0.95 }, drawBowl()),
    repeatParts(
      [
        { x: 16, y: -56, scale: 1.2 },
        { x: 44, y: -50, scale: 0.7 },
        { x: -12, y: -74, scale: 0.8 },
      ],
      drawBubble(),
    ),
  ];
}

function drawWashAny(): Markup {
  return [
    drawGroundShadow(80, 56),
    transformParts({ y: 80 }, drawPlate(CREAM_ENAMEL)),
    transformParts({ x: 3, y: 67 }, drawPlate(AMBER_ENAMEL)),
    transformParts({ x: -2, y: 54 }, drawPlate(CREAM_ENAMEL)),
    transformParts({ x: -8, y: -54, angle: -16 }, drawCup()),
    transformParts({ x: 22, y: -56, scale: 0.8 }, drawSuds()),
    transformParts({ x: -2, y: -8, angle: 6, scale: 0.98 }, drawBowl()),
    transformParts({ y: 41, angle: -2, scale: 0.9 }, drawSaucepan()),
    repeatParts(
      [
        { x: -48, y: 66, scale: 0.85 },
        { x: 54, y: 60, scale: 0.7 },
      ],
      drawSuds(),
    ),
    repeatParts(
      [
        { x: -72, y: -22, scale: 1.4 },
        { x: -56, y: -66, scale: 0.8 },
        { x: -78, y: 18, scale: 0.8 },
        { x: 68, y: -46, scale: 1.1 },
        { x: 36, y: -84, scale: 0.75 },
        { x: 78, y: 24, scale: 0.9 },
      ],
      drawBubble(),
    ),
  ];
}

export const WASHING_UP_DRAWINGS = {
  "wash-any": drawWashAny,
  "wash-one": drawWashOne,
  "wash-two": drawWashTwo,
};
