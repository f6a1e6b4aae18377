import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { BackButton } from "./round-button";
import { Text } from "./text";

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageHeader({ title, subtitle, trailing }: PageHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-1 pt-2">
      <BackButton />
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ProgressHeaderProps {
  /** The noun in "Step 2 of 5". */
  noun: string;
  index: number;
  count: number;
  detail?: ReactNode;
  leading: ReactNode;
  trailing: ReactNode;
}

export function ProgressHeader({
  noun,
  index,
  count,
  detail,
  leading,
  trailing,
}: ProgressHeaderProps): ReactElement {
  return (
    <View className="gap-3 px-5 pt-3">
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: count }, (_value, segmentIndex) => (
          <View
            key={segmentIndex}
            className={twJoin(
              "h-2 flex-1 rounded-full",
              segmentIndex <= index ? "bg-accent" : "bg-surface",
            )}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        {leading}
        <View className="flex-1">
          <Text
            variant="smallLabel"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {`${noun} ${index + 1} of ${count}`}
          </Text>
          {detail}
        </View>
        {trailing}
      </View>
    </View>
  );
}
