import { isPickStale } from "@/domain/picking/pick";
import { advanceClock, hydrateState } from "../actions";
import type { AppStartListening } from "../types";
import { selectLastCheckIn, selectPick, selectPickContext } from "./picking-selectors";
import { pickForCheckIn } from "./picking-thunks";

/** Picks again when a change of stock, date, settings or entitlement invalidates the pick. */
export function listenForStalePicks(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectPick(state) !== null &&
      // advanceClock follows hydration and removes an expired pick before it can be renewed.
      !hydrateState.match(action) &&
      (advanceClock.match(action) || selectPickContext(state) !== selectPickContext(previousState)),
    effect: (_action, { dispatch, getState }) => {
      const pick = selectPick(getState());
      const checkIn = selectLastCheckIn(getState());
      if (pick && checkIn && isPickStale(pick, checkIn.criteria, selectPickContext(getState()))) {
        dispatch(pickForCheckIn(checkIn, pick.pickedAt));
      }
    },
  });
}
