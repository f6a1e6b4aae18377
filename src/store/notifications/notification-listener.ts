import { SECOND_MS } from "@/domain/time";
import type { LocalNotification, NotificationService } from "@/services/notifications";
import { setNotificationPermission } from "../device/device-slice";
import type { AppStartListening } from "../types";
import { selectExpectedNotifications } from "./notification-selectors";

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Keeps the system's scheduled notifications equal to `selectExpectedNotifications`. */
export function listenForNotificationChanges(startListening: AppStartListening): void {
  /** Each notification passed to the service, as JSON. Null when it must be scheduled again. */
  const scheduledJsonById = new Map<string, string | null>();
  let queue = Promise.resolve(true);

  async function synchronizeNotifications(
    service: NotificationService,
    expectedNotifications: LocalNotification[],
  ): Promise<void> {
    const knownIds = new Set([...(await service.getScheduledIds()), ...scheduledJsonById.keys()]);
    for (const id of knownIds) {
      if (expectedNotifications.some((notification) => notification.id === id)) continue;
      scheduledJsonById.set(id, null);
      await service.cancel(id);
      scheduledJsonById.delete(id);
    }
    for (const notification of expectedNotifications) {
      const json = JSON.stringify(notification);
      if (scheduledJsonById.get(notification.id) === json) continue;
      scheduledJsonById.set(notification.id, null);
      await service.schedule(notification);
      scheduledJsonById.set(notification.id, json);
    }
  }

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
      if (setNotificationPermission.match(action)) {
        scheduledJsonById.forEach((_json, id) => scheduledJsonById.set(id, null));
      }

      const attemptSynchronization = async (): Promise<boolean> => {
        if (api.signal.aborted) return true;
        const now = api.extra.getTime();
        const expectedNotifications = selectExpectedNotifications(api.getState()).filter(
          ({ fireAt }) => fireAt > now,
        );
        return synchronizeNotifications(api.extra.notifications, expectedNotifications).then(
          () => true,
          () => false,
        );
      };

      for (;;) {
        queue = queue.then(attemptSynchronization);
        const hasSucceeded = await queue;
        if (hasSucceeded) return;
        await api.delay(RETRY_DELAY_MS);
      }
    },
  });
}
