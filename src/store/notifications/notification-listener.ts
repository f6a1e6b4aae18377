import { SECOND_MS } from "@/domain/time";
import type { LocalNotification, NotificationService } from "@/services/notifications";
import { setNotificationPermission } from "../device/device-slice";
import type { AppStartListening } from "../types";
import { selectExpectedNotifications } from "./notification-selectors";
import { NotificationSynchronizer } from "./notification-synchronizer";

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Keeps the system's scheduled notifications equal to `selectExpectedNotifications`. */
export function listenForNotificationChanges(
  startListening: AppStartListening,
  service: NotificationService,
): void {
  const synchronizer = new NotificationSynchronizer(service);

  startListening({
    predicate: (action, state, previousState) =>
      state.storage.readStatus !== "loading" &&
      state.device.notificationPermission !== null &&
      (setNotificationPermission.match(action) ||
        selectExpectedNotifications(state) !== selectExpectedNotifications(previousState)),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      // The permission is read on each return to the foreground. Scheduling again at that point
      // makes an inexact Android alarm exact if the user has just allowed exact alarms.
      if (setNotificationPermission.match(action)) synchronizer.invalidateAll();

      const getExpected = (): LocalNotification[] =>
        selectExpectedNotifications(api.getState()).filter(
          ({ fireAt }) => fireAt > api.extra.getTime(),
        );
      while (!(await synchronizer.synchronize(getExpected))) await api.delay(RETRY_DELAY_MS);
    },
  });
}
