import {
  applyBlur,
  CENTER,
  drawEllipse,
  drawRect,
  insetBounds,
  scaleBrightness,
  stackLayers,
  transformAround,
  type Attributes,
  type Bounds,
  type Ellipse,
} from "../core";
import {
  defineRimGradient,
  defineWallGradient,
  drawVesselShadow,
  SHADOW_COLOR,
  VESSEL_COLORS,
} from "./surfaces";

interface OvalDishOptions {
  glazeColor?: string;
  /** Rotation of the dish and its contents in degrees, from 28 to 45 in either sign. */
  angle?: number;
}

/** The area that contents can cover, before rotation. */
export const OVAL_FOOD_AREA: Ellipse = { ...CENTER, radiusX: 372, radiusY: 276 };

const HANDLE_BOUNDS: Bounds = { left: -22, top: CENTER.y - 92, right: 922, bottom: CENTER.y + 92 };

function drawOutsetOval(outset: number, fill: string, attributes?: Attributes): string {
  const { radiusX, radiusY } = OVAL_FOOD_AREA;
  return drawEllipse(
    { ...CENTER, radiusX: radiusX + outset, radiusY: radiusY + outset },
    fill,
    attributes,
  );
}

function drawHandles(fill: string): string {
  return drawRect(HANDLE_BOUNDS, fill, { rx: 64 });
}

/** Draws an oval stoneware baking dish with a cream interior and two lug handles. */
export function drawOvalDish(contents: string, options: OvalDishOptions = {}): string {
  const { glazeColor = VESSEL_COLORS.teal, angle = -32 } = options;
  const rotation = { ...CENTER, angle, scale: 0.97 };
  const silhouette = drawHandles(SHADOW_COLOR) + drawOutsetOval(48, SHADOW_COLOR);
  const handleRecesses = drawRect(
    insetBounds(HANDLE_BOUNDS, 20),
    scaleBrightness(glazeColor, 0.76),
    { rx: 46 },
  );
  return stackLayers(
    drawVesselShadow(transformAround(rotation, silhouette)),
    transformAround(
      rotation,
      drawHandles(defineRimGradient(glazeColor)),
      applyBlur(2, handleRecesses),
      drawOutsetOval(48, defineRimGradient(glazeColor)),
      applyBlur(
        1,
        drawOutsetOval(40, "none", { stroke: "#ffffff", "stroke-width": 3, opacity: 0.3 }),
      ),
      drawOutsetOval(28, "#fffaf0"),
      drawOutsetOval(20, defineWallGradient(VESSEL_COLORS.cream, 0.78)),
      applyBlur(6, drawOutsetOval(2, "#a8682c", { opacity: 0.5 })),
      contents,
    ),
  );
}
