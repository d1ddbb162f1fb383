import { getMonthKey, shiftDay, shiftMonth } from "@/src/domain/dates";

import { type Merchant, MERCHANTS } from "./merchants";
import { listProductLines, type Purchase } from "./purchase";
import type { Random } from "./random";

const DAYS_PER_YEAR = 365;
/** One in this many equipment purchases is a refund. */
const REFUND_INTERVAL = 5;

const { coffeeShop, bistro, taxi, stationer, electronics, airline } = MERCHANTS;

/** A merchant that is listed more than once is picked more often. */
const HOME_MERCHANTS = [coffeeShop, coffeeShop, bistro, taxi, taxi, stationer, electronics];

/** Billed on the first, second and third day of every month. */
const SUBSCRIPTIONS = [MERCHANTS.designSoftware, MERCHANTS.internet, MERCHANTS.hosting];

const TRIP_MERCHANTS_BY_MONTH: Record<string, Merchant[]> = {
  "02": [airline, MERCHANTS.portugueseCafe, MERCHANTS.spanishTaxi],
  "05": [airline, MERCHANTS.ramenShop, MERCHANTS.ramenShop],
  "08": [airline, MERCHANTS.britishRail, MERCHANTS.germanStationer],
  "11": [airline, MERCHANTS.frenchHotel, MERCHANTS.frenchCafe, MERCHANTS.frenchCafe],
};

function listSubscriptionBills(today: string): Purchase[] {
  const monthKeys = Array.from({ length: 12 }, (_, index) =>
    shiftMonth(getMonthKey(today), -index),
  );
  return monthKeys
    .flatMap((monthKey) =>
      SUBSCRIPTIONS.map((merchant, index) => ({
        merchant,
        date: shiftDay(`${monthKey}-01`, index),
        lines: listProductLines(merchant),
      })),
    )
    .filter(({ date }) => date <= today);
}

function createPurchase(date: string, { pickInteger, pickItem }: Random): Purchase {
  const tripMerchants = TRIP_MERCHANTS_BY_MONTH[date.slice(5, 7)] ?? [];
  const merchant = pickItem([...HOME_MERCHANTS, ...tripMerchants]);
  const isRefund = merchant === electronics && pickInteger(REFUND_INTERVAL) === 0;
  const maxQuantity = merchant.categoryId === "Meals" ? 2 : 1;
  const lines = listProductLines(merchant)
    .filter((_, index) => index === 0 || pickInteger(3) === 0)
    .map(({ description, unitPrice }, index) => ({
      description,
      quantity: index === 0 ? 1 + pickInteger(maxQuantity) : 1,
      unitPrice: isRefund ? -unitPrice : unitPrice,
    }));
  return { merchant, date, lines };
}

/** Returns `count` purchases of a freelancer in Denver, over the year that ends `today`. */
export function createSamplePurchases(count: number, today: string, random: Random): Purchase[] {
  const bills = listSubscriptionBills(today).slice(0, count);
  const otherCount = count - bills.length;
  const others = Array.from({ length: otherCount }, (_, index) =>
    createPurchase(shiftDay(today, -Math.floor((index * DAYS_PER_YEAR) / otherCount)), random),
  );
  return [...bills, ...others];
}
