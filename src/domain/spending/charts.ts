import { shiftMonth } from "@/src/domain/dates";

import type { CategorySpending, MonthSpending } from "./spending";

const TREND_MONTH_COUNT = 6;

export interface CategoryShare extends CategorySpending {
  /** The fraction of all positive category totals. Zero when refunds outweigh purchases. */
  share: number;
  /** The sum of the shares before this one, which is where its donut slice starts. */
  offset: number;
}

export interface TrendPoint {
  monthKey: string;
  total: number;
  /** The fraction of the trend's largest total. Zero when refunds outweigh purchases. */
  barFraction: number;
}

export function calculateShares(categories: readonly CategorySpending[]): CategoryShare[] {
  const positiveSum = categories.reduce((sum, { total }) => sum + Math.max(0, total), 0);
  let nextOffset = 0;
  return categories.map((category) => {
    const share = category.total > 0 ? category.total / positiveSum : 0;
    const offset = nextOffset;
    nextOffset += share;
    return { ...category, share, offset };
  });
}

function getMonthTotal(months: readonly MonthSpending[], monthKey: string, currency: string) {
  const month = months.find((candidate) => candidate.monthKey === monthKey);
  return month?.currencies.find((candidate) => candidate.currency === currency)?.total ?? 0;
}

/** Returns the six months that end with `lastMonthKey`, oldest first. */
export function calculateTrend(
  months: readonly MonthSpending[],
  lastMonthKey: string,
  currency: string,
): TrendPoint[] {
  const points = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const monthKey = shiftMonth(lastMonthKey, index + 1 - TREND_MONTH_COUNT);
    return { monthKey, total: getMonthTotal(months, monthKey, currency) };
  });
  const maxTotal = Math.max(...points.map(({ total }) => total));
  return points.map((point) => ({
    ...point,
    barFraction: point.total > 0 ? point.total / maxTotal : 0,
  }));
}

/**
 * Returns the change from the previous month in whole percent, or null when there is no ratio to
 * give: the previous total is not positive, or this month's is negative.
 */
export function calculatePercentChange(
  months: readonly MonthSpending[],
  monthKey: string,
  currency: string,
): number | null {
  const total = getMonthTotal(months, monthKey, currency);
  const previousTotal = getMonthTotal(months, shiftMonth(monthKey, -1), currency);
  if (previousTotal <= 0 || total < 0) return null;
  return Math.round((100 * (total - previousTotal)) / previousTotal);
}
