import { Pressable, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import type { Plan } from "@/contract/subscription";
import { calculateYearlySavingPercent, type PlanPrices } from "@/src/domain/planPrices";
import { useText } from "@/src/hooks/useText";
import { pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

interface PlanOptionsProps {
  prices: PlanPrices;
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanOptions(props: PlanOptionsProps) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View role="radiogroup" aria-label={t("paywall.choosePlan")} style={styles.group}>
      <PlanOption {...props} plan="yearly" />
      <PlanOption {...props} plan="monthly" />
    </View>
  );
}

function PlanOption({ plan, prices, value, onChange }: PlanOptionsProps & { plan: Plan }) {
  const styles = useStyles();
  const { t } = useText();
  const isSelected = plan === value;
  const savingPercent = plan === "yearly" ? calculateYearlySavingPercent(prices) : 0;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChange(plan)}
      style={({ pressed }) => [styles.card, isSelected && styles.selected, pressed && pressedStyle]}
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size="action"
        color={isSelected ? "accent" : "border"}
      />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="bodyStrong">{t(`paywall.${plan}.name`)}</Text>
          <Text variant="heading" isTabular>
            {prices[plan].displayPrice}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="small" color="textMuted">
            {t(`paywall.${plan}.billing`)}
          </Text>
          {savingPercent > 0 && (
            <View style={styles.badge}>
              <Text variant="caption" color="onPrimary">
                {t("paywall.saving", { percent: savingPercent })}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  card: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: {
    // The padding offsets the thicker border, so the content does not move.
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xxs,
  },
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
