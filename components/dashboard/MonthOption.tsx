import { Pressable } from "react-native";

import { Text } from "@/components/base/Text";
import { useText } from "@/src/hooks/useText";
import { pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

interface MonthOptionProps {
  monthKey: string;
  expenseCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a three-column grid of months. */
export function MonthOption({ monthKey, expenseCount, isSelected, onPress }: MonthOptionProps) {
  const styles = useStyles();
  const { t, formatMonth } = useText();
  const countText = t("common.expenseCount", { count: expenseCount });
  const hasExpenses = expenseCount > 0;

  return (
    <Pressable
      role="radio"
      aria-label={`${formatMonth(monthKey)}, ${countText}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      <Text
        variant={hasExpenses ? "bodyStrong" : "body"}
        color={hasExpenses ? "text" : "textMuted"}
      >
        {formatMonth(monthKey, "shortMonth")}
      </Text>
      {hasExpenses && (
        <Text variant="small" color="textMuted" align="center">
          {countText}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexBasis: "30%",
    flexGrow: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceAccent },
}));
