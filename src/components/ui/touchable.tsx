import { createContext, use, useRef, type PropsWithChildren, type ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { twJoin } from "tailwind-merge";

export const DOUBLE_TAP_WINDOW_MS = 300;

const PressLockContext = createContext<() => boolean>(() => true);

/**
 * Shares one lock between all controls, because the second half of a double tap can land on a
 * different control once the screen has changed.
 */
export function PressLockProvider({ children }: PropsWithChildren): ReactElement {
  const isLockedRef = useRef(false);
  const tryAcquireLock = (): boolean => {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_WINDOW_MS);
    return true;
  };
  return <PressLockContext value={tryAcquireLock}>{children}</PressLockContext>;
}

/** Returns a function that is true for a first press and false within the double-tap window. */
export function usePressLock(): () => boolean {
  return use(PressLockContext);
}

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
  /** Exempts a control from the double-tap lock. Set it when rapid presses are harmless. */
  isRepeatable?: boolean;
}

export function Touchable({
  onPress,
  isRepeatable,
  className,
  ...props
}: TouchableProps): ReactElement {
  const tryAcquireLock = usePressLock();
  return (
    <Pressable
      role="button"
      {...props}
      className={twJoin("active:opacity-70", className)}
      onPress={() => {
        if (isRepeatable || tryAcquireLock()) onPress();
      }}
    />
  );
}
