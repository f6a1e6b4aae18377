import type { Step, StepMode } from "@/catalog/types";
import { MINUTE_MS, type Timestamp } from "../time";
import { findTimer } from "./session";
import { getRemainingMs, type StepTimer } from "./timer";

export interface TimelineSegment {
  mode: StepMode;
  durationMin: number;
}

/** Returns alternating runs of standing and sitting minutes that sum to the dinner's `readyInMin`. */
export function buildTimeline(steps: Step[]): TimelineSegment[] {
  const segments: TimelineSegment[] = [];
  const appendSegment = (mode: StepMode, durationMin: number): void => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.mode === mode) lastSegment.durationMin += durationMin;
    else if (durationMin > 0) segments.push({ mode, durationMin });
  };

  steps.forEach((step, stepIndex) => {
    if (step.isConcurrent) return;
    const concurrentFeetMin = sumConcurrentFeetMin(steps, stepIndex);
    appendSegment("feet", concurrentFeetMin);
    appendSegment(step.mode, step.durationMin - concurrentFeetMin);
  });
  return segments;
}

/** Returns the step's mode, or `feet` when concurrent standing steps fill most of its duration. */
export function getEffectiveMode(steps: Step[], stepIndex: number): StepMode {
  const step = steps[stepIndex];
  if (step?.mode !== "sit") return "feet";
  if (step.isConcurrent) return "sit";
  return sumConcurrentFeetMin(steps, stepIndex) > step.durationMin / 2 ? "feet" : "sit";
}

/** Returns the standing minutes of the steps that run during the timer of the step at `stepIndex`. */
function sumConcurrentFeetMin(steps: Step[], stepIndex: number): number {
  const followingSteps = steps.slice(stepIndex + 1);
  const endIndex = followingSteps.findIndex(({ isConcurrent }) => !isConcurrent);
  return followingSteps
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .filter(({ mode }) => mode === "feet")
    .reduce((total, { durationMin }) => total + durationMin, 0);
}

/** Estimates when dinner is ready, counting from the current step or an earlier unfinished timer. */
export function estimateReadyAt(
  steps: Step[],
  stepIndex: number,
  timers: StepTimer[],
  now: Timestamp,
): Timestamp {
  const unfinishedTimers = timers.filter(({ status }) => status !== "finished");
  let startIndex = Math.min(stepIndex, ...unfinishedTimers.map((timer) => timer.stepIndex));
  while (steps[startIndex]?.isConcurrent) startIndex -= 1;

  const remainingMs = steps.reduce((total, step, index) => {
    if (index < startIndex || step.isConcurrent) return total;
    const timer = findTimer(timers, index);
    return total + (timer ? getRemainingMs(timer, now) : step.durationMin * MINUTE_MS);
  }, 0);
  return now + remainingMs;
}
