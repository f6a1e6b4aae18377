/**
 * Ingredient and equipment pictures, drawn on a 64-unit grid and keyed by catalogue id.
 * To add one, add its id to a `*_DRAWINGS` table and run `npm run pictures -- ingredients/<id>`.
 */
import type { Picture } from "../picture";
import { CONDIMENT_DRAWINGS } from "./condiments";
import { DAIRY_DRAWINGS } from "./dairy";
import { EQUIPMENT_DRAWINGS } from "./equipment";
import { FLUENT_EMOJI_DRAWINGS } from "./fluent-emoji";
import { GRAIN_DRAWINGS } from "./grains";
import { LEAF_DRAWINGS } from "./leaves";
import { MEAT_AND_FISH_DRAWINGS } from "./meat-and-fish";
import { SEASONING_DRAWINGS } from "./seasonings";
import { SHADING_DEFINITIONS } from "./shading";
import { buildDocument, type Markup } from "./svg";
import { TIN_AND_PULSE_DRAWINGS } from "./tins-and-pulses";
import { VEGETABLE_DRAWINGS } from "./vegetables";

const PICTURE_SIZE = 192;

const INGREDIENT_DRAWINGS = {
  ...CONDIMENT_DRAWINGS,
  ...DAIRY_DRAWINGS,
  ...FLUENT_EMOJI_DRAWINGS,
  ...GRAIN_DRAWINGS,
  ...LEAF_DRAWINGS,
  ...MEAT_AND_FISH_DRAWINGS,
  ...SEASONING_DRAWINGS,
  ...TIN_AND_PULSE_DRAWINGS,
  ...VEGETABLE_DRAWINGS,
};

function createPictures(directory: string, drawings: Record<string, () => Markup>): Picture[] {
  return Object.entries(drawings).map(([id, draw]) => ({
    path: `${directory}/${id}.webp`,
    size: PICTURE_SIZE,
    buildSvg: () => buildDocument("0 0 64 64", SHADING_DEFINITIONS, draw()),
  }));
}

export const INGREDIENT_PICTURES: Picture[] = [
  ...createPictures("ingredients", INGREDIENT_DRAWINGS),
  ...createPictures("equipment", EQUIPMENT_DRAWINGS),
];
