import { fetchProducts, type ProductOrSubscription } from "expo-iap";

import { type Plan, PRODUCT_ID_BY_PLAN } from "@/contract/subscription";
import type { PlanPrice } from "@/src/domain/planPrices";

export interface StoreOffer extends PlanPrice {
  sku: string;
  /** Google Play needs this to start a purchase. */
  offerToken?: string;
}

export async function fetchOffers(): Promise<Record<Plan, StoreOffer>> {
  const skus = Object.values(PRODUCT_ID_BY_PLAN);
  const products = (await fetchProducts({ skus, type: "subs" })) ?? [];
  return {
    monthly: getOffer(products, PRODUCT_ID_BY_PLAN.monthly),
    yearly: getOffer(products, PRODUCT_ID_BY_PLAN.yearly),
  };
}

function getOffer(products: readonly ProductOrSubscription[], sku: string): StoreOffer {
  const product = products.find(({ id }) => id === sku);
  if (product?.type !== "subs") {
    throw new Error(`the store returned no subscription for sku "${sku}"`);
  }
  if (product.platform === "ios") {
    return { sku, displayPrice: product.displayPrice, price: product.price ?? null };
  }

  // The base plan has one pricing phase. A trial or introductory offer has more.
  const basePlan = product.subscriptionOffers.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) {
    throw new Error(`the store returned no base plan for sku "${sku}"`);
  }
  const { displayPrice, price, offerTokenAndroid: offerToken } = basePlan;
  return { sku, displayPrice, price, offerToken };
}
