import { createSampleStock } from "../dev/sample-kitchen";
import { CATALOG } from "../src/catalog/catalog";
import type { CookSession } from "../src/domain/cooking/session";
import {
  createCheckIn,
  createCupboardItems,
  createItem,
  createPickState,
  createSession,
  createSettings,
  PREMIUM_ENTITLEMENT,
  START_TIME,
  TODAY,
} from "../tests/factories";
import type { AppPage, LaunchOptions } from "./app-page";

export interface Scene extends LaunchOptions {
  /** Buttons to press in order, or [name, role] pairs for other controls. */
  presses?: (string | RegExp | [string | RegExp, "tab" | "radio" | "checkbox"])[];
  prepare?: (app: AppPage) => Promise<unknown>;
}

const stock = createSampleStock(TODAY);
const kitchenTab: [string, "tab"] = ["Kitchen", "tab"];
const settingsTab: [string, "tab"] = ["Settings", "tab"];
const openPremium = [settingsTab, /^Lowflame Premium/];
const openPick = /min on your feet$/;
const trayBake = "chicken-pepper-tray-bake";
const trayBakePick = {
  stock: stock.filter((item) => item.ingredientId !== "peppers"),
  ...createPickState(trayBake),
};
const allDinnerIds = CATALOG.dinners.map(({ id }) => id);

function createCookingScene(stepIndex: number, timers: CookSession["timers"] = []): Scene {
  return { document: { session: createSession("tomato-basil-pasta", { stepIndex, timers }) } };
}
const createRunningTimer = (stepIndex: number, remainingSec: number) =>
  ({
    stepIndex,
    totalSec: 600,
    status: "running",
    timerEndsAt: START_TIME + remainingSec * 1000,
  }) as const;
const runningScene = createCookingScene(1, [createRunningTimer(1, 434)]);

function createPurchaseScene(failure: "refused" | "cancelled" | "pending" | null): Scene {
  return { billing: { failure, delayMs: 0 }, presses: [...openPremium, /free trial$/] };
}

