import { createDateFormats } from "@/src/i18n/dateFormats";
import { createNumberFormats } from "@/src/i18n/numberFormats";

import { COUNTRIES } from "./countries";
import type { Merchant } from "./merchants";
import type { PrintedReceipt, ReceiptRow } from "./receiptSvg";

export interface PurchaseLine {
  description: string;
  quantity: number;
  /** In minor units. Negative for a refund. */
  unitPrice: number;
}

/** The common source of a sample expense and its receipt, so that the two always agree. */
export interface Purchase {
  merchant: Merchant;
  date: string;
  lines: PurchaseLine[];
}

export function listProductLines({ priceByProduct }: Merchant): PurchaseLine[] {
  return Object.entries(priceByProduct).map(([description, unitPrice]) => ({
    description,
    quantity: 1,
    unitPrice,
  }));
}

export function calculatePurchaseTotals({ merchant, lines }: Purchase) {
  const { isTaxIncluded } = COUNTRIES[merchant.country];
  const rate = merchant.taxRatePct / 100;
  const sum = lines.reduce((total, { quantity, unitPrice }) => total + quantity * unitPrice, 0);
  const subtotal = isTaxIncluded ? Math.round(sum / (1 + rate)) : sum;
  const total = isTaxIncluded ? sum : Math.round(sum * (1 + rate));
  return { subtotal, tax: total - subtotal, total };
}

/** Lays `purchase` out in the language and formats of its merchant's country. */
export function layOutReceipt(purchase: Purchase): PrintedReceipt {
  const { merchant, date, lines } = purchase;
  const { localeTag, currency, labels } = COUNTRIES[merchant.country];
  const regionalFormat = { localeTag, region: merchant.country, decimalSeparator: "." } as const;
  const { formatMoney, formatNumber } = createNumberFormats(regionalFormat);
  const { formatDay } = createDateFormats("en", regionalFormat);
  const { subtotal, tax, total } = calculatePurchaseTotals(purchase);
  const createAmountRow = (label: string, amount: number): ReceiptRow => [
    label,
    formatMoney(amount, currency),
  ];

  return {
    vendor: merchant.name,
    rows: [
      merchant.address,
      null,
      [labels.date, formatDay(date, "numericDay")],
      null,
      ...lines.map(({ description, quantity, unitPrice }) =>
        createAmountRow(`${quantity} ${description}`, quantity * unitPrice),
      ),
      null,
      createAmountRow(labels.subtotal, subtotal),
      createAmountRow(`${labels.tax} ${formatNumber(merchant.taxRatePct)}%`, tax),
      createAmountRow(labels.total, total),
      null,
      labels.footer,
    ],
  };
}
