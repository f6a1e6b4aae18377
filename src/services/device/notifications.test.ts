import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { LocalNotification } from "../notifications";
import { createNotificationService } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted", canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: "timer-1" }]),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === "android";
const TIMER_TARGET = { type: "timer", sessionId: "session", stepIndex: 1 } as const;

function createTimerNotification(leadTimeMs: number): LocalNotification {
  return {
    id: "timer-1",
    title: "Title",
    body: "Body",
    fireAt: Date.now() + leadTimeMs,
    target: TIMER_TARGET,
  };
}

function createDeliveredNotification(data: unknown): any {
  return { request: { content: { data } } };
}

it("creates a high-importance channel before the prompt on Android, and none on iOS", async () => {
  let channelCallsAtPrompt: unknown;
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCallsAtPrompt = [...library.setNotificationChannelAsync.mock.calls];
    return { status: "granted", canAskAgain: true } as any;
  });

  await createNotificationService().requestPermission();

  expect(channelCallsAtPrompt).toEqual(
    isAndroid ? [["timer", { name: "Timers", importance: 6 }]] : [],
  );
});

it.each([
  [
    "iOS before the first prompt",
    { status: "undetermined", canAskAgain: true },
    { isGranted: false, canAskAgain: true },
  ],
  [
    "Android 13 before the first prompt",
    { status: "denied", canAskAgain: true },
    { isGranted: false, canAskAgain: true },
  ],
  [
    "a final refusal",
    { status: "denied", canAskAgain: false },
    { isGranted: false, canAskAgain: false },
  ],
  [
    "a denied status with granted set",
    { status: "denied", granted: true, canAskAgain: false },
    { isGranted: false, canAskAgain: false },
  ],
  ["a grant", { status: "granted", canAskAgain: true }, { isGranted: true, canAskAgain: true }],
])("maps the permission for %s", async (_name, response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValueOnce(response as any);

  expect(await createNotificationService().getPermission()).toEqual(expectedPermission);
});

it("schedules a timer at its absolute end time", async () => {
  const notification = createTimerNotification(60_000);

  await createNotificationService().schedule(notification);

  expect(library.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: "timer-1",
        content: {
          title: "Title",
          body: "Body",
          data: TIMER_TARGET,
          sound: true,
          interruptionLevel: "timeSensitive",
        },
        trigger: { type: "date", date: notification.fireAt, channelId: "timer" },
      },
    ],
  ]);
});

it("skips a notification that is due within 2 seconds", async () => {
  await createNotificationService().schedule(createTimerNotification(1999));

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it("dismisses a notification that it cancels", async () => {
  await createNotificationService().cancel("timer-1");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("timer-1");
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith("timer-1");
});

it("lists the scheduled identifiers", async () => {
  expect(await createNotificationService().getScheduledIds()).toEqual(["timer-1"]);
});

it.each([
  [TIMER_TARGET, false],
  [{ type: "cookBy" }, true],
])("in the foreground, handles %j with banner and sound set to %s", async (target, isExpected) => {
  createNotificationService();
  const handler = library.setNotificationHandler.mock.calls[0]![0]!;

  const behavior = await handler.handleNotification(createDeliveredNotification(target));

  expect(behavior).toMatchObject({ shouldShowBanner: isExpected, shouldPlaySound: isExpected });
});

it("reports and clears the tap that launched the app", () => {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: createDeliveredNotification(TIMER_TARGET),
  } as any);
  const listener = jest.fn();

  createNotificationService().onTap(listener);

  expect(listener.mock.calls).toEqual([[TIMER_TARGET]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it("ignores a tap with unrecognized data", () => {
  const listener = jest.fn();
  createNotificationService().onTap(listener);
  const emitResponse = library.addNotificationResponseReceivedListener.mock.calls[0]![0];

  emitResponse({ notification: createDeliveredNotification({ type: "timer" }) } as any);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  [33, false],
  [34, isAndroid],
])("at platform version %i, requiresExactAlarmSetting is %s", (version, isExpected) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

  expect(createNotificationService().requiresExactAlarmSetting).toBe(isExpected);
});

it("opens the exact-alarm settings with an intent", () => {
  createNotificationService().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
});
