import { fireEvent, screen } from "@testing-library/react-native";
import { CATALOG } from "@/catalog/catalog";
import { getDinner } from "@/catalog/lookup";
import { DAY_MS } from "@/domain/time";
import { createItem, createPickState, createSession } from "../factories";
import {
  advanceTime,
  getControl,
  openPick,
  press,
  pressAll,
  queryControl,
  renderApp,
  restartApp,
} from "../render-app";
import { readStoredDocument } from "../test-services";

const SAUSAGE_PAN = "sausage-bean-pan";
const LAST_STEP_INDEX = getDinner(CATALOG, SAUSAGE_PAN).steps.length - 1;

describe("Get Out", () => {
  it("scenario, plurals: ham and eggs read correctly for 1 and for 2", async () => {
    await renderApp(createPickState("ham-egg-fold"));
    await openPick();
    await press("Cook this");

    await press("1 person", "radio");
    expect(getControl("1 slice of ham", "checkbox")).toBeOnTheScreen();
    expect(getControl("1 egg", "checkbox")).toBeOnTheScreen();

    await press("2 people", "radio");
    expect(getControl("2 slices of ham", "checkbox")).toBeOnTheScreen();
    expect(getControl("2 eggs", "checkbox")).toBeOnTheScreen();
  });

  it("marks optional ingredients", async () => {
    await renderApp(createPickState("ham-egg-fold"));
    await openPick();

    await press("Cook this");

    expect(getControl(/^60 g of cheese, Optional/, "checkbox")).toBeOnTheScreen();
  });

  it.each([
    ["empty", ["Shortcuts", "Frying pan"]],
    ["low", ["Frying pan", "Shortcuts"]],
  ] as const)("with energy %s, orders the sections as %j", async (energy, expectedOrder) => {
    await renderApp(createPickState("ham-egg-fold", { energy }));
    await openPick();

    await press("Cook this");

    expect(
      screen.getAllByText(/^(Shortcuts|Frying pan)$/).map((text) => text.props.children),
    ).toEqual(expectedOrder);
  });

  it("keeps ticks across a restart", async () => {
    const services = await renderApp(createPickState("ham-egg-fold"));
    await openPick();
    await press("Cook this");
    await press("Frying pan", "checkbox");

    await restartApp(services);
    await openPick();
    await press("Cook this");

    expect(getControl("Frying pan", "checkbox")).toBeChecked();
  });
});

describe("Cooking Mode", () => {
  it("labels each step as standing or sitting", async () => {
    await renderApp({ session: createSession(SAUSAGE_PAN, { stepIndex: 2 }) });
    expect(screen.getByText("On your feet")).toBeOnTheScreen();

    await press("Next step");

    expect(screen.getByText("Sit down")).toBeOnTheScreen();
  });

  it("follows a swipe of the pager", async () => {
    await renderApp({ session: createSession(SAUSAGE_PAN) });

    fireEvent(screen.getByTestId("pager"), "pageSelected", { nativeEvent: { position: 1 } });
    await advanceTime(0);

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  });

  it("scenario, step amounts unscaled: 150 ml each shows as 600 ml for 4", async () => {
    const dinner = getDinner(CATALOG, SAUSAGE_PAN);
    const ingredients = [{ ingredientId: "milk", qtyPerPerson: 150, optional: false }];
    const steps = [{ ...dinner.steps[0]!, ingredientIds: ["milk"] }];
    const catalog = { ...CATALOG, dinners: [{ ...dinner, ingredients, steps }] };

    await renderApp(
      { session: createSession(SAUSAGE_PAN, { servings: 4 }) },
      { overrides: { catalog } },
    );

    expect(screen.getByLabelText("600 ml of milk")).toBeOnTheScreen();
  });

  it("shows when dinner will be ready", async () => {
    await renderApp({ session: createSession(SAUSAGE_PAN) });

    expect(screen.getByText("Ready at 18:43")).toBeOnTheScreen();
  });

  it("scenario, screen sleeps or never does: keep-awake is on inside and off after leaving", async () => {
    const services = await renderApp({ session: createSession(SAUSAGE_PAN) });
    expect(services.keepAwake.isOn).toBe(true);

    await pressAll("Leave cooking", /^Leave for now/);

    expect(services.keepAwake.isOn).toBe(false);
  });

  it("keeps the screen awake under the checklist sheet", async () => {
    const services = await renderApp({ session: createSession(SAUSAGE_PAN) });

    await press("Checklist");

    expect(services.keepAwake.isOn).toBe(true);
  });

  it("scenario, progress lost: a restart returns to the same step, servings and timer", async () => {
    const services = await renderApp({ session: createSession(SAUSAGE_PAN, { servings: 4 }) });
    await pressAll("Next step", "Start timer", "Next step");

    await restartApp(services);

    expect(screen.getByText(/^Step 3 of/)).toBeOnTheScreen();
    expect(screen.getByLabelText("2 tins of baked beans")).toBeOnTheScreen();
    expect(getControl("Sausages timer, 5:00")).toBeOnTheScreen();
  });

  it("scenario, stale session: the next evening opens Home with no resume offer", async () => {
    const services = await renderApp({ session: createSession(SAUSAGE_PAN, { stepIndex: 2 }) });

    await restartApp(services, DAY_MS);

    expect(getControl("Start check-in")).toBeOnTheScreen();
    expect(queryControl("Carry on cooking")).toBeNull();
  });

  it("carries on from Home at the same step", async () => {
    await renderApp({ session: createSession(SAUSAGE_PAN, { stepIndex: 2 }) });

    await pressAll("Leave cooking", /^Leave for now/, "Carry on cooking");

    expect(screen.getByText(/^Step 3 of/)).toBeOnTheScreen();
  });

  it("asks before another dinner replaces the one being cooked", async () => {
    const services = await renderApp({
      session: createSession(SAUSAGE_PAN),
      ...createPickState("pesto-pea-pasta"),
    });
    await pressAll("Leave cooking", /^Leave for now/);
    await openPick();
    await press("Cook this");
    expect(readStoredDocument(services).session?.dinnerId).toBe(SAUSAGE_PAN);

    await pressAll("Start this instead", "Start cooking");

    expect(readStoredDocument(services).session?.dinnerId).toBe("pesto-pea-pasta");
  });
});

