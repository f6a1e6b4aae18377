import type { Dinner } from "@/catalog/types";
import type { Candidate } from "@/domain/picking/candidate";
import type { Answers } from "@/domain/picking/check-in";
import { filterDinners } from "@/domain/picking/filter";
import { isDueSoon } from "@/domain/stock/cook-by";
import { DAY_MS } from "@/domain/time";
import {
  createCupboardItems,
  createItem,
  createSeededRandom,
  createSettings,
  PREMIUM_ENTITLEMENT,
  START_TIME,
} from "../../tests/factories";
import { createTestServices, launchStore } from "../../tests/test-services";
import { selectSession } from "./cooking/cooking-selectors";
import {
  finishCooking,
  prepareDinner,
  startCooking,
  toggleUsedItem,
} from "./cooking/cooking-thunks";
import {
  selectLastCheckIn,
  selectPickContext,
  selectPickOutcome,
} from "./picking/picking-selectors";
import { acceptRelaxation, excludePickedDinner, submitCheckIn } from "./picking/picking-thunks";
import { addStockItems } from "./stock/stock-thunks";
import type { StoredDocument } from "./storage/document";
import type { AppStore } from "./store";

const EVENING_COUNT = 14;
const SEEDS = [1, 2, 3, 4, 5];
const MAX_TAP_COUNT = 40;
const MEAT_AND_FISH_IDS = [
  "chicken",
  "salmon",
  "sausages",
  "bacon",
  "ham",
  "tuna",
  "prawns",
  "fish-fingers",
];

interface Persona {
  document: Partial<StoredDocument>;
  answers: Answers;
  /** Fridge food bought every fourth day. This persona also removes used-up tracked food. */
  shoppingIds: string[];
  acceptsDinner: (dinner: Dinner) => boolean;
}

const PERSONAS: Record<string, Persona> = {
  "a family": {
    document: {
      entitlement: PREMIUM_ENTITLEMENT,
      stock: [
        ...createCupboardItems("pasta", "rice", "tortillas", "potatoes", "baked-beans"),
        createItem("eggs"),
        createItem("cheese"),
      ],
    },
    answers: { energy: "okay", eatIn: "40", wash: "any", shops: "few" },
    shoppingIds: ["chicken", "sausages", "salmon", "ham"],
    acceptsDinner: () => true,
  },
  "a microwave-only cook": {
    document: {
      settings: createSettings({ disabledAppliances: ["oven", "hob"] }),
      stock: [
        ...createCupboardItems("bread", "baked-beans", "potatoes", "couscous"),
        createItem("cheese"),
        createItem("pesto"),
      ],
    },
    answers: { energy: "empty", eatIn: "15", wash: "one", shops: "none" },
    shoppingIds: ["salmon"],
    acceptsDinner: () => true,
  },
  "a meat-free student who never updates the kitchen": {
    document: {
      stock: [
        ...createCupboardItems("pasta", "bread", "baked-beans"),
        createItem("pesto"),
        createItem("bacon"),
      ],
    },
    answers: { energy: "low", eatIn: "norush", wash: "two", shops: "few" },
    shoppingIds: [],
    acceptsDinner: ({ ingredients }) =>
      !ingredients.some(({ ingredientId }) => MEAT_AND_FISH_IDS.includes(ingredientId)),
  },
};

/** Returns the accepted candidate, or null if the taps ran out, with every candidate shown. */
function chooseDinner(store: AppStore, persona: Persona) {
  const shownCandidates: Candidate[] = [];
  store.dispatch(submitCheckIn(persona.answers));
  for (let tapCount = 0; tapCount < MAX_TAP_COUNT; tapCount++) {
    const outcome = selectPickOutcome(store.getState())!;
    if (outcome.type === "noMatch") {
      store.dispatch(acceptRelaxation());
      continue;
    }
    shownCandidates.push(outcome.candidate);
    if (persona.acceptsDinner(outcome.candidate.dinner))
      return { accepted: outcome.candidate, shownCandidates };
    store.dispatch(excludePickedDinner());
  }
  return { accepted: null, shownCandidates };
}

function cookDinner(store: AppStore, dinner: Dinner, persona: Persona) {
  store.dispatch(prepareDinner(dinner.id));
  store.dispatch(startCooking());
  store.dispatch(finishCooking());
  for (const item of selectSession(store.getState())!.usedStockItems) {
    if (persona.shoppingIds.includes(item.ingredientId)) store.dispatch(toggleUsedItem(item));
  }
}

/** Launches the app on each of 14 evenings, and cooks the dinner that the persona accepts. */
async function simulateFortnight(persona: Persona, seed: number) {
  const services = {
    ...createTestServices(persona.document),
    getRandomNumber: createSeededRandom(seed),
  };
  const evenings = [];
  for (let dayIndex = 0; dayIndex < EVENING_COUNT; dayIndex++) {
    jest.setSystemTime(START_TIME + dayIndex * DAY_MS);
    const store = await launchStore(services);
    if (dayIndex % 4 === 0) {
      store.dispatch(
        addStockItems(
          persona.shoppingIds.map((ingredientId) => ({ ingredientId, location: "fridge" })),
        ),
      );
    }
    const { accepted, shownCandidates } = chooseDinner(store, persona);
    const context = selectPickContext(store.getState());
    const fittingCount = filterDinners(
      selectLastCheckIn(store.getState())!.criteria,
      context,
    ).length;
    evenings.push({ accepted, shownCandidates, fittingCount, today: context.today });
    if (accepted) cookDinner(store, accepted.dinner, persona);
    store.stop();
  }
  return evenings;
}

describe.each(Object.entries(PERSONAS))("14 evenings for %s", (_name, persona) => {
  const fortnights: Awaited<ReturnType<typeof simulateFortnight>>[] = [];

  beforeAll(async () => {
    jest.useFakeTimers();
    for (const seed of SEEDS) fortnights.push(await simulateFortnight(persona, seed));
  });

  it("have no dead end", () => {
    expect(fortnights.flat().filter(({ accepted }) => accepted)).toHaveLength(
      SEEDS.length * EVENING_COUNT,
    );
  });

  it("have no back-to-back repeat while another dinner fits, except for food due soon", () => {
    const repeats = fortnights.flatMap((evenings) =>
      evenings.filter(
        ({ accepted, fittingCount, today }, index) =>
          accepted?.dinner === evenings[index - 1]?.accepted?.dinner &&
          fittingCount > 1 &&
          !isDueSoon(accepted?.earliestDue?.cookBy ?? null, today),
      ),
    );

    expect(repeats).toEqual([]);
  });

  it("show no pick that relies on overdue food", () => {
    const requirements = fortnights
      .flat()
      .flatMap(({ shownCandidates }) =>
        shownCandidates.flatMap((candidate) => candidate.requirements),
      );

    expect(requirements.filter(({ availability }) => availability === "overdue")).toEqual([]);
  });
});
