import { StyleSheet, View } from "react-native";

import { SelectionCheck } from "@/components/base/SelectionCheck";
import { Text } from "@/components/base/Text";
import { CategoryTile } from "@/components/categories/CategoryTile";
import { StoredImage } from "@/components/documents/StoredImage";
import type { Expense } from "@/src/domain/expenses/expense";
import { THUMBNAIL_ASPECT_RATIO } from "@/src/domain/imageGeometry";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { getCategoryColors } from "@/src/theme/categoryColors";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";

import { DraftChip } from "./DraftChip";
import { useExpenseLabels } from "./useExpenseLabels";

interface ExpenseTileProps {
  expense: Expense;
  /** When defined, the thumbnail shows a check. */
  isChecked?: boolean;
}

export function ExpenseTile({ expense, isChecked }: ExpenseTileProps) {
  const styles = useStyles();
  const theme = useTheme();
  const category = useCategory(expense.categoryId);
  const { title, subtitle, amount } = useExpenseLabels(expense);
  const { background } = getCategoryColors(category, theme);

  return (
    <View style={styles.tile}>
      <View style={[styles.thumbnail, { backgroundColor: background }]}>
        <StoredImage
          fileUri={expense.thumbUri}
          contentFit="cover"
          contentPosition="top"
          fallback={<CategoryTile category={category} shape="large" />}
        />
        <View style={[StyleSheet.absoluteFill, styles.outline, isChecked && styles.checked]} />
        {isChecked !== undefined && (
          <View style={styles.check}>
            <SelectionCheck isChecked={isChecked} />
          </View>
        )}
        {expense.status === "draft" && (
          <View style={styles.draftChip}>
            <DraftChip />
          </View>
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="small" color="textSecondary" isTabular>
        {amount ?? subtitle}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { paddingBottom: spacing.md },
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  outline: { borderWidth: 1, borderColor: colors.divider, borderRadius: radius.control },
  checked: { borderWidth: 3, borderColor: colors.primary },
  check: { position: "absolute", top: spacing.xs, right: spacing.xs },
  draftChip: { position: "absolute", bottom: spacing.xs, left: spacing.xs },
}));
