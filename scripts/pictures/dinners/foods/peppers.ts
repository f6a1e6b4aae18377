import {
  applyMaterial,
  defineMaterial,
  drawEllipse,
  drawPath,
  drawStroke,
  placePart,
  type Placement,
  type Random,
} from "../core";

const PEPPER_COLORS = {
  red: { skin: "#dc2410", flesh: "#f7703a" },
  yellow: { skin: "#f9b812", flesh: "#ffdc62" },
  orange: { skin: "#f47c0c", flesh: "#ffb040" },
};

export type PepperColor = keyof typeof PEPPER_COLORS;

const PEPPER_MATERIAL = defineMaterial({
  warp: 5,
  specularGain: 1.35,
  bevel: 6,
  height: 20,
  bump: 0.2,
  bumpFrequency: 0.04,
  relief: 0.1,
  gloss: 0.9,
  shininess: 60,
  elevation: 7,
  stains: [
    { color: "#b03c04", frequency: 0.032, threshold: 0.54, gain: 6, opacity: 0.55 },
    { color: "#4a1204", frequency: 0.04, threshold: 0.64, gain: 8, opacity: 0.85 },
  ],
});

export function drawPepperStrip(
  random: Random,
  placement: Placement & { color: PepperColor },
): string {
  const { skin, flesh } = PEPPER_COLORS[placement.color];
  const halfLength = random.range(50, 68);
  const bend = random.range(18, 36);
  const width = random.range(30, 40);
  const cutEdge = `M${-halfLength} 10Q0 ${-bend} ${halfLength} 8`;
  const outline = `${cutEdge}L${halfLength + 12} ${18 - width}Q0 ${-bend - width * 1.3} ${-halfLength - 10} ${20 - width}Z`;
  return applyMaterial(
    PEPPER_MATERIAL,
    placePart(
      { ...placement, y: placement.y + 10 },
      drawPath(outline, skin),
      drawStroke(outline, { color: skin, width: 8 }),
      drawStroke(cutEdge, { color: flesh, width: 8 }),
    ),
  );
}

/** Unlit: apply `DICE_MATERIAL` to the whole layer. */
export function drawChilliRing(_random: Random, placement: Placement): string {
  return placePart(
    placement,
    drawEllipse({ x: 0, y: 0, radiusX: 16, radiusY: 12 }, "#f07a3a", {
      "fill-opacity": 0.5,
      stroke: "#dc1f10",
      "stroke-width": 6,
    }),
    drawEllipse({ x: -3, y: 1, radiusX: 4, radiusY: 2.8 }, "#ffe9a8"),
    drawEllipse({ x: 5, y: -2, radiusX: 3.4, radiusY: 2.6 }, "#fbd98a"),
  );
}
