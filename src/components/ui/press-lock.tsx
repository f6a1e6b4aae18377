import { createContext, use, useState, type PropsWithChildren, type ReactElement } from "react";

export const DOUBLE_TAP_WINDOW_MS = 300;

interface PressLock {
  isHeld: () => boolean;
  /** Holds the lock for the double-tap window and returns true, or returns false if it is held. */
  tryAcquire: () => boolean;
}

function createPressLock(): PressLock {
  let isHeld = false;
  return {
    isHeld: () => isHeld,
    tryAcquire: () => {
      if (isHeld) return false;
      isHeld = true;
      setTimeout(() => (isHeld = false), DOUBLE_TAP_WINDOW_MS);
      return true;
    },
  };
}

const PressLockContext = createContext<PressLock>({ isHeld: () => false, tryAcquire: () => true });

/**
 * Shares one lock between all controls, because the second half of a double tap can land on a
 * different control once the screen has changed.
 */
export function PressLockProvider({ children }: PropsWithChildren): ReactElement {
  const [lock] = useState(createPressLock);
  return <PressLockContext value={lock}>{children}</PressLockContext>;
}

export function usePressLock(): PressLock {
  return use(PressLockContext);
}
