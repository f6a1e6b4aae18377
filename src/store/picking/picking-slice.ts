import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CheckIn } from "@/domain/picking/check-in";
import { PICK_LIFETIME_MS, type DinnerPick } from "@/domain/picking/pick";
import { advanceClock, hydrateState } from "../actions";
import { markSessionStarted } from "../cooking/cooking-slice";
import { MAX_HISTORY_LENGTH } from "../storage/document";

interface PickingState {
  /** Oldest first. `pick` belongs to the last one. */
  checkIns: CheckIn[];
  pick: DinnerPick | null;
}

const initialState: PickingState = { checkIns: [], pick: null };

export const pickingSlice = createSlice({
  name: "picking",
  initialState,
  reducers: {
    /** Stores `pick` with its check-in, which is either new or an update of the last one. */
    savePick: (state, action: PayloadAction<{ checkIn: CheckIn; pick: DinnerPick }>) => {
      const { checkIn, pick } = action.payload;
      const earlierCheckIns = state.checkIns.filter(({ id }) => id !== checkIn.id);
      state.checkIns = [...earlierCheckIns, checkIn].slice(-MAX_HISTORY_LENGTH);
      state.pick = pick;
    },
    tolerateMissingCount: ({ pick }, action: PayloadAction<number>) => {
      if (pick) pick.toleratedMissingCount = Math.max(pick.toleratedMissingCount, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(hydrateState, (_state, { payload: { checkIns, pick } }) => ({ checkIns, pick }))
      .addCase(advanceClock, (state, { payload: now }) => {
        if (state.pick && now >= state.pick.pickedAt + PICK_LIFETIME_MS) state.pick = null;
      })
      .addCase(markSessionStarted, (state) => {
        state.pick = null;
      });
  },
});

export const { savePick, tolerateMissingCount } = pickingSlice.actions;
