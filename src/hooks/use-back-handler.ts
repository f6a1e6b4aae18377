import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** While `isEnabled`, calls `onBack` instead of leaving by Android's back button or iOS's swipe. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") onBack();
    else navigation.dispatch(action);
  });
}
