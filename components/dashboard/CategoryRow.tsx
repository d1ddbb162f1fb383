import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { AmountRow } from "@/components/list/AmountRow";
import type { CategoryShare } from "@/src/domain/spending/charts";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { useText } from "@/src/hooks/useText";
import { getCategoryColors } from "@/src/theme/categoryColors";
import { useTheme } from "@/src/theme/theme";

const ONE_PERCENT = 0.01;

interface CategoryRowProps {
  spending: CategoryShare;
  currency: string;
  onPress: () => void;
}

export function CategoryRow({ spending, currency, onPress }: CategoryRowProps) {
  const theme = useTheme();
  const { t, formatMoney, formatNumber, getCategoryName } = useText();
  const { categoryId, total, share } = spending;
  const category = useCategory(categoryId);

  function formatShare(): string {
    if (total < 0) return t("scan.review.refund");
    if (share > 0 && share < ONE_PERCENT) {
      return `<${formatNumber(ONE_PERCENT, { style: "percent" })}`;
    }
    return formatNumber(share, { style: "percent" });
  }

  return (
    <AmountRow
      leading={<CategoryTile category={category} />}
      title={getCategoryName(category)}
      amount={formatMoney(total, currency)}
      onPress={onPress}
    >
      <View style={styles.bar}>
        <ProgressBar
          fraction={share}
          height={4}
          color={getCategoryColors(category, theme).foreground}
        />
      </View>
      <Text variant="small" color="textMuted" align="right" isTabular style={styles.share}>
        {formatShare()}
      </Text>
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  // Fits "100 %", so that all bars have the same scale.
  share: { minWidth: 42 },
});
