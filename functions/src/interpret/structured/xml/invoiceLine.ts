import type { ExtractedLineItem } from "../../../../../contract/extraction";
import { parseName, parseNumber } from "../fieldValues";

const UNIT_PRICE_FRACTION_DIGITS = 6;

interface InvoiceLineText {
  name: string | undefined;
  quantity: string | undefined;
  /** The price of `priceQuantity` units. */
  price: string | undefined;
  priceQuantity: string | undefined;
  amount: string | undefined;
}

/** Returns null for a line without a name or an amount, such as a comment. */
export function parseInvoiceLine(line: InvoiceLineText): ExtractedLineItem | null {
  const description = parseName(line.name);
  const amount = parseNumber(line.amount);
  if (description === undefined || amount === undefined) return null;

  // E-invoices put a refund's sign on the quantity; a line item has it on the unit price.
  const quantity = Math.abs(parseNumber(line.quantity) || 1);
  const price = parseNumber(line.price);
  const priceMagnitude = Math.abs(
    price === undefined ? amount / quantity : price / (parseNumber(line.priceQuantity) || 1),
  );
  const signedPrice = amount < 0 ? -priceMagnitude : priceMagnitude;
  const unitPrice = parseNumber(signedPrice.toFixed(UNIT_PRICE_FRACTION_DIGITS));
  return unitPrice === undefined ? null : { description, quantity, unitPrice, amount };
}
