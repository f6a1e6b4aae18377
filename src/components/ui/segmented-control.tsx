import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { useTheme } from "./theme-provider";
import { TAB_ROLE, Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  isTabList?: boolean;
  isInsideCard?: boolean;
}

export function SegmentedControl<Value>({
  label,
  segments,
  selectedValue,
  onSelect,
  isTabList = false,
  isInsideCard = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { shadows } = useTheme();
  const { isNarrow } = useLayoutClass();
  return (
    <View
      role={isTabList ? "tablist" : "radiogroup"}
      aria-label={label}
      className={twJoin(
        "flex-row flex-wrap rounded-button p-1",
        isInsideCard ? "bg-surfaceMuted" : "bg-surface",
      )}
      style={isInsideCard ? undefined : shadows.card}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? "accentText" : "textSecondary";
        return (
          <Touchable
            key={segment.label}
            role={isTabList ? TAB_ROLE : "radio"}
            aria-label={segment.label}
            {...(isTabList ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
            isRepeatable
            onPress={() => onSelect(segment.value)}
            className={twJoin(
              "min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-tile px-1.5",
              isSelected ? "bg-accentSoft" : "bg-transparent",
            )}
          >
            {segment.icon && !isNarrow && <Icon name={segment.icon} color={color} size={20} />}
            <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
