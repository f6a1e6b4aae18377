import { screen } from "@testing-library/react-native";
import { CATALOG } from "@/catalog/catalog";
import { HOUR_MS } from "@/domain/time";
import {
  createCheckIn,
  createCupboardItems,
  createItem,
  createPickState,
  createSettings,
} from "../factories";
import {
  completeCheckIn,
  getControl,
  getPickedTitle,
  openPick,
  press,
  pressAll,
  queryControl,
  readStatistic,
  renderApp,
  restartApp,
  suspendApp,
} from "../render-app";
import { readStoredDocument } from "../test-services";

const PESTO_PASTA_STOCK = [...createCupboardItems("pasta"), createItem("pesto")];
const FROZEN_SALMON_STOCK = [
  createItem("salmon", { location: "freezer" }),
  createItem("pesto"),
  ...createCupboardItems("couscous"),
];

describe("check-in", () => {
  it("submits the first-run answers when none is changed", async () => {
    const services = await renderApp();

    await completeCheckIn();

    expect(readStoredDocument(services).checkIns).toMatchObject([
      { energy: "low", eatIn: "norush", wash: "any", shops: "few" },
    ]);
  });

  it("preselects the previous answer", async () => {
    await renderApp({ checkIns: [createCheckIn({ energy: "okay" })] });

    await press("Start check-in");

    expect(getControl(/^Okay/, "radio")).toBeChecked();
  });

  it("keeps an answer when going back a question", async () => {
    await renderApp();
    await press("Start check-in");
    await press(/^Empty/, "radio");

    await pressAll("Next", "Back");

    expect(getControl(/^Empty/, "radio")).toBeChecked();
  });
});

describe("a returning user", () => {
  beforeEach(() => renderApp({ checkIns: [createCheckIn()] }));

  it("reaches a dinner in 1 tap", async () => {
    await press(/^Same as last time/);

    expect(getPickedTitle()).toBe("Pesto pasta");
  });

  it("reaches the first cooking step in 3 taps", async () => {
    await pressAll(/^Same as last time/, "Cook this", "Start cooking");

    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
  });

  it("is not offered the dinner that they started cooking", async () => {
    await pressAll(
      /^Same as last time/,
      "Cook this",
      "Start cooking",
      "Leave cooking",
      /^Stop cooking/,
    );

    await press(/^Same as last time/);

    expect(getPickedTitle()).not.toBe("Pesto pasta");
  });
});

describe("the stored pick", () => {
  it("survives a restart", async () => {
    const services = await renderApp(createPickState("egg-fried-rice"));

    await restartApp(services, 11 * HOUR_MS);
    await openPick();

    expect(getPickedTitle()).toBe("Egg fried rice with peas");
  });

  it("closes when it expires after 12 hours", async () => {
    const services = await renderApp(createPickState("egg-fried-rice"));
    await openPick();

    await suspendApp(services, 12 * HOUR_MS);

    expect(getControl(/^Same as last time/)).toBeOnTheScreen();
  });

  it("keeps its expiry time when it is replaced automatically", async () => {
    const stock = [createItem("chicken", { addedOn: "2027-01-11" })];
    const services = await renderApp({ stock, ...createPickState("smoky-chicken-wraps") });
    await suspendApp(services, 11 * HOUR_MS);

    await suspendApp(services, HOUR_MS);

    expect(readStoredDocument(services).pick).toBeNull();
  });

  it("is replaced when its chicken becomes overdue", async () => {
    const stock = [createItem("chicken", { addedOn: "2027-01-11" })];
    const services = await renderApp({ stock, ...createPickState("smoky-chicken-wraps") });
    await openPick();

    await suspendApp(services, 6 * HOUR_MS);

    expect(getPickedTitle()).not.toMatch(/chicken/i);
  });
});

