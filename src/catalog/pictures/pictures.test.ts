import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { CATALOG } from "../catalog";

const MAX_MEAN_DINNER_BYTES = 120_000;

const PICTURE_SETS = [
  { directory: "dinners", mapFile: "dinner-pictures.ts", ids: CATALOG.dinners.map(({ id }) => id) },
  {
    directory: "ingredients",
    mapFile: "ingredient-pictures.ts",
    ids: [...CATALOG.ingredientsById.keys()],
  },
  {
    directory: "equipment",
    mapFile: "equipment-pictures.ts",
    ids: [...CATALOG.equipmentById.keys()],
  },
];

function readPictures(directory: string) {
  return readdirSync(`assets/${directory}`).map((fileName) =>
    readFileSync(`assets/${directory}/${fileName}`),
  );
}

describe.each(PICTURE_SETS)("$directory", ({ directory, mapFile, ids }) => {
  it("has exactly one file per id", () => {
    expect(readdirSync(`assets/${directory}`).sort()).toEqual(ids.map((id) => `${id}.webp`).sort());
  });

  // Jest loads every asset as the same number, so the map is checked through its source.
  it("maps each id to the file of the same name", () => {
    const source = readFileSync(`${__dirname}/${mapFile}`, "utf8");
    const entries = [...source.matchAll(/"?([\w-]+)"?: require\("(.+)"\)/g)].map(([, id, file]) => [
      id,
      file,
    ]);

    expect(Object.fromEntries(entries)).toEqual(
      Object.fromEntries(ids.map((id) => [id, `@assets/${directory}/${id}.webp`])),
    );
  });
});

it("has no two identical pictures", () => {
  const pictures = ["dinners", "ingredients", "equipment", "illustrations"].flatMap(readPictures);

  expect(
    new Set(pictures.map((picture) => createHash("sha256").update(picture).digest("hex"))).size,
  ).toBe(pictures.length);
});

it("keeps the mean dinner picture within its size budget", () => {
  const pictures = readPictures("dinners");

  expect(Buffer.concat(pictures).length / pictures.length).toBeLessThanOrEqual(
    MAX_MEAN_DINNER_BYTES,
  );
});
