import { DAIRY_DRAWINGS } from "../ingredients/dairy";
import { LEAF_DRAWINGS } from "../ingredients/leaves";
import {
  applyOpacity,
  fillCircle,
  fillPath,
  fillRect,
  repeatParts,
  strokePath,
  transformParts,
  type Markup,
} from "../ingredients/svg";
import { VEGETABLE_DRAWINGS } from "../ingredients/vegetables";
import {
  AMBER_ENAMEL,
  CREAM,
  CREAM_ENAMEL,
  drawGloss,
  GLOW,
  IRON,
  KRAFT_PAPER,
  LAMPLIGHT,
  RED_ENAMEL,
  TEAL_ENAMEL,
} from "./palette";
import { drawCrescentMoon, drawGroundShadow, drawSteam } from "./props";

/** Moves the centre of a 64-unit ingredient drawing to the origin. */
function centerIngredient(drawing: Markup): Markup {
  return transformParts({ x: -32, y: -32 }, drawing);
}

function drawBaguette(): Markup {
  return [
    fillRect(-14, -56, 28, 112, 14, AMBER_ENAMEL),
    strokePath("M-6-34L6-41M-6-17L6-24M-6 0L6-7", "#FFF0C8", 4.5),
  ];
}

function drawShrub(): Markup {
  return [
    fillCircle(-8, -9, 11, "#3F9E52"),
    fillCircle(8, -8, 10, "#3F9E52"),
    fillCircle(0, -17, 11, "#58B862"),
    fillRect(-14, -8, 28, 10, 4, "#3F9E52"),
  ];
}

function drawShopsNone(): Markup {
  return [
    drawGroundShadow(68, 70),
    fillRect(26, -60, 18, 36, 2, "#C4201E"),
    fillRect(23, -64, 24, 8, 3, RED_ENAMEL),
    transformParts({ x: 35, y: -71, scale: 0.8 }, drawSteam()),
    fillPath("M-56-8L0-58L56-8V62Q56 68 50 68H-50Q-56 68-56 62Z", CREAM_ENAMEL),
    applyOpacity(0.12, strokePath("M-50-5L0-50L50-5", "#7A3A0E", 10)),
    strokePath("M-68-2L0-62L68-2", RED_ENAMEL, 16),
    drawGloss("M-58-14L-30-39", 3),
    fillCircle(0, -18, 10, AMBER_ENAMEL),
    fillPath("M-42 68V26A16 16 0 0 1-10 26V68Z", TEAL_ENAMEL),
    fillCircle(-17, 44, 2.6, LAMPLIGHT),
    fillCircle(23, 28, 33, GLOW),
    fillRect(5, 10, 36, 36, 5, AMBER_ENAMEL),
    strokePath("M23 10V46M5 28H41", CREAM, 3),
    fillRect(1, 45, 44, 6, 3, RED_ENAMEL),
    repeatParts(
      [
        { x: -60, y: 67, scale: 0.9 },
        { x: 59, y: 67 },
      ],
      drawShrub(),
    ),
    transformParts({ x: -56, y: -58, scale: 0.95 }, drawCrescentMoon()),
  ];
}

function drawShopsFew(): Markup {
  return [
    drawGroundShadow(77, 56),
    fillRect(-44, -12, 88, 20, 0, "#A9682E"),
    transformParts({ x: -21, y: -26, angle: -13 }, drawBaguette()),
    transformParts(
      { x: 22, y: -32, angle: 12, scale: 1.1 },
      centerIngredient(LEAF_DRAWINGS.lettuce()),
    ),
    fillPath(
      "M-46-12l9 4l9.5-4l9 4l9.5-4l9 4l9-4l9.5 4l9-4l9.5 4l9-4L49 70Q49 77 42 77H-42Q-49 77-49 70Z",
      KRAFT_PAPER,
    ),
    strokePath("M-19 12V22A19 19 0 0 0 19 22V12", "#D92626", 6),
    repeatParts(
      [
        { x: -19, y: 10 },
        { x: 19, y: 10 },
      ],
      fillCircle(0, 0, 5, CREAM),
    ),
    drawGloss("M-37 4L-39 58", 3),
  ];
}

