import type { Appliance } from "@/catalog/types";
import type { Servings } from "./cooking/session";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  defaultServings: Servings;
  alertsOn: boolean;
  remindersOn: boolean;
  appearance: Appearance;
  disabledAppliances: Appliance[];
  excludedDinnerIds: string[];
  /** Android 13+ reports the same permission state before the first prompt as after a refusal. */
  hasRequestedNotifications: boolean;
  hasSeenExactAlarmPrompt: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultServings: 2,
  alertsOn: true,
  remindersOn: false,
  appearance: "system",
  disabledAppliances: [],
  excludedDinnerIds: [],
  hasRequestedNotifications: false,
  hasSeenExactAlarmPrompt: false,
};
