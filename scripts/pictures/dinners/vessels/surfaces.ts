import {
  applyBlur,
  buildArc,
  CENTER,
  defineLinearGradient,
  drawCircle,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mixColors,
  repeatMarkup,
  roundToTenth,
  scaleBrightness,
  stackLayers,
  type Attributes,
  type Circle,
  type Random,
} from "../core";

export const VESSEL_COLORS = {
  cream: "#f3ecdf",
  white: "#f6f3ee",
  teal: "#3d7a78",
  cobalt: "#27488a",
  sky: "#8db4cf",
  sage: "#9db596",
  forest: "#35664a",
  mustard: "#dba22e",
  terracotta: "#c8643a",
  orange: "#e8641c",
  charcoal: "#3c3f45",
};

export const SHADOW_COLOR = "#2b0d08";

/** Draws the ambient and contact shadows of `silhouette`, which is filled with `SHADOW_COLOR`. */
export function drawVesselShadow(silhouette: string): string {
  return stackLayers(
    drawGroup({ transform: "translate(10 18)", opacity: 0.3 }, applyBlur(14, silhouette)),
    drawGroup({ transform: "translate(2 5)", opacity: 0.3 }, applyBlur(4, silhouette)),
  );
}

/** Returns the fill of a convex edge, which is brightest at the top left. */
export function defineRimGradient(color: string): string {
  return defineLinearGradient([
    [0, mixColors(scaleBrightness(color, 1.15), "#ffffff", 0.22)],
    [0.5, color],
    [1, scaleBrightness(color, 0.7)],
  ]);
}

/** Returns the fill of a concave wall, which is brightest at the bottom right. */
export function defineWallGradient(color: string, shadeFactor = 0.84): string {
  return defineLinearGradient([
    [0.1, scaleBrightness(color, shadeFactor)],
    [0.5, color],
    [0.9, mixColors(scaleBrightness(color, 1.06), "#ffffff", 0.2)],
  ]);
}

interface HighlightStyle {
  side: "topLeft" | "bottomRight";
  width: number;
  opacity: number;
  blur: number;
}

/** Draws a reflection along `circle`: at the top left of a rim, or the bottom right of a wall. */
export function drawArcHighlight(
  circle: Circle,
  { side, width, opacity, blur }: HighlightStyle,
): string {
  const arc = side === "topLeft" ? buildArc(circle, 195, 255) : buildArc(circle, 20, 70);
  return applyBlur(blur, drawStroke(arc, { color: "#ffffff", width, opacity }));
}

/** Draws stoneware speckles in a ring around `CENTER`. */
export function drawSpeckles(random: Random, innerRadius: number, outerRadius: number): string {
  return repeatMarkup(520, () => {
    const angle = random.range(0, 360);
    const point = getPolarPoint(CENTER, random.range(innerRadius, outerRadius), angle);
    return drawCircle({ ...point, radius: random.range(0.4, 1.5) }, "#7a5a3a", {
      opacity: roundToTenth(random.range(0.15, 0.6)),
    });
  });
}

/** Draws a circle of `radius` around `CENTER`. */
export function drawCenteredCircle(radius: number, fill: string, attributes?: Attributes): string {
  return drawCircle({ ...CENTER, radius }, fill, attributes);
}

/** Draws a reflection along a circle of `radius` around `CENTER`. */
export function drawCenteredHighlight(radius: number, style: HighlightStyle): string {
  return drawArcHighlight({ ...CENTER, radius }, style);
}

interface RoundBody {
  radius: number;
  rimWidth: number;
  rimColor: string;
  wallFill: string;
}

/** Draws the shadow, rim and inner wall of a bowl or plate around `CENTER`. */
export function drawRoundBody({ radius, rimWidth, rimColor, wallFill }: RoundBody): string {
  return stackLayers(
    drawVesselShadow(drawCenteredCircle(radius - 2, SHADOW_COLOR)),
    drawCenteredCircle(radius, defineRimGradient(rimColor)),
    drawCenteredCircle(radius - rimWidth, wallFill),
  );
}
