import {
  applyBlur,
  buildArc,
  defineRadialGradient,
  drawCircle,
  drawStroke,
  placePart,
  stackLayers,
  type Circle,
  type Placement,
  type Random,
} from "../core";

const BROTH_FILL = defineRadialGradient([
  [0, "#b8661a"],
  [0.65, "#a85412"],
  [0.92, "#c87c20"],
  [1, "#e2ac50"],
]);

/** A low `opacity` submerges the layers below it. */
export function drawBroth(area: Circle, opacity = 1): string {
  const meniscus = buildArc({ ...area, radius: area.radius - 7 }, 10, 75);
  return stackLayers(
    drawCircle(area, BROTH_FILL, { opacity }),
    applyBlur(1.5, drawStroke(meniscus, { color: "#fff6e0", width: 4, opacity: 0.5 })),
  );
}

/** Ignores `angle`, because the highlight is drawn at the top left. */
export function drawOilDroplet(random: Random, { x, y }: Placement): string {
  const droplet = { x: 0, y: 0, radius: 3 + random.next() ** 2 * 10 };
  const highlight = buildArc({ ...droplet, radius: droplet.radius * 0.7 }, 195, 255);
  return placePart(
    { x, y },
    drawCircle(droplet, "#f6bc44", {
      "fill-opacity": 0.45,
      stroke: "#ffd878",
      "stroke-opacity": 0.55,
    }),
    drawStroke(highlight, { color: "#fff8e4", width: 1.6, opacity: 0.8 }),
  );
}
