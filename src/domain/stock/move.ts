import type { Ingredient, StorageLocation } from "@/catalog/types";
import { addDays, type CalendarDate } from "../time";
import { calculateCookBy, getStorageDays, isOverdue } from "./cook-by";
import { findStockItem, type StockChange, type StockItem } from "./stock-item";

export type MovePlan =
  | { type: "allowed"; change: StockChange }
  /** `change` discards an overdue item at the destination, so the user must confirm it. */
  | { type: "replacesOverdue"; change: StockChange }
  | { type: "refused"; reason: "thawed" | "overdue" };

/** A freezable item moves between the freezer and its ingredient's usual location. */
export function getMoveDestination(item: StockItem, ingredient: Ingredient): StorageLocation {
  return item.location === "freezer" ? ingredient.location : "freezer";
}

/** Plans the move of `item`, whose `ingredient` must be freezable, to its other location. */
export function planMove(
  stock: StockItem[],
  item: StockItem,
  ingredient: Ingredient,
  today: CalendarDate,
): MovePlan {
  if (isOverdue(calculateCookBy(item, ingredient), today)) {
    return { type: "refused", reason: "overdue" };
  }
  if (ingredient.tracked && item.isThawed) return { type: "refused", reason: "thawed" };

  const isThawed = item.location === "freezer";
  const location = getMoveDestination(item, ingredient);
  const movedItem: StockItem = { ...item, location, addedOn: today, packDate: null, isThawed };
  const existingItem = findStockItem(stock, movedItem);
  if (!existingItem) return { type: "allowed", change: { removed: [item], added: [movedItem] } };

  const removed = [item, existingItem];
  if (isOverdue(calculateCookBy(existingItem, ingredient), today)) {
    return { type: "replacesOverdue", change: { removed, added: [movedItem] } };
  }
  const mergedItem = mergeItems(movedItem, existingItem, ingredient);
  return { type: "allowed", change: { removed, added: [mergedItem] } };
}

/** Returns one item with the earlier cook-by date. It stays thawed, so it cannot be refrozen. */
function mergeItems(
  movedItem: StockItem,
  existingItem: StockItem,
  ingredient: Ingredient,
): StockItem {
  const existingCookBy = calculateCookBy(existingItem, ingredient);
  const thawedDays = getStorageDays(movedItem, ingredient);
  if (existingCookBy === null || thawedDays === null) return existingItem;
  if (addDays(movedItem.addedOn, thawedDays) <= existingCookBy) return movedItem;

  // The thawed limit can be shorter, so addedOn advances as far as existingCookBy requires.
  const earliestAddedOn = addDays(existingCookBy, -thawedDays);
  const addedOn = existingItem.addedOn > earliestAddedOn ? existingItem.addedOn : earliestAddedOn;
  return { ...existingItem, addedOn, isThawed: true };
}
