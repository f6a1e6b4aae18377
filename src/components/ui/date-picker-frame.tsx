import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { TextButton } from "./text-button";

interface DatePickerFrameProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Surrounds an inline date picker with its confirm and cancel buttons. */
export function DatePickerFrame({
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DatePickerFrameProps>): ReactElement {
  return (
    <View className="mb-3 rounded-card bg-surfaceMuted">
      <View className="flex-row flex-wrap justify-between px-2">
        <TextButton label="Cancel" color="textSecondary" onPress={onCancel} />
        <TextButton label="Set date" onPress={onConfirm} />
      </View>
      <View className="items-center pb-2">{children}</View>
    </View>
  );
}
