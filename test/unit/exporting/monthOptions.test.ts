import { listMonthOptions, listMonthShortcuts } from "@/src/domain/exporting/monthOptions";
import { summarizeSpending } from "@/src/domain/spending/spending";
import { buildInvoice } from "@/test/fixtures/invoices";
import { buildExpense } from "@/test/fixtures/records";

const SPENDING = summarizeSpending(
  ["2025-12-31", "2026-01-15", "2026-03-01", "2026-10-01"].map((date) => buildExpense({ date })),
  "EUR",
);
const [OPTIONS_2026] = listMonthOptions(SPENDING, []);

test("months are grouped by year, newest first", () => {
  expect(listMonthOptions(SPENDING, [])).toMatchObject([
    {
      year: "2026",
      months: [{ monthKey: "2026-10" }, { monthKey: "2026-03" }, { monthKey: "2026-01" }],
    },
    { year: "2025", months: [{ monthKey: "2025-12" }] },
  ]);
});

test("a month with only an invoice is an option", () => {
  expect(listMonthOptions([], [buildInvoice({ issueDate: "2026-02-01" })])).toMatchObject([
    { months: [{ monthKey: "2026-02", expenseCount: 0, invoiceCount: 1 }] },
  ]);
});

test("a quarter's shortcut covers its three months, with or without expenses", () => {
  const shortcuts = listMonthShortcuts(OPTIONS_2026, new Set());

  expect(shortcuts.find(({ quarter }) => quarter === 4).monthKeys).toEqual([
    "2026-10",
    "2026-11",
    "2026-12",
  ]);
});

test("a shortcut is selected once all of its listed months are", () => {
  expect(listMonthShortcuts(OPTIONS_2026, new Set(["2026-01", "2026-03"]))).toMatchObject([
    { quarter: null, isSelected: false },
    { quarter: 1, isSelected: true },
    { quarter: 4, isSelected: false },
  ]);
});
