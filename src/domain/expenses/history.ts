import type { ExpensesById } from "./drafts";
import type { DraftExpense, Expense, SavedExpense } from "./expense";
import { getVendorKey } from "./vendorKey";

function findLastSaved(expenses: ExpensesById, isMatch: (expense: SavedExpense) => boolean) {
  let lastSaved: SavedExpense | undefined;
  for (const expense of expenses.values()) {
    if (expense.status !== "saved" || !isMatch(expense)) continue;
    if (!lastSaved || expense.updatedAt >= lastSaved.updatedAt) lastSaved = expense;
  }
  return lastSaved;
}

/** Returns the category that the user last saved for `vendor`. */
export function findLastCategoryId(expenses: ExpensesById, vendor: string): string | undefined {
  const vendorKey = getVendorKey(vendor);
  if (vendorKey === "") return undefined;
  return findLastSaved(expenses, (expense) => getVendorKey(expense.vendor) === vendorKey)
    ?.categoryId;
}

/** Replaces the extracted vendor and category with those last saved for the same `extractedVendor`. */
export function applyVendorHistory(draft: DraftExpense, expenses: ExpensesById): DraftExpense {
  if (draft.scan.state !== "extracted" || !draft.extractedVendor) return draft;

  const extractedKey = getVendorKey(draft.extractedVendor);
  const previousMatch = findLastSaved(
    expenses,
    (expense) =>
      expense.vendor !== "" && getVendorKey(expense.extractedVendor ?? "") === extractedKey,
  );
  const vendor = previousMatch?.vendor ?? draft.vendor;
  return { ...draft, vendor, categoryId: findLastCategoryId(expenses, vendor) ?? draft.categoryId };
}

/** Returns another saved expense with the same date, total and currency. */
export function findDuplicate(
  expenses: ExpensesById,
  { id, date, total, currency }: Pick<Expense, "id" | "date" | "total" | "currency">,
): SavedExpense | undefined {
  return findLastSaved(
    expenses,
    (other) =>
      other.total === total &&
      other.date === date &&
      other.currency === currency &&
      other.id !== id,
  );
}
