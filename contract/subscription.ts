import { z } from "zod";

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = "app.plumslip";

export const PLANS = ["monthly", "yearly"] as const;
export type Plan = (typeof PLANS)[number];

/** The same product ids are registered in both stores. */
export const PRODUCT_ID_BY_PLAN: Record<Plan, string> = {
  monthly: "app.plumslip.pro.monthly",
  yearly: "app.plumslip.pro.yearly",
};

/** A purchase as the store signed it. The function verifies it before granting priority. */
export const purchaseProofSchema = z.discriminatedUnion("store", [
  z.object({ store: z.literal("appStore"), jws: z.string() }),
  z.object({ store: z.literal("play"), data: z.string(), signature: z.string() }),
]);
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
