import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { dismissTimer, getRemainingSec, isDismissed } from "@/domain/cooking/timer";
import { formatCountdown } from "@/domain/format-time";
import { joinLabels } from "@/domain/text";
import { useClockValue } from "@/hooks/use-clock-value";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectLabelledTimers, type LabelledTimer } from "@/store/cooking/cooking-selectors";
import { showTimerStep, updateTimer } from "@/store/cooking/cooking-thunks";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const STATUS_ICONS = { running: "timer-outline", paused: "pause", finished: "bell-ring" } as const;

interface TimerPillsProps {
  /** The step whose timer is already on screen. */
  hiddenStepIndex?: number;
  onOpenStep?: () => void;
  className?: string;
}

/** Lists the timers. A press turns to the timer's step and dismisses its alarm. */
export function TimerPills({
  hiddenStepIndex,
  onOpenStep,
  className,
}: TimerPillsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const timers = useAppSelector(selectLabelledTimers).filter(
    ({ timer }) => timer.stepIndex !== hiddenStepIndex && !isDismissed(timer),
  );
  if (timers.length === 0) return null;

  return (
    <View className={twJoin("flex-row flex-wrap gap-2", className)}>
      {timers.map(({ timer, label }) => (
        <TimerPill
          key={timer.stepIndex}
          timer={timer}
          label={label}
          onPress={() => {
            dispatch(showTimerStep(timer.stepIndex));
            dispatch(updateTimer(timer.stepIndex, dismissTimer));
            onOpenStep?.();
          }}
        />
      ))}
    </View>
  );
}

function TimerPill({
  timer,
  label,
  onPress,
}: LabelledTimer & { onPress: () => void }): ReactElement {
  const isFocused = useIsFocused();
  const isFinished = timer.status === "finished";
  const time = useClockValue(
    (now) => (isFinished ? "done" : formatCountdown(getRemainingSec(timer, now))),
    isFocused,
  );
  const color = isFinished ? "onAccent" : "secondary";
  return (
    <Touchable
      aria-label={joinLabels(`${label} timer`, time, timer.status === "paused" && "paused")}
      onPress={onPress}
      className={twJoin(
        "min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-full px-3",
        isFinished ? "bg-accent" : "bg-secondarySoft",
      )}
    >
      <Icon name={STATUS_ICONS[timer.status]} color={color} size={20} />
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={1.4}
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {`${label} ${time}`}
      </Text>
    </Touchable>
  );
}
