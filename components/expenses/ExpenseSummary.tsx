import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { HeroAmount } from "@/components/content/HeroAmount";
import { DetailRow } from "@/components/list/DetailRow";
import { ListCard } from "@/components/list/ListCard";
import type { Expense } from "@/src/domain/expenses/expense";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

const AMOUNT_FIELDS = ["subtotal", "tax", "tip", "total"] as const;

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

export function ExpenseFieldsCard({ expense }: { expense: Expense }) {
  const { t, formatMoney, getCategoryName } = useText();
  const category = useCategory(expense.categoryId);
  return (
    <ListCard>
      <DetailRow label={t("common.fields.category")} value={getCategoryName(category)} />
      <DetailRow label={t("common.fields.currency")} value={expense.currency} />
      {AMOUNT_FIELDS.map((field) => {
        const amount = expense[field];
        return (
          amount !== null && (
            <DetailRow
              key={field}
              label={t(`common.fields.${field}`)}
              value={formatMoney(amount, expense.currency)}
            />
          )
        );
      })}
      <DetailRow
        label={t("scan.detail.source")}
        value={t(`scan.detail.sources.${expense.sourceType}`)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center" },
  vendor: { alignSelf: "stretch", marginTop: spacing.sm },
});
