import type { Catalog, Ingredient, StorageLocation } from "@/catalog/types";
import type { CalendarDate } from "../time";

export interface StockItem {
  id: string;
  ingredientId: string;
  location: StorageLocation;
  addedOn: CalendarDate;
  packDate: CalendarDate | null;
  isThawed: boolean;
}

/** Identifies a stock item: stock holds at most one item per ingredient and location. */
export type StockKey = Pick<StockItem, "ingredientId" | "location">;

/** An invertible edit: swapping `removed` and `added` undoes it. */
export interface StockChange {
  removed: StockItem[];
  added: StockItem[];
}

export function createStockItem(id: string, key: StockKey, today: CalendarDate): StockItem {
  return { id, ...getStockKey(key), addedOn: today, packDate: null, isThawed: false };
}

export function getStockKey({ ingredientId, location }: StockKey): StockKey {
  return { ingredientId, location };
}

export function findStockItem(stock: StockItem[], key: StockKey): StockItem | undefined {
  return stock.find(
    (item) => item.ingredientId === key.ingredientId && item.location === key.location,
  );
}

/** Applies `change`. An added item replaces any item with the same key. */
export function applyStockChange(stock: StockItem[], change: StockChange): StockItem[] {
  const replacedItems = [...change.removed, ...change.added];
  return [...stock.filter((item) => !findStockItem(replacedItems, item)), ...change.added];
}

/** Returns true when both changes involve an item with the same key. */
export function doChangesOverlap(first: StockChange, second: StockChange): boolean {
  const secondItems = [...second.removed, ...second.added];
  return [...first.removed, ...first.added].some((item) => findStockItem(secondItems, item));
}

export function invertStockChange({ removed, added }: StockChange): StockChange {
  return { removed: added, added: removed };
}

/** Returns the ingredients that can be stocked in `location`: tracked ones, then those usually kept there. */
export function listIngredientsForLocation(
  catalog: Catalog,
  location: StorageLocation,
): Ingredient[] {
  const isSecondary = (ingredient: Ingredient): boolean =>
    !ingredient.tracked && ingredient.location !== location;
  return [...catalog.ingredientsById.values()]
    .filter((ingredient) => getStorageLocations(ingredient).includes(location))
    .sort((first, second) => Number(isSecondary(first)) - Number(isSecondary(second)));
}

/** Returns the locations in which `ingredient` can be stocked, its usual one first. */
export function getStorageLocations(ingredient: Ingredient): StorageLocation[] {
  if (ingredient.isAssumed) return [];
  return ingredient.isFreezable ? [ingredient.location, "freezer"] : [ingredient.location];
}
