import type { Picture } from "../picture";

export const ILLUSTRATION_PICTURES: Picture[] = [];
