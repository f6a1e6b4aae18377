import { createSelector } from "@reduxjs/toolkit";
import { getDinner } from "@/catalog/lookup";
import type { Dinner } from "@/catalog/types";
import type { CookSession } from "@/domain/cooking/session";
import type { StepTimer } from "@/domain/cooking/timer";
import type { RootState } from "../types";

export interface LabelledTimer {
  timer: StepTimer;
  label: string;
}

const NO_TIMERS: StepTimer[] = [];

export const selectSession = (state: RootState): CookSession | null => state.cooking.session;

const createSessionSelector =
  (sessionState: CookSession["state"]) =>
  (state: RootState): CookSession | null => {
    const session = selectSession(state);
    return session?.state === sessionState ? session : null;
  };

export const selectReadySession = createSessionSelector("ready");
export const selectCookingSession = createSessionSelector("cooking");
export const selectDoneSession = createSessionSelector("done");

export const selectIsCooking = (state: RootState): boolean => selectCookingSession(state) !== null;

export const selectSessionDinner = (state: RootState): Dinner | null => {
  const session = selectSession(state);
  return session && getDinner(state.catalog, session.dinnerId);
};

/** The servings chosen on the checklist for `dinnerId`, or the default before it has been opened. */
export const selectServingsForDinner = (state: RootState, dinnerId: string): number => {
  const session = selectReadySession(state);
  return session?.dinnerId === dinnerId ? session.servings : state.settings.defaultServings;
};

export const selectTimers = (state: RootState): StepTimer[] =>
  selectSession(state)?.timers ?? NO_TIMERS;

export const selectHasRunningTimer = (state: RootState): boolean =>
  selectTimers(state).some(({ status }) => status === "running");

export const selectLabelledTimers = createSelector(
  [selectTimers, selectSessionDinner],
  (timers, dinner): LabelledTimer[] =>
    timers.map((timer) => ({ timer, label: dinner?.steps[timer.stepIndex]?.timerLabel ?? "" })),
);
