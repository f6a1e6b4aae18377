import type { Ingredient } from "@/catalog/types";
import { addDays, countDaysBetween, type CalendarDate } from "../time";
import type { StockItem } from "./stock-item";

export type CookByStatus = "overdue" | "today" | "tomorrow" | "later";

/** Returns the fridge storage limit of `item` in days, or null when it has no cook-by date. */
export function getStorageDays(item: StockItem, ingredient: Ingredient): number | null {
  if (item.location !== "fridge") return null;
  return (item.isThawed ? ingredient.thawedFridgeDays : null) ?? ingredient.fridgeDays;
}

/** Returns the earlier of `packDate` and `addedOn` plus the storage limit. */
export function calculateCookBy(item: StockItem, ingredient: Ingredient): CalendarDate | null {
  const storageDays = getStorageDays(item, ingredient);
  if (storageDays === null) return null;
  const storageLimit = addDays(item.addedOn, storageDays);
  return item.packDate !== null && item.packDate < storageLimit ? item.packDate : storageLimit;
}

export function getCookByStatus(cookBy: CalendarDate, today: CalendarDate): CookByStatus {
  const remainingDays = countDaysBetween(today, cookBy);
  if (remainingDays < 0) return "overdue";
  if (remainingDays === 0) return "today";
  return remainingDays === 1 ? "tomorrow" : "later";
}

export function isOverdue(cookBy: CalendarDate | null, today: CalendarDate): boolean {
  return cookBy !== null && cookBy < today;
}

/** Returns true when `cookBy` is today or tomorrow. */
export function isDueSoon(cookBy: CalendarDate | null, today: CalendarDate): boolean {
  return cookBy !== null && ["today", "tomorrow"].includes(getCookByStatus(cookBy, today));
}
