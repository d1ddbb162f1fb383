import { z } from "zod";

import { getCurrencyExponent } from "@/contract/currency";
import {
  createDecimal,
  type Decimal,
  multiplyDecimals,
  roundDecimal,
  trimDecimal,
} from "@/contract/decimal";

import {
  decimalTextSchema,
  descriptionSchema,
  idSchema,
  MAX_LINE_ITEMS,
  minorUnitsSchema,
} from "./fieldSchemas";
import { convertToMinorUnits } from "./money";

/** How many digits finer than the currency's minor unit a unit price may be. */
export const MAX_EXTRA_PRICE_DIGITS = 3;

const PRICE_BASES = [10, 100, 1000] as const;

const lineItemSchema = z.object({
  id: idSchema,
  parentId: idSchema,
  parentType: z.enum(["expense", "invoice"]),
  description: descriptionSchema,
  quantity: decimalTextSchema,
  /** Minor units per `priceBase` units: 0.085 EUR each is 85 per 10. */
  unitPrice: minorUnitsSchema,
  priceBase: z.literal(PRICE_BASES).optional(),
  amount: minorUnitsSchema,
  sort: z.int(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const lineItemsSchema = z.array(lineItemSchema).max(MAX_LINE_ITEMS);

export type StoredUnitPrice = Pick<LineItem, "unitPrice" | "priceBase">;

/** Converts a price in major units to its stored form, with the smallest base that holds it. */
export function encodeUnitPrice(price: Decimal, currency: string): StoredUnitPrice {
  const exponent = getCurrencyExponent(currency);
  const { coefficient, scale } = trimDecimal(
    roundDecimal(price, exponent + MAX_EXTRA_PRICE_DIGITS),
  );
  if (scale <= exponent) return { unitPrice: convertToMinorUnits(price, currency) };
  return { unitPrice: Number(coefficient), priceBase: PRICE_BASES[scale - exponent - 1] };
}

/** Returns the price of one unit in major units, with at least the currency's fraction digits. */
export function decodeUnitPrice(
  { unitPrice, priceBase }: StoredUnitPrice,
  currency: string,
): Decimal {
  const extraDigits = priceBase === undefined ? 0 : PRICE_BASES.indexOf(priceBase) + 1;
  return createDecimal(unitPrice, getCurrencyExponent(currency) + extraDigits);
}

/** Returns `quantity` × `price` in minor units. */
export function calculateLineAmount(quantity: Decimal, price: Decimal, currency: string): number {
  return convertToMinorUnits(multiplyDecimals(quantity, price), currency);
}
