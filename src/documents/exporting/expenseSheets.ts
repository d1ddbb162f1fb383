import { groupBy } from "@/contract/groupBy";
import { type Category, getCategory } from "@/src/domain/category";
import { getMonthKey } from "@/src/domain/dates";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import type { ExportScope } from "@/src/domain/exporting/exportScope";
import type { PackContents } from "@/src/domain/exporting/preparedExport";
import {
  type Cell,
  type ColumnDefinition,
  createCell,
  createSheet,
  defineMoneyColumn,
  type Sheet,
} from "@/src/domain/exporting/sheet";
import { type MonthSpending, summarizeSpending } from "@/src/domain/spending/spending";
import type { Localizer } from "@/src/i18n/localizer";

// Sheet names are not translated, so that an accountant's formulas and imports keep working.
const SUMMARY_SHEET_NAME = "Summary";
const SELECTION_SHEET_NAME = "Expenses";

interface ExpenseSheetOptions {
  mode: ExportScope["mode"];
  categories: readonly Category[];
  defaultCurrency: string;
  localizer: Localizer;
  /** Appended to the standard columns of each expense sheet. */
  extraColumns?: ColumnDefinition<SavedExpense>[];
}

type GetCategoryCell = (item: { categoryId: string }) => Cell | null;

/** Returns the Summary, then the sheets that list `expenses`, which must be in date order. */
export function createExpenseSheets(
  expenses: readonly SavedExpense[],
  { mode, categories, defaultCurrency, localizer, extraColumns = [] }: ExpenseSheetOptions,
): Sheet[] {
  const names = new Map(
    categories.map((category) => [category, localizer.getCategoryName(category)]),
  );
  const getCategoryCell: GetCategoryCell = ({ categoryId }) =>
    createCell("text", names.get(getCategory(categories, categoryId)));

  const columns = [...defineExpenseColumns(localizer, getCategoryCell), ...extraColumns];
  const expensesBySheetName = groupBy(expenses, ({ date }) =>
    mode === "months" ? getMonthKey(date) : SELECTION_SHEET_NAME,
  );
  return [
    createSummarySheet(summarizeSpending(expenses, defaultCurrency), localizer, getCategoryCell),
    ...[...expensesBySheetName].map(([name, group]) => createSheet(name, columns, group)),
  ];
}

/** Links each expense to its receipt in the accountant's pack. */
export function defineReceiptColumn(
  { receipts }: PackContents,
  { t }: Localizer,
): ColumnDefinition<SavedExpense> {
  const missingFileCell = createCell("text", t("exporting.files.missing"));
  return {
    title: t("exporting.columns.receipt"),
    getCell({ id, fileUri }) {
      if (fileUri === null) return null;
      return createCell("link", receipts.get(id)?.path) ?? missingFileCell;
    },
  };
}

function createSummarySheet(
  spending: readonly MonthSpending[],
  { t }: Localizer,
  getCategoryCell: GetCategoryCell,
): Sheet {
  const totals = spending.flatMap(({ monthKey, currencies }) =>
    currencies.flatMap(({ currency, categories }) =>
      categories.map(({ categoryId, total }) => ({ monthKey, currency, categoryId, total })),
    ),
  );
  const columns: ColumnDefinition<(typeof totals)[number]>[] = [
    { title: t("exporting.columns.month"), getCell: (row) => createCell("text", row.monthKey) },
    { title: t("common.fields.currency"), getCell: (row) => createCell("text", row.currency) },
    { title: t("common.fields.category"), getCell: getCategoryCell },
    defineMoneyColumn(t("common.fields.total"), (row) => row.total),
  ];
  return createSheet(SUMMARY_SHEET_NAME, columns, totals, (row) => row.monthKey + row.currency);
}

function defineExpenseColumns(
  localizer: Localizer,
  getCategoryCell: GetCategoryCell,
): ColumnDefinition<SavedExpense>[] {
  const { t } = localizer;
  return [
    { title: t("common.fields.date"), getCell: (row) => createCell("date", row.date) },
    { title: t("common.fields.vendor"), getCell: (row) => createCell("text", row.vendor) },
    { title: t("common.fields.category"), getCell: getCategoryCell },
    { title: t("common.fields.currency"), getCell: (row) => createCell("text", row.currency) },
    defineMoneyColumn(t("common.fields.subtotal"), (row) => row.subtotal),
    defineMoneyColumn(t("common.fields.tax"), (row) => row.tax),
    defineMoneyColumn(t("common.fields.total"), (row) => row.total),
    {
      title: t("common.fields.notes"),
      getCell: (row) => createCell("text", formatNotes(row, localizer)),
    },
  ];
}

/** The tip has no column. Naming it explains why the subtotal and tax fall short of the total. */
function formatNotes(
  { notes, tip, currency }: SavedExpense,
  { t, formatMoney }: Localizer,
): string {
  if (!tip) return notes;
  const tipText = `${t("common.fields.tip")} ${formatMoney(tip, currency)}`;
  return notes === "" ? tipText : `${notes}\n${tipText}`;
}
