import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { ListRow } from "@/components/list/ListRow";
import type { Expense } from "@/src/domain/expenses/expense";
import { useCategory } from "@/src/hooks/useCategory";
import { TILE_SIZE } from "@/src/theme/metrics";

import { DraftChip } from "./DraftChip";
import { SelectionCheck } from "./SelectionCheck";
import { useExpenseLabels } from "./useExpenseLabels";

interface ExpenseRowProps {
  expense: Expense;
  onPress?: () => void;
  /** When defined, a check replaces the category tile. */
  isChecked?: boolean;
  /** For rows under a month's heading. */
  isYearHidden?: boolean;
}

export function ExpenseRow({ expense, onPress, isChecked, isYearHidden }: ExpenseRowProps) {
  const category = useCategory(expense.categoryId);
  const { title, subtitle, amount } = useExpenseLabels(expense, isYearHidden);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      leading={
        isChecked === undefined ? (
          <CategoryTile category={category} />
        ) : (
          <View style={styles.check}>
            <SelectionCheck isChecked={isChecked} />
          </View>
        )
      }
      trailing={
        <>
          {amount !== null && (
            <Text variant="bodyStrong" isTabular>
              {amount}
            </Text>
          )}
          {expense.status === "draft" && <DraftChip />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  check: { width: TILE_SIZE, alignItems: "center" },
});
