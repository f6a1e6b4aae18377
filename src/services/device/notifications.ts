import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { z } from "zod/v3";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from "../notifications";

/** Android drops a trigger date in the past and iOS rejects it. */
const MIN_LEAD_TIME_MS = 2000;
/** Android 14 and later deny SCHEDULE_EXACT_ALARM by default. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

const CHANNELS = {
  timer: { name: "Timers", importance: Notifications.AndroidImportance.HIGH },
  cookBy: { name: "Cook-by reminders", importance: Notifications.AndroidImportance.DEFAULT },
};

const targetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("timer"), sessionId: z.string(), stepIndex: z.number() }),
  z.object({ type: z.literal("cookBy") }),
]);

function parseTarget(notification: Notifications.Notification): NotificationTarget | undefined {
  return targetSchema.safeParse(notification.request.content.data).data;
}

async function createChannel(channelId: NotificationTarget["type"]): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(channelId, CHANNELS[channelId]);
  }
}

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  return { isGranted: response.status === "granted", canAskAgain: response.canAskAgain };
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13+ shows the prompt only once a channel exists.
  await createChannel("timer");
  return toPermission(await Notifications.requestPermissionsAsync());
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, fireAt, target } = notification;
  await createChannel(target.type);
  if (fireAt - Date.now() < MIN_LEAD_TIME_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target,
      sound: true,
      interruptionLevel: target.type === "timer" ? "timeSensitive" : "active",
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: target.type,
    },
  });
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const target = parseTarget(response.notification);
    if (target) listener(target);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    // In the foreground, the in-app alarm announces a timer, so only a reminder is shown.
    handleNotification: async (notification) => {
      const isReminder = parseTarget(notification)?.type === "cookBy";
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    requiresExactAlarmSetting:
      Platform.OS === "android" && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    getScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    schedule: scheduleNotification,
    cancel: cancelNotification,
    onTap: subscribeToTaps,
    openSystemSettings: () => void Linking.openSettings(),
    openExactAlarmSettings: () =>
      void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),
  };
}
