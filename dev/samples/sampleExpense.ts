import { parseISO } from "date-fns/parseISO";

import type { SavedExpense } from "@/src/domain/expenses/expense";

import { COUNTRIES } from "./countries";
import { calculatePurchaseTotals, type Purchase } from "./purchase";

/** Returns the record of `purchase`, without a receipt file. */
export function createSampleExpense(purchase: Purchase, createId: () => string): SavedExpense {
  const { merchant, date, lines } = purchase;
  const id = createId();
  const timestamp = parseISO(date).toISOString();
  return {
    id,
    status: "saved",
    vendor: merchant.name,
    date,
    currency: COUNTRIES[merchant.country].currency,
    ...calculatePurchaseTotals(purchase),
    tip: null,
    categoryId: merchant.categoryId,
    notes: "",
    lineItems: lines.map(({ description, quantity, unitPrice }, index) => ({
      id: createId(),
      parentId: id,
      parentType: "expense",
      description,
      quantity: String(quantity),
      unitPrice,
      amount: quantity * unitPrice,
      sort: index,
    })),
    sourceType: "manual",
    fileUri: null,
    thumbUri: null,
    extractionModel: null,
    extractedVendor: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
