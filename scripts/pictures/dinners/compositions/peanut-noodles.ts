import {
  applyMaterial,
  buildOpenSpline,
  CENTER,
  createDiscRegion,
  defineMaterial,
  drawCircle,
  drawParts,
  drawStroke,
  placePart,
  stackLayers,
  type Composition,
  type Random,
  type Vertex,
} from "../core";
import { scatterChilliFlakes } from "../foods/chilli-flakes";
import { drawLimeWedge } from "../foods/citrus-wedges";
import { drawNoodleHeap, PEANUT_NOODLE_STYLE } from "../foods/noodles";
import { drawSpinachLeaf } from "../foods/spinach";
import { scatterSpringOnions } from "../foods/spring-onions";
import { drawNoodleBowl } from "../vessels/noodle-bowl";

const PEANUT_SAUCE_MATERIAL = defineMaterial({
  warp: 10,
  warpFrequency: 0.022,
  bevel: 4,
  height: 9,
  bump: 0.08,
  gloss: 0.8,
  shininess: 50,
  elevation: 4,
  shadowColor: "#6a2c04",
});

function drawPeanutDrizzle(random: Random): string {
  const zigzag = buildOpenSpline(
    [-70, 130, -175, 185, -170, 140, -60].map((x, index): Vertex => [
      x,
      index * 44 - 132 + random.range(-6, 6),
    ]),
  );
  return applyMaterial(
    PEANUT_SAUCE_MATERIAL,
    placePart({ ...CENTER, angle: -35 }, drawStroke(zigzag, { color: "#cc7c26", width: 19 })),
  );
}

function drawDinner(random: Random): string {
  const contents = stackLayers(
    drawCircle({ ...CENTER, radius: 308 }, "#b06c24"),
    drawNoodleHeap(random, { ...CENTER, radius: 320 }, PEANUT_NOODLE_STYLE),
    drawParts(random, drawSpinachLeaf, [
      { x: 270, y: 330, angle: -110, scale: 1.3 },
      { x: 235, y: 410, angle: -170, scale: 1.15 },
      { x: 520, y: 225, angle: -20, scale: 1.25 },
      { x: 665, y: 400, angle: 60, scale: 1.15 },
      { x: 340, y: 645, angle: 170, scale: 1.25 },
    ]),
    drawPeanutDrizzle(random),
    scatterSpringOnions(random, {
      region: createDiscRegion({ ...CENTER, radius: 190 }, 0.8),
      count: 14,
      minDistance: 34,
    }),
    scatterChilliFlakes(random, {
      region: createDiscRegion({ ...CENTER, radius: 250 }, 0.85),
      count: 56,
      minDistance: 9,
    }),
    drawParts(random, drawLimeWedge, [
      { x: 670, y: 590, angle: -65, scale: 1.25 },
      { x: 595, y: 675, angle: -25, scale: 1.25 },
    ]),
  );
  return drawNoodleBowl(contents, {
    glazeColor: "#c4dfec",
    rimColor: "#86b4d0",
    patternColor: "#b4d2e2",
  });
}

export default { seed: 2, draw: drawDinner } satisfies Composition;
