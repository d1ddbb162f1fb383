import {
  ErrorCode,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from "expo-iap";
import { z } from "zod";

import type { PurchaseFailure, PurchaseResult } from "@/src/services/interfaces/billing";

import { deriveEntitlement } from "./deriveEntitlement";
import type { StoreOffer } from "./fetchOffers";

const FAILURE_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseFailure>> = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.Pending]: "pending",
  [ErrorCode.ConnectionClosed]: "unreachable",
  [ErrorCode.NetworkError]: "unreachable",
  [ErrorCode.NotPrepared]: "unreachable",
  [ErrorCode.ServiceDisconnected]: "unreachable",
  [ErrorCode.ServiceError]: "unreachable",
  [ErrorCode.ServiceTimeout]: "unreachable",
};

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) }).catch({ code: ErrorCode.Unknown });

/** Opens the store's purchase sheet and resolves with its outcome, which arrives as an event. */
export function runPurchaseFlow(
  { sku, offerToken }: StoreOffer,
  getNow: () => Date,
): Promise<PurchaseResult> {
  return new Promise((resolve) => {
    const subscriptions = [
      // With deduplication, a transaction that StoreKit delivers again would never settle this.
      purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      purchaseErrorListener(handleError),
    ];

    function settleFlow(result: PurchaseResult) {
      for (const subscription of subscriptions) subscription.remove();
      resolve(result);
    }

    function handlePurchase(purchase: Purchase) {
      if (purchase.productId === sku) settleFlow(derivePurchaseResult(purchase, getNow()));
    }

    function handleError(error: unknown) {
      settleFlow({ status: FAILURE_BY_ERROR_CODE[storeErrorSchema.parse(error).code] ?? "failed" });
    }

    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    requestPurchase({
      type: "subs",
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).catch(handleError);
  });
}

function derivePurchaseResult(purchase: Purchase, now: Date): PurchaseResult {
  if (purchase.purchaseState === "pending") return { status: "pending" };
  const entitlement = deriveEntitlement([purchase], now);
  return entitlement.tier === "pro" ? { status: "purchased", entitlement } : { status: "failed" };
}
