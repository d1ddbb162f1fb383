import type { ActionContext } from "@/src/actions/actionContext";
import { getCategory } from "@/src/domain/category";
import { type DraftExpense, type Expense, expenseSchema } from "@/src/domain/expenses/expense";
import type { DraftFields, ExpenseFields } from "@/src/domain/expenses/expenseForm";
import { createLineItemRecords } from "@/src/domain/forms/lineItemForm";
import { putRecord } from "@/src/store/changes";
import type { StoreState } from "@/src/store/state";

/** `original` is the record that the form opened with. A new manual expense is not stored yet. */
export async function saveExpense(
  { store, services }: ActionContext,
  original: Expense,
  fields: ExpenseFields,
): Promise<void> {
  await store.commit((state) => {
    // Parsing drops the fields that only a draft has.
    const saved = expenseSchema.parse({
      ...mergeFields(state, original, fields, services.getNow()),
      status: "saved",
    });
    return [putRecord("expenses", saved)];
  });
}

/** Keeps what was typed into a draft's form, for the user to finish later. */
export async function saveDraft(
  { store, services }: ActionContext,
  original: DraftExpense,
  fields: DraftFields,
): Promise<void> {
  await store.commit((state) => {
    // The form stays mounted for a moment after its draft has been saved or deleted.
    if (state.expenses.get(original.id)?.status !== "draft") return [];
    return [
      putRecord("expenses", {
        ...mergeFields(state, original, fields, services.getNow()),
        status: "draft",
        scan: { state: "manual" },
        uncertainFields: original.uncertainFields.filter((name) => fields[name] === original[name]),
        isCurrencyAssumed: original.isCurrencyAssumed && fields.currency === original.currency,
      }),
    ];
  });
}

function mergeFields(state: StoreState, original: Expense, fields: DraftFields, now: Date) {
  return {
    // A PDF's thumbnail may have been attached since the form opened.
    ...(state.expenses.get(original.id) ?? original),
    ...fields,
    categoryId: getCategory(state.categories, fields.categoryId).id,
    lineItems: createLineItemRecords(fields.lineItems, "expense", original.id),
    updatedAt: now.toISOString(),
  };
}
