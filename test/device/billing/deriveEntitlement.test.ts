import { deriveEntitlement } from "@/release/billing/deriveEntitlement";
import { TEST_NOW } from "@/test/fixtures/records";

import { APP_STORE_EXPIRY, buildAppStorePurchase, buildPlayPurchase } from "./nativeStore";

const YESTERDAY_MS = Date.parse("2026-04-14T12:00:00Z");

test("an App Store purchase gives its expiry and its JWS", () => {
  expect(deriveEntitlement([buildAppStorePurchase()], TEST_NOW)).toEqual({
    tier: "pro",
    plan: "yearly",
    expiresAt: APP_STORE_EXPIRY.toISOString(),
    lastVerifiedAt: TEST_NOW.toISOString(),
    proof: { store: "appStore", jws: "signed.jws" },
  });
});

test("a Play purchase gives a seven-day lease and its signed data", () => {
  expect(deriveEntitlement([buildPlayPurchase()], TEST_NOW)).toMatchObject({
    tier: "pro",
    expiresAt: "2026-04-22T12:00:00.000Z",
    isLease: true,
    proof: { store: "play", data: '{"orderId":"GPA.1"}', signature: "c2lnbmF0dXJl" },
  });
});

test("an App Store grace period extends the expiry", () => {
  const purchase = buildAppStorePurchase({
    expirationDateIOS: YESTERDAY_MS,
    renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate: Date.parse("2026-04-30") },
  });

  expect(deriveEntitlement([purchase], TEST_NOW).expiresAt).toBe("2026-04-30T00:00:00.000Z");
});

test.each([
  ["expired", buildAppStorePurchase({ expirationDateIOS: YESTERDAY_MS })],
  ["refunded", buildAppStorePurchase({ revocationDateIOS: YESTERDAY_MS })],
  [
    "refunded, by a clock ahead of the device's",
    buildAppStorePurchase({ revocationDateIOS: TEST_NOW.getTime() + 1 }),
  ],
  ["pending", buildPlayPurchase({ purchaseState: "pending" })],
  ["suspended", buildPlayPurchase({ isSuspendedAndroid: true })],
  ["for another product", buildPlayPurchase({ productId: "app.plumslip.other" })],
])("a purchase that is %s gives no Pro", (_title, purchase) => {
  expect(deriveEntitlement([purchase], TEST_NOW).tier).toBe("free");
});

test("an expired purchase does not hide a current one", () => {
  const purchases = [
    buildAppStorePurchase({ expirationDateIOS: YESTERDAY_MS }),
    buildAppStorePurchase(),
  ];

  expect(deriveEntitlement(purchases, TEST_NOW).tier).toBe("pro");
});
