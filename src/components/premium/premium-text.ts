import type { PlanId } from "@/domain/entitlement";
import type { Plan } from "@/services/billing";
import type { RequestFailure } from "@/store/billing/billing-thunks";
import type { NoticeProps } from "../ui/notice";

export const PLAN_TEXTS: Record<PlanId, { name: string; period: string; description: string }> = {
  yearly: { name: "Yearly", period: "a year", description: "Cancel any time" },
  monthly: { name: "Monthly", period: "a month", description: "Cancel any time" },
  lifetime: { name: "Lifetime", period: "once", description: "Yours to keep" },
};

export type BillingOutcome = RequestFailure | "nothingToRestore";

export const OUTCOME_NOTICES: Record<BillingOutcome, NoticeProps> = {
  offline: {
    tone: "warning",
    icon: "wifi-off",
    title: "Needs a connection",
    message: "Get back online and try again.",
  },
  timeout: {
    tone: "warning",
    icon: "timer-sand",
    title: "The store is taking too long",
    message: "Try again in a moment.",
  },
  refused: {
    tone: "warning",
    icon: "credit-card-off-outline",
    title: "The store couldn’t complete that",
    message: "Nothing has changed. Check your store account and try again.",
  },
  cancelled: {
    tone: "secondary",
    icon: "information-outline",
    title: "Cancelled",
    message: "You haven’t been charged.",
  },
  pending: {
    tone: "secondary",
    icon: "account-clock-outline",
    title: "Waiting for approval",
    message: "Premium unlocks by itself once the purchase is approved.",
  },
  unavailable: {
    tone: "warning",
    icon: "store-off-outline",
    title: "The store isn’t available",
    message: "Premium can’t be bought right now. Your free dinners work as always.",
  },
  nothingToRestore: {
    tone: "secondary",
    icon: "information-outline",
    title: "Nothing to restore",
    message: "This store account has no Lowflame purchase.",
  },
};

export function describePurchaseAction({ id, price, trialDays }: Plan): string {
  if (trialDays !== null) return `Start ${trialDays}-day free trial`;
  return id === "lifetime" ? `Buy for ${price}` : `Subscribe for ${price}`;
}

export function describePlanTerms({ id, price, trialDays }: Plan): string {
  if (id === "lifetime") return `One payment of ${price}. Nothing renews.`;
  const trial = trialDays === null ? "" : `Free for ${trialDays} days, then `;
  return `${trial}${price} ${PLAN_TEXTS[id].period}. Renews until you cancel in your store account.`;
}
