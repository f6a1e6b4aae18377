import { screen } from "@testing-library/react-native";
import type { StoredDocument } from "@/store/storage/document";
import { THEMES } from "@/theme";
import { PERMISSIONS } from "../../dev/fake-notification-service";
import { createCheckIn, createItem, createSettings } from "../factories";
import {
  getControl,
  getPickedTitle,
  press,
  pressAll,
  renderApp,
  restartApp,
  suspendApp,
} from "../render-app";

async function openSettings(document: Partial<StoredDocument> = {}) {
  const services = await renderApp({ checkIns: [createCheckIn()], ...document });
  await press("Settings", "tab");
  return services;
}

async function repeatCheckIn() {
  await press("Home", "tab");
  await press(/^Same as last time/);
}

it("starts the checklist at the default servings", async () => {
  await openSettings();
  await press("4 people", "radio");

  await repeatCheckIn();
  await press("Cook this");

  expect(getControl("4 people", "radio")).toBeChecked();
});

it("picks no hob dinner when the hob is switched off", async () => {
  await openSettings();
  await press("Hob", "switch");

  await repeatCheckIn();

  expect(screen.getByText(/· Microwave/)).toBeOnTheScreen();
});

it("suggests an excluded dinner again once it is allowed", async () => {
  await openSettings({ settings: createSettings({ excludedDinnerIds: ["pesto-pea-pasta"] }) });
  await pressAll(/^Never suggested/, "Allow Pesto pasta", "Back");

  await repeatCheckIn();

  expect(getPickedTitle()).toBe("Pesto pasta");
});

it("keeps the dark appearance across a restart", async () => {
  const services = await openSettings();
  await press("Dark", "radio");

  await restartApp(services);

  expect(screen.getByText("Lowflame")).toHaveStyle({ color: THEMES.dark.colors.textPrimary });
  expect(getControl("Start check-in")).toHaveStyle({ backgroundColor: THEMES.dark.colors.accent });
});

it("updates the permission status on a return to the foreground", async () => {
  const services = await openSettings();
  services.notifications.permission = PERMISSIONS.denied;

  await suspendApp(services, 1000);

  expect(screen.getByText("Blocked on this phone")).toBeOnTheScreen();
});

it("requests the permission and schedules a reminder when reminders are switched on", async () => {
  const services = await openSettings({ stock: [createItem("chicken")] });

  await press(/^Cook-by reminder/, "switch");

  expect([...services.notifications.scheduledById.values()]).toMatchObject([
    { title: "Cook your chicken today", fireAt: new Date("2027-01-13T16:00:00").getTime() },
  ]);
});

it("says that the recipes are written with AI help, and claims no edit by hand", async () => {
  await openSettings();

  expect(screen.getByText(/written with AI help and not kitchen-tested/)).toBeOnTheScreen();
  expect(screen.queryByText(/by hand/)).toBeNull();
});

it("explains the one-day limit for chicken", async () => {
  await openSettings();

  await press("Fridge times");

  expect(screen.getByText(/Health Canada gives raw chicken 2 to 3 days/)).toBeOnTheScreen();
});

it("shows the app version", async () => {
  await openSettings();

  expect(screen.getByText(/Version 1\.2\.3/)).toBeOnTheScreen();
});
