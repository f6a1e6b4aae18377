import type { Picture } from "../picture";

export const DINNER_PICTURES: Picture[] = [];
