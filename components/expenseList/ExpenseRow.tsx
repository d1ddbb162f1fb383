import { StyleSheet, View } from "react-native";

import { SelectionCheck } from "@/components/base/SelectionCheck";
import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { AmountRow } from "@/components/list/AmountRow";
import type { Expense } from "@/src/domain/expenses/expense";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { TILE_SIZE } from "@/src/theme/metrics";

import { DraftChip } from "./DraftChip";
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
  const isDraft = expense.status === "draft";
  return (
    <AmountRow
      title={title}
      amount={amount}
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
    >
      <Text
        variant="small"
        color="textMuted"
        numberOfLines={isDraft ? 2 : 1}
        style={styles.subtitle}
      >
        {subtitle}
      </Text>
      {isDraft && <DraftChip />}
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  check: { width: TILE_SIZE, alignItems: "center" },
  subtitle: { flex: 1 },
});
