import { StackActions, useNavigation } from "@react-navigation/native";

import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { EmptyState } from "@/components/content/EmptyState";
import { SectionHeader } from "@/components/content/SectionHeader";
import { ExpenseRow } from "@/components/expenseList/ExpenseRow";
import { ListCard } from "@/components/list/ListCard";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import { useExpenseSelection } from "@/src/hooks/expenses/useExpenseSelection";
import { useText } from "@/src/hooks/useText";

/** The preview lists every row, in a virtualised table. */
const MAX_ROW_COUNT = 20;

export function SelectedExpenses({ expenses }: { expenses: readonly SavedExpense[] }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { selectedIds, setSelectedIds } = useExpenseSelection();

  function openSelectMode() {
    setSelectedIds(selectedIds ?? new Set());
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Expenses" }));
  }

  if (expenses.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t("exporting.selection.emptyTitle")}
        message={t("exporting.selection.emptyMessage")}
      >
        <Button label={t("exporting.selection.choose")} onPress={openSelectMode} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeader
        title={t("common.expenseCount", { count: expenses.length })}
        action={{ label: t("exporting.selection.change"), onPress: openSelectMode }}
      />
      <ListCard hasTiles>
        {expenses.slice(0, MAX_ROW_COUNT).map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </ListCard>
      {expenses.length > MAX_ROW_COUNT && (
        <Text variant="small" color="textMuted" align="center">
          {t("exporting.selection.more", { count: expenses.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}
