import {
  listLatestInMonth,
  listRecentlySaved,
  wasRecentlySaved,
} from "@/src/domain/expenses/recentExpenses";
import { buildExpense, TEST_NOW } from "@/test/fixtures/records";

function buildExpenseSavedAgo(minuteCount) {
  const updatedAt = new Date(TEST_NOW.getTime() - minuteCount * 60_000).toISOString();
  return buildExpense({ updatedAt });
}

test("listRecentlySaved returns the three that were saved last", () => {
  const expenses = [40, 10, 50, 30, 20].map(buildExpenseSavedAgo);

  expect(listRecentlySaved(expenses)).toEqual([expenses[1], expenses[4], expenses[3]]);
});

test("listLatestInMonth returns the month's three latest dates", () => {
  const dates = ["2026-03-02", "2026-04-01", "2026-03-31", "2026-03-01", "2026-03-15"];
  const expenses = dates.map((date) => buildExpense({ date }));

  const latestDates = listLatestInMonth(expenses, "2026-03").map(({ date }) => date);

  expect(latestDates).toEqual(["2026-03-31", "2026-03-15", "2026-03-02"]);
});

test.each([
  [-1, true],
  [9, true],
  [10, false],
  [-600, false],
])("wasRecentlySaved %d minutes after the save is %s", (minuteCount, expected) => {
  expect(wasRecentlySaved(buildExpenseSavedAgo(minuteCount), TEST_NOW)).toBe(expected);
});
