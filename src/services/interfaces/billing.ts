import type { Plan } from "@/contract/subscription";
import type { Entitlement } from "@/src/domain/entitlement";
import type { PlanPrices } from "@/src/domain/planPrices";

export type PurchaseFailure = "cancelled" | "pending" | "failed" | "unreachable";

export type PurchaseResult =
  { status: "purchased"; entitlement: Entitlement } | { status: PurchaseFailure };

/** The app store's billing. Unless noted, a method rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<PlanPrices>;
  /** Never rejects. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. Returns null if the user cancels that. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement>;
  /** Confirms delivery to the store. Call it once the entitlement is stored. Never rejects. */
  finishPurchases(): Promise<void>;
  /** Reports events such as a renewal or an approved payment. Returns the unsubscribe function. */
  subscribeToUpdates(listener: () => void): () => void;
  /** Opens the store's page for cancelling `plan`. */
  openSubscriptionSettings(plan: Plan): Promise<void>;
}
