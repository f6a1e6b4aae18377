import { execFileSync } from "node:child_process";
import type { LaunchOptions } from "@playwright/test";

/** Returns launch options for the Chromium at `CHROMIUM_PATH`, or for `chromium` on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--no-first-run",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
    ],
  };
}
