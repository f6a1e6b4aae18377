import "../global.css";
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { useEffect, useState, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ErrorBoundary } from "@/components/app/error-boundary";
import { StorageBannerLayout } from "@/components/app/storage-banner";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { PressLockProvider } from "@/components/ui/press-lock";
import { ServicesContext, useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { RootNavigator } from "@/navigation/root-navigator";
import type { Services } from "@/services/services";
import { createAppStore, startStore } from "@/store/store";
import { FONT_FAMILIES } from "@/theme";

const FONTS = {
  [FONT_FAMILIES.regular]: Roboto_400Regular,
  [FONT_FAMILIES.medium]: Roboto_500Medium,
  [FONT_FAMILIES.heavy]: Roboto_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startStore()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
          <AppContent />
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored state have loaded. */
function AppContent(): ReactElement | null {
  const { hideSplashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isHydrated = useAppSelector((state) => state.storage.readStatus !== "loading");
  const appearance = useAppSelector((state) => state.settings.appearance);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <PressLockProvider>
        <ErrorBoundary>
          {(hasRecovered) => (
            <StorageBannerLayout>
              <RootNavigator shouldResumeSession={!hasRecovered} />
            </StorageBannerLayout>
          )}
        </ErrorBoundary>
      </PressLockProvider>
    </ThemeProvider>
  );
}
