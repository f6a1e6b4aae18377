import { CATALOG } from "../../src/catalog/catalog";
import { createPickState, PREMIUM_ENTITLEMENT } from "../../tests/factories";
import { test, type AppPage } from "../app-page";
import { openScene, PHONES } from "../phones";
import { SCENES } from "../scenes";

const OUTPUT_DIRECTORY = "build/screenshots";
const ANIMATION_DURATION_MS = 500;

async function captureBothSchemes({ page }: AppPage, directory: string, name: string) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${directory}/${colorScheme}/${name}.png` });
  }
}

test.use({ deviceScaleFactor: 2, expectedError: /Simulated render error/ });

for (const phone of Object.values(PHONES)) {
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
    await openScene(app, PHONES.medium, { document, presses: [/min on your feet$/] });
    await captureBothSchemes(app, "dinners", id);
  });
}
