import { useState } from "react";

import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { CategoryField } from "@/components/categories/CategoryField";
import { Sheet } from "@/components/sheet/Sheet";
import type { Expense } from "@/src/domain/expenses/expense";
import { useExpenseActions } from "@/src/hooks/expenses/useExpenseActions";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useText } from "@/src/hooks/useText";

interface ChangeCategorySheetProps {
  /** Drafts among them are left out, as their scan result would overwrite the category. */
  expenses: readonly Expense[];
  onChanged: () => void;
  onClose: () => void;
}

export function ChangeCategorySheet({ expenses, onChanged, onClose }: ChangeCategorySheetProps) {
  const { t } = useText();
  const { changeCategory } = useExpenseActions();
  const [categoryId, setCategoryId] = useState("");
  const savedIds = expenses.filter(({ status }) => status === "saved").map(({ id }) => id);

  const changeTask = useAsyncTask(async () => {
    await changeCategory(savedIds, categoryId);
    showToast("success", t("expenses.changeCategory.done"));
    onChanged();
  });

  return (
    <Sheet
      title={t("expenses.changeCategory.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("expenses.changeCategory.confirm", { count: savedIds.length })}
          isDisabled={categoryId === "" || savedIds.length === 0}
          isBusy={changeTask.isRunning}
          onPress={changeTask.run}
        />
      }
    >
      <CategoryField value={categoryId} suggestedId={null} onChange={setCategoryId} />
      {savedIds.length < expenses.length && (
        <Text variant="small" color="textMuted">
          {t("expenses.changeCategory.draftsExcluded")}
        </Text>
      )}
    </Sheet>
  );
}
