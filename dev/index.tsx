import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy, Suspense, type ReactElement } from "react";
import { Platform } from "react-native";
import { BrowserRoot } from "./browser/browser-root";

// The device adapters have no browser build, so only a phone may evaluate them.
const PhoneRoot = lazy(() => import("./phone-root"));

function DevRoot(): ReactElement {
  return <Suspense>{Platform.OS === "web" ? <BrowserRoot /> : <PhoneRoot />}</Suspense>;
}

registerRootComponent(DevRoot);
