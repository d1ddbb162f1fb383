import { useState } from "react";

import { Button } from "@/components/base/Button";
import { TextButton } from "@/components/base/TextButton";
import { CategoryField } from "@/components/categories/CategoryField";
import { DocumentPreview } from "@/components/documents/DocumentPreview";
import { TextField } from "@/components/form/TextField";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { BatchProgress } from "@/components/scan/BatchProgress";
import { DiscardChangesSheet } from "@/components/sheet/DiscardChangesSheet";
import type { DraftExpense, Expense } from "@/src/domain/expenses/expense";
import type { ExpenseFields } from "@/src/domain/expenses/expenseForm";
import { MAX_NOTES_LENGTH } from "@/src/domain/fieldSchemas";
import { useExpenseActions } from "@/src/hooks/expenses/useExpenseActions";
import { useExpenseForm } from "@/src/hooks/expenses/useExpenseForm";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useText } from "@/src/hooks/useText";
import type { MessageKey } from "@/src/i18n/messageKey";

import { AmountFields } from "./AmountFields";
import { ExpenseItemsField } from "./ExpenseItemsField";
import { HeaderFields } from "./HeaderFields";
import { LeaveDraftSheet } from "./LeaveDraftSheet";
import { ReviewNotices } from "./ReviewNotices";

const PREVIEW_HEIGHT = 180;

interface ReviewFormProps {
  initialExpense: Expense;
  /** True for a manual entry, which is not stored until it is saved. */
  isNew: boolean;
  batch: DraftExpense[];
  onSaved: () => void;
  /** Opens the next draft, if there is one. */
  onNext?: () => void;
}

/** The one form for reviewing a scan, entering an expense by hand and editing a saved one. */
export function ReviewForm({ initialExpense, isNew, batch, onSaved, onNext }: ReviewFormProps) {
  const { t } = useText();
  const { saveExpense } = useExpenseActions();
  const [original] = useState(initialExpense);
  const form = useExpenseForm(original);
  const isStoredDraft = original.status === "draft" && !isNew;
  const guard = useLeaveGuard(isStoredDraft || form.hasUnsavedChanges);

  const saveTask = useAsyncTask((onSuccess: () => void) => {
    async function saveFields(fields: ExpenseFields) {
      await saveExpense(original, fields);
      guard.allowLeave();
      onSuccess();
    }
    return form.handleSubmit(saveFields, () => showToast("error", t("common.fixErrors")))();
  });

  function continueToNextDraft() {
    showToast("success", t("scan.review.saved"));
    onNext?.();
  }

  const header = (
    <>
      <ScreenHeader leading="close" title={t(getTitleKey(original, isNew))} />
      <BatchProgress drafts={batch} />
    </>
  );
  const footer = (
    <>
      <Button
        label={t(onNext ? "scan.review.saveAndNext" : "common.save")}
        isBusy={saveTask.isRunning}
        onPress={() => saveTask.run(onNext ? continueToNextDraft : onSaved)}
      />
      {onNext && <TextButton label={t("common.save")} onPress={() => saveTask.run(onSaved)} />}
    </>
  );

  return (
    <ScrollScreen isForm header={header} footer={footer}>
      {original.fileUri && <DocumentPreview fileUri={original.fileUri} height={PREVIEW_HEIGHT} />}
      <ReviewNotices flags={form.flags} duplicate={form.duplicate} />
      <HeaderFields form={form} />
      <AmountFields form={form} />
      <CategoryField
        value={form.fields.categoryId}
        suggestedId={
          isStoredDraft && original.scan.state === "extracted" ? original.categoryId : null
        }
        onChange={form.selectCategory}
      />
      <ExpenseItemsField form={form} />
      <TextField
        control={form.control}
        name="notes"
        label={t("common.fields.notes")}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
      {isStoredDraft ? (
        <LeaveDraftSheet guard={guard} draft={original} form={form} />
      ) : (
        <DiscardChangesSheet guard={guard} />
      )}
    </ScrollScreen>
  );
}

function getTitleKey({ status }: Expense, isNew: boolean): MessageKey {
  if (status === "saved") return "scan.review.editTitle";
  return isNew ? "scan.review.newTitle" : "scan.review.title";
}
