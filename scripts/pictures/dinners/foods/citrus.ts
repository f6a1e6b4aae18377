import {
  applyMaterial,
  defineMaterial,
  drawPath,
  drawStroke,
  getPolarPoint,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

interface WedgeColors {
  rind: string;
  pith: string;
  flesh: string;
  pulp: string;
}

const WEDGE_MATERIAL = defineMaterial({
  warp: 2,
  bevel: 4,
  height: 9,
  bump: 0.16,
  bumpFrequency: 0.13,
  relief: 0.15,
  gloss: 0.7,
  elevation: 8,
  shadowColor: "#2a1c02",
  shade: { red: ".48 .62 .78 .89 .96", green: ".5 .64 .79 .89 .96", blue: ".14 .32 .58 .84 .96" },
});
const LIME_COLORS = { rind: "#3f9420", pith: "#eaf4bc", flesh: "#a9d048", pulp: "#d4ea86" };
const LEMON_COLORS = { rind: "#f6c410", pith: "#fff7d0", flesh: "#f8d640", pulp: "#feee98" };
const SEGMENT_ORIGIN = { x: 0, y: -18 };

function buildRay(startDistance: number, endDistance: number, angle: number): string {
  const start = getPolarPoint(SEGMENT_ORIGIN, startDistance, angle);
  const end = getPolarPoint(SEGMENT_ORIGIN, endDistance, angle);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

function drawWedge(random: Random, placement: Placement, colors: WedgeColors): string {
  const pulp = repeatMarkup(34, () => {
    const distance = random.range(10, 30);
    return drawStroke(buildRay(distance, distance + 10, random.range(8, 172)), {
      color: colors.pulp,
      width: 2.2,
      opacity: 0.7,
    });
  });
  const membranes = repeatMarkup(4, (index) => buildRay(0, 46, 36 + index * 36));
  return applyMaterial(
    WEDGE_MATERIAL,
    placePart(
      placement,
      drawPath("M-66-18Q0-28 66-18C58 58-58 58-66-18Z", colors.rind),
      drawPath("M-60-19Q0-28 60-19C52 48-52 48-60-19Z", colors.pith),
      drawPath("M-54-18Q0-24 54-18C46 41-46 41-54-18Z", colors.flesh),
      pulp,
      drawStroke(membranes, { color: colors.pith, width: 2.2, opacity: 0.9 }),
    ),
  );
}

/** Draws a wedge, 132 long, whose rind faces the positive y axis. */
export function drawLimeWedge(random: Random, placement: Placement): string {
  return drawWedge(random, placement, LIME_COLORS);
}

/** Draws a wedge, 132 long, whose rind faces the positive y axis. */
export function drawLemonWedge(random: Random, placement: Placement): string {
  return drawWedge(random, placement, LEMON_COLORS);
}
