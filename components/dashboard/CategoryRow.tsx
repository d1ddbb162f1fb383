import { Pressable, View } from "react-native";

import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import type { CategoryShare } from "@/src/domain/spending/charts";
import { useCategory } from "@/src/hooks/useCategory";
import { useText } from "@/src/hooks/useText";
import { getCategoryColors } from "@/src/theme/categoryColors";
import { spacing } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";

const ONE_PERCENT = 0.01;

interface CategoryRowProps {
  spending: CategoryShare;
  currency: string;
  onPress: () => void;
}

export function CategoryRow({ spending, currency, onPress }: CategoryRowProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, formatMoney, formatNumber, getCategoryName } = useText();
  const { categoryId, total, share } = spending;
  const category = useCategory(categoryId);

  function formatShare(): string {
    if (total < 0) return t("scan.review.refund");
    if (share > 0 && share < ONE_PERCENT)
      return `<${formatNumber(ONE_PERCENT, { style: "percent" })}`;
    return formatNumber(share, { style: "percent" });
  }

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CategoryTile category={category} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {getCategoryName(category)}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(total, currency)}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressBar
              fraction={share}
              height={4}
              color={getCategoryColors(category, theme).foreground}
            />
          </View>
          <Text variant="small" color="textMuted" align="right" isTabular style={styles.share}>
            {formatShare()}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceAccent },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  // Fits "100 %", so that all bars have the same scale.
  share: { minWidth: 42 },
}));
