import dayjs from "dayjs";
import { countDaysBetween, type CalendarDate, type Timestamp } from "./time";

/** Returns "today", "tomorrow", "yesterday", a weekday within the next six days, or "17 Jan". */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return "today";
  if (dayOffset === 1) return "tomorrow";
  if (dayOffset === -1) return "yesterday";
  return dayOffset > 0 && dayOffset < 7 ? dayjs(date).format("dddd") : formatShortDate(date);
}

/** Returns "tomorrow, 13 January" within a day of `today`, otherwise "Monday 11 January". */
export function formatLongDate(date: CalendarDate, today: CalendarDate): string {
  return Math.abs(countDaysBetween(today, date)) <= 1
    ? `${formatRelativeDay(date, today)}, ${dayjs(date).format("D\u00a0MMMM")}`
    : dayjs(date).format("dddd D MMMM");
}

export function formatShortDate(date: CalendarDate): string {
  return dayjs(date).format("D MMM");
}

export function formatClockTime(time: Timestamp): string {
  return dayjs(time).format("HH:mm");
}

/** Returns "m:ss". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
