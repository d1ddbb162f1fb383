import type { Plan } from "@/contract/subscription";

export interface PlanPrice {
  /** Formatted by the store. */
  displayPrice: string;
  /** In major units of the store's currency. Null when the store gives only `displayPrice`. */
  price: number | null;
}

export type PlanPrices = Record<Plan, PlanPrice>;

/** Compares the yearly price with twelve monthly ones. Returns 0 when there is no saving. */
export function calculateYearlySavingPercent({ monthly, yearly }: PlanPrices): number {
  if (!monthly.price || !yearly.price) return 0;
  const twelveMonthsPrice = 12 * monthly.price;
  return Math.max(0, Math.round((100 * (twelveMonthsPrice - yearly.price)) / twelveMonthsPrice));
}
