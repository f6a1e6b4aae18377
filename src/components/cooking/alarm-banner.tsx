import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissTimer } from "@/domain/cooking/timer";
import { describeFinishedTimer } from "@/domain/text";
import { useAlarmAnnouncement } from "@/hooks/use-alarm-announcement";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppDispatch } from "@/hooks/use-store";
import { updateTimer } from "@/store/cooking/cooking-thunks";
import { Icon } from "../ui/icon";
import { FadeInView } from "../ui/fade-in-view";
import { Text } from "../ui/text";
import { TextButton } from "../ui/text-button";
import { useTheme } from "../ui/theme-provider";

/** Lets the user dismiss a ringing timer from outside Cooking Mode. */
export function AlarmBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const { shadows } = useTheme();
  const { isNarrow } = useLayoutClass();
  const [ringingTimer] = useAlarmAnnouncement();
  if (!ringingTimer) return null;

  const { timer, label } = ringingTimer;
  return (
    <FadeInView style={{ position: "absolute", top: top + 4, left: 12, right: 12 }}>
      <View
        role="alert"
        className="flex-row flex-wrap items-center gap-x-3 rounded-card bg-accent py-2 pl-4 pr-2"
        style={shadows.button}
      >
        {!isNarrow && <Icon name="bell-ring" color="onAccent" />}
        <Text
          variant="heading"
          color="onAccent"
          maxFontSizeMultiplier={1.4}
          className="shrink grow"
        >
          {describeFinishedTimer(label)}
        </Text>
        <TextButton
          label="Dismiss"
          color="onAccent"
          onPress={() => dispatch(updateTimer(timer.stepIndex, dismissTimer))}
        />
      </View>
    </FadeInView>
  );
}
