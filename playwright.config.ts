import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/chromium";

const PORT = 8093;

export default defineConfig({
  fullyParallel: true,
  reporter: "list",
  timeout: 90_000,
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
  },
  projects: [
    { name: "journeys", testDir: "e2e/journeys" },
    { name: "screenshots", testDir: "e2e/screenshots" },
    { name: "benchmark", testDir: "e2e/benchmark", timeout: 600_000 },
  ],
  webServer: {
    command: `npm run export:preview && npm run expo -- serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
