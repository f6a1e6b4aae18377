import type { Timestamp } from "./time";

export const PLAN_IDS = ["yearly", "monthly", "lifetime"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  premium: boolean;
  plan: PlanId | null;
  checkedAt: Timestamp;
}

export const FREE_ENTITLEMENT: Entitlement = { premium: false, plan: null, checkedAt: 0 };
