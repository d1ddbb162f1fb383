import { useState } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { shiftMonth } from "@/src/domain/dates";
import { useText } from "@/src/hooks/useText";
import { MIN_TOUCH_TARGET, pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { type MonthChoiceProps, MonthSheet } from "./MonthSheet";

export function MonthPicker(props: MonthChoiceProps) {
  const { monthKey, currentMonthKey, months, onChange } = props;
  const styles = useStyles();
  const { t, formatMonth } = useText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLaterMonth =
    monthKey < currentMonthKey || months.some((month) => month.monthKey > monthKey);

  return (
    <View style={styles.picker}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t("dashboard.month.previous")}
        onPress={() => onChange(shiftMonth(monthKey, -1))}
      />
      <Pressable
        role="button"
        aria-label={t("dashboard.month.label", { month: formatMonth(monthKey) })}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.pill, pressed && pressedStyle]}
      >
        <Icon name="calendar-outline" size="field" color="link" />
        <Text variant="bodyStrong" align="center" style={styles.label}>
          {formatMonth(monthKey)}
        </Text>
      </Pressable>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t("dashboard.month.next")}
        isDisabled={!hasLaterMonth}
        onPress={() => onChange(shiftMonth(monthKey, 1))}
      />
      {isSheetOpen && <MonthSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -spacing.sm,
  },
  pill: {
    // Fits the longest month name, so the arrows stay in place from month to month.
    minWidth: 212,
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
