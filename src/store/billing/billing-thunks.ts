import type { Entitlement, PlanId } from "@/domain/entitlement";
import { SECOND_MS } from "@/domain/time";
import { BillingError, type BillingFailure, type Plan } from "@/services/billing";
import type { AppThunk } from "../types";
import { applyEntitlement, incrementSequenceNumber } from "./billing-slice";

export type RequestFailure = BillingFailure | "timeout";
export type BillingResult<Value> = { value: Value } | { failure: RequestFailure };

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

function convertToResult<Value>(request: Promise<Value>): Promise<BillingResult<Value>> {
  return request.then(
    (value) => ({ value }),
    (error: unknown) => ({ failure: error instanceof BillingError ? error.failure : "refused" }),
  );
}

function awaitWithTimeout<Value>(request: Promise<Value>): Promise<BillingResult<Value>> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve({ failure: "timeout" }), REQUEST_TIMEOUT_MS);
    void convertToResult(request).then((result) => {
      clearTimeout(timeout);
      resolve(result);
    });
  });
}

function takeSequenceNumber(): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(incrementSequenceNumber());
    return getState().billing.lastSequenceNumber;
  };
}

/** Applies an entitlement that is current on arrival: a purchase reply or a store event. */
export function receiveEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch) => {
    dispatch(applyEntitlement({ entitlement, sequenceNumber: dispatch(takeSequenceNumber()) }));
  };
}

/** A restore reply is only as new as its request, so the sequence number is taken first. */
function requestEntitlement(options?: {
  isUserInitiated: boolean;
}): AppThunk<Promise<Entitlement>> {
  return async (dispatch, _getState, { billing }) => {
    const sequenceNumber = dispatch(takeSequenceNumber());
    const entitlement = await billing.restore(options);
    dispatch(applyEntitlement({ entitlement, sequenceNumber }));
    return entitlement;
  };
}

export function refreshEntitlement(): AppThunk<Promise<BillingResult<Entitlement>>> {
  return (dispatch) => convertToResult(dispatch(requestEntitlement()));
}

export function restorePurchases(): AppThunk<Promise<BillingResult<Entitlement>>> {
  return (dispatch) => awaitWithTimeout(dispatch(requestEntitlement({ isUserInitiated: true })));
}

export function loadPlans(): AppThunk<Promise<BillingResult<Plan[]>>> {
  return (_dispatch, _getState, { billing }) => awaitWithTimeout(billing.getPlans());
}

/** Has no timeout, because the user can stay on the store's purchase sheet for any time. */
export function purchasePlan(planId: PlanId): AppThunk<Promise<BillingResult<Entitlement>>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await convertToResult(billing.purchase(planId));
    if ("value" in result) dispatch(receiveEntitlement(result.value));
    return result;
  };
}
