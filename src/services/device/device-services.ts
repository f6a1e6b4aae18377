import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, Appearance, AppState, BackHandler, Share } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { CATALOG } from "@/catalog/catalog";
import type { Services } from "../services";
import { createAlarm } from "./alarm";
import { DatePicker } from "./date-picker";
import { playTapHaptic } from "./haptics";
import { createNotificationService } from "./notifications";
import { Pager } from "./pager";
import { UNAVAILABLE_BILLING } from "./unavailable-billing";

/** Creates the phone's services. The splash screen stays up until `hideSplashScreen` is called. */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    catalog: CATALOG,
    storage: AsyncStorage,
    notifications: createNotificationService(),
    billing: UNAVAILABLE_BILLING,
    alarm: createAlarm(),
    keepAwake: {
      start: () => void activateKeepAwakeAsync(),
      stop: () => void deactivateKeepAwake(),
    },
    getTime: Date.now,
    getRandomNumber: Math.random,
    createId: randomUUID,
    playTapHaptic,
    shareText: (message) => void Share.share({ message }),
    onForegroundChange: (listener) => {
      const subscription = AppState.addEventListener("change", (status) => {
        // iOS reports "inactive" under a system dialog, while the app is still visible.
        if (status !== "inactive") listener(status === "active");
      });
      return () => subscription.remove();
    },
    onBackButton: (listener) => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    applySystemTheme: (appearance, backgroundColor) => {
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: SplashScreen.hide,
    setAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
    appVersion: Constants.expoConfig?.version ?? "",
    initialWindowMetrics,
    Pager,
    DatePicker,
  };
}
