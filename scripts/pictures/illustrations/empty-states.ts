import {
  applyOpacity,
  fillCircle,
  fillPath,
  fillRect,
  fillRoundedPath,
  repeatParts,
  strokeCircle,
  strokePath,
  transformParts,
  type Markup,
} from "../ingredients/svg";
import {
  AMBER_ENAMEL,
  CREAM,
  drawGloss,
  GLOW,
  INK,
  IRON,
  LAMPLIGHT,
  RED_ENAMEL,
  TEAL_ENAMEL,
} from "./palette";
import { drawGroundShadow, drawSparkle } from "./props";

function drawEmptyFridge(): Markup {
  return [
    drawGroundShadow(81, 58),
    transformParts(
      { x: -12 },
      repeatParts([{ x: -28 }, { x: 28 }], fillRect(-6, 70, 12, 12, 3, IRON)),
      fillRect(-46, -84, 92, 160, 18, TEAL_ENAMEL),
      strokePath("M-45-34H45", "#17655F", 2.5),
      strokePath("M-35-58V-45", CREAM, 5),
      strokePath("M-9-62q4-6 8 0M17-62q4-6 8 0M1-52q7 7 14 0", INK, 3.2),
      fillRect(-38, -27, 76, 95, 8, "#F0E2C8"),
      fillRect(-31, -22, 62, 84, 5, CREAM),
      applyOpacity(0.8, fillCircle(0, -3, 26, GLOW)),
      fillPath("M-9-22H9A9 8 0 0 1-9-22Z", LAMPLIGHT),
      strokePath("M-35 8H35M-35 36H35", "#9ED3E6", 4.5),
      fillRect(-28, 45, 56, 18, 4, "#CDE9F2"),
      strokePath("M-8 51H8", "#9ED3E6", 3),
      fillRoundedPath("M49-29L82-39V66L49 68Z", TEAL_ENAMEL, 5),
      fillRoundedPath("M52-24L77-31V60L52 62Z", CREAM, 3),
      strokePath("M53 6L76 3M53 40L76 39", "#9ED3E6", 8),
    ),
    repeatParts(
      [
        { x: -80, y: -16 },
        { x: 56, y: -66, scale: 0.9 },
        { x: -76, y: 16, scale: 0.55 },
      ],
      drawSparkle(),
    ),
  ];
}

function drawNoResults(): Markup {
  return [
    drawGroundShadow(71, 62),
    transformParts(
      { x: -18 },
      fillPath(
        "M-34-52H34V-44Q48-38 48-22V52Q48 70 30 70H-30Q-48 70-48 52V-22Q-48-38-34-44Z",
        "#C9E6F0",
      ),
      fillRect(-41, -36, 82, 97, 14, "#E8F6FA"),
      fillRect(-40, -72, 80, 22, 6, RED_ENAMEL),
      applyOpacity(
        0.3,
        strokePath("M-26-66v10M-13-66v10M0-66v10M13-66v10M26-66v10", "#7A0E0E", 2.5),
      ),
      strokePath("M-32-18V26M-32 37v3", "#fff", 5),
      [fillCircle(-16, 56, 2.8, "#D9A254"), fillCircle(-7, 58, 2, "#D9A254")],
    ),
    transformParts(
      { x: 22, y: 6, angle: -42 },
      fillRect(-4.5, 36, 9, 14, 0, "#1F7A72"),
      fillRect(-8, 46, 16, 38, 8, AMBER_ENAMEL),
      applyOpacity(0.88, fillCircle(0, 0, 35, "#fff")),
      strokeCircle(0, 0, 36, TEAL_ENAMEL, 9),
      drawGloss("M-14-33A36 36 0 0 1 8-35", 2.5),
    ),
    strokePath("M12-4C12-17 33-17 33-4C33 4 22 4 22 12M22 23v.1", "#2F968B", 6),
  ];
}

export const EMPTY_STATE_DRAWINGS = {
  "empty-fridge": drawEmptyFridge,
  "no-results": drawNoResults,
};
