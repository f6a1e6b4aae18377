import { setNotificationPermission } from "../device/device-slice";
import { updateSettings } from "../settings/settings-slice";
import type { AppThunk } from "../types";

/** Reads the permission. A rejected read keeps the previous value until the next foreground. */
export function refreshPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    const permission = await notifications.getPermission().catch(() => null);
    if (permission) dispatch(setNotificationPermission(permission));
  };
}

/** Shows the system prompt. A rejected request records nothing, so the next timer repeats it. */
export function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    const permission = await notifications.requestPermission().catch(() => null);
    if (!permission) return;
    dispatch(setNotificationPermission(permission));
    dispatch(updateSettings({ hasRequestedNotifications: true }));
  };
}

/** Switches a kind of notification on or off, and requests the permission when it is needed. */
export function setNotificationSetting(
  setting: "alertsOn" | "remindersOn",
  isOn: boolean,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateSettings({ [setting]: isOn }));
    const permission = getState().device.notificationPermission;
    if (isOn && !permission?.isGranted && permission?.canAskAgain) {
      void dispatch(requestPermission());
    }
  };
}
