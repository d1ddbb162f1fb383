import { UNCERTAIN_FIELDS, type UncertainField } from "@/contract/extraction";

import type { DraftExpense, Expense } from "./expense";
import type { DraftFields } from "./expenseForm";

type FlagReason = "uncertain" | "notFound" | "assumedCurrency" | "futureDate";
export type ReviewFlags = Partial<Record<UncertainField, FlagReason>>;

const SUM_TOLERANCE_MINOR_UNITS = 1;

function findExtractionFlag(draft: DraftExpense, field: UncertainField): FlagReason | undefined {
  if (draft.extractionModel === null) return undefined;
  if (field === "currency" && draft.isCurrencyAssumed) return "assumedCurrency";

  const isEmpty = draft[field] === null || draft[field] === "";
  if (draft.uncertainFields.includes(field)) return isEmpty ? "notFound" : "uncertain";
  return isEmpty && (field === "date" || field === "total") ? "notFound" : undefined;
}

interface ReviewProgress {
  /** The date now in the form. */
  date: string | null;
  /** Fields that the user has typed in or picked. */
  checkedFields: ReadonlySet<UncertainField>;
  today: string;
}

/** Returns the fields to check, each with its reason. A flag never blocks saving. */
export function findReviewFlags(
  expense: Expense,
  { date, checkedFields, today }: ReviewProgress,
): ReviewFlags {
  const flags: ReviewFlags = {};
  for (const field of UNCERTAIN_FIELDS) {
    const reason = expense.status === "draft" ? findExtractionFlag(expense, field) : undefined;
    if (reason && !checkedFields.has(field)) flags[field] = reason;
  }
  if (date !== null && date > today) flags.date = "futureDate";
  return flags;
}

/** Returns subtotal + tax + tip and its distance from the total, or null if they agree or one is missing. */
export function findSumMismatch({
  subtotal,
  tax,
  tip,
  total,
}: Pick<DraftFields, "subtotal" | "tax" | "tip" | "total">) {
  if (subtotal === null || tax === null || total === null) return null;
  const sum = subtotal + tax + (tip ?? 0);
  const difference = Math.abs(sum - total);
  return difference > SUM_TOLERANCE_MINOR_UNITS ? { sum, difference } : null;
}
