/** Scenes centred on the origin. The app draws a circle of radius 110 behind each one. */
import { drawFlatFlame, FLAME_VIEW_BOX } from "../identity/flame";
import { SHADING_DEFINITIONS } from "../ingredients/shading";
import { buildDocument } from "../ingredients/svg";
import type { Picture } from "../picture";
import { EMPTY_STATE_DRAWINGS } from "./empty-states";
import { HOB_DRAWINGS } from "./hob";
import { PALETTE_DEFINITIONS } from "./palette";
import { SHOPPING_DRAWINGS } from "./shopping";
import { TIMER_DRAWINGS } from "./timer";
import { WASHING_UP_DRAWINGS } from "./washing-up";

const SCENE_SIZE = 540;
const SCENE_VIEW_BOX = "-110 -110 220 220";

const SCENE_DRAWINGS = {
  ...EMPTY_STATE_DRAWINGS,
  ...HOB_DRAWINGS,
  ...SHOPPING_DRAWINGS,
  ...TIMER_DRAWINGS,
  ...WASHING_UP_DRAWINGS,
};

export const ILLUSTRATION_PICTURES: Picture[] = [
  ...Object.entries(SCENE_DRAWINGS).map(([name, draw]) => ({
    path: `illustrations/${name}.webp`,
    size: SCENE_SIZE,
    buildSvg: () => buildDocument(SCENE_VIEW_BOX, PALETTE_DEFINITIONS, SHADING_DEFINITIONS, draw()),
  })),
  {
    path: "illustrations/flame.webp",
    size: 192,
    buildSvg: () => buildDocument(FLAME_VIEW_BOX, drawFlatFlame()),
  },
];
