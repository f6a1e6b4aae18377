import { getRemainingSec } from "@/domain/cooking/timer";
import { FIRST_RUN_ANSWERS } from "@/domain/picking/check-in";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { PERMISSIONS } from "../../dev/fake-notification-service";
import { createItem, createSession, createSettings } from "../../tests/factories";
import { createTestServices, launchStore, readStoredDocument } from "../../tests/test-services";
import { selectTimers } from "./cooking/cooking-selectors";
import { cancelTimer } from "./cooking/cooking-slice";
import { prepareDinner, startCooking, startTimer } from "./cooking/cooking-thunks";
import { submitCheckIn } from "./picking/picking-thunks";
import { toggleStockItem } from "./stock/stock-thunks";

const SESSION = createSession("sausage-bean-pan");

describe("cook-by reminders", () => {
  async function launchWithReminders(
    stock = [createItem("chicken"), createItem("sausages"), createItem("salmon")],
  ) {
    const services = createTestServices({
      stock,
      session: SESSION,
      settings: createSettings({ remindersOn: true }),
    });
    services.notifications.permission = PERMISSIONS.granted;
    const store = await launchStore(services);
    const readTitles = async () => {
      await jest.advanceTimersByTimeAsync(0);
      return [...services.notifications.scheduledById.values()].map(({ title }) => title);
    };
    return { store, readTitles };
  }

  it("schedules one per day, naming the food", async () => {
    const { readTitles } = await launchWithReminders();

    expect(await readTitles()).toEqual([
      "Cook your chicken and sausages today",
      "Cook your salmon today",
    ]);
  });

  it("follows a change of stock", async () => {
    const { store, readTitles } = await launchWithReminders();

    store.dispatch(toggleStockItem(createItem("chicken")));
    store.dispatch(toggleStockItem(createItem("salmon")));

    expect(await readTitles()).toEqual(["Cook your sausages today"]);
  });

  it("schedules none for a time that has passed", async () => {
    const { readTitles } = await launchWithReminders([
      createItem("chicken", { addedOn: "2027-01-11" }),
    ]);

    expect(await readTitles()).toEqual([]);
  });

  it("is unaffected by a timer that starts and is cancelled", async () => {
    const { store, readTitles } = await launchWithReminders([createItem("salmon")]);
    store.dispatch(startTimer(1));
    expect(await readTitles()).toEqual(["Cook your salmon today", "Sausages: time’s up"]);

    store.dispatch(cancelTimer(1));

    expect(await readTitles()).toEqual(["Cook your salmon today"]);
  });

  it("moves to 16:00 local time after a time-zone change", async () => {
    setTimeZone("Europe/London");
    const services = createTestServices({
      stock: [createItem("bacon")],
      settings: createSettings({ remindersOn: true }),
    });
    services.notifications.permission = PERMISSIONS.granted;
    await launchStore(services);

    setTimeZone("America/Toronto");
    services.emitForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect([...services.notifications.scheduledById.values()][0]?.fireAt).toBe(
      Date.parse("2027-01-19T21:00:00Z"),
    );
  });
});

describe("the clock", () => {
  it("follows a time-zone change within a minute", async () => {
    jest.setSystemTime(Date.parse("2027-01-12T18:00:00Z"));
    setTimeZone("Europe/London");
    const store = await launchStore(createTestServices());

    setTimeZone("Asia/Tokyo");
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(store.getState().device.today).toBe("2027-01-13");
  });

  it("never shows more than a timer's length after being set back", async () => {
    const services = createTestServices({ session: SESSION });
    const store = await launchStore(services);
    store.dispatch(startTimer(1));

    jest.setSystemTime(Date.now() - 3 * HOUR_MS);
    services.emitForeground(true);

    expect(getRemainingSec(selectTimers(store.getState())[0]!, Date.now())).toBe(300);
  });

  it("leaves a due notification to the system while the app is in the background", async () => {
    const services = createTestServices({ session: SESSION });
    const store = await launchStore(services);
    store.dispatch(startTimer(1));
    services.emitForeground(false);

    await jest.advanceTimersByTimeAsync(5.5 * MINUTE_MS);

    expect(services.notifications.scheduledById.size).toBe(1);
    expect(services.alarm.isOn).toBe(false);
  });
});

it("keeps an entitlement that arrives before the stored state has loaded", async () => {
  const services = createTestServices({});
  services.billing.updateState({ failure: "offline" });
  const launch = launchStore(services);

  services.billing.emitEntitlement("yearly");
  await launch;

  expect(readStoredDocument(services).entitlement.premium).toBe(true);
});

it("keeps the last 30 check-ins and cooked dinners", async () => {
  const services = createTestServices();
  const store = await launchStore(services);

  for (let index = 0; index < 35; index++) {
    store.dispatch(submitCheckIn(FIRST_RUN_ANSWERS));
    store.dispatch(prepareDinner("pesto-pea-pasta"));
    store.dispatch(startCooking());
  }

  const { checkIns, cookedDinners } = readStoredDocument(services);
  expect([checkIns.length, cookedDinners.length]).toEqual([30, 30]);
});
