import type { Ingredient } from "@/catalog/types";

/** Lower-cases `text`, strips diacritics and splits it at whitespace and hyphens. */
function tokenizeText(text: string): string[] {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .split(/[\s,.-]+/)
    .filter((token) => token !== "");
}

/** Returns the ingredients whose names or aliases contain every word of `query`, name matches first. */
export function searchIngredients(ingredients: Ingredient[], query: string): Ingredient[] {
  const queryTokens = tokenizeText(query);
  const containsQuery = (terms: string[]): boolean => {
    const searchText = tokenizeText(terms.join(" ")).join("");
    return queryTokens.every((token) => searchText.includes(token));
  };
  const matches = ingredients.filter(({ name, singularName, pluralName, searchAliases }) =>
    containsQuery([name, singularName, pluralName, ...searchAliases]),
  );
  return [
    ...matches.filter(({ name }) => containsQuery([name])),
    ...matches.filter(({ name }) => !containsQuery([name])),
  ];
}
