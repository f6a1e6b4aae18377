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
    const concurrentFeetMin = listConcurrentSteps(steps, stepIndex)
      .filter(({ mode }) => mode === "feet")
      .reduce((total, { durationMin }) => total + durationMin, 0);
    appendSegment("feet", concurrentFeetMin);
    appendSegment(step.mode, step.durationMin - concurrentFeetMin);
  });
  return segments;
}

/** Returns the steps that run during the timer of the step at `stepIndex`. */
function listConcurrentSteps(steps: Step[], stepIndex: number): Step[] {
  const followingSteps = steps.slice(stepIndex + 1);
  const endIndex = followingSteps.findIndex(({ isConcurrent }) => !isConcurrent);
  return endIndex === -1 ? followingSteps : followingSteps.slice(0, endIndex);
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
