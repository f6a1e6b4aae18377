import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissTimer, isRinging } from "@/domain/cooking/timer";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectLabelledTimers, type LabelledTimer } from "@/store/cooking/cooking-selectors";
import { updateTimer } from "@/store/cooking/cooking-thunks";
import { Icon } from "../ui/icon";
import { Reveal } from "../ui/reveal";
import { Text } from "../ui/text";
import { TextButton } from "../ui/text-button";
import { useTheme } from "../ui/theme-provider";

/** Announces the ringing timers while the screen is focused, and returns them. */
export function useAlarmAnnouncement(): LabelledTimer[] {
  const isFocused = useIsFocused();
  const ringingTimers = useAppSelector(selectLabelledTimers).filter(
    ({ timer }) => isFocused && isRinging(timer),
  );
  useAnnouncement(ringingTimers.map(({ label }) => `${label}: time’s up`).join(". "));
  return ringingTimers;
}

/** Lets the user dismiss a ringing timer from outside Cooking Mode. */
export function AlarmBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const { shadows } = useTheme();
  const [ringingTimer] = useAlarmAnnouncement();
  if (!ringingTimer) return null;

  const { timer, label } = ringingTimer;
  return (
    <Reveal style={{ position: "absolute", top: top + 4, left: 12, right: 12 }}>
      <View
        role="alert"
        className="flex-row items-center gap-3 rounded-card bg-accent py-2 pl-4 pr-2"
        style={shadows.button}
      >
        <Icon name="bell-ring" color="onAccent" />
        <Text variant="heading" color="onAccent" maxFontSizeMultiplier={1.4} className="flex-1">
          {`${label}: time’s up`}
        </Text>
        <TextButton
          label="Dismiss"
          color="onAccent"
          onPress={() => dispatch(updateTimer(timer.stepIndex, dismissTimer))}
        />
      </View>
    </Reveal>
  );
}
