import {
  calculatePercentChange,
  calculateShares,
  calculateTrend,
} from "@/src/domain/spending/charts";
import { summarizeSpending } from "@/src/domain/spending/spending";
import { buildExpense } from "@/test/fixtures/records";

const summarizeFields = (...fieldSets) => summarizeSpending(fieldSets.map(buildExpense), "EUR");

describe("calculateShares", () => {
  const buildCategories = (...totals) => totals.map((total) => ({ total }));

  test("starts each slice where the previous one ends", () => {
    expect(calculateShares(buildCategories(500, 250, 250))).toMatchObject([
      { share: 0.5, offset: 0 },
      { share: 0.25, offset: 0.5 },
      { share: 0.25, offset: 0.75 },
    ]);
  });

  test.each([
    { totals: [11900, -3570], expectedShares: [1, 0] },
    { totals: [3570, -3570], expectedShares: [1, 0] },
    { totals: [-3570], expectedShares: [0] },
    { totals: [0], expectedShares: [0] },
  ])("fault case 6: totals $totals have shares $expectedShares", ({ totals, expectedShares }) => {
    const shares = calculateShares(buildCategories(...totals));

    expect(shares.map(({ share }) => share)).toEqual(expectedShares);
  });
});

describe("calculateTrend", () => {
  test("covers six months of one currency, across a year boundary", () => {
    const months = summarizeFields(
      { date: "2025-08-31", total: 9000 },
      { date: "2025-09-01", total: 400 },
      { date: "2026-01-10", total: 9000, currency: "USD" },
      { date: "2026-02-28", total: 100 },
    );

    expect(calculateTrend(months, "2026-02", "EUR")).toEqual([
      { monthKey: "2025-09", total: 400, barFraction: 1 },
      { monthKey: "2025-10", total: 0, barFraction: 0 },
      { monthKey: "2025-11", total: 0, barFraction: 0 },
      { monthKey: "2025-12", total: 0, barFraction: 0 },
      { monthKey: "2026-01", total: 0, barFraction: 0 },
      { monthKey: "2026-02", total: 100, barFraction: 0.25 },
    ]);
  });

  test("fault case 6: a month of refunds keeps its total and has an empty bar", () => {
    const months = summarizeFields({ date: "2026-04-01", total: -3570 });

    expect(calculateTrend(months, "2026-04", "EUR").at(-1)).toMatchObject({
      total: -3570,
      barFraction: 0,
    });
  });
});

describe("calculatePercentChange", () => {
  test.each([
    [1000, 1120, 12],
    [1000, 250, -75],
    [1000, 1002, 0],
    [0, 500, null],
    [-500, 500, null],
    [500, -500, null],
  ])("from %d to %d gives %s", (previousTotal, total, expected) => {
    const months = summarizeFields(
      { date: "2025-12-15", total: previousTotal },
      { date: "2026-01-15", total },
    );

    expect(calculatePercentChange(months, "2026-01", "EUR")).toBe(expected);
  });

  test("does not compare different currencies", () => {
    const months = summarizeFields({ date: "2025-12-15", currency: "USD" }, { date: "2026-01-15" });

    expect(calculatePercentChange(months, "2026-01", "EUR")).toBeNull();
  });
});
