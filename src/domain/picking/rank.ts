import type { Candidate } from "./candidate";

/**
 * Sorts by earliest cook-by date, then fewest missing ingredients, then lowest `onFeetMin`.
 * `getRandomNumber` breaks the remaining ties.
 */
export function rankDinners(candidates: Candidate[], getRandomNumber: () => number): Candidate[] {
  return candidates
    .map((candidate) => ({
      candidate,
      dueTime: candidate.earliestDue
        ? Date.parse(candidate.earliestDue.cookBy)
        : Number.MAX_SAFE_INTEGER,
      tieBreaker: getRandomNumber(),
    }))
    .sort(
      (first, second) =>
        first.dueTime - second.dueTime ||
        first.candidate.missingCount - second.candidate.missingCount ||
        first.candidate.dinner.onFeetMin - second.candidate.dinner.onFeetMin ||
        first.tieBreaker - second.tieBreaker,
    )
    .map(({ candidate }) => candidate);
}
