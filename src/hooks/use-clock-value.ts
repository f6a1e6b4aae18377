import { useSyncExternalStore } from "react";
import type { Timestamp } from "@/domain/time";
import { useServices } from "./use-services";

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Returns a value derived from the current time. While `isLive`, a change in it re-renders. */
export function useClockValue<Value extends string | number>(
  deriveValue: (now: Timestamp) => Value,
  isLive = true,
): Value {
  const { getTime } = useServices();
  return useSyncExternalStore(isLive ? subscribeToClock : skipSubscription, () =>
    deriveValue(getTime()),
  );
}
