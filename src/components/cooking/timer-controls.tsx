import type { ReactElement } from "react";
import { twJoin } from "tailwind-merge";
import {
  dismissTimer,
  extendTimer,
  isAwaitingDismissal,
  pauseTimer,
  resumeTimer,
  type StepTimer,
} from "@/domain/cooking/timer";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppDispatch } from "@/hooks/use-store";
import { cancelTimer } from "@/store/cooking/cooking-slice";
import { startTimer, updateTimer } from "@/store/cooking/cooking-thunks";
import type { ColorName } from "@/theme";
import { Icon, type IconName } from "../ui/icon";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme-provider";
import { Touchable } from "../ui/touchable";

interface TimerControlsProps {
  stepIndex: number;
  timer: StepTimer | undefined;
  color: ColorName;
}

export function TimerControls({ stepIndex, timer, color }: TimerControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const createHandler = (transition: Parameters<typeof updateTimer>[1]) => (): void =>
    dispatch(updateTimer(stepIndex, transition));

  if (!timer) {
    return (
      <TimerButton
        label="Start timer"
        icon="play"
        color={color}
        onPress={() => dispatch(startTimer(stepIndex))}
      />
    );
  }
  return (
    <>
      {!isAwaitingDismissal(timer) && (
        <TimerButton
          label={timer.status === "finished" ? "Reset" : "Cancel"}
          color={color}
          onPress={() => dispatch(cancelTimer(stepIndex))}
        />
      )}
      {timer.status === "running" && (
        <TimerButton label="Pause" icon="pause" color={color} onPress={createHandler(pauseTimer)} />
      )}
      {timer.status === "paused" && (
        <TimerButton
          label="Resume"
          icon="play"
          color={color}
          onPress={createHandler(resumeTimer)}
        />
      )}
      {isAwaitingDismissal(timer) && (
        <TimerButton
          label="Dismiss"
          icon="bell-off"
          color={color}
          onPress={createHandler(dismissTimer)}
        />
      )}
      <TimerButton label="+1 min" color={color} isRepeatable onPress={createHandler(extendTimer)} />
    </>
  );
}

interface TimerButtonProps {
  label: string;
  /** Only the main control of the row has an icon. It is drawn filled. */
  icon?: IconName;
  color: ColorName;
  isRepeatable?: boolean;
  onPress: () => void;
}

function TimerButton({
  label,
  icon,
  color,
  isRepeatable,
  onPress,
}: TimerButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayoutClass();
  return (
    <Touchable
      aria-label={label}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={twJoin(
        "min-h-13 flex-row items-center justify-center gap-1 rounded-button px-2.5",
        icon ? "grow-[3]" : "grow",
      )}
      style={{ backgroundColor: icon ? colors[color] : colors.surface }}
    >
      {icon && !isNarrow && <Icon name={icon} color="surface" size={22} />}
      <Text variant="strong" color={icon ? "surface" : color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}
