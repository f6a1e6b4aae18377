import type { Catalog } from "@/catalog/types";
import { ANSWER_VALUES, createCriteria, type CheckIn } from "@/domain/picking/check-in";
import { createStockItem } from "@/domain/stock/stock-item";
import { addDays, type CalendarDate } from "@/domain/time";
import { EMPTY_DOCUMENT, MAX_HISTORY_LENGTH, type StoredDocument } from "@/store/storage/document";

function sampleValue<Value>(values: readonly Value[]): Value {
  return values[Math.floor(Math.random() * values.length)] as Value;
}

function createRandomCheckIn(id: string, catalog: Catalog): CheckIn {
  const answers = {
    energy: sampleValue(ANSWER_VALUES.energy),
    eatIn: sampleValue(ANSWER_VALUES.eatIn),
    wash: sampleValue(ANSWER_VALUES.wash),
    shops: sampleValue(ANSWER_VALUES.shops),
  };
  const rejection = {
    id: `rejection-${id}`,
    checkInId: id,
    dinnerId: sampleValue(catalog.dinners).id,
    reason: "dislike" as const,
    missingIngredientId: null,
  };
  return {
    id,
    at: 0,
    ...answers,
    criteria: { ...createCriteria(answers), rejections: [rejection] },
  };
}

/** Returns a Premium user's document with full histories and about half the catalogue in stock. */
export function createRandomDocument(catalog: Catalog, today: CalendarDate): StoredDocument {
  const historyIndexes = [...Array(MAX_HISTORY_LENGTH).keys()];
  return {
    ...EMPTY_DOCUMENT,
    stock: [...catalog.ingredientsById.values()]
      .filter(({ isAssumed }) => !isAssumed && Math.random() < 0.5)
      .map(({ id, location }) =>
        createStockItem(
          id,
          { ingredientId: id, location },
          addDays(today, sampleValue([0, -1, -2])),
        ),
      ),
    checkIns: historyIndexes.map((index) => createRandomCheckIn(`check-in-${index}`, catalog)),
    cookedDinners: historyIndexes.map((index) => ({
      dinnerId: sampleValue(catalog.dinners).id,
      cookedOn: addDays(today, index - MAX_HISTORY_LENGTH),
    })),
    entitlement: { premium: true, plan: "lifetime", checkedAt: 0 },
  };
}
