// Launch reads every expense, and as an object more than half of one's JSON is field names and
// parent ids. A saved expense is therefore stored as a row of its values. The column order is part
// of the storage format.
import type { Expense, SourceType } from "@/src/domain/expenses/expense";
import type { LineItem } from "@/src/domain/lineItem";

type LineItemRow = [
  id: string,
  description: string,
  quantity: string,
  unitPrice: number,
  amount: number,
  sort: number,
  priceBase?: LineItem["priceBase"],
];

type ExpenseRow = [
  id: string,
  vendor: string,
  date: string,
  currency: string,
  subtotal: number | null,
  tax: number | null,
  tip: number | null,
  total: number,
  categoryId: string,
  notes: string,
  sourceType: SourceType,
  fileUri: string | null,
  thumbUri: string | null,
  extractionModel: string | null,
  extractedVendor: string | null,
  createdAt: string,
  updatedAt: string,
  lineItems: LineItemRow[],
];

/** A draft is stored as an object, and so is every expense in store version 1. */
export type StoredExpense = ExpenseRow | Expense;

export function encodeExpense(expense: Expense): StoredExpense {
  if (expense.status === "draft") return expense;
  return [
    expense.id,
    expense.vendor,
    expense.date,
    expense.currency,
    expense.subtotal,
    expense.tax,
    expense.tip,
    expense.total,
    expense.categoryId,
    expense.notes,
    expense.sourceType,
    expense.fileUri,
    expense.thumbUri,
    expense.extractionModel,
    expense.extractedVendor,
    expense.createdAt,
    expense.updatedAt,
    expense.lineItems.map(encodeLineItem),
  ];
}

export function decodeExpense(stored: StoredExpense): Expense {
  if (!Array.isArray(stored)) return stored;
  return {
    id: stored[0],
    status: "saved",
    vendor: stored[1],
    date: stored[2],
    currency: stored[3],
    subtotal: stored[4],
    tax: stored[5],
    tip: stored[6],
    total: stored[7],
    categoryId: stored[8],
    notes: stored[9],
    sourceType: stored[10],
    fileUri: stored[11],
    thumbUri: stored[12],
    extractionModel: stored[13],
    extractedVendor: stored[14],
    createdAt: stored[15],
    updatedAt: stored[16],
    lineItems: stored[17].map((row) => decodeLineItem(row, stored[0])),
  };
}

function encodeLineItem(item: LineItem): LineItemRow {
  const { id, description, quantity, unitPrice, amount, sort, priceBase } = item;
  const row: LineItemRow = [id, description, quantity, unitPrice, amount, sort];
  if (priceBase !== undefined) row[6] = priceBase;
  return row;
}

function decodeLineItem(row: LineItemRow, parentId: string): LineItem {
  const item: LineItem = {
    id: row[0],
    parentId,
    parentType: "expense",
    description: row[1],
    quantity: row[2],
    unitPrice: row[3],
    amount: row[4],
    sort: row[5],
  };
  if (row[6] !== undefined) item.priceBase = row[6];
  return item;
}
