import { useEffect, useState } from "react";
import type { Entitlement, PlanId } from "@/domain/entitlement";
import { useAppDispatch } from "@/hooks/use-store";
import type { Plan } from "@/services/billing";
import {
  loadPlans,
  purchasePlan,
  restorePurchases,
  type BillingResult,
} from "@/store/billing/billing-thunks";
import type { AppThunk } from "@/store/types";
import type { BillingOutcome } from "./premium-text";

type RequestType = "purchase" | "restore";

interface Paywall {
  /** Null while the plans are loading. */
  plansResult: BillingResult<Plan[]> | null;
  activeRequest: RequestType | null;
  /** Why the last purchase or restore did not unlock Premium. */
  outcome: BillingOutcome | null;
  reloadPlans: () => void;
  purchase: (planId: PlanId) => void;
  restore: () => void;
}

export function usePaywall(): Paywall {
  const dispatch = useAppDispatch();
  const [plansResult, setPlansResult] = useState<Paywall["plansResult"]>(null);
  const [activeRequest, setActiveRequest] = useState<RequestType | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  useEffect(() => {
    if (plansResult === null) void dispatch(loadPlans()).then(setPlansResult);
  }, [dispatch, plansResult]);

  async function runRequest(
    type: RequestType,
    request: AppThunk<Promise<BillingResult<Entitlement>>>,
  ): Promise<void> {
    if (activeRequest) return;
    setActiveRequest(type);
    setOutcome(null);
    const result = await dispatch(request);
    setActiveRequest(null);
    if ("failure" in result) setOutcome(result.failure);
    else if (!result.value.premium) setOutcome(type === "restore" ? "nothingToRestore" : "refused");
  }

  return {
    plansResult,
    activeRequest,
    outcome,
    reloadPlans: () => {
      setOutcome(null);
      setPlansResult(null);
    },
    purchase: (planId) => void runRequest("purchase", purchasePlan(planId)),
    restore: () => void runRequest("restore", restorePurchases()),
  };
}
