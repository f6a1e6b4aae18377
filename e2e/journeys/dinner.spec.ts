import { expect } from "@playwright/test";
import { createSession } from "../../tests/factories";
import { test } from "../app-page";

test("checks in, rejects the pick and gets a second one", async ({ app, page }) => {
  await app.launch();
  await app.completeCheckIn();
  await expect(page.getByTestId("dinner-title")).toHaveText("Pesto pasta");

  await app.pressAll("Not this", /^Just don’t fancy it/);

  await expect(page.getByTestId("dinner-title")).toHaveText(/Beans on toast|potato/);
});

test("cooks a dinner from the kitchen and check-in back to Home", async ({ app, page }) => {
  await app.launch();
  await app.press("Kitchen", "tab");
  await app.press("Sausages", "checkbox");
  await app.press("Home", "tab");
  await app.completeCheckIn();
  await expect(app.getText("Uses your sausages: cook by tomorrow")).toBeVisible();

  await app.pressAll("Cook this", "Start cooking", "Next step", "Start timer");
  await page.clock.fastForward("05:00");
  await app.pressAll("Dismiss", "Next step", "Next step", "Next step", "Dinner’s ready");
  await app.press("Sausages", "checkbox");
  await app.press("Done");

  await expect(app.getControl(/^Same as last time/)).toBeVisible();
  await expect(app.getText("What’s in your kitchen?")).toBeVisible();
});

test("resumes a running timer after a reload", async ({ app, page }) => {
  await app.launch({ document: { session: createSession("sausage-bean-pan", { stepIndex: 1 }) } });
  await app.press("Start timer");
  await page.clock.fastForward("02:00");

  await page.reload();

  await expect(page.getByRole("timer")).toContainText(/[23]:\d\d/);
});

test("keeps a sandbox purchase after a reload", async ({ app, page }) => {
  await app.launch();
  await app.press("Settings", "tab");
  await app.pressAll(/^Lowflame Premium/, "Start 7-day free trial", "Done");

  await page.reload();
  await page.waitForTimeout(1000);
  await app.press("Settings", "tab");

  await expect(app.getText("You have all 30 dinners.")).toBeVisible();
});

test("loads the sample kitchen from the dev panel", async ({ app }) => {
  await app.launch();

  await app.pressAll("Dev panel", "sample kitchen", "Close dev panel");

  await expect(app.getControl("Raw chicken, cook by today")).toBeVisible();
});
