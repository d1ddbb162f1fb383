import { z } from "zod";

import { PLANS, purchaseProofSchema } from "@/contract/subscription";

import { timestampSchema } from "./fieldSchemas";

/** The last entitlement that `Billing` verified with the store. Nothing else may write it. */
export const entitlementSchema = z.object({
  tier: z.enum(["free", "pro"]),
  plan: z.enum(PLANS).nullable(),
  expiresAt: timestampSchema.nullable(),
  /** True when the store gave no expiry, so `expiresAt` only limits how long this is trusted. */
  isLease: z.boolean().optional(),
  lastVerifiedAt: timestampSchema,
  proof: purchaseProofSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function createFreeEntitlement(now: Date): Entitlement {
  return {
    tier: "free",
    plan: null,
    expiresAt: null,
    lastVerifiedAt: now.toISOString(),
    proof: null,
  };
}

export function isProActive({ tier, expiresAt }: Entitlement, now: Date): boolean {
  return tier === "pro" && expiresAt !== null && now < new Date(expiresAt);
}
