import type { CalendarDate } from "../time";
import type { Candidate } from "./candidate";

export type PickReason =
  | { type: "cookBy"; ingredientId: string; cookBy: CalendarDate }
  | { type: "allInStock" }
  | { type: "timeSplit"; onFeetMin: number; sittingMin: number }
  | { type: "littleWashing"; washCount: number }
  | { type: "readyTime"; readyInMin: number };

const MAX_REASON_COUNT = 3;
const MAX_LITTLE_WASH_COUNT = 2;
const MIN_NOTABLE_SITTING_MIN = 3;

/** Returns one to three true statements about `candidate`, most important first. */
export function buildPickReasons(candidate: Candidate): PickReason[] {
  const { onFeetMin, readyInMin, washCount } = candidate.dinner;
  const sittingMin = readyInMin - onFeetMin;
  const reasons: PickReason[] = [];
  if (candidate.earliestDue) reasons.push({ type: "cookBy", ...candidate.earliestDue });
  if (candidate.missingCount === 0) reasons.push({ type: "allInStock" });
  if (sittingMin >= MIN_NOTABLE_SITTING_MIN)
    reasons.push({ type: "timeSplit", onFeetMin, sittingMin });
  if (washCount <= MAX_LITTLE_WASH_COUNT) reasons.push({ type: "littleWashing", washCount });
  if (reasons.length === 0) reasons.push({ type: "readyTime", readyInMin });
  return reasons.slice(0, MAX_REASON_COUNT);
}
