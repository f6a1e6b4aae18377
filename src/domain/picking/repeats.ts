import { isDueSoon } from "../stock/cook-by";
import { countDaysBetween, type CalendarDate } from "../time";
import type { Candidate } from "./candidate";

export interface CookedDinner {
  dinnerId: string;
  cookedOn: CalendarDate;
}

const RECENT_DINNER_COUNT = 5;
const RECENT_DAY_COUNT = 7;

/**
 * Removes recently cooked dinners from `candidates`, except those that use food due soon.
 * When that leaves none, returns the one cooked least recently. `history` is ordered oldest first.
 */
export function skipRecentDinners(
  candidates: Candidate[],
  history: CookedDinner[],
  today: CalendarDate,
): Candidate[] {
  const recentIds = history
    .filter(({ cookedOn }) => countDaysBetween(cookedOn, today) <= RECENT_DAY_COUNT)
    .slice(-RECENT_DINNER_COUNT)
    .map(({ dinnerId }) => dinnerId);
  const remainingCandidates = candidates.filter(
    ({ dinner, earliestDue }) =>
      !recentIds.includes(dinner.id) || isDueSoon(earliestDue?.cookBy ?? null, today),
  );
  if (remainingCandidates.length > 0) return remainingCandidates;

  const getRecency = ({ dinner }: Candidate): number => recentIds.lastIndexOf(dinner.id);
  return [...candidates]
    .sort((first, second) => getRecency(first) - getRecency(second))
    .slice(0, 1);
}
