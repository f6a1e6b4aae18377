import type { StockItem } from "../stock/stock-item";
import { HOUR_MS, type Timestamp } from "../time";
import type { StepTimer } from "./timer";

export const SERVINGS_VALUES = [1, 2, 4] as const;
export type Servings = (typeof SERVINGS_VALUES)[number];

export const SESSION_LIFETIME_MS = 12 * HOUR_MS;

export interface CookSession {
  id: string;
  dinnerId: string;
  servings: Servings;
  state: "ready" | "cooking" | "done";
  startedAt: Timestamp;
  stepIndex: number;
  /** Ingredient and equipment ids that are ticked on the checklist. */
  checkedItemIds: string[];
  /** At most one timer per step. */
  timers: StepTimer[];
  /** The stock items that the dinner used, recorded when `state` becomes `done`. */
  usedStockItems: StockItem[];
}

export function findTimer(timers: StepTimer[], stepIndex: number): StepTimer | undefined {
  return timers.find((timer) => timer.stepIndex === stepIndex);
}
