import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

// A day is "YYYY-MM-DD" and a month key is "YYYY-MM". Neither shifts with the time zone, and both
// sort as text.

/** Returns the calendar day of `instant` in the device's time zone. */
export function getLocalDay(instant: Date): string {
  return format(instant, "yyyy-MM-dd");
}

export function getMonthKey(day: string): string {
  return day.slice(0, 7);
}

export function shiftDay(day: string, dayCount: number): string {
  return getLocalDay(addDays(parseISO(day), dayCount));
}

export function shiftMonth(monthKey: string, monthCount: number): string {
  return format(addMonths(parseISO(monthKey), monthCount), "yyyy-MM");
}

/** Returns the month's first and last day. */
export function getMonthRange(monthKey: string): { from: string; to: string } {
  return { from: `${monthKey}-01`, to: getLocalDay(endOfMonth(parseISO(monthKey))) };
}

/** The result is negative when `toDay` is earlier than `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return differenceInCalendarDays(parseISO(toDay), parseISO(fromDay));
}

/** For APIs that need a `Date`. They must also be given the UTC time zone. */
export function convertDayToUtcNoon(day: string): Date {
  return new Date(`${day}T12:00:00Z`);
}

export function getYear(dayOrMonthKey: string): string {
  return dayOrMonthKey.slice(0, 4);
}

export function listMonthKeys(year: string): string[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`);
}
