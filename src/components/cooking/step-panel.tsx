import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import type { Dinner, Step } from "@/catalog/types";
import { findTimer } from "@/domain/cooking/session";
import { getEffectiveMode } from "@/domain/cooking/timeline";
import { isAwaitingDismissal } from "@/domain/cooking/timer";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppSelector } from "@/hooks/use-store";
import { selectTimers } from "@/store/cooking/cooking-selectors";
import { Icon } from "../ui/icon";
import { Panel } from "../ui/panel";
import { Picture } from "../ui/picture";
import { Text } from "../ui/text";
import { TONES } from "../ui/tones";
import { AlertsRow } from "./alerts-row";
import { STEP_MODES } from "./step-modes";
import { TimerControls } from "./timer-controls";
import { TimerDial } from "./timer-dial";

const FINISHED_HEADING = { label: "Time’s up", icon: "bell-ring", tone: "warning" } as const;

interface StepPanelProps {
  dinner: Dinner;
  step: Step;
  stepIndex: number;
}

/** Says whether to stand or sit, and holds the step's timer or else the dinner's picture. */
export function StepPanel({ dinner, step, stepIndex }: StepPanelProps): ReactElement {
  const { isCompact } = useLayoutClass();
  const timer = useAppSelector((state) => findTimer(selectTimers(state), stepIndex));
  const { label, icon, tone } =
    timer && isAwaitingDismissal(timer)
      ? FINISHED_HEADING
      : STEP_MODES[getEffectiveMode(dinner.steps, stepIndex)];
  const color = TONES[tone].foreground;
  const { timerSec } = step;

  return (
    <Panel
      tone={tone}
      className={twJoin(
        "gap-2 rounded-sheet px-4 py-3",
        !isCompact && (timerSec ? "max-h-[440px] grow" : "max-h-[320px] grow"),
      )}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        <Icon name={icon} color={color} />
        <Text variant="heading" color={color}>
          {label}
        </Text>
        {timerSec === null && <Text color={color}>{`about ${step.durationMin} min`}</Text>}
      </View>
      {timerSec !== null && (
        <>
          <TimerDial
            timer={timer}
            label={step.timerLabel ?? ""}
            timerSec={timerSec}
            color={color}
          />
          <View className="flex-row flex-wrap gap-2">
            <TimerControls stepIndex={stepIndex} timer={timer} color={color} />
          </View>
          {!isCompact && <AlertsRow color={color} />}
        </>
      )}
      {timerSec === null && !isCompact && (
        <View className="min-h-20 grow">
          <View className="absolute inset-0">
            <Picture source={DINNER_PICTURES[dinner.id]} />
          </View>
        </View>
      )}
    </Panel>
  );
}
