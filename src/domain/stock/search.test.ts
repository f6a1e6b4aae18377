import { CATALOG } from "@/catalog/catalog";
import { searchIngredients } from "./search";

function searchIds(query: string) {
  return searchIngredients([...CATALOG.ingredientsById.values()], query).map(({ id }) => id);
}

it.each([
  ["shrimp", "prawns"],
  ["yogurt", "yoghurt"],
  ["canned tomatoes", "tinned-tomatoes"],
  ["  ChEeSe ", "cheese"],
  ["tomato puree", "tomato-puree"],
  ["PURÉE", "tomato-puree"],
  ["chick peas", "chickpeas"],
  ["fish-fingers", "fish-fingers"],
  ["beans baked", "baked-beans"],
  ["egg", "eggs"],
])("ranks '%s' first as %s", (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it("treats regular-expression characters as text", () => {
  expect(searchIds("(*[")).toEqual([]);
});
