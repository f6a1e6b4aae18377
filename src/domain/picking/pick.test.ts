import { CATALOG } from "@/catalog/catalog";
import { getRequiredIngredients } from "@/catalog/lookup";
import { ALL_ANSWERS } from "../../../tests/arbitraries";
import {
  createCheckIn,
  createCupboardItems,
  createDinner,
  createItem,
  createRejection,
  createSeededRandom,
  TODAY,
} from "../../../tests/factories";
import { createContext } from "../../../tests/pick-context";
import { addDays } from "../time";
import type { PickContext } from "./candidate";
import { createCriteria, type Answers } from "./check-in";
import { filterDinners } from "./filter";
import { pickDinner } from "./pick";
import { applyRejection } from "./rejection";
import type { CookedDinner } from "./repeats";

function pickDinnerId(
  context: PickContext,
  answers: Partial<Answers> = {},
  history: CookedDinner[] = [],
) {
  return pickDinner(createCheckIn(answers).criteria, context, history, createSeededRandom(1))?.id;
}

describe("ranking", () => {
  it("puts the nearest cook-by date first", () => {
    const dinners = [
      createDinner("bacon", { requiredIds: ["bacon"] }),
      createDinner("chicken", { requiredIds: ["chicken", "rice"] }),
    ];

    expect(
      pickDinnerId(createContext({ dinners, stock: [createItem("bacon"), createItem("chicken")] })),
    ).toBe("chicken");
  });

  it("then prefers fewer missing ingredients to less time on feet", () => {
    const dinners = [
      createDinner("quick", { requiredIds: ["rice"], onFeetMin: 1 }),
      createDinner("stocked", { onFeetMin: 9 }),
    ];

    expect(pickDinnerId(createContext({ dinners, stock: createCupboardItems("pasta") }))).toBe(
      "stocked",
    );
  });

  it("then prefers less time on feet", () => {
    const dinners = [
      createDinner("slow", { onFeetMin: 9 }),
      createDinner("quick", { onFeetMin: 3 }),
    ];

    expect(pickDinnerId(createContext({ dinners }))).toBe("quick");
  });

  it("breaks ties at random", () => {
    const context = createContext({ dinners: [createDinner("first"), createDinner("second")] });
    const getRandomNumber = createSeededRandom(1);

    const pickedIds = Array.from(
      { length: 20 },
      () => pickDinner(createCheckIn().criteria, context, [], getRandomNumber)?.id,
    );

    expect(new Set(pickedIds)).toEqual(new Set(["first", "second"]));
  });

  it("ignores the cook-by date of an optional ingredient", () => {
    const garnished = createDinner("garnished", { onFeetMin: 9 });
    garnished.ingredients.push({ ingredientId: "bacon", qtyPerPerson: 1, optional: true });

    expect(
      pickDinnerId(
        createContext({
          dinners: [garnished, createDinner("plain")],
          stock: [createItem("bacon")],
        }),
      ),
    ).toBe("plain");
  });

  it.each([false, true])(
    "starts an empty kitchen without raw meat or fish when isPremium is %s",
    (isPremium) => {
      const requiredIds = ALL_ANSWERS.flatMap((answers) => {
        const dinner = pickDinner(
          createCriteria(answers),
          createContext({ isPremium }),
          [],
          createSeededRandom(1),
        )!;
        return getRequiredIngredients(CATALOG, dinner).map(({ ingredientId }) => ingredientId);
      });

      expect(requiredIds.filter((id) => CATALOG.ingredientsById.get(id)!.tracked)).toEqual([]);
    },
  );
});

describe("filtering", () => {
  const dinners = [createDinner("chicken", { requiredIds: ["chicken"] })];
  const overdueChicken = createItem("chicken", { addedOn: addDays(TODAY, -2) });
  const frozenChicken = createItem("chicken", { location: "freezer" });

  it("leaves out a dinner that requires overdue food, even with a full shop", () => {
    expect(
      pickDinnerId(createContext({ dinners, stock: [overdueChicken] }), { shops: "full" }),
    ).toBeUndefined();
  });

  it("admits that dinner when a frozen pack has time to thaw", () => {
    expect(pickDinnerId(createContext({ dinners, stock: [overdueChicken, frozenChicken] }))).toBe(
      "chicken",
    );
  });

  it("counts frozen tracked food as missing under a deadline", () => {
    expect(
      pickDinnerId(createContext({ dinners, stock: [frozenChicken] }), {
        eatIn: "40",
        shops: "none",
      }),
    ).toBeUndefined();
  });

  it("counts other frozen food as in stock under a deadline", () => {
    const context = createContext({
      dinners: [createDinner("toast", { requiredIds: ["bread"] })],
      stock: [createItem("bread", { location: "freezer" })],
    });

    expect(pickDinnerId(context, { eatIn: "15", shops: "none" })).toBe("toast");
  });

  it("leaves out dinners that need a named missing ingredient, also with an empty kitchen", () => {
    const rejected = createDinner("rejected");
    const context = createContext({
      dinners: [rejected, createDinner("pasta"), createDinner("rice", { requiredIds: ["rice"] })],
    });
    const rejection = { ...createRejection("rejected", "missing"), missingIngredientId: "pasta" };

    const candidates = filterDinners(
      applyRejection(createCheckIn().criteria, rejection, rejected),
      context,
    );

    expect(candidates.map(({ dinner }) => dinner.id)).toEqual(["rice"]);
  });
});

describe("repeats", () => {
  const dinners = [
    createDinner("best", { onFeetMin: 1, requiredIds: ["chicken"] }),
    createDinner("other"),
  ];
  const createHistory = (dinnerIds: string[], ageDays = 1) =>
    dinnerIds.map((dinnerId) => ({ dinnerId, cookedOn: addDays(TODAY, -ageDays) }));

  it.each([
    [7, "other"],
    [8, "best"],
  ])("with the best dinner cooked %i days ago, picks '%s'", (ageDays, expectedId) => {
    expect(pickDinnerId(createContext({ dinners }), {}, createHistory(["best"], ageDays))).toBe(
      expectedId,
    );
  });

  it("skips only the last five dinners", () => {
    expect(
      pickDinnerId(
        createContext({ dinners }),
        {},
        createHistory(["best", "a", "b", "c", "d", "e"]),
      ),
    ).toBe("best");
  });

  it("repeats a dinner that uses food due tomorrow", () => {
    expect(
      pickDinnerId(
        createContext({ dinners, stock: [createItem("chicken")] }),
        {},
        createHistory(["best"]),
      ),
    ).toBe("best");
  });

  it("readmits the least recent dinner when all are recent", () => {
    expect(
      pickDinnerId(createContext({ dinners }), {}, createHistory(["best", "other", "best"])),
    ).toBe("other");
  });
});
