import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import type { RootState } from "@/store/types";
import { useAppSelector } from "./use-store";

/**
 * Selects the state that a screen exists to show. When that state becomes null, the screen goes
 * back, and the last value stays on display during the transition.
 */
export function useStateOrGoBack<Value>(
  selector: (state: RootState) => Value | null,
): Value | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMissing = useAppSelector((state) => selector(state) === null);

  useEffect(() => {
    // navigation.isFocused() is already false for a screen that is being removed.
    if (isMissing && isFocused && navigation.isFocused()) navigation.goBack();
  }, [isMissing, isFocused, navigation]);

  return useAppSelector(selector, (previous, next) => next === null || next === previous);
}
