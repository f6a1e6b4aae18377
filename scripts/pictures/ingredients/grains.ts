import { drawBowl } from "./containers";
import { scatterParts, scatterSpecks } from "./scatter";
import { blurParts, shadeParts } from "./shading";
import {
  clipParts,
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

function drawPasta(): Markup {
  const tube =
    "M-11-6.5H18Q20-6.5 18.5-4L13 5Q12 6.5 10 6.5H-18Q-20 6.5-18.5 4L-13-5Q-12-6.5-11-6.5Z";
  return repeatParts(
    [
      { x: 24, y: 19, angle: -22, scale: 1.1 },
      { x: 39, y: 31, angle: -38, scale: 1.1 },
      { x: 29, y: 48, angle: 4, scale: 1.25 },
    ],
    shadeParts("gold", fillPath(tube, "#fccb55")),
    strokePath("M-11-3H13M-13 0H11M-15 3H9", "#e5a030", 0.8),
    transformParts({ x: 14.7, angle: 32 }, fillEllipse(0, 0, 1.8, 5.2, "#c47c1e")),
  );
}

function drawSpaghetti(): Markup {
  const strands = [-5, 5, -4, 4, -3, 3, -2, 2, -1, 1, 0].map((offset) =>
    transformParts(
      { x: offset * 1.6, y: Math.abs(offset % 2), angle: offset * 0.25 },
      fillRect(-1.2, -32, 2.4, 63, 1.2, "#dc9a2a"),
      fillRect(-0.6, -32, 1.5, 63, 0.8, "#fdd466"),
    ),
  );
  return transformParts(
    { x: 32, y: 32, angle: 40 },
    strands,
    shadeParts("warm", fillRect(-10.5, -6, 21, 12, 1.5, "#e5382e")),
    strokePath("M-9.5-3h19M-9.5 3h19", "#fff4dc", 0.9),
  );
}

function drawNoodleStrand(path: string): Markup {
  return [strokePath(path, "#cf8f2e", 3.5), strokePath(path, "#fbd877", 2.2)];
}

function drawNoodles(): Markup {
  const coils = [
    [27, 40],
    [28, 36.5],
    [27.5, 33],
    [26, 29.5],
    [22, 27.5],
    [17.5, 26],
    [13, 25],
    [8, 24.5],
  ] as const;
  return [
    fillEllipse(32, 34, 26, 19, "#c4842a"),
    coils.map(([radius, y], index) =>
      transformParts(
        { x: 32, y, angle: index % 2 === 0 ? -7 : 6 },
        drawNoodleStrand(
          `M${-radius} 0a${radius} ${radius * 0.58} 0 1 0 ${radius * 2} 0a${radius} ${radius * 0.58} 0 1 0 ${-radius * 2} 0`,
        ),
      ),
    ),
    drawNoodleStrand("M14 21q-2 6 3 8t4 7t5 6t4 7q2 6 9 8"),
    drawNoodleStrand("M36 23q6 1 5 6t4 7t3 7q1 7 10 9"),
  ];
}

function drawRice(): Markup {
  const heap = "M11 27Q20 6 32 6T53 27Z";
  const grain = [fillEllipse(0, 0, 2.7, 1.45, "#cdb994"), fillEllipse(0, 0, 2.3, 1.05, "#fffdf6")];
  return [
    shadeParts(
      "gold",
      fillPath("M12 27H52C55 36 58 50 55 57Q54 60 48 60H16Q10 60 9 57C6 50 9 36 12 27Z", "#d9a868"),
    ),
    shadeParts("cream", fillPath(heap, "#ebdfc8")),
    clipParts("M0 0H64V30H0Z", scatterParts({ x: 32, y: 26, radiusX: 19, radiusY: 19 }, 76, grain)),
    shadeParts("gold", fillRect(7, 24, 50, 9, 4.5, "#e9c088")),
    strokePath("M26 55Q30 44 38 38", "#8a5a26", 1.2),
    repeatParts(
      [
        { x: 28.5, y: 49.5 },
        { x: 31.5, y: 45 },
        { x: 35, y: 41 },
      ],
      transformParts({ x: -1.8, y: -2.6, angle: 80 }, fillEllipse(0, 0, 2.8, 1.4, "#fffaf0")),
      transformParts({ x: 3.2, y: 0.8, angle: -5 }, fillEllipse(0, 0, 2.8, 1.4, "#fffaf0")),
    ),
  ];
}

function drawRisottoRice(): Markup {
  const grain = [fillEllipse(0, 0.3, 2.9, 1.9, "#bfa97e"), fillEllipse(0, 0, 2.5, 1.5, "#fffef9")];
  return [
    shadeParts("green", fillRoundedPath("M10 9H40L44 54H6Z", "#2f9c5f", 3)),
    shadeParts("green", fillRect(7, 4, 36, 8, 2, "#1f7448")),
    fillCircle(25, 27, 11.5, "#fffaf0"),
    clipParts(
      "M15.5 27a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0",
      fillRect(15, 17, 6.8, 20, 0, "#48b872"),
      fillRect(28.2, 17, 6.8, 20, 0, "#ee4636"),
    ),
    fillPath("M26 46A16.5 13 0 0 1 59 46Z", "#d9c8a2"),
    clipParts(
      "M0 0H64V46H0Z",
      scatterParts({ x: 42.5, y: 45, radiusX: 16, radiusY: 12 }, 48, grain),
    ),
    transformParts({ x: 20, y: 21, scale: 0.7 }, drawBowl("#e8a832", "gold")),
  ];
}

function drawCouscous(): Markup {
  const heap = "M7 35C14 26 22 9 32 9S50 26 57 35Z";
  return [
    shadeParts(
      "gold",
      fillPath(heap, "#f6d783"),
      clipParts(
        heap,
        scatterSpecks({ x: 32, y: 25, radiusX: 27, radiusY: 18 }, 150, 0.8, ["#dcab48", "#fff3c6"]),
      ),
    ),
    drawBowl(
      "#3f6fd0",
      "cool",
      strokePath("M12 40l5 5l5-5l5 5l5-5l5 5l5-5l5 5l5-5", "#eaf2ff", 1.6),
    ),
  ];
}

function drawGnocchi(): Markup {
  return repeatParts(
    [
      { x: 21, y: 18, angle: -24 },
      { x: 47, y: 25, angle: 38 },
      { x: 17, y: 42, angle: 30 },
      { x: 42, y: 48, angle: -16 },
    ],
    shadeParts("gold", fillRect(-14, -10, 28, 20, 9.5, "#fbe3a6")),
    strokePath(
      "M-7.5-7q2.5 6 0 12M-2.5-8.5q2.5 7 0 14.5M2.5-8.5q2.5 7 0 14.5M7.5-7q2.5 6 0 12",
      "#e0b464",
      1.4,
    ),
  );
}

function drawTortillas(): Markup {
  return [
    repeatParts(
      [
        { x: 32, y: 41 },
        { x: 31, y: 36.5, angle: 3 },
        { x: 32.5, y: 32, angle: -3 },
      ],
      fillEllipse(0, 1.5, 29, 16, "#d3a560"),
      fillEllipse(0, 0, 29, 15.5, "#fbe7b8"),
    ),
    scatterSpecks({ x: 31, y: 33, radiusX: 23, radiusY: 11 }, 11, 1.7, ["#dca458", "#efcb8a"]),
    shadeParts(
      "gold",
      transformParts({ x: 32, y: 20, angle: -12 }, fillRect(-26, -7, 52, 14, 7, "#fdedc6")),
    ),
    strokePath("M20 21h2M31 17.5h1.5M38 21h2", "#dca458", 2),
    transformParts(
      { x: 52.5, y: 15.6, angle: -12 },
      fillEllipse(0, 0, 5, 7, "#fdedc6"),
      strokePath("M0 0q-2 1-1 2.5q3 2 4-2q0-6-4-5q-4 2-2.5 8", "#c89450", 1.1),
    ),
  ];
}

function drawFlatbreads(): Markup {
  const outline = "M0-27C8-27 19-6 19 9C19 21 10 26 0 26S-19 21-19 9C-19-6-8-27 0-27Z";
  const blister = blurParts(
    fillEllipse(0, 0, 4, 2.8, "#e6a652"),
    fillEllipse(0.5, 0, 2.8, 1.4, "#b5662a"),
  );
  return [
    transformParts({ x: 25, y: 31, angle: -8 }, shadeParts("gold", fillPath(outline, "#e8b468"))),
    transformParts(
      { x: 36, y: 34, angle: 38, scale: 1.08 },
      shadeParts("gold", fillPath(outline, "#f9d796")),
      scatterParts({ x: 0, y: 3, radiusX: 12.5, radiusY: 20 }, 8, blister),
      scatterSpecks({ x: 1, y: 5, radiusX: 13, radiusY: 16 }, 13, 0.9, ["#5f9a38"]),
    ),
  ];
}

export const GRAIN_DRAWINGS = {
  couscous: drawCouscous,
  flatbreads: drawFlatbreads,
  gnocchi: drawGnocchi,
  noodles: drawNoodles,
  pasta: drawPasta,
  rice: drawRice,
  "risotto-rice": drawRisottoRice,
  spaghetti: drawSpaghetti,
  tortillas: drawTortillas,
};
