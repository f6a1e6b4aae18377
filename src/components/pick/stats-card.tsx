import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import type { Dinner } from "@/catalog/types";
import { buildTimeline } from "@/domain/cooking/timeline";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { STEP_MODES } from "../cooking/step-modes";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { TONES } from "../ui/tones";

export function StatsCard({ dinner }: { dinner: Dinner }): ReactElement {
  const { isLargeText } = useLayoutClass();
  const sittingMin = dinner.readyInMin - dinner.onFeetMin;
  const divider = !isLargeText && <View className="my-1.5 w-[1px] bg-divider" />;

  return (
    <Card className="gap-2 py-3">
      <View className={isLargeText ? "gap-1" : "flex-row"}>
        <Statistic value={dinner.onFeetMin} unit="min" label="on your feet" />
        {divider}
        <Statistic value={dinner.readyInMin} unit="min" label="until ready" />
        {divider}
        <Statistic value={dinner.washCount} label="to wash" />
      </View>
      <View aria-hidden className="mt-1 h-2.5 flex-row gap-[3px]">
        {buildTimeline(dinner.steps).map(({ mode, durationMin }, index) => (
          <View
            key={index}
            className={twJoin(
              "min-w-2.5 rounded-full",
              mode === "feet" ? "bg-accent" : "bg-secondary",
            )}
            style={{ flex: durationMin }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Legend mode="feet" label="On your feet" />
        {sittingMin > 0 && <Legend mode="sit" label={`Sit down for ${sittingMin} min`} />}
      </View>
    </Card>
  );
}

function Statistic({
  value,
  unit,
  label,
}: {
  value: number;
  unit?: string;
  label: string;
}): ReactElement {
  const { isLargeText } = useLayoutClass();
  return (
    <View
      accessible
      aria-label={`${value} ${unit ? "minutes " : ""}${label}`}
      className={isLargeText ? "flex-row flex-wrap items-baseline gap-x-2" : "flex-1 items-center"}
    >
      <View className="flex-row items-baseline gap-0.5">
        <Text variant="title">{value}</Text>
        {unit !== undefined && <Text variant="smallLabel">{unit}</Text>}
      </View>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function Legend({ mode, label }: { mode: keyof typeof STEP_MODES; label: string }): ReactElement {
  const { icon, tone } = STEP_MODES[mode];
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} color={TONES[tone].foreground} size={17} />
      <Text variant="smallLabel" color={TONES[tone].foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
