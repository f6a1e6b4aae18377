import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";
import { AlarmBanner } from "@/components/cooking/alarm-banner";
import { useTheme } from "@/components/ui/theme-provider";
import type { CookSession } from "@/domain/cooking/session";
import { useAppStore } from "@/hooks/use-store";
import { CheckInScreen } from "@/screens/check-in-screen";
import { CleanupScreen } from "@/screens/cleanup-screen";
import { CookingScreen } from "@/screens/cooking-screen";
import { ExactAlarmsSheet } from "@/screens/exact-alarms-sheet";
import { ExcludedDinnersScreen } from "@/screens/excluded-dinners-screen";
import { FinishCookingSheet } from "@/screens/finish-cooking-sheet";
import { InfoScreen } from "@/screens/info-screen";
import { LeaveCookingSheet } from "@/screens/leave-cooking-sheet";
import { PickScreen } from "@/screens/pick-screen";
import { PremiumScreen } from "@/screens/premium-screen";
import { PrepChecklistScreen } from "@/screens/prep-checklist-screen";
import { RejectionSheet } from "@/screens/rejection-sheet";
import { ReplaceSessionSheet } from "@/screens/replace-session-sheet";
import { SessionChecklistSheet } from "@/screens/session-checklist-sheet";
import { StockItemSheet } from "@/screens/stock-item-sheet";
import { selectSession } from "@/store/cooking/cooking-selectors";
import type { RootRoutes } from "./routes";
import { TabNavigator } from "./tab-navigator";
import { useNotificationTaps } from "./use-notification-taps";

const Stack = createNativeStackNavigator<RootRoutes>();

const RESUME_ROUTES: Record<CookSession["state"], (keyof RootRoutes)[]> = {
  ready: [],
  cooking: ["Cooking"],
  done: ["Cleanup"],
};

function createInitialState(session: CookSession | null): InitialState {
  const routeNames = ["Tabs", ...(session ? RESUME_ROUTES[session.state] : [])];
  return { index: routeNames.length - 1, routes: routeNames.map((name) => ({ name })) };
}

export function RootNavigator({
  shouldResumeSession,
}: {
  shouldResumeSession: boolean;
}): ReactElement {
  const store = useAppStore();
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() =>
    createInitialState(shouldResumeSession ? selectSession(store.getState()) : null),
  );
  useNotificationTaps(navigationRef, isReady);

  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // The banner is inside each screen, because iOS presents a sheet above the root view.
        screenLayout={({ route, children }) => (
          <>
            {children}
            {route.name !== "Cooking" && <AlarmBanner />}
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="Pick" component={PickScreen} />
        <Stack.Screen name="PrepChecklist" component={PrepChecklistScreen} />
        {/* The swipe-back gesture would compete with the pager. */}
        <Stack.Screen
          name="Cooking"
          component={CookingScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Cleanup" component={CleanupScreen} />
        <Stack.Screen
          name="Premium"
          component={PremiumScreen}
          options={{ animation: "slide_from_bottom" }}
        />
        <Stack.Screen name="ExcludedDinners" component={ExcludedDinnersScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
          <Stack.Screen name="Rejection" component={RejectionSheet} />
          <Stack.Screen name="StockItem" component={StockItemSheet} />
          <Stack.Screen name="ReplaceSession" component={ReplaceSessionSheet} />
          <Stack.Screen name="SessionChecklist" component={SessionChecklistSheet} />
          <Stack.Screen name="LeaveCooking" component={LeaveCookingSheet} />
          <Stack.Screen name="FinishCooking" component={FinishCookingSheet} />
          <Stack.Screen name="ExactAlarms" component={ExactAlarmsSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
