import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { NotFound } from "@/components/content/NotFound";
import { PendingScan } from "@/components/review/PendingScan";
import { ReviewForm } from "@/components/review/ReviewForm";
import {
  createEmptyDraft,
  findDraftToOpen,
  findNextDraftToReview,
  isReadyForReview,
  listDrafts,
} from "@/src/domain/expenses/drafts";
import type { Expense } from "@/src/domain/expenses/expense";
import { applyVendorHistory } from "@/src/domain/expenses/history";
import { useToday } from "@/src/hooks/useClock";
import { useLastDefined } from "@/src/hooks/useLastDefined";
import { useServices } from "@/src/hooks/useSession";
import { useStore } from "@/src/hooks/useStore";

/** Without `expenseId`, it enters a new expense by hand. */
export function ReviewScreen({ route }: StaticScreenProps<{ expenseId: string } | undefined>) {
  const navigation = useNavigation();
  const expenses = useStore((state) => state.expenses);
  const newExpense = useNewExpense();
  const openDraft = ({ id }: Expense) => navigation.navigate("Review", { expenseId: id });

  const expenseId = route.params?.expenseId;
  const isNew = expenseId === undefined;
  const expense = useLastDefined(isNew ? newExpense : expenses.get(expenseId));
  if (!expense) return <NotFound />;

  const batch = isNew || expense.status === "saved" ? [] : listDrafts(expenses);
  const otherDrafts = batch.filter(({ id }) => id !== expense.id);

  if (expense.status === "draft" && !isReadyForReview(expense)) {
    const nextDraft = findNextDraftToReview(otherDrafts);
    const onNext = nextDraft && (() => openDraft(nextDraft));
    return <PendingScan key={expense.id} draft={expense} batch={batch} onNext={onNext} />;
  }

  // A batch ends on a draft that was not read, which says why and offers Retry.
  const draftAfterSave = findDraftToOpen(otherDrafts);
  return (
    <ReviewForm
      key={expense.id}
      initialExpense={expense.status === "draft" ? applyVendorHistory(expense, expenses) : expense}
      isNew={isNew}
      batch={batch}
      onNext={draftAfterSave && (() => openDraft(draftAfterSave))}
      onSaved={() =>
        navigation.dispatch(StackActions.popTo("ExpenseDetail", { expenseId: expense.id }))
      }
    />
  );
}

/** The id is generated once, so a second tap on Save writes the same record. */
function useNewExpense(): Expense {
  const { createId, getNow } = useServices();
  const today = useToday();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  const [expense] = useState(() => ({
    ...createEmptyDraft(createId(), defaultCurrency, getNow()),
    date: today,
  }));
  return expense;
}
