import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { IconButton } from "@/components/base/IconButton";
import { Footer } from "@/components/layout/Footer";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { useExpenseActions } from "@/src/hooks/expenses/useExpenseActions";
import { useExpenseSelection, useSelectedExpenses } from "@/src/hooks/expenses/useExpenseSelection";
import { showToast } from "@/src/hooks/showToast";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

import { ChangeCategorySheet } from "./ChangeCategorySheet";

/** Replaces the tab bar in select mode. */
export function SelectionFooter() {
  const { t } = useText();
  const navigation = useNavigation();
  const { deleteExpenses } = useExpenseActions();
  const setSelectedIds = useExpenseSelection((selection) => selection.setSelectedIds);
  const expenses = useSelectedExpenses();
  const [isChangingCategory, setIsChangingCategory] = useState(false);
  // A snapshot, so the sheet keeps its count while the records disappear.
  const [idsToDelete, setIdsToDelete] = useState<string[] | null>(null);
  const isEmpty = expenses.length === 0;

  async function deleteSelection(expenseIds: string[]) {
    await deleteExpenses(expenseIds);
    showToast("success", t("scan.detail.deleted"));
    setSelectedIds(null);
  }

  return (
    <Footer>
      <View style={styles.actions}>
        <IconButton
          icon="trash-outline"
          label={t("common.delete")}
          isDisabled={isEmpty}
          onPress={() => setIdsToDelete(expenses.map(({ id }) => id))}
        />
        <IconButton
          icon="pricetag-outline"
          label={t("expenses.changeCategory.title")}
          isDisabled={isEmpty}
          onPress={() => setIsChangingCategory(true)}
        />
        <View style={styles.mainAction}>
          <Button
            icon="share-outline"
            label={t("expenses.export")}
            isDisabled={isEmpty}
            onPress={() => navigation.navigate("Export", { mode: "selection" })}
          />
        </View>
      </View>
      {isChangingCategory && (
        <ChangeCategorySheet
          expenses={expenses}
          onChanged={() => setSelectedIds(null)}
          onClose={() => setIsChangingCategory(false)}
        />
      )}
      {idsToDelete && (
        <ConfirmSheet
          title={t("expenses.delete.title", { count: idsToDelete.length })}
          message={t("expenses.delete.message", { count: idsToDelete.length })}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteSelection(idsToDelete)}
          onClose={() => setIdsToDelete(null)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  mainAction: { flex: 1, marginLeft: spacing.xxs },
});
