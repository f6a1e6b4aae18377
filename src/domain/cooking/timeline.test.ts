import { CATALOG } from "@/catalog/catalog";
import { getDinner } from "@/catalog/lookup";
import { MINUTE_MS } from "../time";
import { buildTimeline, estimateReadyAt, getEffectiveMode } from "./timeline";
import { createTimer } from "./timer";

it.each(["feet", "sit"])("gives every dinner as many '%s' minutes as it states", (expectedMode) => {
  const actualMinutes = CATALOG.dinners.map(({ steps }) =>
    buildTimeline(steps).reduce(
      (total, { mode, durationMin }) => total + (mode === expectedMode ? durationMin : 0),
      0,
    ),
  );

  expect(actualMinutes).toEqual(
    CATALOG.dinners.map(({ onFeetMin, readyInMin }) =>
      expectedMode === "feet" ? onFeetMin : readyInMin - onFeetMin,
    ),
  );
});

it.each([
  ["tomato-basil-pasta", 1, "feet"],
  ["pesto-pea-pasta", 2, "sit"],
])(
  "gives the timer step of %s at index %i the effective mode '%s'",
  (dinnerId, stepIndex, expectedMode) => {
    expect(getEffectiveMode(getDinner(CATALOG, dinnerId).steps, stepIndex)).toBe(expectedMode);
  },
);

describe("estimateReadyAt", () => {
  // Step index 1 is a 10-minute timer, 2 and 3 run during it, and the last two take 3 minutes.
  const { steps, readyInMin } = getDinner(CATALOG, "tomato-basil-pasta");

  it("is readyInMin away at the first step", () => {
    expect(estimateReadyAt(steps, 0, [], 0)).toBe(readyInMin * MINUTE_MS);
  });

  it.each([1, 3, 5])("follows the running timer from step index %i", (stepIndex) => {
    expect(estimateReadyAt(steps, stepIndex, [createTimer(1, 600, 0)], 4 * MINUTE_MS)).toBe(
      13 * MINUTE_MS,
    );
  });
});
