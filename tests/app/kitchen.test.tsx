import { act, fireEvent, screen } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import type { StockItem } from "@/domain/stock/stock-item";
import { createItem, TODAY } from "../factories";
import {
  advanceTime,
  getControl,
  openItemDetail,
  press,
  pressAll,
  queryControl,
  renderApp,
  selectDate,
  suspendApp,
} from "../render-app";
import { readStoredDocument } from "../test-services";

const DATED_BACON = createItem("bacon", { addedOn: "2027-01-10", packDate: "2027-01-15" });
const OVERDUE_CHICKEN = createItem("chicken", { addedOn: "2027-01-09" });
const FROZEN_CHICKEN = createItem("chicken", { location: "freezer", addedOn: "2026-12-01" });

async function openKitchen(stock: StockItem[] = []) {
  const services = await renderApp({ stock });
  await press("Kitchen", "tab");
  return services;
}

function readTileNames() {
  return screen.getAllByRole("checkbox").map((tile) => tile.props.accessibilityLabel.split(",")[0]);
}

describe("the grid", () => {
  it("lists the tracked foods first", async () => {
    await openKitchen();

    expect(readTileNames().slice(0, 5)).toEqual([
      "Raw chicken",
      "Salmon",
      "Sausages",
      "Bacon",
      "Cooked ham",
    ]);
  });

  it("keeps the tiles in position when one is toggled", async () => {
    await openKitchen();
    const expectedNames = readTileNames();

    await press("Milk", "checkbox");

    expect(readTileNames()).toEqual(expectedNames);
  });

  it("plays a haptic on a toggle", async () => {
    const services = await openKitchen();

    await press("Milk", "checkbox");

    expect(services.playTapHaptic).toHaveBeenCalledTimes(1);
  });

  it("re-renders the toggled tile and not the grid", async () => {
    await openKitchen([DATED_BACON]);
    await advanceTime(1000);
    renderedComponentNames.length = 0;

    await press("Milk", "checkbox");

    const gridRenders = renderedComponentNames.filter((name) =>
      /Stock(Tile|Grid)|List|Kitchen/.test(name),
    );
    expect(gridRenders).toEqual(["StockTile"]);
  });

  it("scenario, stray tap: Undo restores dated bacon with the same dates", async () => {
    const services = await openKitchen([DATED_BACON]);
    await press(/^Bacon/, "checkbox");

    await press("Undo");

    expect(readStoredDocument(services).stock).toEqual([DATED_BACON]);
  });

  it("withdraws Undo after 8 seconds", async () => {
    await openKitchen([DATED_BACON]);
    await press(/^Bacon/, "checkbox");

    await advanceTime(8000);

    expect(queryControl("Undo")).toBeNull();
  });

  it("rolls over at midnight while it is open", async () => {
    await openKitchen([createItem("chicken", { addedOn: "2027-01-11" })]);
    await advanceTime(5.5 * HOUR_MS);
    expect(getControl("Raw chicken, cook by today", "checkbox")).toBeOnTheScreen();

    await advanceTime(0.1 * HOUR_MS);

    expect(getControl("Raw chicken, check before use", "checkbox")).toBeOnTheScreen();
  });

  it("updates on a return to the foreground", async () => {
    const services = await openKitchen([createItem("chicken")]);

    await suspendApp(services, DAY_MS);

    expect(getControl("Raw chicken, cook by today", "checkbox")).toBeOnTheScreen();
  });

  it("adds the usual basics to an empty cupboard", async () => {
    await openKitchen();
    await press("Cupboard", "tab");

    await press("Add the usual basics");

    expect(getControl("Pasta", "checkbox")).toBeChecked();
    expect(queryControl("Add the usual basics")).toBeNull();
  });
});

describe("search", () => {
  it("stocks a result in its own location", async () => {
    const services = await openKitchen();
    await press("Search");
    fireEvent.changeText(screen.getByLabelText("Search your kitchen"), "  SHRIMP ");

    await press("Cooked prawns, freezer", "checkbox");

    expect(readStoredDocument(services).stock).toMatchObject([
      { ingredientId: "prawns", location: "freezer" },
    ]);
  });

  it("explains a query with no results", async () => {
    await openKitchen();
    await press("Search");

    fireEvent.changeText(screen.getByLabelText("Search your kitchen"), "caviar");

    expect(screen.getByText("Not on our list")).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    const services = await openKitchen();
    await press("Search");

    act(() => services.emitBackButton());

    expect(getControl("Fridge", "tab")).toBeOnTheScreen();
  });
});

