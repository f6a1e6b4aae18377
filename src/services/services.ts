import type { ComponentType, ReactElement } from "react";
import type { View } from "react-native";
import type { Metrics } from "react-native-safe-area-context";
import type { Catalog } from "@/catalog/types";
import type { Appearance } from "@/domain/settings";
import type { CalendarDate, Timestamp } from "@/domain/time";
import type { BillingService } from "./billing";
import type { NotificationService } from "./notifications";

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  /** Writes complete in call order. */
  setItem(key: string, value: string): Promise<void>;
}

/** A feature that stays on from `start` until `stop`. */
export interface ToggleService {
  start(): void;
  stop(): void;
}

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
}

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  initialDate: CalendarDate;
  minimum?: CalendarDate;
  maximum?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Everything that the app takes from its environment. An entry point creates it. */
export interface Services {
  catalog: Catalog;
  storage: StorageService;
  notifications: NotificationService;
  billing: BillingService;
  /** The chime and vibration of a finished timer. */
  alarm: ToggleService;
  keepAwake: ToggleService;
  getTime: () => Timestamp;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
  createId: () => string;
  playTapHaptic: () => void;
  shareText: (message: string) => void;
  /** Returns a function that removes `listener`. */
  onForegroundChange: (listener: (isForeground: boolean) => void) => () => void;
  /** Gives Android's back button to `listener`. Returns a function that removes `listener`. */
  onBackButton: (listener: () => void) => () => void;
  /** Applies the theme to the system's own views: the keyboard, dialogs and the root window. */
  applySystemTheme: (appearance: Appearance, backgroundColor: string) => void;
  hideSplashScreen: () => void;
  setAccessibilityFocus: (view: View) => void;
  appVersion: string;
  initialWindowMetrics: Metrics | null;
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
