import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createPickState } from "../factories";
import {
  completeCheckIn,
  getControl,
  getPickedTitle,
  openPick,
  press,
  pressAll,
  renderApp,
} from "../render-app";

it("announces a new pick", async () => {
  await renderApp(createPickState("pesto-pea-pasta"));
  await openPick();

  await pressAll("Not this", /^Just don’t fancy it/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Tonight’s pick: ${getPickedTitle()}`,
  );
});

it("moves the screen reader's focus into a sheet", async () => {
  const services = await renderApp(createPickState("pesto-pea-pasta"));
  await openPick();

  await press("Not this");

  expect(services.setAccessibilityFocus).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Cook this")).toBeNull();
});

it("keeps the main button clear of the home indicator", async () => {
  await renderApp();
  await press("Start check-in");

  expect(screen.getByTestId("screen-footer")).toHaveStyle({ paddingBottom: 34 });
});

it("scenario, large text: the whole flow is available at 200% on a 320 pt screen", async () => {
  await renderApp({}, { window: { width: 320, height: 568, fontScale: 2 } });
  await completeCheckIn();

  await pressAll("Cook this", "Start cooking", "Next step", "Next step", "Start timer");

  expect(getControl("Alert me when it’s done", "switch")).toBeOnTheScreen();
  expect(screen.UNSAFE_root.findAll((node) => node.props.numberOfLines !== undefined)).toEqual([]);
});
