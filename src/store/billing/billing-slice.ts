import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { FREE_ENTITLEMENT, type Entitlement } from "@/domain/entitlement";
import { hydrateState } from "../actions";

interface BillingState {
  entitlement: Entitlement;
  /** Orders store replies without relying on the device clock. */
  lastSequenceNumber: number;
  appliedSequenceNumber: number;
}

const initialState: BillingState = {
  entitlement: FREE_ENTITLEMENT,
  lastSequenceNumber: 0,
  appliedSequenceNumber: 0,
};

export const billingSlice = createSlice({
  name: "billing",
  initialState,
  reducers: {
    incrementSequenceNumber: (state) => {
      state.lastSequenceNumber += 1;
    },
    /** Ignores an entitlement that is older than the current one. */
    applyEntitlement: (
      state,
      { payload }: PayloadAction<{ entitlement: Entitlement; sequenceNumber: number }>,
    ) => {
      if (payload.sequenceNumber < state.appliedSequenceNumber) return;
      state.entitlement = payload.entitlement;
      state.appliedSequenceNumber = payload.sequenceNumber;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(hydrateState, (state, action) => {
      // A store reply received before the read completes is newer than the cached entitlement.
      if (state.appliedSequenceNumber === 0) state.entitlement = action.payload.entitlement;
    });
  },
});

export const { incrementSequenceNumber, applyEntitlement } = billingSlice.actions;
