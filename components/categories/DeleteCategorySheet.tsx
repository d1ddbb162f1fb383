import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { type Category, OTHER_CATEGORY_ID } from "@/src/domain/category";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { useCategoryActions } from "@/src/hooks/categories/useCategoryActions";
import { showToast } from "@/src/hooks/showToast";
import { useText } from "@/src/hooks/useText";

interface DeleteCategorySheetProps {
  category: Category;
  expenseCount: number;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCategorySheet({
  category,
  expenseCount,
  onDeleted,
  onClose,
}: DeleteCategorySheetProps) {
  const { t, getCategoryName } = useText();
  const { deleteCategory } = useCategoryActions();
  const fallback = getCategoryName(useCategory(OTHER_CATEGORY_ID));

  async function confirmDelete() {
    await deleteCategory(category.id);
    showToast("success", t("settings.categories.deleted"));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t("settings.categories.deleteTitle", { name: getCategoryName(category) })}
      message={
        expenseCount > 0
          ? t("settings.categories.deleteMessage", { count: expenseCount, fallback })
          : t("settings.categories.deleteEmpty")
      }
      confirmLabel={t("common.delete")}
      onConfirm={confirmDelete}
      onClose={onClose}
    />
  );
}
