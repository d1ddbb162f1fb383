import type { Plan } from "@/contract/subscription";
import type { Entitlement } from "@/src/domain/entitlement";

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store. */
  displayPrice: string;
  /** In major units of the store's currency. */
  price: number;
}

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "cancelled" | "pending" | "failed" | "unreachable" };

/** The app store's billing. All methods but `purchase` reject when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
