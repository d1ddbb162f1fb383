import { findCoveredMonth, getPeriodRange, normalizeRange } from "@/src/domain/expenses/dateRange";
import {
  countFilterCriteria,
  EMPTY_FILTER,
  parseFilterParams,
} from "@/src/domain/expenses/expenseFilter";

test("route parameters select a category, a month and a currency", () => {
  expect(parseFilterParams({ categoryId: "Meals", month: "2028-02", currency: "JPY" })).toEqual({
    query: "",
    categoryIds: ["Meals"],
    currency: "JPY",
    from: "2028-02-01",
    to: "2028-02-29",
  });
});

test.each([undefined, { month: "2026-13" }, { month: "April" }, { currency: "€" }])(
  "route parameters %j give the empty filter",
  (params) => {
    expect(parseFilterParams(params)).toEqual(EMPTY_FILTER);
  },
);

test.each([
  [{ query: "cafe" }, 0],
  [{ from: "2026-01-01", to: "2026-01-31" }, 1],
  [{ categoryIds: ["Meals", "Travel"], currency: "EUR" }, 3],
])("the filter %j has %d criteria", (criteria, expectedCount) => {
  expect(countFilterCriteria({ ...EMPTY_FILTER, ...criteria })).toBe(expectedCount);
});

test.each([
  ["thisMonth", "2026-01-01", "2026-01-31"],
  ["lastMonth", "2025-12-01", "2025-12-31"],
  ["thisYear", "2026-01-01", "2026-12-31"],
  ["lastYear", "2025-01-01", "2025-12-31"],
])("on 2026-01-31, %s runs from %s to %s", (period, from, to) => {
  expect(getPeriodRange(period, "2026-01-31")).toEqual({ from, to });
});

test("reversed date bounds are swapped", () => {
  expect(normalizeRange({ from: "2026-05-01", to: "2026-04-01" })).toEqual({
    from: "2026-04-01",
    to: "2026-05-01",
  });
});

test.each([
  ["2026-04-01", "2026-04-30", "2026-04"],
  ["2026-04-01", "2026-04-29", undefined],
  ["2026-04-01", null, undefined],
])("the range from %s to %s covers the month %s", (from, to, expected) => {
  expect(findCoveredMonth({ from, to })).toBe(expected);
});
