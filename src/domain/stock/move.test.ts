import fc from "fast-check";
import { CATALOG } from "@/catalog/catalog";
import { getIngredient } from "@/catalog/lookup";
import { createStockArbitrary, TRACKED_STOCK_KEYS } from "../../../tests/arbitraries";
import { createItem, TODAY } from "../../../tests/factories";
import { addDays } from "../time";
import { calculateCookBy, isOverdue } from "./cook-by";
import { planMove } from "./move";
import {
  applyStockChange,
  findStockItem,
  invertStockChange,
  type StockItem,
  type StockKey,
} from "./stock-item";

const getCookBy = (item: StockItem) =>
  calculateCookBy(item, getIngredient(CATALOG, item.ingredientId));

function moveItem(stock: StockItem[], item: StockItem) {
  const plan = planMove(stock, item, getIngredient(CATALOG, item.ingredientId), TODAY);
  return plan.type === "refused" ? stock : applyStockChange(stock, plan.change);
}

it("resets the dates of an item that thaws", () => {
  const item = createItem("bacon", {
    location: "freezer",
    addedOn: "2026-11-01",
    packDate: "2026-11-05",
  });

  expect(moveItem([item], item)).toEqual([
    { ...item, location: "fridge", addedOn: TODAY, packDate: null, isThawed: true },
  ]);
});

it.each([
  ["2027-01-09", "2027-01-12"],
  ["2027-01-12", "2027-01-13"],
])("keeps the earlier cook-by when salmon thaws onto a pack from %s", (addedOn, expectedCookBy) => {
  const frozenItem = createItem("salmon", { location: "freezer" });

  const stock = moveItem([createItem("salmon", { addedOn }), frozenItem], frozenItem);

  expect(stock.map(getCookBy)).toEqual([expectedCookBy]);
});

it("returns frozen bread to the cupboard", () => {
  const item = createItem("bread", { location: "freezer" });

  expect(moveItem([item], item)).toMatchObject([{ location: "cupboard" }]);
});

describe("over random sequences of moves and days", () => {
  const sequenceArbitrary = fc.record({
    initialStock: createStockArbitrary(TRACKED_STOCK_KEYS),
    steps: fc.array(
      fc.record({
        key: fc.constantFrom(...TRACKED_STOCK_KEYS),
        elapsedDays: fc.constantFrom(0, 0, 0, 1, 2),
      }),
      {
        minLength: 10,
        maxLength: 40,
      },
    ),
  });

  /** Returns each move that was carried out. A move that needs confirmation is confirmed. */
  function runSequence({
    initialStock,
    steps,
  }: {
    initialStock: StockItem[];
    steps: { key: StockKey; elapsedDays: number }[];
  }) {
    let stock = initialStock;
    let today = TODAY;
    return steps.flatMap(({ key, elapsedDays }) => {
      today = addDays(today, elapsedDays);
      const item = findStockItem(stock, key);
      const plan = item && planMove(stock, item, getIngredient(CATALOG, key.ingredientId), today);
      if (!plan || plan.type === "refused") return [];
      const previousStock = stock;
      stock = applyStockChange(stock, plan.change);
      return { item, plan, previousStock, stock, today };
    });
  }

  function assertForEveryMove(assertMove: (move: ReturnType<typeof runSequence>[number]) => void) {
    fc.assert(
      fc.property(sequenceArbitrary, (sequence) => runSequence(sequence).forEach(assertMove)),
    );
  }

  it("an overdue item stays unchanged, or is discarded after confirmation", () => {
    assertForEveryMove(({ previousStock, stock, plan, today }) => {
      for (const item of previousStock.filter((entry) => isOverdue(getCookBy(entry), today))) {
        const expectedItems =
          plan.type === "replacesOverdue" && plan.change.removed.includes(item) ? [] : [item];
        expect(stock.filter(({ id }) => id === item.id)).toEqual(expectedItems);
      }
    });
  });

  it("no ingredient is frozen again after it has thawed", () => {
    fc.assert(
      fc.property(sequenceArbitrary, (sequence) => {
        const thawedIds = new Set<string>();
        for (const { item } of runSequence(sequence)) {
          if (item.location === "freezer") thawedIds.add(item.ingredientId);
          else expect(thawedIds).not.toContain(item.ingredientId);
        }
      }),
    );
  });

  it("thawing onto a usable pack never postpones its cook-by or makes it overdue", () => {
    assertForEveryMove(({ item, plan, previousStock, stock, today }) => {
      const key = { ingredientId: item.ingredientId, location: "fridge" } as const;
      const existingItem = findStockItem(previousStock, key);
      if (item.location !== "freezer" || plan.type !== "allowed" || !existingItem) return;
      const actualCookBy = getCookBy(findStockItem(stock, key)!)!;
      expect(actualCookBy >= today && actualCookBy <= getCookBy(existingItem)!).toBe(true);
    });
  });

  it("stock stays unique per ingredient and location", () => {
    assertForEveryMove(({ stock }) => {
      expect(new Set(stock.map((item) => `${item.ingredientId}/${item.location}`)).size).toBe(
        stock.length,
      );
    });
  });

  it("the inverse change restores the stock", () => {
    assertForEveryMove(({ previousStock, stock, plan }) => {
      expect(new Set(applyStockChange(stock, invertStockChange(plan.change)))).toEqual(
        new Set(previousStock),
      );
    });
  });
});
