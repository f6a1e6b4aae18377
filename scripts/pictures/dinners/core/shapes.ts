import { roundToTenth, type Bounds, type Circle, type Ellipse } from "./geometry";

/** SVG attributes by their SVG names, such as `"stroke-width"`. */
export type Attributes = Record<string, string | number>;

export interface StrokeStyle {
  color: string;
  width: number;
  opacity?: number;
}

export function drawElement(tagName: string, attributes: Attributes, children = ""): string {
  const attributeMarkup = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join("");
  return `<${tagName}${attributeMarkup}>${children}</${tagName}>`;
}

export function drawGroup(attributes: Attributes, markup: string): string {
  return drawElement("g", attributes, markup);
}

export function drawPath(pathData: string, fill: string, attributes: Attributes = {}): string {
  return drawElement("path", { d: pathData, fill, ...attributes });
}

export function drawStroke(pathData: string, { color, width, opacity = 1 }: StrokeStyle): string {
  return drawPath(pathData, "none", {
    stroke: color,
    "stroke-width": roundToTenth(width),
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
    opacity,
  });
}

export function drawEllipse(ellipse: Ellipse, fill: string, attributes: Attributes = {}): string {
  return drawElement("ellipse", {
    cx: roundToTenth(ellipse.x),
    cy: roundToTenth(ellipse.y),
    rx: roundToTenth(ellipse.radiusX),
    ry: roundToTenth(ellipse.radiusY),
    fill,
    ...attributes,
  });
}

export function drawCircle(
  { x, y, radius }: Circle,
  fill: string,
  attributes: Attributes = {},
): string {
  return drawEllipse({ x, y, radiusX: radius, radiusY: radius }, fill, attributes);
}

export function drawRect(bounds: Bounds, fill: string, attributes: Attributes = {}): string {
  return drawElement("rect", {
    x: roundToTenth(bounds.left),
    y: roundToTenth(bounds.top),
    width: roundToTenth(bounds.right - bounds.left),
    height: roundToTenth(bounds.bottom - bounds.top),
    fill,
    ...attributes,
  });
}

/** Concatenates `layers`, bottom layer first. */
export function stackLayers(...layers: string[]): string {
  return layers.join("");
}

export function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}
