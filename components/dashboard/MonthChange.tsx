import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { shiftMonth } from "@/src/domain/dates";
import { calculatePercentChange } from "@/src/domain/spending/charts";
import type { MonthSpending } from "@/src/domain/spending/spending";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

const ICON_BY_DIRECTION = { more: "arrow-up", less: "arrow-down", same: "remove" } as const;

export interface MonthChangeProps {
  months: readonly MonthSpending[];
  monthKey: string;
  currency: string;
}

/** The change from the previous month. Shows nothing when the two cannot be compared. */
export function MonthChange({ months, monthKey, currency }: MonthChangeProps) {
  const { t, formatMonth, formatNumber } = useText();
  const percentChange = calculatePercentChange(months, monthKey, currency);
  if (percentChange === null) return null;

  const direction = getDirection(percentChange);
  return (
    <View style={styles.change}>
      <Icon name={ICON_BY_DIRECTION[direction]} size="status" color="link" />
      <Text variant="smallStrong" color="link" style={styles.text}>
        {t(`dashboard.change.${direction}`, {
          percentage: formatNumber(Math.abs(percentChange) / 100, { style: "percent" }),
          month: formatMonth(shiftMonth(monthKey, -1), "monthWithoutYear"),
        })}
      </Text>
    </View>
  );
}

function getDirection(percentChange: number): keyof typeof ICON_BY_DIRECTION {
  if (percentChange === 0) return "same";
  return percentChange > 0 ? "more" : "less";
}

const styles = StyleSheet.create({
  change: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  text: { flexShrink: 1 },
});
