import { getIngredient } from "@/catalog/lookup";
import type { Catalog, Ingredient } from "@/catalog/types";
import type { CalendarDate } from "../time";
import { calculateCookBy, isOverdue } from "./cook-by";
import type { StockItem } from "./stock-item";

interface InventoryEntry {
  /** An item that can be cooked now. */
  usableItem?: StockItem;
  /** The cook-by date of `usableItem`. */
  cookBy?: CalendarDate;
  /** A tracked item in the freezer, which must thaw first. */
  frozenItem?: StockItem;
  overdueItem?: StockItem;
}

/** Stock indexed by ingredient id, evaluated for one day. */
export type Inventory = ReadonlyMap<string, InventoryEntry>;

/** `thawable` counts as in stock. `frozen` counts as missing: there is no time to thaw it. */
export type Availability = "inStock" | "thawable" | "frozen" | "overdue" | "absent";

export interface DatedStockItem {
  item: StockItem;
  ingredient: Ingredient;
  cookBy: CalendarDate;
}

export function buildInventory(
  stock: StockItem[],
  catalog: Catalog,
  today: CalendarDate,
): Inventory {
  const inventory = new Map<string, InventoryEntry>();
  for (const item of stock) {
    const ingredient = getIngredient(catalog, item.ingredientId);
    const cookBy = calculateCookBy(item, ingredient);
    const entry = inventory.get(ingredient.id) ?? {};
    if (isOverdue(cookBy, today)) {
      entry.overdueItem = item;
    } else if (ingredient.tracked && item.location === "freezer") {
      entry.frozenItem = item;
    } else if (!entry.usableItem || item.location === ingredient.location) {
      entry.usableItem = item;
      entry.cookBy = cookBy ?? undefined;
    }
    inventory.set(ingredient.id, entry);
  }
  return inventory;
}

export function getAvailability(
  inventory: Inventory,
  ingredientId: string,
  canThaw: boolean,
): Availability {
  const entry = inventory.get(ingredientId);
  if (!entry) return "absent";
  if (entry.usableItem) return "inStock";
  if (entry.frozenItem && canThaw) return "thawable";
  return entry.overdueItem ? "overdue" : "frozen";
}

/** Returns the item that cooking consumes, preferring a usable item to a frozen one. */
export function findItemToCook(inventory: Inventory, ingredientId: string): StockItem | undefined {
  const entry = inventory.get(ingredientId);
  return entry?.usableItem ?? entry?.frozenItem;
}

/** Returns the items that have a cook-by date, earliest first. */
export function listDatedItems(stock: StockItem[], catalog: Catalog): DatedStockItem[] {
  return stock
    .flatMap((item) => {
      const ingredient = getIngredient(catalog, item.ingredientId);
      const cookBy = calculateCookBy(item, ingredient);
      return cookBy === null ? [] : [{ item, ingredient, cookBy }];
    })
    .sort((first, second) => Date.parse(first.cookBy) - Date.parse(second.cookBy));
}
