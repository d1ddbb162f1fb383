import { createSavedExpenseSelector, groupByMonth } from "@/src/domain/expenses/monthGroups";
import { indexById } from "@/src/store/state";
import { buildDraft, buildExpense } from "@/test/fixtures/records";

test("groupByMonth orders by day and then by creation time, newest first", () => {
  const december = buildExpense({ date: "2025-12-31" });
  const morning = buildExpense({ date: "2026-01-02", createdAt: "2026-01-05T08:00:00.000Z" });
  const evening = buildExpense({ date: "2026-01-02", createdAt: "2026-01-05T20:00:00.000Z" });
  const laterDay = buildExpense({ date: "2026-01-03", createdAt: "2026-01-03T08:00:00.000Z" });

  expect(groupByMonth([morning, december, laterDay, evening])).toEqual([
    { monthKey: "2026-01", expenses: [laterDay, evening, morning] },
    { monthKey: "2025-12", expenses: [december] },
  ]);
});

describe("the saved expense selector", () => {
  const first = buildExpense();
  const second = buildExpense();

  test("returns the same array when only a draft changed", () => {
    const selectSaved = createSavedExpenseSelector();
    const initialResult = selectSaved(indexById([first]));

    expect(selectSaved(indexById([first, buildDraft()]))).toBe(initialResult);
  });

  test.each([
    ["edited", [first, { ...second, total: 1 }]],
    ["added", [first, second, buildExpense()]],
    ["deleted", [first]],
  ])("returns the new expenses after one was %s", (_change, expenses) => {
    const selectSaved = createSavedExpenseSelector();
    selectSaved(indexById([first, second]));

    expect(selectSaved(indexById(expenses))).toEqual(expenses);
  });
});
