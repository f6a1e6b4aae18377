import { createHash } from "node:crypto";

/** SVG elements in paint order. Nested arrays are flattened on serialization. */
export type Markup = string | Markup[];

export type Point = readonly [x: number, y: number];

/** Applied in the order scale, rotate (`angle` in degrees, clockwise), translate. */
export interface Transform {
  x?: number;
  y?: number;
  angle?: number;
  scale?: number;
}

type GradientStop = readonly [offset: number, color: string, opacity?: number];

function serializeMarkup(markup: Markup): string {
  return typeof markup === "string" ? markup : markup.map(serializeMarkup).join("");
}

export function buildDocument(viewBox: string, ...parts: Markup[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="${viewBox}">${serializeMarkup(parts)}</svg>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Fills `path` and expands it by `radius`, which rounds its corners. */
export function fillRoundedPath(path: string, fill: string, radius: number): Markup {
  return [fillPath(path, fill), strokePath(path, fill, radius * 2)];
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function fillCircle(x: number, y: number, radius: number, fill: string): string {
  return fillEllipse(x, y, radius, radius, fill);
}

export function strokeCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
  width: number,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function groupParts(attributes: string, parts: Markup): string {
  return `<g ${attributes}>${serializeMarkup(parts)}</g>`;
}

export function transformParts(transform: Transform, ...parts: Markup[]): string {
  const { x = 0, y = 0, angle = 0, scale = 1 } = transform;
  return groupParts(`transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})"`, parts);
}

/** Draws one copy of `parts` for each of `transforms`. */
export function repeatParts(transforms: Transform[], ...parts: Markup[]): Markup {
  return transforms.map((transform) => transformParts(transform, parts));
}

export function applyOpacity(opacity: number, ...parts: Markup[]): string {
  return groupParts(`opacity="${opacity}"`, parts);
}

export function applyFilter(filterId: string, ...parts: Markup[]): string {
  return groupParts(`filter="url(#${filterId})"`, parts);
}

export function clipParts(path: string, ...parts: Markup[]): Markup {
  const id = `clip-${createHash("sha256").update(path).digest("hex").slice(0, 8)}`;
  return [
    `<clipPath id="${id}"><path d="${path}"/></clipPath>`,
    groupParts(`clip-path="url(#${id})"`, parts),
  ];
}

function buildStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join("");
}

export function defineLinearGradient(
  id: string,
  direction: "horizontal" | "vertical",
  ...stops: GradientStop[]
): string {
  const end = direction === "horizontal" ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${end}>${buildStops(stops)}</linearGradient>`;
}

export function defineRadialGradient(id: string, ...stops: GradientStop[]): string {
  return `<radialGradient id="${id}">${buildStops(stops)}</radialGradient>`;
}
