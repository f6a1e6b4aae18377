import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Dimensions, Platform, View } from "react-native";
import { App } from "@/app";
import { DOUBLE_TAP_WINDOW_MS } from "@/components/ui/press-lock";
import { TAB_ROLE } from "@/components/ui/touchable";
import { Pager } from "@/services/device/pager";
import type { DatePickerProps, Services } from "@/services/services";
import type { StoredDocument } from "@/store/storage/document";
import { createTestServices, WINDOW_METRICS, type TestServices } from "./test-services";

type Name = string | RegExp;
type Role = "button" | "tab" | "radio" | "checkbox" | "switch";

function TestDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

interface LaunchOptions {
  window?: { width: number; height: number; fontScale: number };
  overrides?: Partial<Services>;
}

/** Renders the whole app on `services`, and waits for its first screen. */
export async function launchApp(services: TestServices, { window, overrides }: LaunchOptions = {}) {
  const dimensions = { ...WINDOW_METRICS.frame, scale: 3, fontScale: 1, ...window };
  Dimensions.set({ window: dimensions, screen: dimensions });
  render(<App services={{ ...services, Pager, DatePicker: TestDatePicker, ...overrides }} />);
  await advanceTime(0);
  await advanceTime(0);
}

export async function renderApp(document?: Partial<StoredDocument>, options?: LaunchOptions) {
  const services = createTestServices(document);
  await launchApp(services, options);
  return services;
}

/** Kills the app, lets `downtimeMs` pass, and launches it from storage. */
export async function restartApp(services: TestServices, downtimeMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await launchApp(services);
}

/** Suspends the app for `durationMs`, during which no JavaScript timer runs. */
export async function suspendApp(services: TestServices, durationMs: number) {
  await act(async () => services.emitForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.emitForeground(true));
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export function getControl(name: Name, role: Role = "button") {
  return screen.getByRole(role === "tab" ? TAB_ROLE : role, { name });
}

export function queryControl(name: Name, role: Role = "button") {
  return screen.queryByRole(role, { name });
}

export async function press(name: Name, role: Role = "button") {
  fireEvent.press(getControl(name, role));
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export async function pressAll(...names: Name[]) {
  for (const name of names) await press(name);
}

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

/** Presses Android's back button, or completes iOS's swipe-back gesture on the top screen. */
export async function goBackNatively() {
  if (Platform.OS === "android") {
    await act(async () => addBackListener.mock.calls.at(-1)![1]({} as any));
  } else {
    const topScreen = screen.UNSAFE_root.findAll((node) => node.props.onNativeDismissCancelled).at(
      -1,
    )!;
    const eventName = topScreen.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
    fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  }
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export async function selectDate(date: string) {
  fireEvent(screen.getByTestId("date-picker"), "select", date);
  await advanceTime(0);
}

export async function openItemDetail(tileName: Name) {
  fireEvent(getControl(tileName, "checkbox"), "longPress");
  await advanceTime(0);
}

/** Answers the four questions from Home. An undefined answer keeps the preselected one. */
export async function completeCheckIn(
  answers: { energy?: Name; eatIn?: Name; wash?: Name; shops?: Name } = {},
) {
  await press("Start check-in");
  for (const answer of [answers.energy, answers.eatIn, answers.wash]) {
    if (answer) await press(answer, "radio");
    await press("Next");
  }
  if (answers.shops) await press(answers.shops, "radio");
  await press("Find my dinner");
}

export async function openPick() {
  await press(/min on your feet$/);
}

export function getPickedTitle(): string {
  return screen.getByTestId("dinner-title").props.children;
}

/** Reads a figure from the Pick screen's stats card. */
export function readStatistic(label: "on your feet" | "until ready" | "to wash"): number {
  return parseInt(
    screen.getByLabelText(new RegExp(`^\\d+ (minutes )?${label}$`)).props["aria-label"],
    10,
  );
}
