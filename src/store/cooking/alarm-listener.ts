import { isRinging } from "@/domain/cooking/timer";
import type { AppStartListening, RootState } from "../types";
import { selectTimers } from "./cooking-selectors";

function selectIsAlarmOn(state: RootState): boolean {
  return (
    state.storage.readStatus !== "loading" &&
    state.device.isForeground &&
    selectTimers(state).some(isRinging)
  );
}

/** Plays the alarm while a timer is ringing and the app is in the foreground. */
export function listenForAlarms(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAlarmOn(state) !== selectIsAlarmOn(previousState),
    effect: (_action, { getState, extra: { alarm } }) => {
      if (selectIsAlarmOn(getState())) alarm.start();
      else alarm.stop();
    },
  });
}
