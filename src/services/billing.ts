import type { Entitlement, PlanId } from "@/domain/entitlement";

export interface Plan {
  id: PlanId;
  /** The store's localized price string. */
  price: string;
  /** The length of the free trial, or null when this user is not eligible for one. */
  trialDays: number | null;
}

export type BillingFailure = "offline" | "refused" | "cancelled" | "pending" | "unavailable";

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing request failed with failure "${failure}"`);
  }
}

/** The app store's billing. Every promise rejects with a `BillingError`. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<Entitlement>;
  /** Shows no UI unless `isUserInitiated` is true, in which case it may prompt for sign-in. */
  restore(options?: { isUserInitiated: boolean }): Promise<Entitlement>;
  /** Returns a function that removes `listener`. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
}
