import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";

import type { UncertainField } from "@/contract/extraction";
import type { Expense } from "@/src/domain/expenses/expense";
import {
  createExpenseSchema,
  type ExpenseFields,
  type ExpenseValues,
  formatExpense,
  parseExpense,
} from "@/src/domain/expenses/expenseForm";
import { findDuplicate, findLastCategoryId } from "@/src/domain/expenses/history";
import { findReviewFlags } from "@/src/domain/expenses/reviewFlags";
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
  const [isCategorySelected, setIsCategorySelected] = useState(original.status === "saved");

  const { control, handleSubmit, setValue } = useForm<ExpenseValues, unknown, ExpenseFields>({
    defaultValues: formatExpense(original, decimalSeparator),
    resolver: zodResolver(createExpenseSchema(decimalSeparator)),
  });
  const { isDirty } = useFormState({ control });
  const [wasEdited, setWasEdited] = useState(false);
  if (isDirty && !wasEdited) setWasEdited(true);
  const values = useWatch({ control, compute: (allValues: ExpenseValues) => allValues });
  const { fields, errors } = parseExpense(values, decimalSeparator);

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
    isDirty,
    /** Stays true after an edit is undone, as the stored draft may already hold that edit. */
    wasEdited,
    fields,
    /** Follows each keystroke, whereas the fields show their errors only after Save. */
    liveErrors: errors,
    flags: findReviewFlags(original, { date: fields.date, checkedFields, today }),
    duplicate: findDuplicate(expenses, { ...fields, id: original.id }),
    markFieldChecked,
    handleVendorChange,
    selectCategory,
  };
}
