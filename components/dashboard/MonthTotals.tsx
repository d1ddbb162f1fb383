import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { HeroAmount } from "@/components/content/HeroAmount";
import { DetailRow } from "@/components/list/DetailRow";
import { ListCard } from "@/components/list/ListCard";
import type { MonthSpending } from "@/src/domain/spending/spending";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

import { MonthChange } from "./MonthChange";

const MAX_STACKED_CURRENCIES = 3;

interface MonthTotalsProps {
  month: MonthSpending;
  months: readonly MonthSpending[];
  isCurrentMonth: boolean;
}

/** One total per currency. With several, the change from the previous month is on the trend card. */
export function MonthTotals({ month, months, isCurrentMonth }: MonthTotalsProps) {
  const { t, formatMoney } = useText();
  const { monthKey, currencies } = month;
  const overline = t(isCurrentMonth ? "dashboard.spentSoFar" : "dashboard.spent");
  const onlyCurrency = currencies.length === 1 ? currencies[0]?.currency : undefined;

  if (currencies.length <= MAX_STACKED_CURRENCIES) {
    return (
      <HeroAmount
        overline={overline}
        amounts={currencies.map(({ total, currency }) => formatMoney(total, currency))}
        caption={t("common.expenseCount", { count: month.expenseCount })}
      >
        {onlyCurrency && (
          <MonthChange months={months} monthKey={monthKey} currency={onlyCurrency} />
        )}
      </HeroAmount>
    );
  }

  return (
    <View style={styles.table}>
      <Text variant="overline" color="textMuted" align="center">
        {overline}
      </Text>
      <ListCard>
        {currencies.map(({ currency, total, expenseCount }) => (
          <DetailRow
            key={currency}
            label={`${currency} · ${t("common.expenseCount", { count: expenseCount })}`}
            value={formatMoney(total, currency)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, paddingVertical: spacing.sm },
});
