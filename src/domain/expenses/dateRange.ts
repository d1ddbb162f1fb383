import { getMonthKey, getMonthRange, getYear, shiftMonth } from "@/src/domain/dates";

/** Both bounds are inclusive days. Null leaves that side open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export const OPEN_RANGE: DateRange = { from: null, to: null };

export const PERIODS = ["thisMonth", "lastMonth", "thisYear", "lastYear"] as const;
export type Period = (typeof PERIODS)[number];

function getYearRange(monthKey: string): DateRange {
  const year = getYear(monthKey);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getPeriodRange(period: Period, today: string): DateRange {
  const monthKey = getMonthKey(today);
  switch (period) {
    case "thisMonth":
      return getMonthRange(monthKey);
    case "lastMonth":
      return getMonthRange(shiftMonth(monthKey, -1));
    case "thisYear":
      return getYearRange(monthKey);
    case "lastYear":
      return getYearRange(shiftMonth(monthKey, -12));
  }
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}

/** Swaps the bounds when `from` is later than `to`. */
export function normalizeRange({ from, to }: DateRange): DateRange {
  return from !== null && to !== null && from > to ? { from: to, to: from } : { from, to };
}

/** Returns the month key when `range` is exactly one calendar month. */
export function findCoveredMonth(range: DateRange): string | undefined {
  if (range.from === null) return undefined;
  const monthKey = getMonthKey(range.from);
  return isSameRange(range, getMonthRange(monthKey)) ? monthKey : undefined;
}
