import { getMonthKey } from "@/src/domain/dates";
import type { ExpensesById } from "@/src/domain/expenses/drafts";
import type { Expense, SavedExpense } from "@/src/domain/expenses/expense";
import { groupByMonth } from "@/src/domain/expenses/monthGroups";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { getPaidDay } from "@/src/domain/invoices/invoiceStatus";
import { compareText } from "@/src/domain/text";

export type ExportScope =
  | { mode: "months"; monthKeys: ReadonlySet<string> }
  | { mode: "selection"; expenseIds: ReadonlySet<string> };

export interface ExportRequest {
  scope: ExportScope;
  /** "pack" is the accountant's pack: a ZIP of the workbook, the receipts and the invoices. */
  format: "workbook" | "pack";
}

export interface ExportRecords {
  /** Oldest first. */
  expenses: SavedExpense[];
  /** Oldest first. Empty unless the format is "pack". */
  invoices: Invoice[];
  /** The months in which `expenses` and `invoices` fall within the scope, oldest first. */
  monthKeys: string[];
  /** Drafts that are left out, though they are in the scope or have no date yet. */
  draftCount: number;
}

interface RecordState {
  expenses: ExpensesById;
  invoices: ReadonlyMap<string, Invoice>;
}

/**
 * Returns the months of issue and of payment, as books are kept by either. A pro forma invoice is
 * not an accounting document, so it has none.
 */
export function listInvoiceMonths(invoice: Invoice): string[] {
  if (invoice.isProForma) return [];
  const days = [invoice.issueDate, getPaidDay(invoice)].filter((day) => day !== null);
  return [...new Set(days.map(getMonthKey))];
}

export function selectExportRecords(
  state: RecordState,
  { scope, format }: ExportRequest,
): ExportRecords {
  const scopedExpenses = [...state.expenses.values()].filter((expense) =>
    isInScope(expense, scope),
  );
  const monthGroups = groupByMonth(scopedExpenses.filter((expense) => expense.status === "saved"));
  const expenses = monthGroups.flatMap((group) => group.expenses).reverse();
  const expenseMonths = monthGroups.map(({ monthKey }) => monthKey);

  const period = scope.mode === "months" ? scope.monthKeys : new Set(expenseMonths);
  const listMonthsInPeriod = (invoice: Invoice) =>
    listInvoiceMonths(invoice).filter((monthKey) => period.has(monthKey));
  const invoices = (format === "pack" ? [...state.invoices.values()] : [])
    .filter((invoice) => listMonthsInPeriod(invoice).length > 0)
    .sort(
      (left, right) =>
        compareText(left.issueDate, right.issueDate) || compareText(left.number, right.number),
    );

  return {
    expenses,
    invoices,
    monthKeys: [...new Set([...expenseMonths, ...invoices.flatMap(listMonthsInPeriod)])].sort(),
    draftCount: scopedExpenses.length - expenses.length,
  };
}

export function isExportEmpty({ expenses, invoices }: ExportRecords): boolean {
  return expenses.length === 0 && invoices.length === 0;
}

/** A plain workbook has the Summary, and one sheet for each month or for the whole selection. */
export function countSheets({ monthKeys }: ExportRecords, mode: ExportScope["mode"]): number {
  return 1 + (mode === "months" ? monthKeys.length : 1);
}

function isInScope({ id, date }: Expense, scope: ExportScope): boolean {
  if (scope.mode === "selection") return scope.expenseIds.has(id);
  return date === null || scope.monthKeys.has(getMonthKey(date));
}
