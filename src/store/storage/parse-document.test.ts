import { readFileSync } from "node:fs";
import path from "node:path";
import { CATALOG } from "@/catalog/catalog";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { EMPTY_DOCUMENT, serializeDocument } from "./document";
import { parseDocument } from "./parse-document";

const FIXTURE_TEXT = readFileSync(path.join(__dirname, "fixtures/version-1.json"), "utf8");

function parseText(text: string) {
  const result = parseDocument(text, CATALOG);
  if (result.type !== "parsed") throw new Error(`Expected a parsed document, got "${result.type}"`);
  return result;
}

function parseEditedFixture(editFixture: (json: any) => unknown) {
  const json = JSON.parse(FIXTURE_TEXT);
  editFixture(json);
  return parseText(JSON.stringify(json));
}

const intactDocument = parseText(FIXTURE_TEXT).document;

it("opens the version 1 fixture whole", () => {
  const { document, hasDiscardedData } = parseText(FIXTURE_TEXT);

  expect(JSON.parse(serializeDocument(document))).toMatchObject(JSON.parse(FIXTURE_TEXT));
  expect(hasDiscardedData).toBe(false);
});

it("reads a null cap as unlimited", () => {
  expect(intactDocument.checkIns[0]?.criteria.caps.eatIn).toBe(Infinity);
});

it.each(["", "null", "[]", "42", "\u0000\u0001", FIXTURE_TEXT.slice(0, 90)])(
  "falls back to defaults for the text %j",
  (text) => {
    expect(parseText(text)).toMatchObject({ document: EMPTY_DOCUMENT, hasDiscardedData: true });
  },
);

it("refuses a newer version", () => {
  expect(parseDocument('{"version":2}', CATALOG)).toEqual({ type: "newerVersion" });
});

it.each([
  ["an impossible date", { addedOn: "2027-02-30" }],
  ["an unknown ingredient", { ingredientId: "venison" }],
  ["a location that the ingredient cannot have", { location: "cupboard" }],
])("drops only the stock item with %s", (_name, invalidFields) => {
  const result = parseEditedFixture((json) => Object.assign(json.stock[0], invalidFields));

  expect(result.document).toEqual({ ...intactDocument, stock: intactDocument.stock.slice(1) });
  expect(result.hasDiscardedData).toBe(true);
});

it("drops a duplicate stock item", () => {
  expect(parseEditedFixture((json) => json.stock.push(json.stock[0])).document).toEqual(
    intactDocument,
  );
});

it("resets only the invalid setting", () => {
  const { document } = parseEditedFixture((json) => (json.settings.defaultServings = 3));

  expect(document.settings).toEqual({
    ...intactDocument.settings,
    defaultServings: DEFAULT_SETTINGS.defaultServings,
  });
});

it("gives an absent field its default without reporting a loss", () => {
  const result = parseEditedFixture((json) => delete json.settings.remindersOn);

  expect(result).toMatchObject({
    document: { settings: { remindersOn: false } },
    hasDiscardedData: false,
  });
});

it.each(["pick", "session"])("drops only the %s whose dinner no longer exists", (slice) => {
  const { document } = parseEditedFixture((json) => (json[slice].dinnerId = "withdrawn"));

  expect(document).toEqual({ ...intactDocument, [slice]: null });
});

it("drops a pick whose check-in is invalid", () => {
  expect(
    parseEditedFixture((json) => (json.checkIns.at(-1).energy = "high")).document.pick,
  ).toBeNull();
});

it("clamps a step index beyond the dinner's last step", () => {
  expect(
    parseEditedFixture((json) => (json.session.stepIndex = 40)).document.session?.stepIndex,
  ).toBe(6);
});
