import axios from "axios";
import { addMonths } from "date-fns/addMonths";
import { toast } from "sonner-native";

import { type Plan, purchaseProofSchema } from "@/contract/subscription";
import { createFreeEntitlement, type Entitlement } from "@/src/domain/entitlement";
import type { PlanPrices } from "@/src/domain/planPrices";
import type { Billing } from "@/src/services/interfaces/billing";

import { DEV_SERVER_URL } from "./addresses";
import { readDevOptions, updateDevOptions } from "./devOptions";

const PRICES: PlanPrices = {
  monthly: { displayPrice: "$4.99", price: 4.99 },
  yearly: { displayPrice: "$39.99", price: 39.99 },
};

async function connectToStore() {
  const options = await readDevOptions();
  if (options.storeOutcome === "unreachable") throw new Error('storeOutcome is "unreachable"');
  return options;
}

async function createProEntitlement(plan: Plan): Promise<Entitlement> {
  const { data } = await axios.post<unknown>(`${DEV_SERVER_URL}/sign-purchase`, { plan });
  const now = new Date();
  return {
    tier: "pro",
    plan,
    expiresAt: addMonths(now, plan === "yearly" ? 12 : 1).toISOString(),
    lastVerifiedAt: now.toISOString(),
    proof: purchaseProofSchema.parse(data),
  };
}

async function queryEntitlement(): Promise<Entitlement> {
  const { subscription } = await connectToStore();
  return subscription === "none"
    ? createFreeEntitlement(new Date())
    : createProEntitlement(subscription);
}

/** A store whose answers are fixed by the dev options. */
export const localBilling: Billing = {
  getPlans: () => connectToStore().then(() => PRICES),
  restore: queryEntitlement,
  currentEntitlement: queryEntitlement,
  finishPurchases: async () => undefined,
  subscribeToUpdates: () => () => undefined,
  openSubscriptionSettings: async () => void toast("Change the subscription in the dev panel."),

  async purchase(plan) {
    const { storeOutcome } = await readDevOptions();
    if (storeOutcome !== "purchased") return { status: storeOutcome };
    await updateDevOptions({ subscription: plan });
    return { status: "purchased", entitlement: await createProEntitlement(plan) };
  },
};
