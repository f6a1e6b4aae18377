import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { getRemainingSec, type StepTimer } from "@/domain/cooking/timer";
import { formatCountdown } from "@/domain/format-time";
import { formatCount, joinLabels } from "@/domain/text";
import { useClockValue } from "@/hooks/use-clock-value";
import { useLayoutClass } from "@/hooks/use-layout-class";
import type { ColorName } from "@/theme";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme-provider";

const MAX_RING_SIZE = 240;
const MIN_RING_SIZE = 148;
const COMPACT_RING_SIZE = 48;
const COMPACT_DIGIT_SIZE = 44;
const DIGIT_SIZE_RATIO = 0.25;
const TRACK_OPACITY = 0.18;

interface TimerDialProps {
  /** Undefined before the timer has been started. */
  timer: StepTimer | undefined;
  label: string;
  timerSec: number;
  color: ColorName;
}

/** The only part of a step that re-renders as its timer counts down. */
export function TimerDial({ timer, label, timerSec, color }: TimerDialProps): ReactElement {
  const { isCompact } = useLayoutClass();
  const [availableHeight, setAvailableHeight] = useState(MIN_RING_SIZE);
  const remainingSec = useClockValue((now) => (timer ? getRemainingSec(timer, now) : timerSec));

  const isFinished = timer?.status === "finished";
  const fraction = isFinished ? 1 : remainingSec / (timer?.totalSec ?? timerSec);
  const isPaused = timer?.status === "paused";
  const caption = isPaused ? "Paused" : label;
  const spokenTime = `${formatCount(Math.floor(remainingSec / 60), "minute")} ${formatCount(remainingSec % 60, "second")}`;
  const spokenLabel = joinLabels(label, isFinished ? "done" : spokenTime, isPaused && "paused");
  const ringSize = isCompact ? COMPACT_RING_SIZE : Math.min(MAX_RING_SIZE, availableHeight);
  const digitSize = isCompact ? COMPACT_DIGIT_SIZE : Math.round(ringSize * DIGIT_SIZE_RATIO);

  const ring = (
    <ProgressRing
      size={ringSize}
      strokeWidth={isCompact ? 7 : 12}
      fraction={fraction}
      color={color}
    />
  );
  const readout = (
    <>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{
          fontSize: digitSize,
          lineHeight: digitSize + 6,
          letterSpacing: -1,
          fontVariant: ["tabular-nums"],
        }}
      >
        {isFinished ? "Done" : formatCountdown(remainingSec)}
      </Text>
      <Text variant="label" color={color}>
        {caption}
      </Text>
    </>
  );

  if (isCompact) {
    return (
      <View
        accessible
        role="timer"
        aria-label={spokenLabel}
        className="flex-row flex-wrap items-center justify-center gap-x-3"
      >
        {ring}
        {readout}
      </View>
    );
  }
  return (
    <View
      accessible
      role="timer"
      aria-label={spokenLabel}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      className="my-1 grow items-center justify-center"
      style={{ minHeight: MIN_RING_SIZE }}
    >
      <View className="absolute">{ring}</View>
      {readout}
    </View>
  );
}

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  fraction: number;
  color: ColorName;
}

function ProgressRing({ size, strokeWidth, fraction, color }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: "none",
    stroke: colors[color],
    strokeWidth,
  };
  return (
    <Svg width={size} height={size} style={{ transform: [{ rotate: "-90deg" }] }}>
      <Circle {...circle} strokeOpacity={TRACK_OPACITY} />
      <Circle
        {...circle}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        strokeDashoffset={circumference * (1 - fraction)}
      />
    </Svg>
  );
}
