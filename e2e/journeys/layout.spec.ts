import { expect, type Page } from "@playwright/test";
import { CATALOG } from "../../src/catalog/catalog";
import { createSession } from "../../tests/factories";
import { test } from "../app-page";
import { openScene, PHONES } from "../phones";
import { SCENES } from "../scenes";

const MIN_TARGET_SIZE = 48;

/** Lists controls that are unnamed or too small, and text that is cut off at the sides. */
function findLayoutProblems(page: Page) {
  return page.evaluate((minTargetSize) => {
    const isExposed = (element: Element) =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const controls = document.querySelectorAll(
      '[role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]',
    );
    const controlProblems = [...controls].filter(isExposed).flatMap((control) => {
      const name = control.getAttribute("aria-label") ?? control.textContent;
      const { width, height } = control.getBoundingClientRect();
      if (!name) return `Unnamed ${control.getAttribute("role")}`;
      return Math.round(Math.min(width, height)) < minTargetSize ? `Small target: ${name}` : [];
    });
    const textProblems = [...document.querySelectorAll('[dir="auto"]')]
      .filter(isExposed)
      .flatMap((text) => {
        const { left, right } = text.getBoundingClientRect();
        const isCutOff = left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
        return isCutOff ? `Cut off: ${text.textContent}` : [];
      });
    return [...controlProblems, ...textProblems];
  }, MIN_TARGET_SIZE);
}

test.use({ expectedError: /Simulated render error/ });

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has named 48 pt targets and no cut-off text at 200% on a 320 pt screen`, async ({
    app,
    page,
  }) => {
    await openScene(app, PHONES.smallWithLargeText, scene);

    await expect.poll(() => findLayoutProblems(page)).toEqual([]);
  });
}

const longestTimerStep = CATALOG.dinners
  .flatMap(({ id, steps }) =>
    steps.map((step, stepIndex) => ({ dinnerId: id, stepIndex, ...step })),
  )
  .filter(({ timerSec }) => timerSec !== null)
  .reduce((longest, step) => (step.text.length > longest.text.length ? step : longest));

for (const phone of [PHONES.small, PHONES.medium, PHONES.large]) {
  test(`the longest timer step is above the fold at ${phone.name}`, async ({ app }) => {
    const { dinnerId, stepIndex, text } = longestTimerStep;

    await openScene(app, phone, { document: { session: createSession(dinnerId, { stepIndex }) } });

    await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
  });
}
