import type { Picture } from "../picture";

export const INGREDIENT_PICTURES: Picture[] = [];
