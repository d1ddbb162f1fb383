import fc from "fast-check";

import { getCurrencyExponent } from "@/contract/currency";
import { BUILT_IN_CATEGORIES } from "@/contract/extraction";
import { prepareExport } from "@/src/actions/exporting/prepareExport";
import { selectExportRecords } from "@/src/domain/exporting/exportScope";
import { summarizeSpending } from "@/src/domain/spending/spending";
import { indexById } from "@/src/store/state";
import { createTestContext } from "@/test/doubles/testContext";
import { buildDraft, buildExpense } from "@/test/fixtures/records";
import { listSheetNames, readSheetRows, readSheetValues } from "@/test/fixtures/workbooks";

import { createMonthsRequest, exportWorkbook } from "./exportWorkbook";

const EXPENSES = ["2026-04-20", "2026-02-10", "2026-04-01", "2026-03-05"].map((date) =>
  buildExpense({ date, vendor: date }),
);

test("chosen months give the Summary and one sheet each, in date order", async () => {
  const { workbook } = await exportWorkbook(
    { expenses: EXPENSES },
    createMonthsRequest(["2026-04", "2026-02"]),
  );

  expect(listSheetNames(workbook)).toEqual(["Summary", "2026-02", "2026-04"]);
});

test("a selection gives one sheet of the selected expenses, oldest first", async () => {
  const expenseIds = new Set([EXPENSES[0].id, EXPENSES[1].id]);
  const { workbook } = await exportWorkbook(
    { expenses: EXPENSES },
    { format: "workbook", scope: { mode: "selection", expenseIds } },
  );

  expect(listSheetNames(workbook)).toEqual(["Summary", "Expenses"]);
  expect(readSheetRows(workbook, "Expenses")).toMatchObject([
    { Vendor: "2026-02-10" },
    { Vendor: "2026-04-20" },
  ]);
});

test("a row has the specified columns, with an empty cell for an unknown amount", async () => {
  const { workbook } = await exportWorkbook({
    expenses: [buildExpense({ tax: 0, notes: "Lunch" })],
  });

  expect(readSheetValues(workbook, "2026-04")).toEqual([
    ["Date", "Vendor", "Category", "Currency", "Subtotal", "Tax", "Total", "Notes"],
    [new Date("2026-04-01"), "Café Lumière", "Meals", "EUR", null, 0, 12.4, "Lunch"],
  ]);
});

test("a tip is named in the notes", async () => {
  const { workbook } = await exportWorkbook({
    expenses: [buildExpense({ tip: 200, notes: "Lunch" })],
  });

  expect(readSheetRows(workbook, "2026-04")).toMatchObject([{ Notes: "Lunch\nTip €2.00" }]);
});

test("headings and categories are translated, and sheet names are not", async () => {
  const { workbook } = await exportWorkbook({
    expenses: [buildExpense()],
    settings: { language: "fr" },
  });

  expect(readSheetValues(workbook, "Summary")).toEqual([
    ["Mois", "Devise", "Catégorie", expect.stringContaining("Total")],
    ["2026-04", "EUR", "Repas", 12.4],
  ]);
});

test.each([
  [["2026-04"], "Expenses 2026-04.xlsx"],
  [["2026-01", "2026-02", "2026-03"], "Expenses 2026-02 to 2026-03.xlsx"],
])("the months %j give the file name %s", async (monthKeys, expected) => {
  const { fileName } = await exportWorkbook({ expenses: EXPENSES }, createMonthsRequest(monthKeys));

  expect(fileName).toBe(expected);
});

test("a month with only a draft has nothing to export", async () => {
  const context = await createTestContext({
    expenses: [buildDraft({ date: "2026-04-01", total: 100 })],
  });

  expect(await prepareExport(context, createMonthsRequest())).toBeNull();
});

test("drafts in the chosen months or without a date are reported as left out", () => {
  const drafts = ["2026-04-02", null, "2026-03-31"].map((date) => buildDraft({ date }));

  const records = selectExportRecords(
    { expenses: indexById(drafts), invoices: new Map() },
    createMonthsRequest(),
  );

  expect(records.draftCount).toBe(2);
});

/** Sums each row's total in minor units, by month, currency and category. */
function sumRows(rows) {
  const sums = {};
  for (const { Month, Currency, Category, Total } of rows) {
    const key = `${Month} ${Currency} ${Category}`;
    sums[key] = (sums[key] ?? 0) + Math.round(Total * 10 ** getCurrencyExponent(Currency));
  }
  return sums;
}

test("the Summary, the month sheets and the Dashboard agree", async () => {
  const expenseFields = fc.record({
    date: fc.constantFrom("2025-12-31", "2026-01-01", "2026-01-31", "2026-02-28"),
    currency: fc.constantFrom("EUR", "USD", "JPY", "KWD"),
    categoryId: fc.constantFrom(...BUILT_IN_CATEGORIES.slice(0, 3)),
    total: fc.integer(),
  });
  const request = createMonthsRequest(["2025-12", "2026-01", "2026-02"]);

  const property = fc.asyncProperty(
    fc.array(expenseFields.map(buildExpense), { minLength: 1, size: "medium" }),
    async (expenses) => {
      const { workbook } = await exportWorkbook({ expenses }, request);
      const monthRows = listSheetNames(workbook)
        .slice(1)
        .flatMap((name) => readSheetRows(workbook, name).map((row) => ({ ...row, Month: name })));
      const dashboardTotals = summarizeSpending(expenses, "USD").flatMap(
        ({ monthKey, currencies }) =>
          currencies.flatMap(({ currency, categories }) =>
            categories.map(({ categoryId, total }) => [
              `${monthKey} ${currency} ${categoryId}`,
              total,
            ]),
          ),
      );

      expect(sumRows(readSheetRows(workbook, "Summary"))).toEqual(sumRows(monthRows));
      expect(Object.fromEntries(dashboardTotals)).toEqual(sumRows(monthRows));
    },
  );
  await fc.assert(property, { numRuns: 30 });
});
