import { screen } from "@testing-library/react-native";
import { CATALOG } from "@/catalog/catalog";
import { MINUTE_MS } from "@/domain/time";
import { PERMISSIONS } from "../../dev/fake-notification-service";
import { createItem, createPickState, createSession } from "../factories";
import {
  advanceTime,
  completeCheckIn,
  getControl,
  getPickedTitle,
  launchApp,
  openItemDetail,
  openPick,
  press,
  pressAll,
  readStatistic,
  renderApp,
  restartApp,
  selectDate,
  suspendApp,
} from "../render-app";
import { createTestServices, readStoredDocument } from "../test-services";

const PREMIUM_TITLES = CATALOG.dinners.filter(({ premium }) => premium).map(({ title }) => title);
const FIVE_MINUTE_TIMER_STEP = { session: createSession("sausage-bean-pan", { stepIndex: 1 }) };

describe("acceptance check 1: an empty kitchen gives a pick that fits energy", () => {
  beforeEach(async () => {
    await renderApp();
    await completeCheckIn({
      energy: /^Empty/,
      eatIn: /^No rush/,
      wash: /^Don’t mind/,
      shops: /^Not leaving/,
    });
  });

  it("picks a dinner of at most 10 minutes on feet", () => {
    expect(readStatistic("on your feet")).toBeLessThanOrEqual(10);
  });

  it("lists the required ingredients", () => {
    expect(screen.getByText("You’ll need")).toBeOnTheScreen();
    expect(screen.getByText("200 g of pasta")).toBeOnTheScreen();
    expect(screen.getByText("4 tbsp of pesto")).toBeOnTheScreen();
  });
});

describe("acceptance check 2: food near its cook-by day ranks first", () => {
  beforeEach(async () => {
    await renderApp();
    await press("Kitchen", "tab");
    await press("Raw chicken", "checkbox");
  });

  it("gives chicken added today a cook-by of tomorrow", () => {
    expect(getControl("Raw chicken, cook by tomorrow", "checkbox")).toBeChecked();
  });

  it("picks a chicken dinner with a reason that names the cook-by day", async () => {
    await press("Home", "tab");
    await completeCheckIn({ energy: /^Okay/ });

    expect(getPickedTitle()).toMatch(/chicken/i);
    expect(screen.getByText("Uses your chicken: cook by tomorrow")).toBeOnTheScreen();
  });
});

it("acceptance check 3: an earlier pack date overrides the computed cook-by", async () => {
  await renderApp({ stock: [createItem("bacon")] });
  await press("Kitchen", "tab");
  await openItemDetail("Bacon, cook by 19 Jan");

  await press(/^Pack date/);
  await selectDate("2027-01-13");
  await press("Done");

  expect(getControl("Bacon, cook by tomorrow", "checkbox")).toBeChecked();
});

it("acceptance check 4: too much washing up lowers the washing count", async () => {
  await renderApp(createPickState("chicken-pepper-tray-bake"));
  await openPick();
  expect(readStatistic("to wash")).toBe(2);

  await pressAll("Not this", /^Too much washing up/);

  expect(readStatistic("to wash")).toBeLessThanOrEqual(1);
});

it.each([
  ["Too much effort", "Allow 10 minutes on my feet"],
  ["Too much washing up", "Allow one thing to wash"],
  ["Missing something", "Wait up to 25 minutes"],
  ["Just don’t fancy it", "Wait up to 25 minutes"],
])(
  "acceptance check 5: rejecting every pick with '%s' offers '%s', which picks again",
  async (reason, expectedAction) => {
    await renderApp();
    await completeCheckIn({
      energy: /^Empty/,
      eatIn: /^In 15/,
      wash: /^One thing/,
      shops: /^Not leaving/,
    });
    while (screen.queryByTestId("dinner-title"))
      await pressAll("Not this", new RegExp(`^${reason}`));
    expect(screen.getByText("Nothing fits just yet")).toBeOnTheScreen();

    await press(expectedAction);

    expect(getControl("Cook this")).toBeOnTheScreen();
  },
);

it("acceptance check 6: servings scale the checklist", async () => {
  const readLabels = () =>
    screen
      .getAllByRole("checkbox", { name: /^[\d¼½¾]/ })
      .map((row) => row.props.accessibilityLabel.split(",")[0]);
  await renderApp(createPickState("ham-egg-fold"));
  await openPick();
  await press("Cook this");
  await press("1 person", "radio");
  expect(readLabels()).toEqual([
    "1 slice of ham",
    "1 egg",
    "1 tortilla",
    "1 tsp of oil",
    "30 g of cheese",
    "1 handful of spinach",
  ]);

  await press("4 people", "radio");

  expect(readLabels()).toEqual([
    "4 slices of ham",
    "4 eggs",
    "4 tortillas",
    "4 tsp of oil",
    "120 g of cheese",
    "4 handfuls of spinach",
  ]);
});