export const SCENES: Record<string, Scene> = {
  "home-first-launch": {},
  home: {
    document: {
      stock: stock.filter((item) => item.ingredientId !== "ham"),
      checkIns: [createCheckIn({ wash: "two" })],
    },
  },
  "home-overdue": {
    document: {
      stock: [
        ...stock.filter((item) => item.ingredientId !== "bacon"),
        createItem("bacon", { packDate: TODAY }),
      ],
    },
  },
  "home-picked": {
    document: { stock: createCupboardItems("pasta"), ...createPickState("pesto-pea-pasta") },
  },
  "home-cooking": { ...runningScene, presses: ["Leave cooking", /^Leave for now/] },
  "home-alarm": {
    ...createCookingScene(1, [createRunningTimer(1, 0)]),
    presses: ["Leave cooking", /^Leave for now/],
  },
  "check-in-energy": { presses: ["Start check-in"] },
  "check-in-time": { presses: ["Start check-in", "Next"] },
  "check-in-washing": { presses: ["Start check-in", "Next", "Next"] },
  "check-in-shops": { presses: ["Start check-in", "Next", "Next", "Next"] },
  pick: { document: trayBakePick, presses: [openPick] },
  "pick-empty-kitchen": { document: createPickState("pesto-pea-pasta"), presses: [openPick] },
  "pick-thawing": {
    document: {
      stock: [createItem("salmon", { location: "freezer" })],
      ...createPickState("pesto-salmon-couscous"),
    },
    presses: [openPick],
  },
  reject: { document: trayBakePick, presses: [openPick, "Not this"] },
  "reject-which-item": { document: trayBakePick, presses: [openPick, "Not this", /^Which/] },
  "no-fit": {
    document: createPickState("pesto-pea-pasta"),
    presses: [openPick, "Not this", /^Too much washing/],
  },
  "no-fit-excluded": {
    document: {
      checkIns: [createCheckIn()],
      settings: createSettings({ excludedDinnerIds: allDinnerIds }),
    },
    presses: [/^Same as last time/],
  },
  "replace-session": {
    document: { ...runningScene.document, ...createPickState("pesto-pea-pasta") },
    presses: ["Leave cooking", /^Leave for now/, openPick, "Cook this"],
  },
  "get-out": {
    document: trayBakePick,
    presses: [openPick, "Cook this", ["Roasting tray", "checkbox"]],
  },
  "get-out-empty-energy": {
    document: createPickState("ham-egg-fold", { energy: "empty" }),
    presses: [openPick, "Cook this"],
  },
  "cooking-on-feet": createCookingScene(0),
  "cooking-timer-idle": createCookingScene(1),
  "cooking-sit-down": {
    document: {
      session: createSession("pesto-pea-pasta", {
        stepIndex: 2,
        timers: [{ ...createRunningTimer(2, 334), totalSec: 480 }],
      }),
    },
  },
  "cooking-timer-running": runningScene,
  "cooking-timer-paused": { ...runningScene, presses: ["Pause"] },
  "cooking-timer-finished": createCookingScene(1, [createRunningTimer(1, 0)]),
  "cooking-two-timers": createCookingScene(3, [
    createRunningTimer(1, 434),
    createRunningTimer(3, 300),
  ]),
  "cooking-denied": { ...runningScene, query: { permission: "denied" } },
  "cooking-exact-alarms": {
    ...runningScene,
    query: { permission: "granted", requiresExactAlarmSetting: 1 },
  },
  "cooking-checklist": { ...runningScene, presses: ["Checklist"] },
  "cooking-leave": { ...runningScene, presses: ["Leave cooking"] },
  "cooking-finish": {
    ...createCookingScene(5, [createRunningTimer(1, 434)]),
    presses: ["Dinner’s ready"],
  },
  after: {
    document: {
      stock,
      session: createSession(trayBake, { state: "done", usedStockItems: stock.slice(0, 1) }),
    },
  },
  kitchen: { document: { stock }, presses: [kitchenTab] },
  "kitchen-undo": { document: { stock }, presses: [kitchenTab, [/^Bacon/, "checkbox"]] },
  "kitchen-cupboard": { presses: [kitchenTab, ["Cupboard", "tab"]] },
  "kitchen-freezer": { document: { stock }, presses: [kitchenTab, ["Freezer", "tab"]] },
  "kitchen-search": {
    document: { stock },
    presses: [kitchenTab, "Search"],
    prepare: (app) => app.page.getByRole("searchbox").fill("canned"),
  },
  "kitchen-search-empty": {
    presses: [kitchenTab, "Search"],
    prepare: (app) => app.page.getByRole("searchbox").fill("caviar"),
  },
  item: {
    document: { stock: [createItem("salmon", { addedOn: "2027-01-11", packDate: "2027-01-13" })] },
    presses: [kitchenTab, "Dates for Salmon"],
  },
  "item-overdue": { document: { stock }, presses: [/past its day/] },
  "item-untracked": {
    document: { stock },
    presses: [kitchenTab],
    prepare: (app) => app.getControl("Eggs", "checkbox").click({ delay: 800 }),
  },
  "item-invalid-date": {
    document: { stock },
    presses: [/^Salmon/, /^Pack date/],
    prepare: async (app) => {
      await app.page.getByLabel("Date", { exact: true }).fill("2026-11-01");
      await app.press("Set date");
    },
  },
  settings: { presses: [settingsTab] },
  "settings-denied": {
    query: { permission: "denied" },
    presses: [settingsTab],
    prepare: (app) => app.getControl(/^Allow notifications/).scrollIntoViewIfNeeded(),
  },
  "settings-about": {
    presses: [settingsTab],
    prepare: (app) => app.getText(/Version/).scrollIntoViewIfNeeded(),
  },
  excluded: {
    document: { settings: createSettings({ excludedDinnerIds: allDinnerIds.slice(0, 3) }) },
    presses: [settingsTab, /^Never suggested/],
  },
  "excluded-empty": { presses: [settingsTab, /^Never suggested/] },
  "fridge-times": { presses: [settingsTab, "Fridge times"] },
  privacy: { presses: [settingsTab, "Privacy"] },
  terms: { presses: [settingsTab, "Terms"] },
  credits: { presses: [settingsTab, "Art credits"] },
  premium: { billing: { delayMs: 0 }, presses: openPremium },
  "premium-no-trial": { billing: { delayMs: 0, isTrialEligible: false }, presses: openPremium },
  "premium-loading": { billing: { delayMs: 60_000 }, presses: openPremium },
  "premium-timeout": {
    billing: { delayMs: 60_000 },
    presses: openPremium,
    prepare: (app) => app.page.clock.fastForward(10_000),
  },
  "premium-offline": { billing: { delayMs: 0, failure: "offline" }, presses: openPremium },
  "premium-unavailable": { billing: { delayMs: 0, failure: "unavailable" }, presses: openPremium },
  "premium-purchasing": { billing: { delayMs: 5000 }, presses: [...openPremium, /free trial$/] },
  "premium-pending": createPurchaseScene("pending"),
  "premium-refused": createPurchaseScene("refused"),
  "premium-cancelled": createPurchaseScene("cancelled"),
  "premium-success": createPurchaseScene(null),
  "premium-nothing-to-restore": {
    billing: { delayMs: 0 },
    presses: [...openPremium, "Restore purchases"],
  },
  "premium-subscriber": { document: { entitlement: PREMIUM_ENTITLEMENT }, presses: openPremium },
  "storage-read-failed": { query: { fault: "read" } },
  "storage-start-fresh": { storedText: '{"version":99}', presses: ["Start fresh"] },
  "storage-write-failed": { query: { fault: "write" } },
  "storage-corrupt": { storedText: '{"version":1,"sto' },
  recovery: { ...runningScene, query: { fault: "render" } },
};
