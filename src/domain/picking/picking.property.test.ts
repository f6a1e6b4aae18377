import fc from "fast-check";
import { CATALOG } from "@/catalog/catalog";
import { getIngredient, getRequiredIngredients } from "@/catalog/lookup";
import { APPLIANCES, type Dinner } from "@/catalog/types";
import { ALL_ANSWERS, ALL_STOCK_KEYS, createStockArbitrary } from "../../../tests/arbitraries";
import { createRejection, createSeededRandom, TODAY } from "../../../tests/factories";
import { createContext } from "../../../tests/pick-context";
import { calculateCookBy } from "../stock/cook-by";
import type { StockItem } from "../stock/stock-item";
import { evaluateDinner, type PickContext } from "./candidate";
import { createCriteria, REJECTION_REASONS, type PickCriteria } from "./check-in";
import { pickDinner } from "./pick";
import { buildPickReasons, type PickReason } from "./reasons";
import { applyRejection } from "./rejection";
import { findBestRelaxation, relaxConstraint } from "./relaxation";

const SCENARIO_COUNT = 25;
const DINNER_IDS = CATALOG.dinners.map(({ id }) => id);

/** One appearance of the Pick screen, after any relaxation that it needed. */
interface Observation {
  dinner: Dinner | null;
  criteria: PickCriteria;
  context: PickContext;
  stock: StockItem[];
  rejectedIds: string[];
}

const scenarioArbitrary = fc.record({
  stock: fc.oneof(fc.constant([]), { arbitrary: createStockArbitrary(ALL_STOCK_KEYS), weight: 4 }),
  isPremium: fc.boolean(),
  excludedDinnerIds: fc.oneof(fc.constant([]), fc.subarray(DINNER_IDS), fc.constant(DINNER_IDS)),
  disabledAppliances: fc.subarray([...APPLIANCES]),
  reasons: fc.array(fc.constantFrom(...REJECTION_REASONS), { minLength: 2, maxLength: 8 }),
});

/** Runs every check-in through the scenario's rejections, accepting each No Fit offer. */
function observeScenario({ reasons, stock, ...settings }: any): Observation[] {
  const context = createContext({ stock, ...settings });
  const getRandomNumber = createSeededRandom(7);
  return ALL_ANSWERS.flatMap((answers) => {
    let criteria = createCriteria(answers);
    let rejectedIds: string[] = [];
    return reasons.map((reason: any) => {
      if (!pickDinner(criteria, context, [], getRandomNumber)) {
        const { relaxation } = findBestRelaxation(criteria, context);
        criteria = relaxConstraint(criteria, relaxation);
        if (["clearRejections", "liftAll"].includes(relaxation.type)) rejectedIds = [];
      }
      const dinner = pickDinner(criteria, context, [], getRandomNumber);
      const observation = { dinner, criteria, context, stock, rejectedIds };
      if (dinner) {
        criteria = applyRejection(criteria, createRejection(dinner.id, reason), dinner);
        rejectedIds = [...rejectedIds, dinner.id];
      }
      return observation;
    });
  });
}

const observations = fc.sample(scenarioArbitrary, SCENARIO_COUNT).flatMap(observeScenario);

function expectForEveryPick(holds: (dinner: Dinner, observation: Observation) => boolean) {
  const violation = observations.find(
    (observation) => observation.dinner && !holds(observation.dinner, observation),
  );
  expect(
    violation && {
      dinnerId: violation.dinner?.id,
      criteria: violation.criteria,
      stock: violation.stock,
    },
  ).toBeUndefined();
}

// The next functions restate the stock rules from the raw items, independently of the inventory.
const getCookBy = (item: StockItem) =>
  calculateCookBy(item, getIngredient(CATALOG, item.ingredientId));

function isUsable(item: StockItem, { caps }: PickCriteria) {
  const needsThawing =
    item.location === "freezer" && getIngredient(CATALOG, item.ingredientId).tracked;
  return needsThawing ? caps.eatIn === Infinity : (getCookBy(item) ?? TODAY) >= TODAY;
}

function listMissingIds(dinner: Dinner, { stock, criteria }: Observation) {
  return getRequiredIngredients(CATALOG, dinner)
    .map(({ ingredientId }) => ingredientId)
    .filter((id) => !stock.some((item) => item.ingredientId === id && isUsable(item, criteria)));
}

function isReasonTrue(reason: PickReason, dinner: Dinner, observation: Observation) {
  switch (reason.type) {
    case "cookBy":
      return (
        reason.cookBy >= TODAY &&
        dinner.ingredients.some(
          (entry) => entry.ingredientId === reason.ingredientId && !entry.optional,
        ) &&
        observation.stock.some(
          (item) => item.ingredientId === reason.ingredientId && getCookBy(item) === reason.cookBy,
        )
      );
    case "allInStock":
      return listMissingIds(dinner, observation).length === 0;
    case "timeSplit":
      return (
        reason.onFeetMin === dinner.onFeetMin &&
        reason.onFeetMin + reason.sittingMin === dinner.readyInMin
      );
    case "littleWashing":
      return reason.washCount === dinner.washCount && dinner.washCount <= 2;
    case "readyTime":
      return reason.readyInMin === dinner.readyInMin;
  }
}

describe("over all 108 check-ins with random kitchens, settings and rejections", () => {
  it("No Fit's offer always yields a dinner", () => {
    expect(observations.length).toBeGreaterThan(108 * SCENARIO_COUNT);
    expect(observations.find(({ dinner }) => dinner === null)?.criteria).toBeUndefined();
  });

  it("a pick satisfies its caps", () => {
    expectForEveryPick((dinner, observation) => {
      const { caps } = observation.criteria;
      return (
        dinner.onFeetMin <= caps.energy &&
        dinner.readyInMin <= caps.eatIn &&
        dinner.washCount <= caps.wash &&
        (observation.stock.length === 0 || listMissingIds(dinner, observation).length <= caps.shops)
      );
    });
  });

  it("a rejected dinner stays out until it is brought back", () => {
    expectForEveryPick((dinner, { rejectedIds }) => !rejectedIds.includes(dinner.id));
  });

  it("a pick has one to three reasons, all true", () => {
    expectForEveryPick((dinner, observation) => {
      const reasons = buildPickReasons(
        evaluateDinner(dinner, observation.criteria.caps, observation.context),
      );
      return (
        reasons.length >= 1 &&
        reasons.length <= 3 &&
        reasons.every((reason) => isReasonTrue(reason, dinner, observation))
      );
    });
  });

  it("a free user gets no premium dinner", () => {
    expectForEveryPick((dinner, { context }) => context.isPremium || !dinner.premium);
  });

  it("no pick relies on overdue food", () => {
    expectForEveryPick((dinner, observation) =>
      listMissingIds(dinner, observation).every(
        (id) =>
          !observation.stock.some(
            (item) => item.ingredientId === id && (getCookBy(item) ?? TODAY) < TODAY,
          ),
      ),
    );
  });
});
