import {
  deepLinkToSubscriptions,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from "expo-iap";

import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from "@/contract/subscription";
import type { Entitlement } from "@/src/domain/entitlement";
import type { Billing } from "@/src/services/interfaces/billing";

import { deriveEntitlement, isAppStorePurchase } from "./deriveEntitlement";
import { fetchOffers } from "./fetchOffers";
import { runPurchaseFlow } from "./runPurchaseFlow";

/** Billing through the App Store and Google Play. Create it once, at app start. */
export function createStoreBilling(getNow: () => Date): Billing {
  // Play refunds a purchase that stays unfinished for three days. StoreKit replays it at launch.
  const unfinishedPurchases = new Map<string, Purchase>();
  let connection: Promise<boolean> | null = null;

  function trackUnfinishedPurchase(purchase: Purchase) {
    if (purchase.purchaseState === "purchased") unfinishedPurchases.set(purchase.id, purchase);
  }
  purchaseUpdatedListener(trackUnfinishedPurchase);

  /** After any failure, the next call connects again. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error("initConnection returned false");
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const purchases = await callStore(() => getAvailablePurchases());
    purchases
      .filter((purchase) => !isAppStorePurchase(purchase) && !purchase.isAcknowledgedAndroid)
      .forEach(trackUnfinishedPurchase);
    return deriveEntitlement(purchases, getNow());
  }

  return {
    getPlans: () => callStore(fetchOffers),
    currentEntitlement: queryEntitlement,

    async purchase(plan) {
      try {
        // Play would sell the second plan to an account that already has the first.
        const entitlement = await queryEntitlement();
        if (entitlement.tier === "pro") return { status: "purchased", entitlement };
        const offers = await callStore(fetchOffers);
        return await runPurchaseFlow(offers[plan], getNow);
      } catch {
        return { status: "unreachable" };
      }
    },

    async restore() {
      try {
        await callStore(() => restorePurchases());
      } catch (error) {
        if (isUserCancelledError(error)) return null;
        throw error;
      }
      return queryEntitlement();
    },

    async finishPurchases() {
      await Promise.allSettled(
        [...unfinishedPurchases.values()].map(async (purchase) => {
          await finishTransaction({ purchase, isConsumable: false });
          unfinishedPurchases.delete(purchase.id);
        }),
      );
    },

    subscribeToUpdates(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },

    openSubscriptionSettings: (plan) =>
      callStore(() =>
        deepLinkToSubscriptions({
          skuAndroid: PRODUCT_ID_BY_PLAN[plan],
          packageNameAndroid: APPLICATION_ID,
        }),
      ),
  };
}
