import type { StorageLocation } from "@/catalog/types";
import { createStockItem, type StockItem } from "@/domain/stock/stock-item";
import { addDays, type CalendarDate } from "@/domain/time";

/** Days since purchase, by location and ingredient id. The ham is overdue. */
const ITEM_AGES: [StorageLocation, Record<string, number>][] = [
  [
    "fridge",
    { chicken: 1, salmon: 2, sausages: 0, bacon: 2, ham: 5, eggs: 3, milk: 1, peppers: 1 },
  ],
  [
    "cupboard",
    { pasta: 9, rice: 9, bread: 1, potatoes: 4, onion: 4, "soy-sauce": 20, "baked-beans": 9 },
  ],
  ["freezer", { peas: 20, salmon: 12 }],
];

export function createSampleStock(today: CalendarDate): StockItem[] {
  return ITEM_AGES.flatMap(([location, ages]) =>
    Object.entries(ages).map(([ingredientId, ageDays]) =>
      createStockItem(
        `${ingredientId}-${location}`,
        { ingredientId, location },
        addDays(today, -ageDays),
      ),
    ),
  );
}
