import { addDays, isCalendarDate, type CalendarDate } from "../time";

export type StockDateField = "addedOn" | "packDate";
export type StockDateError = "malformed" | "addedOnInFuture" | "packDateTooOld";

export const MAX_PACK_DATE_AGE_DAYS = 30;

/** Returns the inclusive bounds of the values that `field` accepts. */
export function getStockDateRange(
  field: StockDateField,
  today: CalendarDate,
): { minimum?: CalendarDate; maximum?: CalendarDate } {
  return field === "addedOn"
    ? { maximum: today }
    : { minimum: addDays(today, -MAX_PACK_DATE_AGE_DAYS) };
}

export function validateStockDate(
  field: StockDateField,
  date: string,
  today: CalendarDate,
): StockDateError | null {
  if (!isCalendarDate(date)) return "malformed";
  const { minimum, maximum } = getStockDateRange(field, today);
  if (maximum && date > maximum) return "addedOnInFuture";
  if (minimum && date < minimum) return "packDateTooOld";
  return null;
}
