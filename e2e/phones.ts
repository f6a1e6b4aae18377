import { expect } from "@playwright/test";
import type { AppPage } from "./app-page";
import type { Scene } from "./scenes";

/** Window sizes and safe-area insets in points. */
export const PHONES = {
  small: { name: "320x568", width: 320, height: 568, top: 20, bottom: 0, fontScale: 1 },
  medium: { name: "390x844", width: 390, height: 844, top: 48, bottom: 34, fontScale: 1 },
  large: { name: "430x932", width: 430, height: 932, top: 59, bottom: 34, fontScale: 1 },
  smallWithLargeText: {
    name: "320x568-large-text",
    width: 320,
    height: 568,
    top: 20,
    bottom: 0,
    fontScale: 2,
  },
};

export async function openScene(app: AppPage, phone: typeof PHONES.small, scene: Scene) {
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
