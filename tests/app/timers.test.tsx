import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { MINUTE_MS } from "@/domain/time";
import { PERMISSIONS } from "../../dev/fake-notification-service";
import { createSession } from "../factories";
import {
  advanceTime,
  getControl,
  launchApp,
  press,
  pressAll,
  queryControl,
  renderApp,
  suspendApp,
} from "../render-app";
import { createTestServices, type TestServices } from "../test-services";

/** Step index 1 has a 5-minute timer, and step index 3 a 7-minute one. */
const createDocument = (stepIndex: number) => ({
  session: createSession("sausage-bean-pan", { stepIndex }),
});

async function startFiveMinuteTimer() {
  const services = await renderApp(createDocument(1));
  await press("Start timer");
  return services;
}

function readScheduledTitles({ notifications }: TestServices) {
  return [...notifications.scheduledById.values()].map(({ title }) => title);
}

describe("a running timer", () => {
  it("scenario, timer lost on lock: 7:00 has 4:00 left after 3 minutes in the background", async () => {
    const services = await renderApp(createDocument(3));
    await press("Start timer");

    await suspendApp(services, 3 * MINUTE_MS);

    expect(screen.getByText("4:00")).toBeOnTheScreen();
  });

  it("scenario, timers overlap: both are visible, with two named notifications", async () => {
    const services = await startFiveMinuteTimer();

    await pressAll("Next step", "Next step", "Start timer");

    expect(getControl(/^Sausages timer/)).toBeOnTheScreen();
    expect(screen.getByText("7:00")).toBeOnTheScreen();
    expect(readScheduledTitles(services)).toEqual(["Sausages: time’s up", "Beans: time’s up"]);
  });

  it("holds its time while paused", async () => {
    await startFiveMinuteTimer();
    await advanceTime(MINUTE_MS);
    await press("Pause");

    await advanceTime(MINUTE_MS);
    await press("Resume");

    expect(screen.getByText("4:00")).toBeOnTheScreen();
  });

  it("gains a minute", async () => {
    await startFiveMinuteTimer();

    await press("+1 min");

    expect(screen.getByText("6:00")).toBeOnTheScreen();
  });

  it("gains nothing from the second half of a double tap on Start", async () => {
    await renderApp(createDocument(1));
    fireEvent.press(getControl("Start timer"));

    await press("+1 min");

    expect(screen.getByText("5:00")).toBeOnTheScreen();
  });

  it("can be started again after a cancel", async () => {
    await startFiveMinuteTimer();

    await press("Cancel");

    expect(getControl("Start timer")).toBeOnTheScreen();
  });

  it("stays visible on Home", async () => {
    await startFiveMinuteTimer();

    await pressAll("Leave cooking", /^Leave for now/);

    expect(getControl(/^Sausages timer/)).toBeOnTheScreen();
  });

  it("re-renders only the dial on a tick", async () => {
    await startFiveMinuteTimer();
    await advanceTime(1000);
    renderedComponentNames.length = 0;

    await advanceTime(1000);

    expect(renderedComponentNames[0]).toBe("TimerDial");
    expect(
      renderedComponentNames.filter((name) => /Step|Cooking|Button|Pill|Ready/.test(name)),
    ).toEqual([]);
  });

  it("writes nothing to storage as it ticks", async () => {
    const services = await startFiveMinuteTimer();
    // The launch refresh of the entitlement writes once, when the store replies.
    await advanceTime(services.billing.state.delayMs);
    services.storage.setItem.mockClear();

    await advanceTime(2 * MINUTE_MS);

    expect(services.storage.setItem).not.toHaveBeenCalled();
  });
});

