import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/base/Button";
import { TextButton } from "@/components/base/TextButton";
import { TextField } from "@/components/form/TextField";
import { DiscardChangesSheet } from "@/components/sheet/DiscardChangesSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { type Category, MAX_CATEGORY_COUNT, OTHER_CATEGORY_ID } from "@/src/domain/category";
import {
  type CategoryValues,
  createCategoryFormSchema,
  MAX_CATEGORY_NAME_LENGTH,
} from "@/src/domain/categoryForm";
import { useCategoryActions } from "@/src/hooks/categories/useCategoryActions";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { renameCategory } from "@/src/i18n/renameCategory";

import { DeleteCategorySheet } from "./DeleteCategorySheet";

interface CategoryFormSheetProps {
  /** A stored category, or a new one from `createCustomCategory`. */
  category: Category;
  expenseCount: number;
  onClose: () => void;
}

export function CategoryFormSheet({ category, expenseCount, onClose }: CategoryFormSheetProps) {
  const localizer = useText();
  const { t, getCategoryName } = localizer;
  const { saveCategory } = useCategoryActions();
  const categories = useStore((state) => state.categories);
  const [step, setStep] = useState<"edit" | "confirmDiscard" | "confirmDelete">("edit");
  const resumeEditing = () => setStep("edit");
  const isNew = category.name === "";
  const isOther = category.id === OTHER_CATEGORY_ID;

  const usedNames = categories.filter(({ id }) => id !== category.id).map(getCategoryName);
  const { control, handleSubmit } = useForm<CategoryValues>({
    defaultValues: { name: getCategoryName(category) },
    resolver: zodResolver(createCategoryFormSchema(usedNames)),
  });
  const { isDirty } = useFormState({ control });

  async function saveName({ name }: CategoryValues) {
    const outcome = await saveCategory(renameCategory(category, name, localizer));
    if (!outcome.ok) {
      showToast("error", t("settings.categories.limit", { limit: MAX_CATEGORY_COUNT }));
      return;
    }
    showToast("success", t("settings.categories.saved"));
    onClose();
  }
  const saveTask = useAsyncTask(() => handleSubmit(saveName)());

  if (step === "confirmDiscard") {
    return (
      <DiscardChangesSheet
        guard={{ isConfirming: true, confirmLeave: onClose, cancelLeave: resumeEditing }}
      />
    );
  }
  if (step === "confirmDelete") {
    return (
      <DeleteCategorySheet
        category={category}
        expenseCount={expenseCount}
        onDeleted={onClose}
        onClose={resumeEditing}
      />
    );
  }

  const footer = (
    <>
      <Button label={t("common.save")} isBusy={saveTask.isRunning} onPress={saveTask.run} />
      {!isNew && !isOther && (
        <TextButton
          color="danger"
          label={t("settings.categories.delete")}
          onPress={() => setStep("confirmDelete")}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t(isNew ? "settings.categories.add" : "settings.categories.edit")}
      footer={footer}
      onClose={isDirty ? () => setStep("confirmDiscard") : onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t("settings.categories.name")}
        hint={isOther ? t("settings.categories.fallbackHelp") : undefined}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
        autoFocus={isNew}
        onSubmitEditing={saveTask.run}
      />
    </Sheet>
  );
}
