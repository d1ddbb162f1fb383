import { ErrorCode, OpenIapEvent } from "expo-iap";
import { Platform } from "react-native";

import { TEST_NOW } from "@/test/fixtures/records";

import { buildPurchase, installNativeStore } from "./nativeStore";

const YEARLY_SKU = "app.plumslip.pro.yearly";

let nativeStore;
let billing;

beforeEach(() => {
  nativeStore = installNativeStore();
  // expo-iap caches its native module and the ids of delivered transactions.
  jest.isolateModules(() => {
    const { createStoreBilling } = jest.requireActual("@/release/billing/storeBilling");
    billing = createStoreBilling(() => TEST_NOW);
  });
});

function emitOnRequest(eventName, payload) {
  nativeStore.requestPurchase.mockImplementation(async () => {
    setImmediate(() => nativeStore.events.emit(eventName, payload));
  });
}

describe("getPlans", () => {
  test("gives the store's recurring prices", async () => {
    expect(await billing.getPlans()).toMatchObject({
      monthly: { displayPrice: "€4.99", price: 4.99 },
      yearly: { displayPrice: "€39.99", price: 39.99 },
    });
  });

  test("rejects when the store lacks a product", async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow("no subscription for sku");
  });

  test("connects again after a failed connection", async () => {
    nativeStore.initConnection.mockResolvedValueOnce(false);

    await expect(billing.getPlans()).rejects.toThrow("initConnection returned false");
    await expect(billing.getPlans()).resolves.toHaveProperty("yearly");
  });
});

describe("purchase", () => {
  test("requests the plan's product, with the base plan's offer token on Play", async () => {
    emitOnRequest(OpenIapEvent.PurchaseUpdated, buildPurchase());

    await billing.purchase("yearly");

    expect(nativeStore.requestPurchase.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: { type: "subs", request: { apple: { sku: YEARLY_SKU } } },
        android: {
          type: "subs",
          skus: [YEARLY_SKU],
          subscriptionOffers: [{ sku: YEARLY_SKU, offerToken: "yearly-base" }],
        },
      }),
    );
  });

  test.each([
    ["purchased", { status: "purchased", entitlement: { tier: "pro", plan: "yearly" } }],
    ["pending", { status: "pending" }],
    ["unknown", { status: "failed" }],
  ])("maps an event with purchaseState %s", async (purchaseState, expectedResult) => {
    emitOnRequest(OpenIapEvent.PurchaseUpdated, buildPurchase({ purchaseState }));

    expect(await billing.purchase("yearly")).toMatchObject(expectedResult);
  });

  test.each([
    [ErrorCode.UserCancelled, "cancelled"],
    [ErrorCode.DeferredPayment, "pending"],
    [ErrorCode.NetworkError, "unreachable"],
    [ErrorCode.ServiceDisconnected, "unreachable"],
    [ErrorCode.ItemUnavailable, "failed"],
    [undefined, "failed"],
  ])("maps an error event with code %s to %s", async (code, status) => {
    emitOnRequest(OpenIapEvent.PurchaseError, { code, message: "store error" });

    expect(await billing.purchase("yearly")).toEqual({ status });
  });

  test("resolves when the request rejects without an event", async () => {
    nativeStore.requestPurchase.mockRejectedValue({
      code: ErrorCode.UserCancelled,
      message: "cancelled",
    });

    expect(await billing.purchase("yearly")).toEqual({ status: "cancelled" });
  });

  test("resolves when the store delivers a transaction for the second time", async () => {
    nativeStore.events.emit(OpenIapEvent.PurchaseUpdated, buildPurchase());
    emitOnRequest(OpenIapEvent.PurchaseUpdated, buildPurchase());

    expect(await billing.purchase("yearly")).toMatchObject({ status: "purchased" });
  });

  test("reports a failed connection as unreachable", async () => {
    nativeStore.initConnection.mockRejectedValue(new Error("offline"));

    expect(await billing.purchase("yearly")).toEqual({ status: "unreachable" });
  });

  test("does not sell a second plan to a subscriber", async () => {
    nativeStore.getAvailableItems.mockResolvedValue([buildPurchase()]);

    expect(await billing.purchase("monthly")).toMatchObject({ entitlement: { plan: "yearly" } });
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });
});

describe("finishPurchases", () => {
  test("finishes a delivered purchase only when called, and only once", async () => {
    emitOnRequest(OpenIapEvent.PurchaseUpdated, buildPurchase());
    await billing.purchase("yearly");
    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();

    await billing.finishPurchases();
    await billing.finishPurchases();

    expect(nativeStore.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test("retries after a failure", async () => {
    nativeStore.events.emit(OpenIapEvent.PurchaseUpdated, buildPurchase());
    nativeStore.finishTransaction.mockRejectedValueOnce(new Error("offline"));

    await billing.finishPurchases();
    await billing.finishPurchases();

    expect(nativeStore.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test("leaves a pending purchase unfinished", async () => {
    nativeStore.events.emit(
      OpenIapEvent.PurchaseUpdated,
      buildPurchase({ purchaseState: "pending" }),
    );

    await billing.finishPurchases();

    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
  });

  test("acknowledges a queried purchase on Play, which does not replay it as an event", async () => {
    nativeStore.getAvailableItems.mockResolvedValue([buildPurchase()]);
    await billing.currentEntitlement();

    await billing.finishPurchases();

    expect(nativeStore.finishTransaction).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });
});

test("restore gives the account's subscription", async () => {
  nativeStore.getAvailableItems.mockResolvedValue([buildPurchase()]);

  expect(await billing.restore()).toMatchObject({ tier: "pro", plan: "yearly" });
});

test("restore gives null when the user cancels the sign-in", async () => {
  const signInCall = Platform.select({
    ios: nativeStore.syncIOS,
    android: nativeStore.getAvailableItems,
  });
  signInCall.mockRejectedValue({ code: ErrorCode.UserCancelled });

  expect(await billing.restore()).toBeNull();
});

test("a failed query rejects instead of reporting the free tier", async () => {
  nativeStore.getAvailableItems.mockRejectedValue(new Error("offline"));

  await expect(billing.currentEntitlement()).rejects.toThrow("offline");
});

test("a store event notifies subscribers until they unsubscribe", () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToUpdates(listener);

  nativeStore.events.emit(OpenIapEvent.PurchaseUpdated, buildPurchase());
  unsubscribe();
  nativeStore.events.emit(OpenIapEvent.PurchaseUpdated, buildPurchase({ id: "transaction-2" }));

  expect(listener).toHaveBeenCalledTimes(1);
});
