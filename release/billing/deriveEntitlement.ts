import { addDays } from "date-fns/addDays";
import type { Purchase, PurchaseAndroid, PurchaseIOS } from "expo-iap";

import { PLANS, PRODUCT_ID_BY_PLAN } from "@/contract/subscription";
import { createFreeEntitlement, type Entitlement, isProActive } from "@/src/domain/entitlement";

/** Google Play gives the device no expiry, so each successful query extends Pro by this lease. */
const PLAY_LEASE_DAYS = 7;

type StoreFields = Pick<Entitlement, "expiresAt" | "isLease" | "proof">;

/** Returns Pro if one of `purchases` is a paid and current subscription, and free otherwise. */
export function deriveEntitlement(purchases: readonly Purchase[], now: Date): Entitlement {
  for (const purchase of purchases) {
    const plan = PLANS.find((candidate) => PRODUCT_ID_BY_PLAN[candidate] === purchase.productId);
    if (!plan || purchase.purchaseState !== "purchased") continue;

    const entitlement: Entitlement = {
      tier: "pro",
      plan,
      lastVerifiedAt: now.toISOString(),
      ...(isAppStorePurchase(purchase)
        ? readAppStoreFields(purchase)
        : readPlayFields(purchase, now)),
    };
    if (isProActive(entitlement, now)) return entitlement;
  }
  return createFreeEntitlement(now);
}

export function isAppStorePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === "apple";
}

function readAppStoreFields(purchase: PurchaseIOS): StoreFields {
  const { expirationDateIOS, renewalInfoIOS, revocationDateIOS, purchaseToken: jws } = purchase;
  const expiryMs = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  return {
    expiresAt: revocationDateIOS ? null : new Date(expiryMs).toISOString(),
    proof: jws ? { store: "appStore", jws } : null,
  };
}

function readPlayFields(purchase: PurchaseAndroid, now: Date): StoreFields {
  const { dataAndroid: data, signatureAndroid: signature, isSuspendedAndroid } = purchase;
  return {
    expiresAt: isSuspendedAndroid ? null : addDays(now, PLAY_LEASE_DAYS).toISOString(),
    isLease: true,
    proof: data && signature ? { store: "play", data, signature } : null,
  };
}
