import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { HeroAmount } from "@/components/content/HeroAmount";
import type { Expense } from "@/src/domain/expenses/expense";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

export function ExpenseHero({ expense }: { expense: Expense }) {
  const { t, formatDay, formatMoney } = useText();
  const category = useCategory(expense.categoryId);
  if (expense.total === null) return null;
  return (
    <View style={styles.hero}>
      <CategoryTile category={category} />
      <Text role="heading" variant="heading" align="center" style={styles.vendor}>
        {expense.vendor || t("common.noVendor")}
      </Text>
      <HeroAmount
        amounts={[formatMoney(expense.total, expense.currency)]}
        caption={expense.date === null ? undefined : formatDay(expense.date, "longDay")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center" },
  vendor: { alignSelf: "stretch", marginTop: spacing.sm },
});
