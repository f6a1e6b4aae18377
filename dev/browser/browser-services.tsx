import { Asset } from "expo-asset";
import { useState, type ReactElement } from "react";
import { CATALOG } from "@/catalog/catalog";
import { DatePickerFrame } from "@/components/ui/date-picker-frame";
import type { NotificationService } from "@/services/notifications";
import type {
  DatePickerProps,
  PagerProps,
  Services,
  StorageService,
  ToggleService,
} from "@/services/services";
import { STORAGE_KEY } from "@/store/storage/document";
import { version } from "../../package.json";
import { scaleCatalog } from "../scale-catalog";
import type { PreviewOptions } from "./preview-options";

const doNothing = (): void => undefined;

function BrowserPager({ pageIndex, children }: PagerProps): ReactElement | undefined {
  return children[pageIndex];
}

function FailingPager(): never {
  throw new Error('Simulated render error for fault "render"');
}

function BrowserDatePicker({
  initialDate,
  minimum,
  maximum,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [draftDate, setDraftDate] = useState(initialDate);
  return (
    <DatePickerFrame onConfirm={() => onSelect(draftDate)} onCancel={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={draftDate}
        min={minimum}
        max={maximum}
        onChange={(event) => setDraftDate(event.target.value)}
        style={{
          padding: 12,
          borderRadius: 12,
          font: "18px Roboto_400Regular",
          background: "Field",
        }}
      />
    </DatePickerFrame>
  );
}

function createStorage(fault: PreviewOptions["fault"]): StorageService {
  const assertHealthy = (operation: "read" | "write", key: string): void => {
    if (fault === operation && key === STORAGE_KEY)
      throw new Error(`Simulated ${operation} failure`);
  };
  return {
    getItem: async (key) => {
      assertHealthy("read", key);
      return localStorage.getItem(key);
    },
    setItem: async (key, value) => {
      assertHealthy("write", key);
      localStorage.setItem(key, value);
    },
  };
}

function createAlarm(): ToggleService {
  const audio = new Audio(Asset.fromModule(require("@assets/sounds/chime.wav")).uri);
  audio.loop = true;
  // A browser refuses playback until the page has had a click.
  return { start: () => void audio.play().catch(doNothing), stop: () => audio.pause() };
}

export function createBrowserServices(
  notifications: NotificationService,
  { catalogScale, fault }: PreviewOptions,
): Omit<Services, "billing"> {
  return {
    catalog: scaleCatalog(CATALOG, catalogScale),
    storage: createStorage(fault),
    notifications,
    alarm: createAlarm(),
    keepAwake: { start: doNothing, stop: doNothing },
    getTime: () => Date.now(),
    getRandomNumber: Math.random,
    createId: () => crypto.getRandomValues(new Uint32Array(2)).join("-"),
    playTapHaptic: doNothing,
    shareText: (message) => alert(message),
    onForegroundChange: (listener) => {
      const notifyListener = (): void => listener(!document.hidden);
      document.addEventListener("visibilitychange", notifyListener);
      return () => document.removeEventListener("visibilitychange", notifyListener);
    },
    onBackButton: () => doNothing,
    applySystemTheme: (appearance, backgroundColor) => {
      document.body.style.colorScheme = appearance === "system" ? "light dark" : appearance;
      document.body.style.backgroundColor = backgroundColor;
    },
    hideSplashScreen: doNothing,
    setAccessibilityFocus: doNothing,
    appVersion: version,
    initialWindowMetrics: null,
    Pager: fault === "render" ? FailingPager : BrowserPager,
    DatePicker: BrowserDatePicker,
  };
}
