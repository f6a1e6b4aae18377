import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { UNAVAILABLE_BILLING } from "@/services/device/unavailable-billing";
import type { FakeBillingState } from "../../dev/FakeBillingService";
import { createPickState, createSession, PREMIUM_ENTITLEMENT } from "../factories";
import {
  advanceTime,
  getControl,
  getPickedTitle,
  launchApp,
  openPick,
  press,
  renderApp,
} from "../render-app";
import { createTestServices, readStoredDocument } from "../test-services";

const BUY_BUTTON = "Start 7-day free trial";

async function navigateToPremium() {
  await press("Settings", "tab");
  await press(/^Lowflame Premium/);
}

async function openPremium(billingState: Partial<FakeBillingState> = {}) {
  const services = createTestServices();
  services.billing.updateState({ delayMs: 0, ...billingState });
  await launchApp(services);
  await navigateToPremium();
  await advanceTime(1);
  return services;
}

describe("plans", () => {
  it("states the trial length and the price after it", async () => {
    await openPremium();

    expect(
      screen.getByText(/^Free for 7 days, then £12.99 a year. Renews until you cancel/),
    ).toBeOnTheScreen();
  });

  it("offers no trial to an ineligible user", async () => {
    await openPremium({ isTrialEligible: false });

    expect(screen.queryByText(/free/i)).toBeNull();
    expect(getControl("Subscribe for £12.99")).toBeOnTheScreen();
  });

  it("names family sharing on iOS only", async () => {
    await openPremium();

    expect(screen.queryByText(/family/) !== null).toBe(Platform.OS === "ios");
  });

  it("times out after 10 seconds", async () => {
    await openPremium({ delayMs: 60_000 });
    await advanceTime(9000);
    expect(screen.getByText("Getting prices from the store")).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText("The store is taking too long")).toBeOnTheScreen();
  });

  it("loads on a retry", async () => {
    const services = await openPremium({ failure: "offline" });
    services.billing.updateState({ failure: null });

    await press("Try again");

    expect(getControl(BUY_BUTTON)).toBeOnTheScreen();
  });

  it("reports the store as unavailable with the production adapter", async () => {
    await renderApp({}, { overrides: { billing: UNAVAILABLE_BILLING } });

    await navigateToPremium();

    expect(screen.getByText("The store isn’t available")).toBeOnTheScreen();
  });

  it("links to the terms", async () => {
    await openPremium();

    await press("Terms");

    expect(screen.getByText("Subscriptions")).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  it("buys the selected plan", async () => {
    const services = await openPremium();
    await press(/^Lifetime/, "radio");

    await press("Buy for £29.99");

    expect(readStoredDocument(services).entitlement).toMatchObject({
      premium: true,
      plan: "lifetime",
    });
  });

  it.each([
    ["offline", "Needs a connection"],
    ["refused", "The store couldn’t complete that"],
    ["cancelled", "Cancelled"],
    ["pending", "Waiting for approval"],
  ] as const)(
    "that fails as %s shows '%s' and leaves the cache unchanged",
    async (failure, expectedTitle) => {
      const services = await openPremium();
      const expectedEntitlement = readStoredDocument(services).entitlement;
      services.billing.updateState({ failure });

      await press(BUY_BUTTON);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(readStoredDocument(services).entitlement).toEqual(expectedEntitlement);
    },
  );

  it("has no timeout", async () => {
    const services = await openPremium();
    services.billing.updateState({ delayMs: 30_000 });
    await press(BUY_BUTTON);
    await advanceTime(20_000);
    expect(getControl("Waiting for the store")).toBeBusy();

    await advanceTime(10_000);

    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
  });

  it("happens once on a double tap", async () => {
    const services = await openPremium();
    const purchase = jest.spyOn(services.billing, "purchase");
    const button = getControl(BUY_BUTTON);

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it("is not overwritten by a slow reply to the launch refresh", async () => {
    const services = createTestServices();
    services.billing.updateState({ delayMs: 8000 });
    await launchApp(services);
    services.billing.updateState({ delayMs: 0 });
    await navigateToPremium();
    await press(BUY_BUTTON);

    await advanceTime(8000);

    expect(readStoredDocument(services).entitlement.premium).toBe(true);
  });
});

describe("restore", () => {
  it("is silent at launch and user-initiated from the button", async () => {
    const services = createTestServices();
    const restore = jest.spyOn(services.billing, "restore");
    await launchApp(services);
    await navigateToPremium();

    await press("Restore purchases");

    expect(restore.mock.calls).toEqual([[undefined], [{ isUserInitiated: true }]]);
  });

  it("says when there is nothing to restore", async () => {
    await openPremium();

    await press("Restore purchases");

    expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
  });

  it("unlocks a purchase made on another phone", async () => {
    const services = await openPremium();
    services.billing.updateState({ entitlement: PREMIUM_ENTITLEMENT });

    await press("Restore purchases");

    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
  });
});

describe("a store event", () => {
  it("unlocks Premium when a family share arrives", async () => {
    const services = await renderApp();
    await press("Settings", "tab");

    await act(async () => services.billing.emitEntitlement("yearly"));

    expect(screen.getByText("You have all 30 dinners.")).toBeOnTheScreen();
  });

  it("replaces a premium pick on a lapse", async () => {
    const services = await renderApp({
      entitlement: PREMIUM_ENTITLEMENT,
      ...createPickState("peanut-noodles"),
    });
    await openPick();

    await act(async () => services.billing.emitEntitlement(null));

    expect(getPickedTitle()).toBe("Pesto pasta");
  });

  it("lets a premium dinner continue after a lapse", async () => {
    const services = await renderApp({
      entitlement: PREMIUM_ENTITLEMENT,
      session: createSession("shakshuka"),
    });

    await act(async () => services.billing.emitEntitlement(null));
    await press("Next step");

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  });
});

it("shows the plan to an existing subscriber", async () => {
  await renderApp({ entitlement: PREMIUM_ENTITLEMENT });

  await navigateToPremium();

  expect(screen.getByText("You have Premium")).toBeOnTheScreen();
  expect(screen.getByText("Yearly plan")).toBeOnTheScreen();
});
