import { fireEvent, screen } from "@testing-library/react-native";
import { createPickState, createSession } from "../factories";
import {
  advanceTime,
  completeCheckIn,
  getControl,
  goBackNatively,
  openPick,
  press,
  pressAll,
  renderApp,
} from "../render-app";
import { readStoredDocument } from "../test-services";

const DOUBLE_TAP_INTERVAL_MS = 120;

/** The second tap lands on whichever control has taken the first one's position. */
async function doubleTap(firstName: string | RegExp, secondName = firstName) {
  fireEvent.press(getControl(firstName));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await press(secondName);
}

describe("the system's back action", () => {
  it("returns to the previous question", async () => {
    await renderApp();
    await pressAll("Start check-in", "Next");

    await goBackNatively();

    expect(screen.getByText("Question 1 of 4")).toBeOnTheScreen();
  });

  it("returns from Pick to Home, skipping the check-in", async () => {
    await renderApp();
    await completeCheckIn();

    await goBackNatively();

    expect(getControl("Start check-in")).toBeOnTheScreen();
  });

  it("closes a sheet", async () => {
    await renderApp(createPickState("pesto-pea-pasta"));
    await openPick();
    await press("Not this");

    await goBackNatively();

    expect(getControl("Cook this")).toBeOnTheScreen();
  });

  it("asks before leaving a running timer", async () => {
    await renderApp({ session: createSession("sausage-bean-pan", { stepIndex: 1 }) });
    await press("Start timer");

    await goBackNatively();

    expect(screen.getByText("A timer is running")).toBeOnTheScreen();
  });

  it("returns from After to Home, not into the finished dinner", async () => {
    await renderApp(createPickState("ham-egg-fold"));
    await openPick();
    await pressAll("Cook this", "Start cooking", "Next step", "Next step", "Dinner’s ready");

    await goBackNatively();

    expect(getControl(/^Same as last time/)).toBeOnTheScreen();
  });
});

describe("a double tap", () => {
  it("advances one question", async () => {
    await renderApp();
    await press("Start check-in");

    await doubleTap("Next");

    expect(screen.getByText("Question 2 of 4")).toBeOnTheScreen();
  });

  it("on Cook this does not skip the checklist", async () => {
    await renderApp(createPickState("pesto-pea-pasta"));
    await openPick();

    await doubleTap("Cook this", "Start cooking");

    expect(screen.getByText("Get these out")).toBeOnTheScreen();
  });

  it("rejects one dinner", async () => {
    const services = await renderApp(createPickState("pesto-pea-pasta"));
    await openPick();
    await press("Not this");

    await doubleTap(/^Just don’t fancy it/, "Not this");

    expect(readStoredDocument(services).checkIns[0]?.criteria.rejections).toHaveLength(1);
    expect(getControl("Cook this")).toBeOnTheScreen();
  });
});
