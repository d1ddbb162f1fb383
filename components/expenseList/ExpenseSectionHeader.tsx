import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import type { ExpenseSection } from "@/src/domain/expenses/expenseSearch";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

export function ExpenseSectionHeader({ section }: { section: ExpenseSection }) {
  const { t, formatMonth } = useText();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {section.monthKey === null ? t("expenses.drafts.title") : formatMonth(section.monthKey)}
      </Text>
      <Text variant="small" color="textMuted">
        {t("common.expenseCount", { count: section.expenses.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