describe("After", () => {
  const freshSausages = createItem("sausages", { packDate: "2027-01-13" });
  const frozenSausages = createItem("sausages", { location: "freezer" });

  async function finishDinner() {
    const services = await renderApp({
      stock: [frozenSausages, freshSausages, createItem("milk")],
      session: createSession(SAUSAGE_PAN, { stepIndex: LAST_STEP_INDEX }),
    });
    await press("Dinner’s ready");
    return services;
  }

  it("gives a washing tip for the pan", async () => {
    await finishDinner();

    expect(screen.getByText(CATALOG.equipmentById.get("frying-pan")!.washTip)).toBeOnTheScreen();
  });

  it("gives Health Canada's leftover guidance", async () => {
    await finishDinner();

    expect(screen.getByText(/within 2 hours.*2 to 3 days.*74°C \(165°F\)/)).toBeOnTheScreen();
  });

  it("lists only the used items, unticked", async () => {
    await finishDinner();

    expect(screen.getByRole("checkbox")).not.toBeChecked();
  });

  it("removes the fridge pack and not its frozen twin", async () => {
    const services = await finishDinner();

    await press("Sausages", "checkbox");

    expect(readStoredDocument(services).stock).toEqual([frozenSausages, createItem("milk")]);
  });

  it("restores an unticked item with its dates, also after a restart", async () => {
    const services = await finishDinner();
    await press("Sausages", "checkbox");
    await restartApp(services);

    await press("Sausages", "checkbox");

    expect(readStoredDocument(services).stock).toContainEqual(freshSausages);
  });

  it("withdraws Undo once the item is unticked", async () => {
    await finishDinner();
    await press("Sausages", "checkbox");

    await press("Sausages", "checkbox");

    expect(queryControl("Undo")).toBeNull();
  });

  it("lists the cooked pack when it became overdue during cooking", async () => {
    const services = await renderApp({
      stock: [frozenSausages, createItem("sausages", { addedOn: "2027-01-11" })],
      session: createSession(SAUSAGE_PAN, { stepIndex: LAST_STEP_INDEX }),
    });
    await restartApp(services, DAY_MS / 4);
    await press("Dinner’s ready");

    await press("Sausages", "checkbox");

    expect(readStoredDocument(services).stock).toEqual([frozenSausages]);
  });

  it("ends the session on Done", async () => {
    const services = await finishDinner();

    await press("Done");

    expect(readStoredDocument(services).session).toBeNull();
  });
});
