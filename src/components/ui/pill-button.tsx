import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A small button inside a full-size target. */
export function PillButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-12 max-w-full justify-center">
      <View className="rounded-full bg-accentSoft px-3 py-1.5">
        <Text variant="smallLabel" color="accentText">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
