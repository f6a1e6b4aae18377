import type { Picture } from "../picture";

export const IDENTITY_PICTURES: Picture[] = [];
