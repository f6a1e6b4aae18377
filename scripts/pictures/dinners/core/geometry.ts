import { getCyclicItem, type Random } from "./random";

export interface Point {
  x: number;
  y: number;
}

export interface Circle extends Point {
  radius: number;
}

export interface Ellipse extends Point {
  radiusX: number;
  radiusY: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** An `[x, y]` pair in an outline. */
export type Vertex = readonly [x: number, y: number];

export interface BlobOptions extends Partial<Point> {
  radiusX: number;
  radiusY?: number;
  /** Maximum deviation of a vertex, as a fraction of the radius. */
  jitter?: number;
  vertexCount?: number;
}

export const TAU = Math.PI * 2;

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function getPolarPoint(center: Point, distance: number, angle: number): Point {
  const radians = (angle * TAU) / 360;
  return { x: center.x + Math.cos(radians) * distance, y: center.y + Math.sin(radians) * distance };
}

export function insetBounds({ left, top, right, bottom }: Bounds, inset: number): Bounds {
  return { left: left + inset, top: top + inset, right: right - inset, bottom: bottom - inset };
}

function formatPoint(x: number, y: number): string {
  return `${roundToTenth(x)},${roundToTenth(y)}`;
}

function buildCatmullRomPath(getVertex: (index: number) => Vertex, segmentCount: number): string {
  const segments = Array.from({ length: segmentCount }, (_, index) => {
    const [previousX, previousY] = getVertex(index - 1);
    const [startX, startY] = getVertex(index);
    const [endX, endY] = getVertex(index + 1);
    const [nextX, nextY] = getVertex(index + 2);
    const startControl = formatPoint(
      startX + (endX - previousX) / 6,
      startY + (endY - previousY) / 6,
    );
    const endControl = formatPoint(endX - (nextX - startX) / 6, endY - (nextY - startY) / 6);
    return `C${startControl} ${endControl} ${formatPoint(endX, endY)}`;
  });
  return `M${formatPoint(...getVertex(0))}${segments.join("")}`;
}

/** Returns the path data of a smooth loop through `vertices`. */
export function buildClosedSpline(vertices: readonly Vertex[]): string {
  return `${buildCatmullRomPath((index) => getCyclicItem(vertices, index), vertices.length)}Z`;
}

/** Returns the path data of a smooth line through `vertices`. */
export function buildOpenSpline(vertices: readonly Vertex[]): string {
  const lastIndex = vertices.length - 1;
  return buildCatmullRomPath(
    (index) => getCyclicItem(vertices, Math.max(0, Math.min(lastIndex, index))),
    lastIndex,
  );
}

/** Returns the path data of an irregular ellipse. */
export function buildBlob(random: Random, options: BlobOptions): string {
  const { x = 0, y = 0, radiusX, radiusY = radiusX, jitter = 0.15, vertexCount = 8 } = options;
  return buildClosedSpline(
    Array.from({ length: vertexCount }, (_, index): Vertex => {
      const radians = (index / vertexCount) * TAU;
      const scale = 1 + random.range(-jitter, jitter);
      return [x + Math.cos(radians) * radiusX * scale, y + Math.sin(radians) * radiusY * scale];
    }),
  );
}

/** Returns the path data of a clockwise arc. Angles are in degrees. */
export function buildArc(circle: Circle, startAngle: number, endAngle: number): string {
  const { radius } = circle;
  const start = getPolarPoint(circle, radius, startAngle);
  const end = getPolarPoint(circle, radius, endAngle);
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `M${formatPoint(start.x, start.y)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(end.x, end.y)}`;
}
