import { z } from "zod";

import { getLocalDay, getMonthKey, getMonthRange, shiftMonth } from "./dates";
import { type Entitlement, isProActive } from "./entitlement";

export const QUOTA_KINDS = ["scans", "exports", "invoices"] as const;
export type QuotaKind = (typeof QUOTA_KINDS)[number];

export const FREE_MONTHLY_LIMITS: Record<QuotaKind, number> = { scans: 5, exports: 3, invoices: 3 };

export const usageCounterSchema = z.object({
  monthKey: z.string(),
  scans: z.int(),
  exports: z.int(),
  invoices: z.int(),
});
export type UsageCounter = z.infer<typeof usageCounterSchema>;

interface QuotaState {
  usage: readonly UsageCounter[];
  entitlement: Entitlement;
}

export function getCurrentUsage(usage: readonly UsageCounter[], now: Date): UsageCounter {
  const monthKey = getMonthKey(getLocalDay(now));
  const counter = usage.find((candidate) => candidate.monthKey === monthKey);
  return counter ?? { monthKey, scans: 0, exports: 0, invoices: 0 };
}

/** Returns `Infinity` for Pro. */
export function getRemainingQuota(state: QuotaState, kind: QuotaKind, now: Date): number {
  if (isProActive(state.entitlement, now)) return Infinity;
  return Math.max(0, FREE_MONTHLY_LIMITS[kind] - getCurrentUsage(state.usage, now)[kind]);
}

export function getQuotaResetDay(today: string): string {
  return getMonthRange(shiftMonth(getMonthKey(today), 1)).from;
}

export function incrementUsage(
  usage: readonly UsageCounter[],
  kind: QuotaKind,
  now: Date,
): UsageCounter[] {
  const current = getCurrentUsage(usage, now);
  const otherMonths = usage.filter(({ monthKey }) => monthKey !== current.monthKey);
  return [...otherMonths, { ...current, [kind]: current[kind] + 1 }];
}
