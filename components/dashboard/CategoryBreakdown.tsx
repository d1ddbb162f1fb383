import { StyleSheet, View } from "react-native";

import { MAX_CONSTRAINED_FONT_SCALE, Text } from "@/components/base/Text";
import { DetailRow } from "@/components/list/DetailRow";
import { ListCard } from "@/components/list/ListCard";
import { calculateShares } from "@/src/domain/spending/charts";
import type { CurrencySpending } from "@/src/domain/spending/spending";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

import { CategoryRow } from "./CategoryRow";
import { DonutChart } from "./DonutChart";

interface CategoryBreakdownProps {
  spending: CurrencySpending;
  onOpenCategory: (categoryId: string) => void;
}

export function CategoryBreakdown({ spending, onOpenCategory }: CategoryBreakdownProps) {
  const { t, formatMoney } = useText();
  const { currency, expenseCount, tax } = spending;
  const shares = calculateShares(spending.categories);

  return (
    <ListCard>
      <View style={styles.chart}>
        <DonutChart shares={shares}>
          <Text variant="title" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {currency}
          </Text>
          <Text
            variant="small"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {t("common.expenseCount", { count: expenseCount })}
          </Text>
        </DonutChart>
      </View>
      {shares.map((share) => (
        <CategoryRow
          key={share.categoryId}
          spending={share}
          currency={currency}
          onPress={() => onOpenCategory(share.categoryId)}
        />
      ))}
      {tax !== 0 && (
        <DetailRow
          label={t("dashboard.categories.taxIncluded")}
          value={formatMoney(tax, currency)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "center", paddingVertical: spacing.xl },
});
