import type { Catalog } from "@/catalog/types";

/** Returns a catalogue `factor` times the size. Each copy of a dinner uses its own ingredients. */
export function scaleCatalog(catalog: Catalog, factor: number): Catalog {
  const suffixes = Array.from({ length: factor }, (_value, index) =>
    index === 0 ? "" : `-${index}`,
  );
  const ingredients = suffixes.flatMap((suffix) =>
    [...catalog.ingredientsById.values()].map((ingredient) => ({
      ...ingredient,
      id: ingredient.id + suffix,
      name: ingredient.name + suffix,
    })),
  );
  const dinners = suffixes.flatMap((suffix) =>
    catalog.dinners.map((dinner) => ({
      ...dinner,
      id: dinner.id + suffix,
      ingredients: dinner.ingredients.map((entry) => ({
        ...entry,
        ingredientId: entry.ingredientId + suffix,
      })),
      steps: dinner.steps.map((step) => ({
        ...step,
        ingredientIds: step.ingredientIds.map((id) => id + suffix),
      })),
    })),
  );
  return {
    ...catalog,
    dinners,
    ingredientsById: new Map(ingredients.map((entry) => [entry.id, entry])),
  };
}
