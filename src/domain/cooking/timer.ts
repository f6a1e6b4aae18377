import { MINUTE_MS, SECOND_MS, type Timestamp } from "../time";

const MAX_ALARM_DURATION_MS = MINUTE_MS;
const EXTENSION_SEC = 60;

export type StepTimer = { stepIndex: number; totalSec: number } & (
  | { status: "running"; timerEndsAt: Timestamp }
  | { status: "paused"; remainingSec: number }
  /** `silent` means that the alarm timed out before the user dismissed it. */
  | { status: "finished"; timerEndsAt: Timestamp; alarm: "ringing" | "silent" | "dismissed" }
);

export function createTimer(stepIndex: number, totalSec: number, now: Timestamp): StepTimer {
  return { stepIndex, totalSec, status: "running", timerEndsAt: now + totalSec * SECOND_MS };
}

export function getRemainingMs(timer: StepTimer, now: Timestamp): number {
  switch (timer.status) {
    case "running":
      return Math.max(0, timer.timerEndsAt - now);
    case "paused":
      return timer.remainingSec * SECOND_MS;
    case "finished":
      return 0;
  }
}

export function getRemainingSec(timer: StepTimer, now: Timestamp): number {
  return Math.ceil(getRemainingMs(timer, now) / SECOND_MS);
}

export function pauseTimer(timer: StepTimer, now: Timestamp): StepTimer {
  const remainingSec = getRemainingSec(timer, now);
  if (remainingSec === 0) return timer;
  return { stepIndex: timer.stepIndex, totalSec: timer.totalSec, status: "paused", remainingSec };
}

export function resumeTimer(timer: StepTimer, now: Timestamp): StepTimer {
  if (timer.status !== "paused") return timer;
  return { ...createTimer(timer.stepIndex, timer.remainingSec, now), totalSec: timer.totalSec };
}

/** Adds one minute. A finished timer restarts with one minute remaining. */
export function extendTimer(timer: StepTimer, now: Timestamp): StepTimer {
  const totalSec = timer.totalSec + EXTENSION_SEC;
  switch (timer.status) {
    case "running":
      return { ...timer, totalSec, timerEndsAt: timer.timerEndsAt + EXTENSION_SEC * SECOND_MS };
    case "paused":
      return { ...timer, totalSec, remainingSec: timer.remainingSec + EXTENSION_SEC };
    case "finished":
      return createTimer(timer.stepIndex, EXTENSION_SEC, now);
  }
}

export function dismissTimer(timer: StepTimer): StepTimer {
  return timer.status === "finished" ? { ...timer, alarm: "dismissed" } : timer;
}

export function isRinging(timer: StepTimer): boolean {
  return timer.status === "finished" && timer.alarm === "ringing";
}

export function isAwaitingDismissal(timer: StepTimer): boolean {
  return timer.status === "finished" && timer.alarm !== "dismissed";
}

export function isDismissed(timer: StepTimer): boolean {
  return timer.status === "finished" && timer.alarm === "dismissed";
}

/** Returns the time at which `timer` next changes without user input, or Infinity. */
export function getTimerDeadline(timer: StepTimer): Timestamp {
  if (timer.status === "paused") return Infinity;
  if (timer.status === "running") return timer.timerEndsAt;
  return isRinging(timer) ? timer.timerEndsAt + MAX_ALARM_DURATION_MS : Infinity;
}

/** Returns `timer` as it is at `now`: the same object when nothing has changed. */
export function advanceTimer(timer: StepTimer, now: Timestamp): StepTimer {
  // More time remains than the timer holds only after the device clock has been set back.
  if (timer.status === "running" && getRemainingSec(timer, now) > timer.totalSec) {
    return createTimer(timer.stepIndex, timer.totalSec, now);
  }
  if (timer.status === "paused" || now < getTimerDeadline(timer)) return timer;
  const alarm = now < timer.timerEndsAt + MAX_ALARM_DURATION_MS ? "ringing" : "silent";
  return { ...timer, status: "finished", alarm };
}
