import fc from "fast-check";
import { CATALOG } from "@/catalog/catalog";
import { APPLIANCES } from "@/catalog/types";
import { SERVINGS_VALUES } from "@/domain/cooking/session";
import { dismissTimer, extendTimer, pauseTimer, resumeTimer } from "@/domain/cooking/timer";
import { REJECTION_REASONS } from "@/domain/picking/check-in";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { PERMISSIONS } from "../../dev/fake-notification-service";
import { ALL_ANSWERS, ALL_STOCK_KEYS, TRACKED_STOCK_KEYS } from "../../tests/arbitraries";
import { createSeededRandom, createSession, START_TIME } from "../../tests/factories";
import { createTestServices, launchStore, type TestServices } from "../../tests/test-services";
import {
  cancelTimer,
  clearSession,
  setServings,
  toggleChecklistItem,
} from "./cooking/cooking-slice";
import {
  finishCooking,
  prepareDinner,
  startCooking,
  startTimer,
  updateTimer,
} from "./cooking/cooking-thunks";
import { refreshClock } from "./device/device-thunks";
import { setNotificationSetting } from "./notifications/notification-thunks";
import {
  acceptRelaxation,
  excludePickedDinner,
  rejectPick,
  submitCheckIn,
} from "./picking/picking-thunks";
import { toggleAppliance } from "./settings/settings-slice";
import { selectStockItem } from "./stock/stock-selectors";
import { undoStockChange } from "./stock/stock-slice";
import { moveStockItem, toggleStockItem } from "./stock/stock-thunks";
import { selectStoredDocument } from "./storage/persistence-listener";
import type { AppThunk } from "./types";

/** An action to dispatch, a restart, or a number of milliseconds to wait. */
type Command = object | "restart" | number;

const stepIndexArbitrary = fc.constantFrom(0, 1, 2, 3);
const timerCommands: fc.Arbitrary<Command>[] = [
  stepIndexArbitrary.map(startTimer),
  stepIndexArbitrary.map(startTimer),
  fc
    .tuple(stepIndexArbitrary, fc.constantFrom(pauseTimer, resumeTimer, extendTimer, dismissTimer))
    .map(([stepIndex, transition]) => updateTimer(stepIndex, transition)),
  stepIndexArbitrary.map((stepIndex) => cancelTimer(stepIndex)),
  fc.boolean().map((isOn) => setNotificationSetting("alertsOn", isOn)),
  fc.constant("restart"),
];

const otherCommands: fc.Arbitrary<Command>[] = [
  fc.constantFrom(...TRACKED_STOCK_KEYS, ...ALL_STOCK_KEYS.slice(0, 30)).map(toggleStockItem),
  fc.constantFrom(...TRACKED_STOCK_KEYS).map((key): AppThunk => (dispatch, getState) => {
    const item = selectStockItem(getState(), key);
    if (item) dispatch(moveStockItem(item));
  }),
  fc.constantFrom(...ALL_ANSWERS).map(submitCheckIn),
  fc.constantFrom(...REJECTION_REASONS).map((reason) => rejectPick(reason)),
  fc.constantFrom(...CATALOG.dinners).map(({ id }) => prepareDinner(id)),
  fc.constantFrom(...APPLIANCES).map((appliance) => toggleAppliance(appliance)),
  fc.constantFrom(...SERVINGS_VALUES).map((servings) => setServings(servings)),
  fc.constantFrom<Command>(startCooking(), startCooking(), finishCooking(), clearSession()),
  fc.constantFrom<Command>(
    undoStockChange(),
    acceptRelaxation(),
    excludePickedDinner(),
    toggleChecklistItem("oil"),
  ),
];

function createSequenceArbitrary(commands: fc.Arbitrary<Command>[]) {
  return fc.array(fc.oneof(...commands), { minLength: 10, maxLength: 50 });
}

/** Makes each notification call slow, and fails a third of them before or after their effect. */
function makeNotificationsUnreliable({ notifications }: TestServices, seed: number) {
  const getRandomNumber = createSeededRandom(seed);
  const fault = { isEnabled: true };
  for (const method of ["schedule", "cancel", "getScheduledIds"] as const) {
    const callMethod = (notifications[method] as any).bind(notifications);
    notifications[method] = async (argument?: unknown) => {
      const outcome = fault.isEnabled ? getRandomNumber() : 1;
      if (outcome < 1 / 6) throw new Error(`Simulated failure before ${method}`);
      const result = await callMethod(argument);
      await new Promise((resolve) => setTimeout(resolve, getRandomNumber() * 400));
      if (outcome < 1 / 3) throw new Error(`Simulated failure after ${method}`);
      return result;
    };
  }
  return fault;
}

it("loses nothing across restarts at random points in random sequences of actions", async () => {
  const waitArbitrary = fc.constantFrom(MINUTE_MS, 9 * MINUTE_MS, 7 * HOUR_MS, -2 * HOUR_MS);
  const sequenceArbitrary = createSequenceArbitrary([
    ...otherCommands,
    ...timerCommands,
    waitArbitrary,
  ]);

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (commands) => {
      jest.setSystemTime(START_TIME);
      const services = createTestServices();
      let store = await launchStore(services);

      for (const command of [...commands, "restart"]) {
        if (command === "restart") {
          const expectedDocument = selectStoredDocument(store.getState());
          store.stop();
          store = await launchStore(services);
          expect(selectStoredDocument(store.getState())).toEqual(expectedDocument);
          expect(store.getState().storage.hasDiscardedData).toBe(false);
        } else if (typeof command === "number") {
          jest.setSystemTime(Date.now() + command);
          store.dispatch(refreshClock());
        } else {
          store.dispatch(command as any);
        }
        await jest.advanceTimersByTimeAsync(0);
      }
      store.stop();
    }),
    { numRuns: 60 },
  );
});

it("ends with notifications equal to the running timers, despite slow and failing calls", async () => {
  const sequenceArbitrary = createSequenceArbitrary([
    ...timerCommands,
    fc.constantFrom(50, 300, 2 * MINUTE_MS),
  ]);

  await fc.assert(
    fc.asyncProperty(
      sequenceArbitrary,
      fc.integer({ min: 1000, max: 1e6 }),
      async (commands, seed) => {
        jest.setSystemTime(START_TIME);
        const services = createTestServices({ session: createSession("tomato-basil-pasta") });
        services.notifications.permission = PERMISSIONS.granted;
        const fault = makeNotificationsUnreliable(services, seed);
        let store = await launchStore(services);

        for (const command of commands) {
          if (command === "restart") {
            // A killed process abandons its pending calls.
            store.stop();
            jest.clearAllTimers();
            store = await launchStore(services);
          } else if (typeof command === "number") {
            await jest.advanceTimersByTimeAsync(command);
          } else {
            store.dispatch(command as any);
            await jest.advanceTimersByTimeAsync(0);
          }
        }
        fault.isEnabled = false;
        await jest.advanceTimersByTimeAsync(10_000);

        const { cooking, settings } = store.getState();
        const expectedTimes = cooking.session!.timers.flatMap((timer) =>
          settings.alertsOn && timer.status === "running" ? timer.timerEndsAt : [],
        );
        const actualTimes = [...services.notifications.scheduledById.values()].map(
          ({ fireAt }) => fireAt,
        );
        store.stop();
        expect(actualTimes.filter((time) => time > Date.now()).sort()).toEqual(
          expectedTimes.sort(),
        );
      },
    ),
    { numRuns: 80 },
  );
});
