import { calculateYearlySavingPercent } from "@/src/domain/planPrices";
import { getQuotaResetDay, getRemainingQuota, incrementUsage } from "@/src/domain/quota";
import { buildUsage, FREE_ENTITLEMENT, PRO_ENTITLEMENT, TEST_NOW } from "@/test/fixtures/records";

const EXHAUSTED_APRIL = buildUsage({ scans: 5, exports: 3, invoices: 3 });

test.each([
  ["scans", 5],
  ["exports", 3],
  ["invoices", 3],
])("the free quota of %s returns to %d at local midnight on the first", (kind, limit) => {
  const state = { usage: EXHAUSTED_APRIL, entitlement: FREE_ENTITLEMENT };

  expect(getRemainingQuota(state, kind, new Date(2026, 3, 30, 23, 59, 59))).toBe(0);
  expect(getRemainingQuota(state, kind, new Date(2026, 4, 1))).toBe(limit);
});

test("setting the clock forward and back does not reset a month's count", () => {
  const usage = incrementUsage(EXHAUSTED_APRIL, "scans", new Date(2026, 4, 1));

  expect(getRemainingQuota({ usage, entitlement: FREE_ENTITLEMENT }, "scans", TEST_NOW)).toBe(0);
});

test("Pro is unlimited until the instant of expiresAt", () => {
  const state = {
    usage: EXHAUSTED_APRIL,
    entitlement: { ...PRO_ENTITLEMENT, expiresAt: TEST_NOW.toISOString() },
  };

  expect(getRemainingQuota(state, "scans", new Date(TEST_NOW.getTime() - 1))).toBe(Infinity);
  expect(getRemainingQuota(state, "scans", TEST_NOW)).toBe(0);
});

test("usage above the free limit leaves zero, not a negative count, after Pro lapses", () => {
  const usage = [{ ...EXHAUSTED_APRIL[0], scans: 40 }];

  expect(getRemainingQuota({ usage, entitlement: FREE_ENTITLEMENT }, "scans", TEST_NOW)).toBe(0);
});

test.each([
  ["2026-01-31", "2026-02-01"],
  ["2026-04-01", "2026-05-01"],
  ["2026-12-31", "2027-01-01"],
])("on %s the count resets on %s", (today, expectedDay) => {
  expect(getQuotaResetDay(today)).toBe(expectedDay);
});

test.each([
  [4.99, 39.99, 33],
  [5, 48, 20],
  [2.99, 17.94, 50],
  [0.7, 4.2, 50],
  [500, 6000, 0],
  [5, 70, 0],
  [null, 39.99, 0],
  [4.99, null, 0],
])(
  "monthly %s against yearly %s saves %d percent",
  (monthlyPrice, yearlyPrice, expectedPercent) => {
    expect(
      calculateYearlySavingPercent({
        monthly: { price: monthlyPrice },
        yearly: { price: yearlyPrice },
      }),
    ).toBe(expectedPercent);
  },
);
