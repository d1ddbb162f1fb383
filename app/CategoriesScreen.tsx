import { useState } from "react";

import { Button } from "@/components/base/Button";
import { Icon } from "@/components/base/Icon";
import { CategoryFormSheet } from "@/components/categories/CategoryFormSheet";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ListCard } from "@/components/list/ListCard";
import { ListRow } from "@/components/list/ListRow";
import {
  type Category,
  countByCategoryId,
  createCustomCategory,
  MAX_CATEGORY_COUNT,
} from "@/src/domain/category";
import { showToast } from "@/src/hooks/showToast";
import { useServices } from "@/src/hooks/useSession";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function CategoriesScreen() {
  const { t, getCategoryName } = useText();
  const { createId } = useServices();
  const categories = useStore((state) => state.categories);
  const expenses = useStore((state) => state.expenses);
  const expenseCounts = countByCategoryId([...expenses.values()]);
  const [editedCategory, setEditedCategory] = useState<Category | null>(null);

  function openNewCategory() {
    if (categories.length < MAX_CATEGORY_COUNT) {
      setEditedCategory(createCustomCategory(createId(), categories));
    } else {
      showToast("error", t("settings.categories.limit", { limit: MAX_CATEGORY_COUNT }));
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("settings.categories.title")} />}
      footer={<Button icon="add" label={t("settings.categories.add")} onPress={openNewCategory} />}
    >
      <ListCard hasTiles>
        {categories.map((category) => (
          <ListRow
            key={category.id}
            title={getCategoryName(category)}
            subtitle={t("common.expenseCount", { count: expenseCounts.get(category.id) ?? 0 })}
            leading={<CategoryTile category={category} />}
            trailing={<Icon name="chevron-forward" size="field" color="textMuted" />}
            onPress={() => setEditedCategory(category)}
          />
        ))}
      </ListCard>
      {editedCategory && (
        <CategoryFormSheet
          key={editedCategory.id}
          category={editedCategory}
          expenseCount={expenseCounts.get(editedCategory.id) ?? 0}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </ScrollScreen>
  );
}
