import type { ReactElement } from "react";
import { View, type ImageRequireSource } from "react-native";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Picture } from "./picture";
import { Text } from "./text";
import { SelectionIndicator } from "./selection-indicator";
import { Touchable } from "./touchable";

interface ChecklistRowProps {
  picture: ImageRequireSource | undefined;
  title: string;
  subtitle?: string;
  amount?: string;
  /** Replaces `title` and `amount` for the screen reader. */
  spokenTitle?: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function ChecklistRow({
  picture,
  title,
  subtitle,
  amount,
  spokenTitle,
  isChecked,
  onToggle,
}: ChecklistRowProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  const amountText = amount ? <Text variant="label">{amount}</Text> : null;
  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabels(spokenTitle ?? title, subtitle)}
      aria-checked={isChecked}
      isRepeatable
      onPress={onToggle}
      className="min-h-13 flex-row items-center gap-3 py-1.5"
    >
      {!isLargeText && <Picture source={picture} size={32} />}
      <View className="flex-1">
        <Text variant="label" color={isChecked ? "textSecondary" : "textPrimary"}>
          {title}
        </Text>
        {isLargeText && amountText}
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!isLargeText && amountText}
      <SelectionIndicator shape="checkbox" isChecked={isChecked} />
    </Touchable>
  );
}
