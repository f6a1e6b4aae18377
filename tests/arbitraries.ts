import fc from "fast-check";
import { CATALOG } from "@/catalog/catalog";
import { ANSWER_VALUES, type Answers } from "@/domain/picking/check-in";
import { getStorageLocations, type StockKey } from "@/domain/stock/stock-item";
import { addDays } from "@/domain/time";
import { createItem, TODAY } from "./factories";

/** Every combination of the four answers: 108 in total. */
export const ALL_ANSWERS: Answers[] = ANSWER_VALUES.energy.flatMap((energy) =>
  ANSWER_VALUES.eatIn.flatMap((eatIn) =>
    ANSWER_VALUES.wash.flatMap((wash) =>
      ANSWER_VALUES.shops.map((shops) => ({ energy, eatIn, wash, shops })),
    ),
  ),
);

export const ALL_STOCK_KEYS: StockKey[] = [...CATALOG.ingredientsById.values()].flatMap(
  (ingredient) =>
    getStorageLocations(ingredient).map((location) => ({ ingredientId: ingredient.id, location })),
);

export const TRACKED_STOCK_KEYS = ALL_STOCK_KEYS.filter(
  ({ ingredientId }) => CATALOG.ingredientsById.get(ingredientId)!.tracked,
);

/** Generates stock for a random subset of `keys`, with fresh, due and overdue items. */
export function createStockArbitrary(keys: StockKey[]) {
  const datesArbitrary = fc.record({
    addedOn: fc.integer({ min: -8, max: 0 }).map((offset) => addDays(TODAY, offset)),
    packDate: fc.option(
      fc.integer({ min: -2, max: 8 }).map((offset) => addDays(TODAY, offset)),
      { freq: 2 },
    ),
  });
  return fc
    .subarray(keys)
    .chain((subset) =>
      fc.tuple(
        ...subset.map(({ ingredientId, location }) =>
          datesArbitrary.map((dates) => createItem(ingredientId, { location, ...dates })),
        ),
      ),
    );
}
