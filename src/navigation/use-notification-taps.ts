import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "@/hooks/use-services";
import { useAppStore } from "@/hooks/use-store";
import { selectCookingSession } from "@/store/cooking/cooking-selectors";
import { showTimerStep } from "@/store/cooking/cooking-thunks";
import { resetStack } from "./reset-stack";
import type { RootRoutes } from "./routes";

/** Opens the step of a tapped timer notification, or Home for a reminder unless a dinner is cooking. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<RootRoutes>,
  isReady: boolean,
): void {
  const { notifications } = useServices();
  const store = useAppStore();

  useEffect(() => {
    if (!isReady) return;
    return notifications.onTap((target) => {
      const session = selectCookingSession(store.getState());
      const rootState = navigation.getRootState();
      if (!rootState) return;
      if (target.type === "cookBy" && !session) {
        navigation.dispatch(resetStack()(rootState));
      }
      // Android can redeliver a tap from an earlier session.
      if (target.type === "timer" && target.sessionId === session?.id) {
        store.dispatch(showTimerStep(target.stepIndex));
        navigation.dispatch(resetStack("Cooking")(rootState));
      }
    });
  }, [isReady, navigation, notifications, store]);
}
