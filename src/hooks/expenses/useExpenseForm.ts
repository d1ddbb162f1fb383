import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { UncertainField } from "@/contract/extraction";
import type { Expense } from "@/src/domain/expenses/expense";
import {
  createExpenseSchema,
  type DraftFields,
  type ExpenseValues,
  formatExpense,
  parseExpense,
} from "@/src/domain/expenses/expenseForm";
import { findDuplicate, findLastCategoryId } from "@/src/domain/expenses/history";
import { findReviewFlags } from "@/src/domain/expenses/reviewFlags";
import { useRestorableForm } from "@/src/hooks/forms/useRestorableForm";
import { useToday } from "@/src/hooks/useClock";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

/** The state of the Review form for `original`, and the warnings that follow from it. */
export function useExpenseForm(original: Expense) {
  const { decimalSeparator } = useText().regionalFormat;
  const today = useToday();
  const expenses = useStore((state) => state.expenses);
  const [checkedFields, setCheckedFields] = useState<ReadonlySet<UncertainField>>(new Set());

  const { form, hasUnsavedChanges } = useRestorableForm(createExpenseSchema(decimalSeparator), () =>
    formatExpense(original, decimalSeparator),
  );
  const { control, handleSubmit, setValue } = form;
  const [isCategorySelected, setIsCategorySelected] = useState(
    original.status === "saved" || hasUnsavedChanges,
  );
  const values = useWatch({ control, compute: (allValues: ExpenseValues) => allValues });
  const { fields, errors } = parseExpense(values, decimalSeparator);
  const duplicate = useDuplicate(original.id, fields);

  function markFieldChecked(field: UncertainField) {
    if (!checkedFields.has(field)) setCheckedFields(new Set([...checkedFields, field]));
  }

  function handleVendorChange(vendor: string) {
    markFieldChecked("vendor");
    if (!isCategorySelected) {
      setValue("categoryId", findLastCategoryId(expenses, vendor) ?? original.categoryId);
    }
  }

  function selectCategory(categoryId: string) {
    setIsCategorySelected(true);
    setValue("categoryId", categoryId, { shouldDirty: true });
  }

  return {
    control,
    handleSubmit,
    hasUnsavedChanges,
    fields,
    /** Follows each keystroke, whereas the fields show their errors only after Save. */
    liveErrors: errors,
    flags: findReviewFlags(original, { date: fields.date, checkedFields, today }),
    duplicate,
    markFieldChecked,
    handleVendorChange,
    selectCategory,
  };
}

// A hook of its own, so that the compiler repeats the search only when one of these fields changes.
function useDuplicate(id: string, { date, total, currency }: DraftFields) {
  const expenses = useStore((state) => state.expenses);
  return findDuplicate(expenses, { id, date, total, currency });
}
