import { groupBy } from "@/contract/groupBy";
import { countBy } from "@/src/domain/countBy";
import { getYear, listMonthKeys } from "@/src/domain/dates";
import type { Invoice } from "@/src/domain/invoices/invoice";
import type { MonthSpending } from "@/src/domain/spending/spending";

import { listInvoiceMonths } from "./exportScope";

const QUARTERS = [1, 2, 3, 4];
const MONTHS_PER_QUARTER = 3;

export interface MonthOption extends MonthSpending {
  invoiceCount: number;
}

export interface YearOptions {
  year: string;
  months: MonthOption[];
}

/** Selects or clears several months at once. */
export interface MonthShortcut {
  /** Null for the whole year. */
  quarter: number | null;
  /** Includes months without expenses, which can have invoices for the accountant's pack. */
  monthKeys: string[];
  isSelected: boolean;
}

/** Lists the months that have expenses or `invoices`, newest first. */
export function listMonthOptions(
  spending: readonly MonthSpending[],
  invoices: readonly Invoice[],
): YearOptions[] {
  const spendingByMonth = new Map(spending.map((month) => [month.monthKey, month]));
  const invoiceCounts = countBy(invoices.flatMap(listInvoiceMonths), (monthKey) => monthKey);
  const months = [...new Set([...spendingByMonth.keys(), ...invoiceCounts.keys()])]
    .sort()
    .reverse()
    .map((monthKey) => ({
      ...(spendingByMonth.get(monthKey) ?? { monthKey, expenseCount: 0, currencies: [] }),
      invoiceCount: invoiceCounts.get(monthKey) ?? 0,
    }));
  return [...groupBy(months, ({ monthKey }) => getYear(monthKey))].map(([year, yearMonths]) => ({
    year,
    months: yearMonths,
  }));
}

/** Returns the whole year, then each quarter that has a month to export. */
export function listMonthShortcuts(
  { year, months }: YearOptions,
  selectedMonths: ReadonlySet<string>,
): MonthShortcut[] {
  return [null, ...QUARTERS].flatMap((quarter) => {
    const monthKeys = quarter ? listQuarterMonthKeys(year, quarter) : listMonthKeys(year);
    const options = months.filter(({ monthKey }) => monthKeys.includes(monthKey));
    const isSelected = options.every(({ monthKey }) => selectedMonths.has(monthKey));
    return options.length > 0 ? { quarter, monthKeys, isSelected } : [];
  });
}

function listQuarterMonthKeys(year: string, quarter: number): string[] {
  return listMonthKeys(year).slice(
    MONTHS_PER_QUARTER * (quarter - 1),
    MONTHS_PER_QUARTER * quarter,
  );
}

export function setMonthsSelected(
  selectedMonths: ReadonlySet<string>,
  monthKeys: readonly string[],
  isSelected: boolean,
): ReadonlySet<string> {
  const otherMonths = [...selectedMonths].filter((monthKey) => !monthKeys.includes(monthKey));
  return new Set(isSelected ? [...otherMonths, ...monthKeys] : otherMonths);
}
