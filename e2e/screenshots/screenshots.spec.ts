import { expect } from "@playwright/test";
import { CATALOG } from "../../src/catalog/catalog";
import { createPickState, PREMIUM_ENTITLEMENT } from "../../tests/factories";
import { test, type AppPage } from "../app-page";
import { SCENES, type Scene } from "./scenes";

const OUTPUT_DIRECTORY = "build/screenshots";
const SETTLE_TIME_MS = 500;

const PHONES = [
  { name: "320x568", width: 320, height: 568, top: 20, bottom: 0, fontScale: 1 },
  { name: "390x844", width: 390, height: 844, top: 48, bottom: 34, fontScale: 1 },
  { name: "430x932", width: 430, height: 932, top: 59, bottom: 34, fontScale: 1 },
  { name: "320x568-large-text", width: 320, height: 568, top: 20, bottom: 0, fontScale: 2 },
];
type Phone = (typeof PHONES)[number];

async function openScene(app: AppPage, phone: Phone, scene: Scene) {
  const { width, height, top, bottom, fontScale } = phone;
  await app.page.setViewportSize({ width, height });
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top, bottom } });
  await app.launch({ ...scene, query: { ...scene.query, fontScale } });
  await app.page.addStyleTag({ content: '[aria-label="Dev panel"] { display: none !important }' });

  for (const press of scene.presses ?? []) {
    if (Array.isArray(press)) await app.press(...press);
    else await app.press(press);
  }
  await scene.prepare?.(app);
  await expect(app.page.getByRole("button").first()).toBeVisible();
}

async function captureBothSchemes({ page }: AppPage, directory: string, name: string) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${directory}/${colorScheme}/${name}.png` });
  }
}

test.use({ deviceScaleFactor: 2, expectedError: /Simulated render error/ });

for (const phone of PHONES) {
  for (const [name, scene] of Object.entries(SCENES)) {
    test(`${phone.name} ${name}`, async ({ app }) => {
      await openScene(app, phone, scene);
      await captureBothSchemes(app, phone.name, name);
    });
  }
}

for (const { id } of CATALOG.dinners) {
  test(`dinner ${id}`, async ({ app }) => {
    const document = {
      entitlement: PREMIUM_ENTITLEMENT,
      ...createPickState(id, { energy: "okay" }),
    };
    await openScene(app, PHONES[1]!, { document, presses: [/min on your feet$/] });
    await captureBothSchemes(app, "dinners", id);
  });
}
