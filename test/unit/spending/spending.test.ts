import fc from "fast-check";

import { summarizeSpending } from "@/src/domain/spending/spending";
import { buildExpense } from "@/test/fixtures/records";

const sumTotals = (records) => records.reduce((sum, { total }) => sum + total, 0);

test("keeps one total per currency, with the default currency first", () => {
  const expenses = [
    buildExpense({ currency: "EUR", total: 1240 }),
    buildExpense({ currency: "USD", total: 2000 }),
    buildExpense({ currency: "CHF", total: 500 }),
    buildExpense({ currency: "EUR", total: 60 }),
  ];

  expect(summarizeSpending(expenses, "USD")[0].currencies).toMatchObject([
    { currency: "USD", total: 2000, expenseCount: 1 },
    { currency: "CHF", total: 500, expenseCount: 1 },
    { currency: "EUR", total: 1300, expenseCount: 2 },
  ]);
});

test("splits at the month boundary, oldest month first", () => {
  const expenses = ["2026-04-01", "2026-03-31", "2026-04-30"].map((date) => buildExpense({ date }));

  expect(summarizeSpending(expenses, "EUR")).toMatchObject([
    { monthKey: "2026-03", expenseCount: 1 },
    { monthKey: "2026-04", expenseCount: 2 },
  ]);
});

test("orders categories by total, largest first", () => {
  const expenses = [
    buildExpense({ categoryId: "Meals", total: 700 }),
    buildExpense({ categoryId: "Office", total: -100 }),
    buildExpense({ categoryId: "Travel", total: 400 }),
    buildExpense({ categoryId: "Travel", total: 400 }),
  ];

  expect(summarizeSpending(expenses, "EUR")[0].currencies[0].categories).toMatchObject([
    { categoryId: "Travel", total: 800 },
    { categoryId: "Meals", total: 700 },
    { categoryId: "Office", total: -100 },
  ]);
});

test("fault case 6: a refund reduces the spending and its tax", () => {
  const expenses = [
    buildExpense({ total: 11900, tax: 1900 }),
    buildExpense({ total: -3570, tax: -570 }),
  ];

  expect(summarizeSpending(expenses, "EUR")[0].currencies).toMatchObject([
    { total: 8330, tax: 1330 },
  ]);
});

test("a currency's total equals the sum of its expenses and the sum of its categories", () => {
  const expenseArbitrary = fc
    .record({
      date: fc.constantFrom("2025-12-31", "2026-01-01", "2026-01-31"),
      currency: fc.constantFrom("EUR", "JPY", "KWD"),
      categoryId: fc.constantFrom("Meals", "Travel", "Other"),
      total: fc.integer(),
    })
    .map(buildExpense);

  fc.assert(
    fc.property(fc.array(expenseArbitrary), (expenses) => {
      const months = summarizeSpending(expenses, "EUR");
      for (const { date, currency } of expenses) {
        const month = months.find(({ monthKey }) => date.startsWith(monthKey));
        const spending = month.currencies.find((candidate) => candidate.currency === currency);
        const expectedTotal = sumTotals(
          expenses.filter(
            (other) => other.date.startsWith(month.monthKey) && other.currency === currency,
          ),
        );
        expect(spending.total).toBe(expectedTotal);
        expect(sumTotals(spending.categories)).toBe(expectedTotal);
      }
    }),
  );
});