describe("acceptance check 7: timers survive leaving the app", () => {
  it("has 3 of 5 minutes left after 2 minutes in the background", async () => {
    const services = await renderApp(FIVE_MINUTE_TIMER_STEP);
    await press("Start timer");

    await suspendApp(services, 2 * MINUTE_MS);

    expect(screen.getByText("3:00")).toBeOnTheScreen();
  });

  it("has 3 of 5 minutes left after a restart 2 minutes later", async () => {
    const services = await renderApp(FIVE_MINUTE_TIMER_STEP);
    await press("Start timer");

    await restartApp(services, 2 * MINUTE_MS);

    expect(screen.getByText("3:00")).toBeOnTheScreen();
  });

  it("keeps one alert scheduled for the end time across a restart", async () => {
    const services = await renderApp(FIVE_MINUTE_TIMER_STEP);
    const expectedFireAt = Date.now() + 5 * MINUTE_MS;
    await press("Start timer");

    await restartApp(services, 2 * MINUTE_MS);

    expect([...services.notifications.scheduledById.values()]).toMatchObject([
      { title: "Sausages: time’s up", fireAt: expectedFireAt },
    ]);
  });
});

it("acceptance check 8: denied alerts still allow cooking", async () => {
  const services = createTestServices(FIVE_MINUTE_TIMER_STEP);
  services.notifications.permission = PERMISSIONS.denied;
  await launchApp(services);

  await press("Start timer");
  await advanceTime(10_000);

  expect(screen.getByText("4:50")).toBeOnTheScreen();
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

it("acceptance check 9: removing used-up food empties the kitchen", async () => {
  const stepIndex =
    CATALOG.dinners.find(({ id }) => id === "smoky-chicken-wraps")!.steps.length - 1;
  await renderApp({
    stock: [createItem("chicken")],
    session: createSession("smoky-chicken-wraps", { stepIndex }),
  });
  await press("Dinner’s ready");

  await press("Raw chicken", "checkbox");
  await press("Done");
  await press("Kitchen", "tab");

  expect(getControl("Raw chicken", "checkbox")).not.toBeChecked();
});

it("acceptance check 10: free users see only free dinners in 20 check-ins", async () => {
  // This stock would rank the premium shakshuka and carbonara first.
  const stock = [
    ...["bacon", "eggs", "parmesan", "peppers"].map((id) => createItem(id)),
    ...["spaghetti", "tinned-tomatoes", "smoked-paprika"].map((id) =>
      createItem(id, { location: "cupboard" }),
    ),
  ];
  await renderApp({ stock });
  const pickedTitles: string[] = [];

  for (let index = 0; index < 20; index++) {
    await completeCheckIn({
      energy: [/^Okay/, /^Low/, /^Empty/][index % 3],
      eatIn: [/^No rush/, /^In 40/, /^In 25/, /^In 15/][index % 4],
    });
    pickedTitles.push(getPickedTitle());
    await press("Back");
  }

  expect(pickedTitles.filter((title) => PREMIUM_TITLES.includes(title))).toEqual([]);
});

describe("acceptance check 11: a purchase unlocks Premium", () => {
  async function buyYearlyPlan(document = {}) {
    const services = await renderApp(document);
    await press("Settings", "tab");
    await press(/^Lowflame Premium/);
    await advanceTime(1000);
    await press("Start 7-day free trial");
    await advanceTime(1000);
    await press("Done");
    return services;
  }

  it("picks from all 30 dinners", async () => {
    await buyYearlyPlan();
    await press("Home", "tab");
    await completeCheckIn({ energy: /^Okay/ });
    const pickedTitles = new Set<string>();

    while (screen.queryByTestId("dinner-title")) {
      pickedTitles.add(getPickedTitle());
      await pressAll("Not this", /^Just don’t fancy it/);
    }

    expect(pickedTitles.size).toBe(30);
  });

  it("stays unlocked after an offline restart", async () => {
    const services = await buyYearlyPlan();
    services.billing.updateState({ failure: "offline" });

    await restartApp(services);
    await advanceTime(1000);
    await press("Settings", "tab");

    expect(screen.getByText("You have all 30 dinners.")).toBeOnTheScreen();
    expect(readStoredDocument(services).entitlement.plan).toBe("yearly");
  });
});
