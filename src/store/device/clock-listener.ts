import { getTimerDeadline } from "@/domain/cooking/timer";
import { MINUTE_MS } from "@/domain/time";
import { advanceClock } from "../actions";
import { selectTimers } from "../cooking/cooking-selectors";
import type { AppStartListening } from "../types";
import { refreshClock } from "./device-thunks";

/**
 * Advances the clock at each timer deadline and on each whole minute, which covers midnight, expiry
 * and time-zone changes. It pauses in the background: finishing a timer there would cancel a
 * notification that the system has yet to deliver.
 */
export function listenForDeadlines(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      advanceClock.match(action) ||
      selectTimers(state) !== selectTimers(previousState) ||
      state.device.isForeground !== previousState.device.isForeground,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      const state = api.getState();
      if (!state.device.isForeground) return;

      const now = api.extra.getTime();
      const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
      const deadline = Math.min(nextMinute, ...selectTimers(state).map(getTimerDeadline));
      await api.delay(Math.max(0, deadline - now));
      api.dispatch(refreshClock());
    },
  });
}
