import { useState } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/base/Text";
import { FittedAmounts } from "@/components/content/FittedAmounts";
import { Card } from "@/components/list/Card";
import { calculateTrend, type TrendPoint } from "@/src/domain/spending/charts";
import { useText } from "@/src/hooks/useText";
import { pressedStyle, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";
import { TEXT_STYLES } from "@/src/theme/typography";

import { MonthChange, type MonthChangeProps } from "./MonthChange";
import { useChartProgress } from "./useChartProgress";

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

/** The six months that end with `monthKey`. A tap on a bar shows that month's figures above it. */
export function TrendCard({ months, monthKey, currency }: MonthChangeProps) {
  const styles = useStyles();
  const { t, formatMoney, formatMonth } = useText();
  const [selectedKey, setSelectedKey] = useState(monthKey);
  const points = calculateTrend(months, monthKey, currency);
  const selectedTotal = points.find((point) => point.monthKey === selectedKey)?.total ?? 0;

  return (
    <Card>
      <View style={styles.figures}>
        <Text variant="overline" color="textMuted">
          {formatMonth(selectedKey)}
        </Text>
        <FittedAmounts
          amounts={[formatMoney(selectedTotal, currency)]}
          largestVariant="title"
          horizontalInset={2 * spacing.md}
        />
        <View style={styles.change}>
          <MonthChange months={months} monthKey={selectedKey} currency={currency} />
        </View>
      </View>
      <View role="radiogroup" aria-label={t("dashboard.trend")} style={styles.bars}>
        {points.map((point) => (
          <TrendBar
            key={point.monthKey}
            point={point}
            currency={currency}
            isSelected={point.monthKey === selectedKey}
            onPress={() => setSelectedKey(point.monthKey)}
          />
        ))}
      </View>
    </Card>
  );
}

interface TrendBarProps {
  point: TrendPoint;
  currency: string;
  isSelected: boolean;
  onPress: () => void;
}

function TrendBar({ point, currency, isSelected, onPress }: TrendBarProps) {
  const styles = useStyles();
  const { formatMoney, formatMonth } = useText();
  const progress = useChartProgress();
  const { monthKey, total, barFraction } = point;
  const height = Math.max(MIN_BAR_HEIGHT, barFraction * MAX_BAR_HEIGHT);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));

  return (
    <Pressable
      role="radio"
      aria-label={`${formatMonth(monthKey)}, ${formatMoney(total, currency)}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.column, pressed && pressedStyle]}
    >
      <View style={styles.track}>
        <Animated.View
          style={[styles.bar, isSelected && styles.selectedBar, { height }, scaleStyle]}
        />
      </View>
      <Text
        variant="caption"
        color={isSelected ? "text" : "textMuted"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMonth(monthKey, "shortMonth")}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { gap: spacing.xxs },
  // Keeps the bars in place for a month that has no change to show.
  change: { minHeight: TEXT_STYLES.smallStrong.lineHeight },
  // The negative margin keeps six columns 44 points wide on a 320-point screen.
  bars: { flexDirection: "row", marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  track: { width: "60%", height: MAX_BAR_HEIGHT, justifyContent: "flex-end" },
  bar: { transformOrigin: "bottom", borderRadius: spacing.xs, backgroundColor: colors.border },
  selectedBar: { backgroundColor: colors.primary },
}));
