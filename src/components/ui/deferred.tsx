import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/**
 * Mounts its children in an interruptible render that follows the screen's first commit, so that
 * the tap which opened the screen is answered sooner. Use it where nothing visible will shift.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
