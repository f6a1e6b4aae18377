import {
  applyMaterial,
  defineMaterial,
  drawPath,
  drawStroke,
  GREEN_SHADE,
  placePart,
  type Placement,
  type Random,
} from "../core";

const GREEN_BEAN_MATERIAL = defineMaterial({
  warp: 3,
  bevel: 5,
  height: 11,
  gloss: 0.6,
  shininess: 50,
  elevation: 5,
  shade: GREEN_SHADE,
  shadowColor: "#283402",
  margin: 90,
});
const GREEN_BEAN_COLORS = ["#62a024", "#70ac2a", "#569420"];

export function drawGreenBean(random: Random, placement: Placement): string {
  const halfLength = random.range(44, 60);
  const bend = random.range(6, 18);
  const pod = `M${-halfLength} -10Q0 ${-10 - bend} ${halfLength + 8} -10L${halfLength} 10Q0 ${10 - bend} ${-halfLength - 8} 10Z`;
  return applyMaterial(
    GREEN_BEAN_MATERIAL,
    placePart(
      placement,
      drawPath(pod, random.pick(GREEN_BEAN_COLORS)),
      drawStroke(`M${-halfLength} 2Q0 ${2 - bend} ${halfLength} 2`, {
        color: "#2e6c16",
        width: 1.6,
        opacity: 0.6,
      }),
      drawStroke(`M${halfLength + 5} -7L${halfLength} 7`, { color: "#b6dc78", width: 6 }),
    ),
  );
}