describe("the Pick screen", () => {
  it("scenario, staples block a dinner: fits with no shops and no water or salt in stock", async () => {
    await renderApp({ stock: PESTO_PASTA_STOCK });

    await completeCheckIn({ shops: /^Not leaving/ });

    expect(screen.getByText("You have everything it needs")).toBeOnTheScreen();
  });

  it("shows the ready time and the appliance", async () => {
    await renderApp({ stock: PESTO_PASTA_STOCK, ...createPickState("pesto-pea-pasta") });

    await openPick();

    expect(screen.getByText("Ready at 18:41 · Hob")).toBeOnTheScreen();
  });

  it("names the cut of an ingredient that is in stock", async () => {
    await renderApp({
      stock: [createItem("chicken")],
      ...createPickState("chicken-pepper-tray-bake"),
    });

    await openPick();

    expect(screen.getByText(/bone-in thighs/)).toBeOnTheScreen();
  });

  it("says to thaw frozen salmon when there is no rush", async () => {
    await renderApp({ stock: FROZEN_SALMON_STOCK, ...createPickState("pesto-salmon-couscous") });

    await openPick();

    expect(screen.getByText("Thaw the salmon first")).toBeOnTheScreen();
  });

  it("opens Item Detail for frozen salmon that a deadline makes missing", async () => {
    await renderApp({
      stock: FROZEN_SALMON_STOCK,
      ...createPickState("pesto-salmon-couscous", { eatIn: "25" }),
    });
    await openPick();

    await press(/in the freezer, needs thawing/);

    expect(getControl(/^Move to fridge/)).toBeOnTheScreen();
  });

  it("stocks a missing item on a tap", async () => {
    const services = await renderApp(createPickState("pesto-pea-pasta"));
    await openPick();

    await press(/^4 tbsp of pesto/);

    expect(readStoredDocument(services).stock).toMatchObject([{ ingredientId: "pesto" }]);
  });

  it("keeps the dinner when the first stocked item enables the shops filter", async () => {
    await renderApp(createPickState("egg-fried-rice", { shops: "none" }));
    await openPick();

    await press(/eggs/);

    expect(getPickedTitle()).toBe("Egg fried rice with peas");
  });

  it("shares the missing list", async () => {
    const services = await renderApp({
      stock: createCupboardItems("pasta"),
      ...createPickState("pesto-pea-pasta"),
    });
    await openPick();

    await press("Share this list");

    expect(services.shareText).toHaveBeenCalledWith("Pesto pasta, for 2:\n• 4 tbsp of pesto");
  });
});

describe("the Reject sheet", () => {
  it("lowers the time on feet for too much effort", async () => {
    await renderApp(createPickState("egg-fried-rice"));
    await openPick();
    const rejectedFeetMin = readStatistic("on your feet");

    await pressAll("Not this", /^Too much effort/);

    expect(readStatistic("on your feet")).toBeLessThan(rejectedFeetMin);
  });

  it("says when no dinner has less washing up", async () => {
    await renderApp(createPickState("pesto-pea-pasta"));
    await openPick();

    await press("Not this");

    expect(screen.getByText("This is already the least washing up")).toBeOnTheScreen();
  });

  it("keeps the dinner when it is closed", async () => {
    await renderApp(createPickState("egg-fried-rice"));
    await openPick();

    await pressAll("Not this", "Keep this dinner");

    expect(getPickedTitle()).toBe("Egg fried rice with peas");
  });

  it("removes a named missing item from stock", async () => {
    const services = await renderApp({
      stock: PESTO_PASTA_STOCK,
      ...createPickState("pesto-pea-pasta"),
    });
    await openPick();

    await pressAll("Not this", "Which item?", "Pesto");

    expect(readStoredDocument(services).stock).toEqual(createCupboardItems("pasta"));
  });

  it("restores a named missing item on Undo", async () => {
    const services = await renderApp({
      stock: PESTO_PASTA_STOCK,
      ...createPickState("pesto-pea-pasta"),
    });
    await openPick();

    await pressAll("Not this", "Which item?", "Pesto", "Undo");

    expect(readStoredDocument(services).stock).toEqual(PESTO_PASTA_STOCK);
  });

  it("keeps a never-suggested dinner out of the next check-in", async () => {
    await renderApp(createPickState("pesto-pea-pasta"));
    await openPick();
    await pressAll("Not this", "Never suggest this", "Back");

    await completeCheckIn();

    expect(getPickedTitle()).not.toBe("Pesto pasta");
  });
});

describe("No Fit", () => {
  const settings = createSettings({ excludedDinnerIds: CATALOG.dinners.map(({ id }) => id) });

  it("leads to a dinner when every dinner is excluded", async () => {
    await renderApp({ settings, checkIns: [createCheckIn()] });

    await pressAll(/^Same as last time/, "Include those tonight");

    expect(getControl("Cook this")).toBeOnTheScreen();
  });

  it("does not advertise Premium", async () => {
    await renderApp({ settings, checkIns: [createCheckIn()] });

    await press(/^Same as last time/);

    expect(queryControl(/Premium/)).toBeNull();
  });

  it("leaves the saved answers unchanged after a relaxation", async () => {
    const services = await renderApp({
      stock: [createItem("milk")],
      checkIns: [createCheckIn({ shops: "none" })],
    });

    await pressAll(/^Same as last time/, "Grab a couple of things");

    expect(readStoredDocument(services).checkIns.at(-1)?.shops).toBe("none");
  });
});
