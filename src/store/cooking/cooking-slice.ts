import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { SESSION_LIFETIME_MS, type CookSession, type Servings } from "@/domain/cooking/session";
import { advanceTimer, type StepTimer } from "@/domain/cooking/timer";
import { toggleMember } from "@/domain/list";
import type { CookedDinner } from "@/domain/picking/repeats";
import type { StockItem } from "@/domain/stock/stock-item";
import { toCalendarDate, type Timestamp } from "@/domain/time";
import { advanceClock, hydrateState } from "../actions";
import { MAX_HISTORY_LENGTH } from "../storage/document";

interface CookingState {
  session: CookSession | null;
  /** Oldest first. */
  cookedDinners: CookedDinner[];
}

const initialState: CookingState = { session: null, cookedDinners: [] };

export const cookingSlice = createSlice({
  name: "cooking",
  initialState,
  reducers: {
    setSession: (state, action: PayloadAction<CookSession>) => {
      state.session = action.payload;
    },
    clearSession: (state) => {
      state.session = null;
    },
    setServings: ({ session }, action: PayloadAction<Servings>) => {
      if (session) session.servings = action.payload;
    },
    toggleChecklistItem: ({ session }, action: PayloadAction<string>) => {
      if (session) session.checkedItemIds = toggleMember(session.checkedItemIds, action.payload);
    },
    markSessionStarted: (state, { payload: now }: PayloadAction<Timestamp>) => {
      if (state.session?.state !== "ready") return;
      state.session.state = "cooking";
      state.session.startedAt = now;
      const cookedDinner = { dinnerId: state.session.dinnerId, cookedOn: toCalendarDate(now) };
      state.cookedDinners = [...state.cookedDinners, cookedDinner].slice(-MAX_HISTORY_LENGTH);
    },
    setStepIndex: ({ session }, action: PayloadAction<number>) => {
      if (session) session.stepIndex = action.payload;
    },
    /** Adds a timer, or replaces the one for the same step. */
    setTimer: ({ session }, { payload: timer }: PayloadAction<StepTimer>) => {
      if (session?.state !== "cooking") return;
      const otherTimers = session.timers.filter(({ stepIndex }) => stepIndex !== timer.stepIndex);
      session.timers = [...otherTimers, timer].sort((a, b) => a.stepIndex - b.stepIndex);
    },
    cancelTimer: ({ session }, action: PayloadAction<number>) => {
      if (!session) return;
      session.timers = session.timers.filter(({ stepIndex }) => stepIndex !== action.payload);
    },
    completeSession: ({ session }, { payload: usedStockItems }: PayloadAction<StockItem[]>) => {
      if (session?.state !== "cooking") return;
      session.state = "done";
      session.timers = [];
      session.usedStockItems = usedStockItems;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(hydrateState, (state, { payload: { session, cookedDinners } }) => ({
        // A repeated read must not end a dinner that was started after the first read failed.
        session: state.session?.state === "cooking" ? state.session : session,
        cookedDinners,
      }))
      .addCase(advanceClock, (state, { payload: now }) => {
        if (!state.session) return;
        const { timers, startedAt } = state.session;
        timers.forEach((timer, index) => {
          const advancedTimer = advanceTimer(timer, now);
          if (advancedTimer !== timer) timers[index] = advancedTimer;
        });
        if (now >= startedAt + SESSION_LIFETIME_MS) state.session = null;
      });
  },
});

export const {
  setSession,
  clearSession,
  setServings,
  toggleChecklistItem,
  markSessionStarted,
  setStepIndex,
  setTimer,
  cancelTimer,
  completeSession,
} = cookingSlice.actions;
