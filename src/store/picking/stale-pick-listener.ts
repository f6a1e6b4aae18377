import { isPickStale } from "@/domain/picking/pick";
import { hydrateState } from "../actions";
import type { AppStartListening } from "../types";
import { selectLastCheckIn, selectPick, selectPickContext } from "./picking-selectors";
import { pickForCheckIn } from "./picking-thunks";

/** Picks again when a change of stock, date, settings or entitlement invalidates the pick. */
export function listenForStalePicks(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectPick(state) !== null &&
      state.storage.readStatus !== "loading" &&
      (previousState.storage.readStatus === "loading" ||
        hydrateState.match(action) ||
        selectPickContext(state) !== selectPickContext(previousState)),
    effect: (_action, { dispatch, getState }) => {
      const pick = selectPick(getState());
      const checkIn = selectLastCheckIn(getState());
      if (pick && checkIn && isPickStale(pick, checkIn.criteria, selectPickContext(getState()))) {
        dispatch(pickForCheckIn(checkIn));
      }
    },
  });
}
