import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from "@/services/notifications";

export const PERMISSIONS = {
  undetermined: { isGranted: false, canAskAgain: true },
  granted: { isGranted: true, canAskAgain: true },
  denied: { isGranted: false, canAskAgain: false },
} satisfies Record<string, NotificationPermission>;

/** An in-memory notification scheduler for tests and the browser. */
export class FakeNotificationService implements NotificationService {
  requiresExactAlarmSetting = false;
  permission: NotificationPermission = PERMISSIONS.undetermined;
  /** The permission that results from the system prompt. */
  promptResult: NotificationPermission = PERMISSIONS.granted;
  readonly scheduledById = new Map<string, LocalNotification>();
  private tapListener: ((target: NotificationTarget) => void) | null = null;
  private launchTarget: NotificationTarget | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission.canAskAgain) this.permission = this.promptResult;
    return this.permission;
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.scheduledById.keys()];
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.scheduledById.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.scheduledById.delete(id);
  }

  onTap(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Simulates a tap. With no listener, it is delivered as the tap that launches the app. */
  emitTap(target: NotificationTarget): void {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }

  openSystemSettings = (): void => {
    this.permission = PERMISSIONS.granted;
  };

  openExactAlarmSettings = (): void => undefined;
}
