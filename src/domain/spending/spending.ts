import { groupBy } from "@/contract/groupBy";
import { getMonthKey } from "@/src/domain/dates";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import { compareCurrencies } from "@/src/domain/money";
import { compareText } from "@/src/domain/text";

/** Sums in minor units of one currency. Refunds subtract, and an unknown tax counts as zero. */
interface SpendingTotals {
  expenseCount: number;
  tax: number;
  total: number;
}

export interface CategorySpending extends SpendingTotals {
  categoryId: string;
}

export interface CurrencySpending extends SpendingTotals {
  currency: string;
  /** Largest total first. */
  categories: CategorySpending[];
}

/** Has no total of its own, as amounts in different currencies are never added. */
export interface MonthSpending {
  monthKey: string;
  expenseCount: number;
  /** The default currency first, then alphabetical. */
  currencies: CurrencySpending[];
}

/** Totals `expenses` by month, currency and category. The oldest month comes first. */
export function summarizeSpending(
  expenses: readonly SavedExpense[],
  defaultCurrency: string,
): MonthSpending[] {
  return [...groupBy(expenses, ({ date }) => getMonthKey(date))]
    .map(([monthKey, group]) => ({
      monthKey,
      expenseCount: group.length,
      currencies: summarizeCurrencies(group, defaultCurrency),
    }))
    .sort((left, right) => compareText(left.monthKey, right.monthKey));
}

function summarizeCurrencies(
  expenses: readonly SavedExpense[],
  defaultCurrency: string,
): CurrencySpending[] {
  return [...groupBy(expenses, ({ currency }) => currency)]
    .map(([currency, group]) => ({
      currency,
      ...sumExpenses(group),
      categories: summarizeCategories(group),
    }))
    .sort((left, right) => compareCurrencies(left.currency, right.currency, defaultCurrency));
}

function summarizeCategories(expenses: readonly SavedExpense[]): CategorySpending[] {
  return [...groupBy(expenses, ({ categoryId }) => categoryId)]
    .map(([categoryId, group]) => ({ categoryId, ...sumExpenses(group) }))
    .sort(
      (left, right) => right.total - left.total || compareText(left.categoryId, right.categoryId),
    );
}

function sumExpenses(expenses: readonly SavedExpense[]): SpendingTotals {
  return {
    expenseCount: expenses.length,
    tax: expenses.reduce((sum, { tax }) => sum + (tax ?? 0), 0),
    total: expenses.reduce((sum, { total }) => sum + total, 0),
  };
}
