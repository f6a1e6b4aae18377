import type { Timestamp } from "@/domain/time";

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

/** What a notification refers to. It is returned when the user taps the notification. */
export type NotificationTarget =
  { type: "timer"; sessionId: string; stepIndex: number } | { type: "cookBy" };

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Timestamp;
  target: NotificationTarget;
}

export interface NotificationService {
  /** True when on-time delivery needs a system setting whose state the app cannot read. */
  requiresExactAlarmSetting: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces any scheduled notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels the notification, and dismisses it if it has been delivered. */
  cancel(id: string): Promise<void>;
  /** Also reports a tap that launched the app. Returns a function that removes `listener`. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
  openSystemSettings(): void;
  openExactAlarmSettings(): void;
}