describe("a finished timer", () => {
  it("rings until it is dismissed", async () => {
    const services = await startFiveMinuteTimer();
    await advanceTime(5 * MINUTE_MS);
    expect(services.alarm.isOn).toBe(true);

    await press("Dismiss");

    expect(services.alarm.isOn).toBe(false);
  });

  it("stops ringing after a minute", async () => {
    const services = await startFiveMinuteTimer();

    await advanceTime(6 * MINUTE_MS);

    expect(services.alarm.isOn).toBe(false);
  });

  it("rings when notifications are denied", async () => {
    const services = createTestServices(createDocument(1));
    services.notifications.permission = PERMISSIONS.denied;
    await launchApp(services);
    await press("Start timer");

    await advanceTime(5 * MINUTE_MS);

    expect(services.alarm.isOn).toBe(true);
  });

  it("shows Done without ringing when it ended long ago in the background", async () => {
    const services = await startFiveMinuteTimer();

    await suspendApp(services, 20 * MINUTE_MS);

    expect(screen.getByText("Done")).toBeOnTheScreen();
    expect(services.alarm.isOn).toBe(false);
  });

  it("is announced", async () => {
    await startFiveMinuteTimer();

    await advanceTime(5 * MINUTE_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Sausages: time’s up",
    );
  });

  it("can be dismissed from another screen", async () => {
    const services = await startFiveMinuteTimer();
    await pressAll("Leave cooking", /^Leave for now/);
    await press("Settings", "tab");
    await advanceTime(5 * MINUTE_MS);

    await press("Dismiss");

    expect(services.alarm.isOn).toBe(false);
  });
});

describe("alerts", () => {
  it.each([
    ["finishing", ["Next step", "Next step", "Next step", "Dinner’s ready", "Finish anyway"]],
    ["abandoning", ["Leave cooking", /^Stop cooking/]],
  ])("scenario, alert outlives its timer: %s leaves no notification", async (_name, buttons) => {
    const services = await startFiveMinuteTimer();
    expect(readScheduledTitles(services)).toHaveLength(1);

    await pressAll(...buttons);

    expect(readScheduledTitles(services)).toEqual([]);
  });

  it("cancels the notification when alerts are switched off", async () => {
    const services = await startFiveMinuteTimer();

    await press("Alert me when it’s done", "switch");

    expect(readScheduledTitles(services)).toEqual([]);
  });

  it("shows no banner before the first permission prompt", async () => {
    await renderApp(createDocument(1));

    expect(screen.queryByText("Notifications are off")).toBeNull();
  });

  it("shows the banner after a refusal that Android would allow asking again", async () => {
    const services = createTestServices(createDocument(1));
    services.notifications.promptResult = { isGranted: false, canAskAgain: true };
    await launchApp(services);

    await press("Start timer");

    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });

  it("schedules the running timer once it is allowed in the system settings", async () => {
    const services = createTestServices(createDocument(1));
    services.notifications.permission = PERMISSIONS.denied;
    await launchApp(services);
    await pressAll("Start timer", /^Notifications are off/);

    await suspendApp(services, 5000);

    expect(readScheduledTitles(services)).toEqual(["Sausages: time’s up"]);
  });

  it("offers the exact-alarm setting once", async () => {
    const services = createTestServices(createDocument(1));
    services.notifications.requiresExactAlarmSetting = true;
    services.notifications.openExactAlarmSettings = jest.fn();
    await launchApp(services);

    await pressAll("Start timer", "Allow");

    expect(services.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(queryControl("Allow")).toBeNull();
  });
});

describe("a notification tap", () => {
  const target = { type: "timer", sessionId: "session", stepIndex: 1 } as const;

  it("opens the timer's step from Home", async () => {
    const services = await startFiveMinuteTimer();
    await pressAll("Next step", "Leave cooking", /^Leave for now/);

    await act(async () => services.notifications.emitTap(target));

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  });

  it("opens the timer's step on a cold start", async () => {
    const services = await startFiveMinuteTimer();
    await press("Next step");
    screen.unmount();
    services.notifications.emitTap(target);

    await launchApp(services);

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  });

  it("is ignored when it belongs to an earlier session", async () => {
    const services = await startFiveMinuteTimer();
    await press("Next step");

    await act(async () =>
      services.notifications.emitTap({ ...target, sessionId: "earlier-session" }),
    );

    expect(screen.getByText(/^Step 3 of/)).toBeOnTheScreen();
  });
});
