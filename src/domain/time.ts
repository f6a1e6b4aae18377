import dayjs from "dayjs";

/** A local calendar day formatted as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toCalendarDate(time: Timestamp | Date): CalendarDate {
  return dayjs(time).format("YYYY-MM-DD");
}

export function isCalendarDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && dayjs(value).format("YYYY-MM-DD") === value;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(dayCount, "day").valueOf());
}

/** Returns the signed number of calendar days from `start` to `end`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  // Date.parse reads a date-only string as UTC, where every day has the same length.
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns the timestamp of `hour`:00 local time on `date`. */
export function getTimestampAtHour(date: CalendarDate, hour: number): Timestamp {
  return dayjs(date).hour(hour).valueOf();
}
