import { EMPTY_FILTER } from "@/src/domain/expenses/expenseFilter";
import { indexVendors, searchExpenses } from "@/src/domain/expenses/expenseSearch";
import { groupByMonth } from "@/src/domain/expenses/monthGroups";
import { buildDraft, buildExpense } from "@/test/fixtures/records";

function runSearch(criteria, expenses, drafts = []) {
  const months = indexVendors(groupByMonth(expenses));
  return searchExpenses(drafts, months, { ...EMPTY_FILTER, ...criteria }, "EUR");
}

test.each([
  ["cafe", "Café Lumière", true],
  ["CAFÉ", "cafeteria", true],
  ["  lumiere  caf ", "Café Lumière", true],
  ["strasse", "Bäckerei Hauptstraße", true],
  ["harlows", "Harlow’s Kitchen", true],
  ["(a+b)", "Studio (A+B)", true],
  ["東京", "東京タクシー", true],
  ["cafe nord", "Café Lumière", false],
  [".*", "Café Lumière", false],
  ["cafe", "", false],
])("query %j against vendor %j gives %s", (query, vendor, isMatch) => {
  expect(runSearch({ query }, [buildExpense({ vendor })]).matches).toHaveLength(Number(isMatch));
});

test("an expense must meet every criterion", () => {
  const criteria = { query: "cafe", categoryIds: ["Meals"], currency: "EUR", from: "2026-04-01" };
  const match = buildExpense();
  const others = [
    { vendor: "Kiosk Nord" },
    { categoryId: "Office" },
    { currency: "USD" },
    { date: "2026-03-31" },
  ].map(buildExpense);

  expect(runSearch(criteria, [...others, match]).matches).toEqual([match]);
});

test("several categories match any of them", () => {
  const expenses = ["Meals", "Travel", "Office"].map((categoryId) => buildExpense({ categoryId }));

  expect(runSearch({ categoryIds: ["Meals", "Travel"] }, expenses).matches).toEqual(
    expenses.slice(0, 2),
  );
});

test("date bounds are inclusive", () => {
  const dates = ["2026-03-09", "2026-03-10", "2026-04-20", "2026-04-21"];
  const expenses = dates.map((date) => buildExpense({ date }));

  const { matches } = runSearch({ from: "2026-03-10", to: "2026-04-20" }, expenses);

  expect(matches.map(({ date }) => date)).toEqual(["2026-04-20", "2026-03-10"]);
});

test.each([{ from: "2026-01-01" }, { to: "2026-12-31" }])(
  "a draft without a date is outside the range %j",
  (range) => {
    expect(runSearch(range, [], [buildDraft()]).matches).toEqual([]);
  },
);

test("lists drafts first, then each month under its section", () => {
  const draft = buildDraft({ date: "2020-01-01" });
  const march = buildExpense({ date: "2026-03-31" });
  const april = buildExpense({ date: "2026-04-01" });

  expect(runSearch({}, [march, april], [draft]).items).toEqual([
    { monthKey: null, expenses: [draft] },
    draft,
    { monthKey: "2026-04", expenses: [april] },
    april,
    { monthKey: "2026-03", expenses: [march] },
    march,
  ]);
});

test("omits sections without a match", () => {
  expect(runSearch({ query: "taxi" }, [buildExpense()], [buildDraft()]).items).toEqual([]);
});

test("totals the saved matches per currency, without drafts", () => {
  const expenses = [buildExpense({ total: 100 }), buildExpense({ total: 2480, currency: "JPY" })];
  const drafts = [buildDraft({ vendor: "Café Nord", total: 999 })];

  expect(runSearch({ query: "cafe" }, expenses, drafts).totals).toEqual([
    { currency: "EUR", amount: 100 },
    { currency: "JPY", amount: 2480 },
  ]);
});