describe("Item Detail", () => {
  it("opens from the cook-by chip", async () => {
    await openKitchen([DATED_BACON]);

    await press("Dates for Bacon");

    expect(screen.getByText("The pack date comes first, so we use that.")).toBeOnTheScreen();
  });

  it("opens from the screen reader's action", async () => {
    await openKitchen([DATED_BACON]);

    fireEvent(getControl(/^Bacon/, "checkbox"), "accessibilityAction", {
      nativeEvent: { actionName: "longpress" },
    });
    await advanceTime(0);

    expect(getControl("Remove")).toBeOnTheScreen();
  });

  it("offers no pack date for an untracked item", async () => {
    await openKitchen([createItem("eggs")]);

    await openItemDetail("Eggs");

    expect(queryControl(/^Pack date/)).toBeNull();
  });

  it("scenario, counted from the wrong day: salmon entered Wednesday and bought Monday is due Thursday", async () => {
    jest.setSystemTime(new Date("2027-01-13T18:00:00"));
    await openKitchen();
    await press("Salmon", "checkbox");
    await press("Dates for Salmon");

    await press(/^Bought or opened/);
    await selectDate("2027-01-11");

    expect(screen.getByText("Tomorrow, 14 January")).toBeOnTheScreen();
  });

  it("sets the bought date with the Yesterday shortcut", async () => {
    const services = await openKitchen([createItem("bacon")]);

    await pressAll("Dates for Bacon", "Yesterday");

    expect(readStoredDocument(services).stock[0]?.addedOn).toBe("2027-01-11");
  });

  it("clears the pack date", async () => {
    const services = await openKitchen([DATED_BACON]);

    await pressAll("Dates for Bacon", "Clear pack date");

    expect(readStoredDocument(services).stock[0]?.packDate).toBeNull();
  });

  it.each([
    [/^Pack date/, "2026-12-12", "That’s more than 30 days ago"],
    [/^Bought or opened/, "2027-01-13", "That day hasn’t happened yet"],
    [/^Pack date/, "2027-02-30", "That isn’t a date we recognise"],
  ])("refuses %s of %s and changes nothing", async (row, date, expectedMessage) => {
    const services = await openKitchen([DATED_BACON]);
    await pressAll("Dates for Bacon", row);

    await selectDate(date);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredDocument(services).stock).toEqual([DATED_BACON]);
  });

  it("freezes an item", async () => {
    const services = await openKitchen([DATED_BACON]);

    await pressAll("Dates for Bacon", /^Freeze/);

    expect(readStoredDocument(services).stock).toMatchObject([
      { ingredientId: "bacon", location: "freezer" },
    ]);
  });

  it.each([/^Freeze/, "Remove"])("restores the item's dates on Undo after %s", async (action) => {
    const services = await openKitchen([DATED_BACON]);

    await pressAll("Dates for Bacon", action, "Undo");

    expect(readStoredDocument(services).stock).toEqual([DATED_BACON]);
  });

  it("scenario, thawing launders old food: overdue chicken cannot be frozen", async () => {
    await openKitchen([OVERDUE_CHICKEN]);

    await press("Dates for Raw chicken");

    expect(screen.getByText("Can’t be frozen")).toBeOnTheScreen();
    expect(queryControl(/^Freeze/)).toBeNull();
  });

  it("replaces overdue food with a new pack", async () => {
    const services = await openKitchen([OVERDUE_CHICKEN]);

    await pressAll("Dates for Raw chicken", "I bought a new pack");

    expect(readStoredDocument(services).stock).toMatchObject([
      { ingredientId: "chicken", addedOn: TODAY },
    ]);
  });

  it("asks to throw out an overdue pack before thawing onto it", async () => {
    const services = await openKitchen([OVERDUE_CHICKEN, FROZEN_CHICKEN]);
    await press("Freezer", "tab");
    await openItemDetail("Raw chicken");
    await press(/^Move to fridge/);
    expect(readStoredDocument(services).stock).toHaveLength(2);

    await press("I’ve thrown it out");

    expect(readStoredDocument(services).stock).toMatchObject([
      { location: "fridge", addedOn: TODAY, isThawed: true },
    ]);
  });
});

describe("Home", () => {
  it("invites the user to stock an empty kitchen", async () => {
    await renderApp();

    await press(/^What’s in your kitchen/);

    expect(getControl("Fridge", "tab")).toBeSelected();
  });

  it("shows the three soonest items and counts the rest", async () => {
    const stock = [
      createItem("chicken"),
      createItem("sausages"),
      createItem("bacon", { packDate: TODAY }),
      createItem("salmon", { addedOn: "2027-01-09" }),
      createItem("ham"),
    ];

    await renderApp({ stock });

    expect(
      screen
        .getAllByRole("button", { name: /cook by/ })
        .map((card) => card.props.accessibilityLabel),
    ).toEqual(["Bacon, cook by today", "Salmon, cook by today", "Raw chicken, cook by tomorrow"]);
    expect(getControl("1 more")).toBeOnTheScreen();
  });

  it("warns about overdue food", async () => {
    await renderApp({ stock: [OVERDUE_CHICKEN] });

    expect(getControl("Raw chicken: past its day, If in doubt, throw it out.")).toBeOnTheScreen();
  });
});
