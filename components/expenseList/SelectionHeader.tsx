import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { TextButton } from "@/components/base/TextButton";
import type { Expense } from "@/src/domain/expenses/expense";
import { useExpenseSelection, useSelectedExpenses } from "@/src/hooks/expenses/useExpenseSelection";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, spacing, TAB_HEADER_HEIGHT } from "@/src/theme/metrics";

/** "Select all" applies to `matches`, and keeps what was selected under another filter. */
export function SelectionHeader({ matches }: { matches: readonly Expense[] }) {
  const { t } = useText();
  const { selectedIds, setSelectedIds, selectIds, deselectIds } = useExpenseSelection();
  const selectedExpenses = useSelectedExpenses();
  const areAllSelected = matches.every(({ id }) => selectedIds?.has(id));

  const endSelection = () => setSelectedIds(null);
  useHardwareBack(endSelection);

  function toggleMatches() {
    const matchIds = matches.map(({ id }) => id);
    if (areAllSelected) deselectIds(matchIds);
    else selectIds(matchIds);
  }

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t("expenses.selection.end")} onPress={endSelection} />
      <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
        {t("expenses.selection.count", { count: selectedExpenses.length })}
      </Text>
      {matches.length > 0 && (
        <TextButton
          label={t(`expenses.selection.${areAllSelected ? "deselectAll" : "selectAll"}`)}
          onPress={toggleMatches}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // The height of `TabHeader`, so the rows do not move under the finger.
    minHeight: TAB_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: PAGE_GUTTER,
  },
  title: { flex: 1 },
});
