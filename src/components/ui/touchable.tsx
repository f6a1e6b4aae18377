import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";
import { twJoin } from "tailwind-merge";
import { usePressLock } from "./press-lock";

/** The `tab` role has no VoiceOver trait. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
  /** Set when rapid presses are harmless. Such a press respects the lock but does not acquire it. */
  isRepeatable?: boolean;
}

export function Touchable({
  onPress,
  isRepeatable,
  className,
  ...props
}: TouchableProps): ReactElement {
  const lock = usePressLock();
  return (
    <Pressable
      role="button"
      {...props}
      className={twJoin("active:opacity-70", className)}
      onPress={() => {
        const isAccepted = isRepeatable ? !lock.isHeld() : lock.tryAcquire();
        if (isAccepted) onPress();
      }}
    />
  );
}
