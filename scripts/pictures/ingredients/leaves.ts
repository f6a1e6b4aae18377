import { drawBasilLeaf } from "./motifs";
import { shadeParts } from "./shading";
import { fillPath, repeatParts, strokePath, transformParts, type Markup } from "./svg";

function drawSpinachLeaf(color: string): Markup {
  return [
    strokePath("M0 0V-16", "#8fce62", 2.4),
    shadeParts("green", fillPath("M0-15C-16-11-17-42 0-48C17-42 16-11 0-15Z", color)),
    strokePath("M0-14V-41M0-21l-6-5M0-21l6-5M0-30l-5-5M0-30l5-5", "#8fce62", 1.1),
  ];
}

function drawSpinach(): Markup {
  return [
    transformParts({ x: 35, y: 59, angle: -33, scale: 0.96 }, drawSpinachLeaf("#23803f")),
    transformParts({ x: 29, y: 59, angle: 33, scale: 0.96 }, drawSpinachLeaf("#2a8c44")),
    transformParts({ x: 32, y: 60, scale: 1.16 }, drawSpinachLeaf("#379f4b")),
  ];
}

function drawLettuceLeaf(color: string): Markup {
  const outline =
    "M0 0C-12 0-17-10-16-18Q-20-23-15-27Q-16-34-9-34Q-6-40 0-37Q6-40 9-34Q16-34 15-27Q20-23 16-18C17-10 12 0 0 0Z";
  return [
    shadeParts("green", fillPath(outline, color)),
    fillPath("M-3.5-.5Q-1-14 0-31Q1-14 3.5-.5Z", "#ecf9c8"),
    strokePath("M0-7Q-6-10-10-17M0-7Q6-10 10-17M0-17Q-5-21-7-26M0-17Q5-21 7-26", "#dcf3ac", 1.1),
  ];
}

function drawLettuce(): Markup {
  return [
    repeatParts(
      [
        { x: 30, y: 49, angle: -16, scale: 1.15 },
        { x: 34, y: 49, angle: 16, scale: 1.15 },
      ],
      drawLettuceLeaf("#62b840"),
    ),
    transformParts({ x: 32, y: 52, scale: 1.02 }, drawLettuceLeaf("#c3e872")),
    transformParts({ x: 32, y: 57, angle: -38, scale: 0.86 }, drawLettuceLeaf("#86cf4a")),
    transformParts({ x: 32, y: 57, angle: 38, scale: 0.86 }, drawLettuceLeaf("#97d952")),
  ];
}

function drawBasil(): Markup {
  return [
    strokePath("M32 30Q33 48 27 60", "#6cb648", 2.8),
    repeatParts(
      [
        { x: 31, y: 36, angle: -108, scale: 0.98 },
        { x: 33, y: 36, angle: 108, scale: 0.98 },
      ],
      drawBasilLeaf("#3ba646"),
    ),
    repeatParts(
      [
        { x: 31, y: 32, angle: -36 },
        { x: 33, y: 32, angle: 36 },
      ],
      drawBasilLeaf("#4fbb4c"),
    ),
    repeatParts(
      [
        { x: 32, y: 34, angle: -70, scale: 0.42 },
        { x: 32, y: 34, angle: 70, scale: 0.42 },
        { x: 32, y: 34, scale: 0.5 },
      ],
      drawBasilLeaf("#80d45a"),
    ),
  ];
}

function drawCoriander(): Markup {
  const lobe = fillPath(
    "M0 0L-5-6Q-8-10-4-10.5Q-4-14-1.5-12.5Q0-16 1.5-12.5Q4-14 4-10.5Q8-10 5-6Z",
    "#55b845",
  );
  return [
    strokePath("M30 60Q31 40 32 17M32 60Q28 48 19 39M28 60Q36 49 45 40", "#8fce62", 1.8),
    repeatParts(
      [
        { x: 32, y: 21, scale: 1.2 },
        { x: 19, y: 39, angle: -42, scale: 1.12 },
        { x: 45, y: 40, angle: 44, scale: 1.12 },
      ],
      shadeParts("green", repeatParts([{ angle: -72 }, { angle: 72 }, { scale: 1.08 }], lobe)),
      strokePath("M0 0V-9M0 0L-8-2.6M0 0L8-2.6", "#a5e07c", 0.8),
    ),
  ];
}

function drawRosemary(): Markup {
  const needle = [
    fillPath("M0 0C-3-5-2.5-12 0-16C2.5-12 3-5 0 0Z", "#3f8f62"),
    strokePath("M0-3V-13", "#8cc79c", 0.7),
  ];
  const nodes = [22, 14, 6, -2, -10, -17].map((y, index) => ({ y, scale: 1.1 - index * 0.06 }));
  return transformParts(
    { x: 31, y: 33, angle: 40 },
    strokePath("M0 35V-18", "#9a7444", 2.2),
    repeatParts(
      nodes,
      repeatParts([{ angle: -52 }, { y: -2, angle: 52 }, { angle: -14, scale: 0.7 }], needle),
    ),
    transformParts({ y: -20 }, needle),
  );
}

export const LEAF_DRAWINGS = {
  basil: drawBasil,
  coriander: drawCoriander,
  lettuce: drawLettuce,
  rosemary: drawRosemary,
  spinach: drawSpinach,
};
