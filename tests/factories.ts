import type { Dinner } from "../src/catalog/types";
import type { CookSession } from "../src/domain/cooking/session";
import type { Entitlement } from "../src/domain/entitlement";
import {
  createCriteria,
  FIRST_RUN_ANSWERS,
  type Answers,
  type CheckIn,
  type Rejection,
  type RejectionReason,
} from "../src/domain/picking/check-in";
import { DEFAULT_SETTINGS, type Settings } from "../src/domain/settings";
import type { StockItem } from "../src/domain/stock/stock-item";
import type { StoredDocument } from "../src/store/storage/document";

/** A Tuesday. */
export const TODAY = "2027-01-12";
export const START_TIME = new Date(`${TODAY}T18:26:00`).getTime();

export const PREMIUM_ENTITLEMENT: Entitlement = { premium: true, plan: "yearly", checkedAt: 1 };

export function createItem(ingredientId: string, overrides: Partial<StockItem> = {}): StockItem {
  const location = overrides.location ?? "fridge";
  return {
    id: `${ingredientId}-${location}`,
    ingredientId,
    location,
    addedOn: TODAY,
    packDate: null,
    isThawed: false,
    ...overrides,
  };
}

export function createCupboardItems(...ingredientIds: string[]): StockItem[] {
  return ingredientIds.map((ingredientId) => createItem(ingredientId, { location: "cupboard" }));
}

export function createSettings(overrides: Partial<Settings>): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function createCheckIn(overrides: Partial<Answers> = {}): CheckIn {
  const answers = { ...FIRST_RUN_ANSWERS, ...overrides };
  return { id: "check-in", at: START_TIME, ...answers, criteria: createCriteria(answers) };
}

/** Returns the part of a document in which `dinnerId` is the current pick. */
export function createPickState(
  dinnerId: string | null,
  answers: Partial<Answers> = {},
): Pick<StoredDocument, "checkIns" | "pick"> {
  return {
    checkIns: [createCheckIn(answers)],
    pick: { checkInId: "check-in", dinnerId, pickedAt: START_TIME, toleratedMissingCount: 0 },
  };
}

export function createSession(dinnerId: string, overrides: Partial<CookSession> = {}): CookSession {
  return {
    id: "session",
    dinnerId,
    servings: 2,
    state: "cooking",
    startedAt: START_TIME,
    stepIndex: 0,
    checkedItemIds: [],
    timers: [],
    usedStockItems: [],
    ...overrides,
  };
}

export function createDinner(
  id: string,
  overrides: Partial<Dinner> & { requiredIds?: string[] } = {},
): Dinner {
  const { requiredIds = ["pasta"], ...fields } = overrides;
  return {
    id,
    title: id,
    premium: false,
    onFeetMin: 5,
    readyInMin: 10,
    washCount: 1,
    needsShop: "none",
    appliances: ["hob"],
    ingredients: requiredIds.map((ingredientId) => ({
      ingredientId,
      qtyPerPerson: 1,
      optional: false,
    })),
    equipment: [{ id: "saucepan" }],
    steps: [],
    shortcuts: [],
    leftovers: "",
    ...fields,
  };
}

/** Returns a Lehmer generator of numbers in [0, 1). `seed` must be a positive integer. */
export function createSeededRandom(seed: number): () => number {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

export function createRejection(dinnerId: string, reason: RejectionReason): Rejection {
  return {
    id: `rejection-${dinnerId}`,
    checkInId: "check-in",
    dinnerId,
    reason,
    missingIngredientId: null,
  };
}
