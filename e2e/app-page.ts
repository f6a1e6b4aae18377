import { test as baseTest, expect, type Page } from "@playwright/test";
import type { FakeBillingState } from "../dev/FakeBillingService";
import {
  EMPTY_DOCUMENT,
  serializeDocument,
  STORAGE_KEY,
  type StoredDocument,
} from "../src/store/storage/document";
import { START_TIME } from "../tests/factories";

/** Slightly longer than the app's double-tap window. */
const PRESS_INTERVAL_MS = 350;

type Role = Parameters<Page["getByRole"]>[0];

export interface LaunchOptions {
  document?: Partial<StoredDocument>;
  /** Replaces the serialized `document`. */
  storedText?: string;
  billing?: Partial<FakeBillingState>;
  /** See dev/browser/preview-options.ts. */
  query?: Record<string, string | number>;
  usesRealClock?: boolean;
}

export class AppPage {
  constructor(readonly page: Page) {}

  async launch({ document, storedText, billing, query = {}, usesRealClock }: LaunchOptions = {}) {
    if (!usesRealClock) await this.page.clock.install({ time: START_TIME });
    await this.page.addInitScript(
      (entries) => {
        // A reload keeps what the app has stored.
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
      },
      {
        [STORAGE_KEY]: storedText ?? serializeDocument({ ...EMPTY_DOCUMENT, ...document }),
        "lowflame.dev.billing": JSON.stringify({ entitlement: document?.entitlement, ...billing }),
      },
    );
    await this.page.goto(`/?${new URLSearchParams(query as Record<string, string>)}`);
  }

  getControl(name: string | RegExp, role: Role = "button") {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async press(name: string | RegExp, role: Role = "button") {
    await this.getControl(name, role).click();
    await this.page.waitForTimeout(PRESS_INTERVAL_MS);
  }

  async pressAll(...names: (string | RegExp)[]) {
    for (const name of names) await this.press(name);
  }

  async completeCheckIn() {
    await this.pressAll("Start check-in", "Next", "Next", "Next", "Find my dinner");
  }
}

/** Provides `app`, and fails the test on any console error or request to another origin. */
export const test = baseTest.extend<{ app: AppPage; expectedError: RegExp | null }>({
  expectedError: [null, { option: true }],
  app: async ({ page, baseURL, expectedError }, runTest) => {
    const problems: string[] = [];
    page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    page.on("pageerror", (error) => problems.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new AppPage(page));
    expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
  },
});
