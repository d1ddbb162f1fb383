import { EventEmitter } from "node:events";

import type { ProductSubscription, Purchase } from "expo-iap";
import { Platform } from "react-native";

import { PRODUCT_ID_BY_PLAN } from "@/contract/subscription";
import { TEST_NOW } from "@/test/fixtures/records";

export const APP_STORE_EXPIRY = new Date("2027-04-15T12:00:00Z");

const PURCHASE_FIELDS = {
  id: "transaction-1",
  transactionId: "transaction-1",
  productId: PRODUCT_ID_BY_PLAN.yearly,
  purchaseState: "purchased",
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: TEST_NOW.getTime(),
} as const;

export function buildAppStorePurchase(fields = {}): Purchase {
  return {
    ...PURCHASE_FIELDS,
    store: "apple",
    purchaseToken: "signed.jws",
    expirationDateIOS: APP_STORE_EXPIRY.getTime(),
    ...fields,
  };
}

export function buildPlayPurchase(fields = {}): Purchase {
  return {
    ...PURCHASE_FIELDS,
    store: "google",
    purchaseToken: "play-token",
    dataAndroid: '{"orderId":"GPA.1"}',
    signatureAndroid: "c2lnbmF0dXJl",
    isAcknowledgedAndroid: false,
    ...fields,
  };
}

export const buildPurchase = Platform.select({
  ios: buildAppStorePurchase,
  android: buildPlayPurchase,
});

function buildPlayOffer(offerTokenAndroid, price, phaseCount) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, price, displayPrice: `€${price}`, pricingPhasesAndroid };
}

function buildProduct(plan, price): Partial<ProductSubscription> {
  const product = { id: PRODUCT_ID_BY_PLAN[plan], type: "subs", platform: Platform.OS };
  return Platform.select({
    ios: { ...product, price, displayPrice: `€${price}` },
    android: {
      ...product,
      subscriptionOffers: [
        buildPlayOffer(`${plan}-trial`, 0, 2),
        buildPlayOffer(`${plan}-base`, price, 1),
      ],
    },
  });
}

/** Replaces expo-iap's native module. The library's own JavaScript runs on top of it. */
export function installNativeStore() {
  const events = new EventEmitter();
  const finishTransaction = jest.fn(async () => true);
  globalThis.expo.modules.ExpoIap = {
    events,
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      buildProduct("monthly", 4.99),
      buildProduct("yearly", 39.99),
    ]),
    getAvailableItems: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => null),
    syncIOS: jest.fn(async () => true),
    finishTransaction,
    acknowledgePurchaseAndroid: finishTransaction,
  };
  return globalThis.expo.modules.ExpoIap;
}
