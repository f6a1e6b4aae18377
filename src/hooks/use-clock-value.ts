import { useSyncExternalStore } from "react";
import type { Timestamp } from "@/domain/time";
import { useServices } from "./use-services";

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns a value derived from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number>(
  deriveValue: (now: Timestamp) => Value,
): Value {
  const { getTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => deriveValue(getTime()));
}
