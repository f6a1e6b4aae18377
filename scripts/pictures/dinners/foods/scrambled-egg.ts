import {
  applyMaterial,
  buildBlob,
  defineMaterial,
  drawPath,
  placePart,
  repeatMarkup,
  type Placement,
  type Random,
} from "../core";

const CURD_MATERIAL = defineMaterial({
  warp: 13,
  warpFrequency: 0.055,
  height: 13,
  bump: 0.34,
  bumpFrequency: 0.06,
  gloss: 0.42,
  elevation: 5,
  shadowColor: "#5a2a02",
  margin: 60,
  shade: { red: ".72 .8 .86 .9 .93", green: ".42 .58 .74 .87 .94", blue: ".08 .24 .5 .8 .96" },
  stains: [
    { color: "#fff3c4", frequency: 0.05, threshold: 0.52, gain: 6, opacity: 0.85 },
    { color: "#d88a1c", frequency: 0.06, threshold: 0.62, gain: 7, opacity: 0.65 },
  ],
});
const CURD_COLORS = ["#ffcd2e", "#ffd745", "#fcc224"];

export function drawEggCurd(random: Random, placement: Placement): string {
  const lobes = repeatMarkup(3, (index) => {
    const outline = buildBlob(random, {
      radiusX: random.range(19, 29),
      radiusY: random.range(16, 23),
      x: (index - 1) * 17,
      y: random.range(-9, 9),
      jitter: 0.25,
      vertexCount: 7,
    });
    return drawPath(outline, random.pick(CURD_COLORS));
  });
  return applyMaterial(CURD_MATERIAL, placePart(placement, lobes));
}