function drawShopsFull(): Markup {
  const slots = [-44, -22, 0, 22, 44].map((x) => ({ x, y: 44, angle: x / 6 }));
  return [
    drawGroundShadow(73, 64),
    strokePath("M-62 12V-20C-62-104 62-104 62-20V12", IRON, 6),
    transformParts({ x: -50, y: -18, angle: -22, scale: 0.9 }, drawBaguette()),
    transformParts(
      { x: 50, y: -22, angle: -14, scale: 1.25 },
      centerIngredient(VEGETABLE_DRAWINGS["spring-onions"]()),
    ),
    transformParts(
      { x: 12, y: -28, angle: 6, scale: 1.25 },
      centerIngredient(DAIRY_DRAWINGS.milk()),
    ),
    transformParts(
      { x: -24, y: -12, angle: -8, scale: 1.05 },
      centerIngredient(LEAF_DRAWINGS.lettuce()),
    ),
    transformParts(
      { x: 42, y: -2, angle: 14, scale: 0.85 },
      centerIngredient(VEGETABLE_DRAWINGS.peppers()),
    ),
    transformParts(
      { x: 6, y: 2, angle: -20, scale: 0.75 },
      centerIngredient(VEGETABLE_DRAWINGS.sweetcorn()),
    ),
    fillPath("M-72 16H72L62 63Q60 73 50 73H-50Q-60 73-62 63Z", TEAL_ENAMEL),
    repeatParts(slots, fillRect(-4.5, -13, 9, 31, 4.5, "#17655F")),
    fillRect(-80, 8, 160, 14, 7, TEAL_ENAMEL),
    drawGloss("M-70 13H-36", 3),
  ];
}

function drawAwning(): Markup {
  return [-3, -2, -1, 0, 1, 2, 3].map((index) => {
    const color = index % 2 === 0 ? CREAM : "#E5382E";
    const valance = `M${index * 22 - 11}-26h22v5a11 11 0 0 1-22 0Z`;
    return [
      fillPath(`M${index * 18 - 9}-54h18L${index * 22 + 11}-26h-22Z`, color),
      fillPath(valance, color),
      applyOpacity(0.12, fillPath(valance, "#7A0E0E")),
    ];
  });
}

function drawStoreClosed(): Markup {
  const slats = [-2, 8, 18, 28, 38, 48].map((y) => ({ y }));
  return [
    drawGroundShadow(70, 70),
    fillRect(-66, -40, 132, 108, 4, TEAL_ENAMEL),
    fillRect(-52, -24, 104, 88, 2, "#DDD8E4"),
    repeatParts(slats, strokePath("M-51 0H51", "#B4ADC4", 2)),
    fillRect(-52, 56, 104, 8, 0, "#A59DB8"),
    applyOpacity(0.2, fillRect(-66, -26, 132, 22, 0, "#241718")),
    drawAwning(),
    fillRect(-66, -66, 132, 14, 5, TEAL_ENAMEL),
    fillRect(-72, 63, 144, 8, 4, IRON),
    transformParts(
      { y: 4, angle: -6 },
      strokePath("M-18 16L0 0L18 16", "#7A6364", 2.5),
      fillCircle(0, 0, 3.2, "#7A6364"),
      fillRect(-28, 14, 56, 30, 7, RED_ENAMEL),
      strokePath("M-15 29H15", CREAM, 7),
    ),
  ];
}

export const SHOPPING_DRAWINGS = {
  "shops-few": drawShopsFew,
  "shops-full": drawShopsFull,
  "shops-none": drawShopsNone,
  "store-closed": drawStoreClosed,
};
