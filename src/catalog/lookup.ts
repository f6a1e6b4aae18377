import type { Catalog, Dinner, DinnerIngredient, Equipment, Ingredient } from "./types";

export function getIngredient(catalog: Catalog, ingredientId: string): Ingredient {
  const ingredient = catalog.ingredientsById.get(ingredientId);
  if (!ingredient) throw new Error(`Unknown ingredientId "${ingredientId}"`);
  return ingredient;
}

export function getEquipment(catalog: Catalog, equipmentId: string): Equipment {
  const equipment = catalog.equipmentById.get(equipmentId);
  if (!equipment) throw new Error(`Unknown equipmentId "${equipmentId}"`);
  return equipment;
}

export function getDinner(catalog: Catalog, dinnerId: string): Dinner {
  const dinner = catalog.dinners.find(({ id }) => id === dinnerId);
  if (!dinner) throw new Error(`Unknown dinnerId "${dinnerId}"`);
  return dinner;
}

/** Returns `dinner.ingredients` with the optional ones last. */
export function listChecklistIngredients(dinner: Dinner): DinnerIngredient[] {
  return [...dinner.ingredients].sort(
    (first, second) => Number(first.optional) - Number(second.optional),
  );
}

/** Returns the entries of `dinner.ingredients` that are neither optional nor assumed. */
export function getRequiredIngredients(catalog: Catalog, dinner: Dinner): DinnerIngredient[] {
  return dinner.ingredients.filter(
    ({ ingredientId, optional }) => !optional && !getIngredient(catalog, ingredientId).isAssumed,
  );
}
