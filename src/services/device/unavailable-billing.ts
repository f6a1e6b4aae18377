import { BillingError, type BillingService } from "../billing";

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError("unavailable"));

/** The adapter for a build without store billing. docs/release.md has the store adapter's contract. */
export const UNAVAILABLE_BILLING: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onEntitlementChange: () => () => undefined,
};
