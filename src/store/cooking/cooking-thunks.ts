import { getDinner } from "@/catalog/lookup";
import { findTimer } from "@/domain/cooking/session";
import { advanceTimer, createTimer, type StepTimer } from "@/domain/cooking/timer";
import { buildInventory, findItemToCook } from "@/domain/stock/inventory";
import type { StockItem } from "@/domain/stock/stock-item";
import { toCalendarDate, type Timestamp } from "@/domain/time";
import { selectPermissionStatus } from "../notifications/notification-selectors";
import { requestPermission } from "../notifications/notification-thunks";
import { selectStock, selectStockItem } from "../stock/stock-selectors";
import { changeStock } from "../stock/stock-slice";
import { removeStockItem } from "../stock/stock-thunks";
import type { AppThunk } from "../types";
import {
  selectCookingSession,
  selectReadySession,
  selectSessionDinner,
  selectTimers,
} from "./cooking-selectors";
import {
  markSessionStarted,
  completeSession,
  setSession,
  setStepIndex,
  setTimer,
} from "./cooking-slice";

/** Replaces the session with a new one, unless the checklist for `dinnerId` is already open. */
export function prepareDinner(dinnerId: string): AppThunk {
  return (dispatch, getState, { createId, getTime }) => {
    if (selectReadySession(getState())?.dinnerId === dinnerId) return;
    dispatch(
      setSession({
        id: createId(),
        dinnerId,
        servings: getState().settings.defaultServings,
        state: "ready",
        startedAt: getTime(),
        stepIndex: 0,
        checkedItemIds: [],
        timers: [],
        usedStockItems: [],
      }),
    );
  };
}

export function startCooking(): AppThunk {
  return (dispatch, _getState, { getTime }) => {
    dispatch(markSessionStarted(getTime()));
  };
}

/** Starts the step's timer, and requests the notification permission if it was never requested. */
export function startTimer(stepIndex: number): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const state = getState();
    const timerSec = selectSessionDinner(state)?.steps[stepIndex]?.timerSec;
    if (!timerSec) return;
    dispatch(setTimer(createTimer(stepIndex, timerSec, getTime())));
    if (state.settings.alertsOn && selectPermissionStatus(state) === "undetermined") {
      void dispatch(requestPermission());
    }
  };
}

/** Applies `transition`, such as `pauseTimer`, to the step's timer at the current time. */
export function updateTimer(
  stepIndex: number,
  transition: (timer: StepTimer, now: Timestamp) => StepTimer,
): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const timer = findTimer(selectTimers(getState()), stepIndex);
    const now = getTime();
    if (timer) dispatch(setTimer(transition(advanceTimer(timer, now), now)));
  };
}

/** Turns to the step of an existing timer. */
export function showTimerStep(stepIndex: number): AppThunk {
  return (dispatch, getState) => {
    if (findTimer(selectTimers(getState()), stepIndex)) dispatch(setStepIndex(stepIndex));
  };
}

export function finishCooking(): AppThunk {
  return (dispatch, getState, { catalog }) => {
    const session = selectCookingSession(getState());
    if (!session) return;
    // Stock is evaluated for the start date: the cooked pack may have become overdue since.
    const inventory = buildInventory(
      selectStock(getState()),
      catalog,
      toCalendarDate(session.startedAt),
    );
    const usedStockItems = getDinner(catalog, session.dinnerId).ingredients.flatMap(
      ({ ingredientId }) => findItemToCook(inventory, ingredientId) ?? [],
    );
    dispatch(completeSession(usedStockItems));
  };
}

/** Removes `usedItem` from stock, or restores it with its dates if it has been removed. */
export function toggleUsedItem(usedItem: StockItem): AppThunk {
  return (dispatch, getState, { playTapHaptic }) => {
    const item = selectStockItem(getState(), usedItem);
    playTapHaptic();
    dispatch(item ? removeStockItem(item) : changeStock({ removed: [], added: [usedItem] }));
  };
}
