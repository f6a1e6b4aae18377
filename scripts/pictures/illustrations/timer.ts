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
} from "../ingredients/svg";
import { AMBER_ENAMEL, CREAM, drawGloss, INK, RED_ENAMEL, TEAL_ENAMEL } from "./palette";
import { drawGroundShadow, drawSteam } from "./props";

const DEGREES_PER_MINUTE = 6;
const WEDGE_RADIUS = 52;

function drawTimerCase(...dial: Markup[]): Markup {
  return [
    strokePath("M-34 56L-43 73M34 56L43 73", "#2A8A80", 12),
    fillRect(-7, -80, 14, 14, 0, "#E28C1A"),
    fillRect(-19, -89, 38, 13, 6.5, AMBER_ENAMEL),
    fillCircle(0, 0, 71, TEAL_ENAMEL),
    fillCircle(0, 0, 59, "#E6D3BC"),
    fillCircle(0, 1.2, 57.6, CREAM),
    dial,
    drawGloss("M-62-20A65 65 0 0 1-34-55.5"),
  ];
}

function drawWedge(degrees: number): Markup {
  const radians = (degrees * Math.PI) / 180;
  const endX = Math.sin(radians) * WEDGE_RADIUS;
  const endY = -Math.cos(radians) * WEDGE_RADIUS;
  const largeArcFlag = degrees > 180 ? 1 : 0;
  return fillPath(
    `M0 0V${-WEDGE_RADIUS}A${WEDGE_RADIUS} ${WEDGE_RADIUS} 0 ${largeArcFlag} 1 ${endX} ${endY}Z`,
    RED_ENAMEL,
  );
}

function drawTimer(minutes: number): Markup {
  const degrees = minutes * DEGREES_PER_MINUTE;
  const ticks = Array.from({ length: 12 }, (_, index) => index * 30).map((angle) =>
    transformParts({ angle }, strokePath("M0-47v6", angle < degrees ? "#FFD9D0" : "#B39C94", 3)),
  );
  return [
    drawGroundShadow(81, 54),
    transformParts(
      { y: 3 },
      drawTimerCase(
        drawWedge(degrees),
        ticks.slice(1),
        transformParts({ angle: degrees }, strokePath("M0 0V-49", INK, 6)),
        fillCircle(0, 0, 12, INK),
        fillCircle(0, 0, 5, AMBER_ENAMEL),
      ),
    ),
  ];
}

function drawMug(): Markup {
  return [
    strokePath("M22-12H28Q38-12 38-1T28 11H20", "#C4201E", 7),
    fillPath("M-25-24H25V10Q25 26 9 26H-9Q-25 26-25 10Z", RED_ENAMEL),
    fillEllipse(0, -24, 25, 6.5, CREAM),
    fillEllipse(0, -23.5, 21, 4.2, "#A9682E"),
    drawGloss("M-17-10V9"),
    repeatParts(
      [
        { x: -4, y: -37, scale: 0.8 },
        { x: 12, y: -37, scale: 0.8 },
      ],
      drawSteam(),
    ),
  ];
}

function drawSleepingTimer(): Markup {
  const face = [
    strokePath("M-36-6q12 14 24 0M12-6q12 14 24 0M-9 24q9 8 18 0", INK, 5.5),
    applyOpacity(
      0.7,
      fillEllipse(-34, 17, 10, 6.5, "#FFA9A2"),
      fillEllipse(34, 17, 10, 6.5, "#FFA9A2"),
    ),
  ];
  return [
    drawGroundShadow(69, 70),
    transformParts({ x: -27, y: 4, angle: -9, scale: 0.8 }, drawTimerCase(face)),
    transformParts({ x: 44, y: 44, scale: 0.95 }, drawMug()),
    repeatParts(
      [
        { x: 24, y: -50, angle: 8, scale: 0.75 },
        { x: 48, y: -65, angle: 12, scale: 1.1 },
      ],
      strokePath("M-8-8H8L-8 8H8", "#35A094", 5),
    ),
  ];
}

export const TIMER_DRAWINGS = {
  "time-15": () => drawTimer(15),
  "time-25": () => drawTimer(25),
  "time-40": () => drawTimer(40),
  "time-norush": drawSleepingTimer,
};
