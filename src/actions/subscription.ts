import type { Plan } from "@/contract/subscription";
import { type Entitlement, isProActive } from "@/src/domain/entitlement";
import type { PurchaseResult } from "@/src/services/interfaces/billing";
import { setSingleton } from "@/src/store/changes";

import type { ActionContext } from "./actionContext";

export type PurchaseStatus = PurchaseResult["status"];
export type RestoreStatus = "restored" | "notFound" | "cancelled" | "unreachable";

export async function purchasePlan(context: ActionContext, plan: Plan): Promise<PurchaseStatus> {
  const result = await context.services.billing.purchase(plan);
  if (result.status === "purchased") await saveEntitlement(context, result.entitlement);
  return result.status;
}

export async function restorePurchase(context: ActionContext): Promise<RestoreStatus> {
  const { billing, getNow } = context.services;
  let entitlement: Entitlement | null;
  try {
    entitlement = await billing.restore();
  } catch {
    return "unreachable";
  }
  if (!entitlement) return "cancelled";
  await saveEntitlement(context, entitlement);
  return isProActive(entitlement, getNow()) ? "restored" : "notFound";
}

/** If the app store is unreachable, the cached entitlement stays valid until its `expiresAt`. */
export async function refreshEntitlement({ store, services }: ActionContext): Promise<void> {
  const entitlementBeforeQuery = store.getState().entitlement;
  const entitlement = await services.billing.currentEntitlement().catch(() => null);
  if (!entitlement) return;

  await store.commit((state) => {
    // A slow query must not undo a purchase that completed while it ran.
    const isStale = entitlement.tier === "free" && state.entitlement !== entitlementBeforeQuery;
    const isStillFree = entitlement.tier === "free" && state.entitlement.tier === "free";
    return isStale || isStillFree ? [] : [setSingleton("entitlement", entitlement)];
  });
  await services.billing.finishPurchases();
}

async function saveEntitlement({ store, services }: ActionContext, entitlement: Entitlement) {
  await store.commit(() => [setSingleton("entitlement", entitlement)]);
  await services.billing.finishPurchases();
}
