import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import type { Picture } from "../picture";
import { buildDocument, type Composition } from "./core";
import emptyBowl from "./empty-bowl";

const COMPOSITION_DIRECTORY = path.join(__dirname, "compositions");
const requireModule = createRequire(__filename);

function loadComposition(fileName: string): Composition {
  const exported: { default?: Composition } = requireModule(
    path.join(COMPOSITION_DIRECTORY, fileName),
  );
  if (!exported.default) {
    throw new Error(`compositions/${fileName} has no default export`);
  }
  return exported.default;
}

/** Loads the composition on demand, so an invalid module fails only its own picture. */
function createDinnerPicture(fileName: string): Picture {
  return {
    path: `dinners/${path.basename(fileName, ".ts")}.webp`,
    size: 900,
    buildSvg: () => buildDocument(loadComposition(fileName)),
  };
}

/** One picture per `compositions/<dinner id>.ts`, and the empty bowl. */
export const DINNER_PICTURES: Picture[] = [
  ...readdirSync(COMPOSITION_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".ts"))
    .map(createDinnerPicture),
  { path: "illustrations/empty-bowl.webp", size: 600, buildSvg: () => buildDocument(emptyBowl) },
];
