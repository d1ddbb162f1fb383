import { isCurrencyCode } from "@/contract/currency";
import { getMonthRange } from "@/src/domain/dates";
import { daySchema } from "@/src/domain/fieldSchemas";
import { createSearchKey } from "@/src/domain/text";

import { type DateRange, OPEN_RANGE } from "./dateRange";
import type { Expense } from "./expense";

/** An expense must meet every criterion that is set. */
export interface ExpenseFilter extends DateRange {
  /** Each of its words must occur in the vendor. */
  query: string;
  /** Empty for any category. */
  categoryIds: readonly string[];
  currency: string | null;
}

export const EMPTY_FILTER: ExpenseFilter = {
  ...OPEN_RANGE,
  query: "",
  categoryIds: [],
  currency: null,
};

/** The route parameters that open the Expenses tab filtered. */
export type FilterParams = { categoryId?: string; month?: string; currency?: string };

/** Ignores an invalid `month` or `currency`, as a link can hold any text. */
export function parseFilterParams({
  categoryId,
  month = "",
  currency = "",
}: FilterParams = {}): ExpenseFilter {
  return {
    ...(daySchema.safeParse(`${month}-01`).success ? getMonthRange(month) : OPEN_RANGE),
    query: "",
    categoryIds: categoryId ? [categoryId] : [],
    currency: isCurrencyCode(currency) ? currency : null,
  };
}

/** Counts each category, the currency and the date range. `query` is not counted. */
export function countFilterCriteria({ categoryIds, currency, from, to }: ExpenseFilter): number {
  return categoryIds.length + Number(currency !== null) + Number(from !== null || to !== null);
}

export function isFilterActive(filter: ExpenseFilter): boolean {
  return filter.query.trim() !== "" || countFilterCriteria(filter) > 0;
}

/** Keeps `query`. */
export function clearFilterCriteria({ query }: ExpenseFilter): ExpenseFilter {
  return { ...EMPTY_FILTER, query };
}

export function toggleFilterCategory(filter: ExpenseFilter, categoryId: string): ExpenseFilter {
  const categoryIds = filter.categoryIds.includes(categoryId)
    ? filter.categoryIds.filter((id) => id !== categoryId)
    : [...filter.categoryIds, categoryId];
  return { ...filter, categoryIds };
}

/** A draft without a date is outside every date range. `vendorKey` comes from `getVendorKey`. */
export function createExpenseMatcher({ query, categoryIds, currency, from, to }: ExpenseFilter) {
  const words = createSearchKey(query).split(" ").filter(Boolean);
  // Many expenses share a vendor, so each vendor is searched only once.
  const isMatchByVendorKey = new Map<string, boolean>();

  function matchVendor(vendorKey: string): boolean {
    const isMatch = words.every((word) => vendorKey.includes(word));
    isMatchByVendorKey.set(vendorKey, isMatch);
    return isMatch;
  }

  return (expense: Expense, vendorKey: string): boolean =>
    (from === null || (expense.date !== null && expense.date >= from)) &&
    (to === null || (expense.date !== null && expense.date <= to)) &&
    (currency === null || expense.currency === currency) &&
    (categoryIds.length === 0 || categoryIds.includes(expense.categoryId)) &&
    (words.length === 0 || (isMatchByVendorKey.get(vendorKey) ?? matchVendor(vendorKey)));
}
