import type { LocalNotification, NotificationService } from "@/services/notifications";

/** Makes the system's scheduled notifications equal to a list, with one service call at a time. */
export class NotificationSynchronizer {
  /** Every id that may be scheduled or delivered. The system lists only the scheduled ones. */
  private readonly knownIds = new Set<string>();
  /** The JSON of each notification that is confirmed as scheduled. */
  private readonly confirmedJsonById = new Map<string, string>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly service: NotificationService) {}

  /** Makes the next synchronization schedule every notification again. */
  invalidateAll(): void {
    this.confirmedJsonById.clear();
  }

  /** Resolves to false if a service call fails. `getExpected` runs once earlier calls have ended. */
  synchronize(getExpected: () => LocalNotification[]): Promise<boolean> {
    const result = this.queue
      .then(() => this.applyDifference(getExpected()))
      .then(
        () => true,
        () => false,
      );
    this.queue = result;
    return result;
  }

  private async applyDifference(expectedNotifications: LocalNotification[]): Promise<void> {
    for (const id of await this.service.getScheduledIds()) this.knownIds.add(id);

    for (const id of [...this.knownIds]) {
      if (expectedNotifications.some((notification) => notification.id === id)) continue;
      this.confirmedJsonById.delete(id);
      await this.service.cancel(id);
      this.knownIds.delete(id);
    }

    for (const notification of expectedNotifications) {
      const json = JSON.stringify(notification);
      if (this.confirmedJsonById.get(notification.id) === json) continue;
      this.knownIds.add(notification.id);
      this.confirmedJsonById.delete(notification.id);
      await this.service.schedule(notification);
      this.confirmedJsonById.set(notification.id, json);
    }
  }
}
