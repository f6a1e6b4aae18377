import type { Dinner } from "@/catalog/types";
import { HOUR_MS, type Timestamp } from "../time";
import type { PickContext } from "./candidate";
import type { PickCriteria } from "./check-in";
import { filterDinners } from "./filter";
import { rankDinners } from "./rank";
import { skipRecentDinners, type CookedDinner } from "./repeats";

export const PICK_LIFETIME_MS = 12 * HOUR_MS;

export interface DinnerPick {
  checkInId: string;
  /** Null when no dinner satisfies the check-in. */
  dinnerId: string | null;
  pickedAt: Timestamp;
  /**
   * Raises the shops cap for this dinner only. Stocking a missing item from the Pick screen can
   * make the kitchen non-empty, which would otherwise enable the shops filter and drop the dinner.
   */
  toleratedMissingCount: number;
}

export function pickDinner(
  criteria: PickCriteria,
  context: PickContext,
  history: CookedDinner[],
  getRandomNumber: () => number,
): Dinner | null {
  const candidates = skipRecentDinners(filterDinners(criteria, context), history, context.today);
  return rankDinners(candidates, getRandomNumber)[0]?.dinner ?? null;
}

/** Returns true when the picked dinner no longer fits, or when none was picked and one now fits. */
export function isPickStale(
  pick: DinnerPick,
  criteria: PickCriteria,
  context: PickContext,
): boolean {
  const shops = Math.max(criteria.caps.shops, pick.toleratedMissingCount);
  const candidates = filterDinners({ ...criteria, caps: { ...criteria.caps, shops } }, context);
  return pick.dinnerId === null
    ? candidates.length > 0
    : !candidates.some(({ dinner }) => dinner.id === pick.dinnerId);
}
