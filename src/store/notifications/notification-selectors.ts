import { createSelector } from "@reduxjs/toolkit";
import { describeFinishedTimer, formatList } from "@/domain/text";
import { getTimestampAtHour } from "@/domain/time";
import type { LocalNotification } from "@/services/notifications";
import {
  selectHasRunningTimer,
  selectLabelledTimers,
  selectSession,
  selectSessionDinner,
} from "../cooking/cooking-selectors";
import { selectDatedItems } from "../stock/stock-selectors";
import type { RootState } from "../types";

export type PermissionStatus = "undetermined" | "granted" | "denied";

export const REMINDER_HOUR = 16;

export function selectPermissionStatus({ device, settings }: RootState): PermissionStatus {
  const permission = device.notificationPermission;
  if (!permission) return "undetermined";
  if (permission.isGranted) return "granted";
  return permission.canAskAgain && !settings.hasRequestedNotifications ? "undetermined" : "denied";
}

export const selectShouldOfferExactAlarms = (state: RootState): boolean =>
  state.settings.alertsOn &&
  !state.settings.hasSeenExactAlarmPrompt &&
  selectPermissionStatus(state) === "granted" &&
  selectHasRunningTimer(state);

const selectTimerNotifications = createSelector(
  [selectLabelledTimers, selectSessionDinner, (state: RootState) => selectSession(state)?.id],
  (timers, dinner, sessionId): LocalNotification[] =>
    timers.flatMap(({ timer, label }) => {
      if (timer.status !== "running" || !dinner || !sessionId) return [];
      return {
        id: `timer-${timer.stepIndex}`,
        title: describeFinishedTimer(label),
        body: `${dinner.title}, step ${timer.stepIndex + 1}`,
        fireAt: timer.timerEndsAt,
        target: { type: "timer", sessionId, stepIndex: timer.stepIndex },
      };
    }),
);

const selectReminderNotifications = createSelector(
  [selectDatedItems, (state: RootState) => state.device.timeZoneOffsetMin],
  (datedItems): LocalNotification[] =>
    [...new Set(datedItems.map(({ cookBy }) => cookBy))].map((date) => {
      const foodNames = datedItems
        .filter(({ cookBy }) => cookBy === date)
        .map(({ ingredient }) => ingredient.pluralName);
      return {
        id: `cook-by-${date}`,
        title: `Cook your ${formatList(foodNames)} today`,
        body: "Open Lowflame for tonight’s dinner.",
        fireAt: getTimestampAtHour(date, REMINDER_HOUR),
        target: { type: "cookBy" },
      };
    }),
);

/** The notifications that should be scheduled, including any whose `fireAt` has passed. */
export const selectExpectedNotifications = createSelector(
  [
    selectTimerNotifications,
    selectReminderNotifications,
    selectPermissionStatus,
    (state: RootState) => state.settings.alertsOn,
    (state: RootState) => state.settings.remindersOn,
  ],
  (timerNotifications, reminders, permissionStatus, alertsOn, remindersOn): LocalNotification[] =>
    permissionStatus === "granted"
      ? [...(alertsOn ? timerNotifications : []), ...(remindersOn ? reminders : [])]
      : [],
);
