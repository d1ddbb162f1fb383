import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/base/IconButton";
import { SearchField } from "@/components/form/SearchField";
import { countFilterCriteria } from "@/src/domain/expenses/expenseFilter";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

import { type FilterProps, FilterSheet } from "./FilterSheet";

/** The vendor search beside the button that opens the filter sheet. */
export function SearchBar({ filter, onChange, matchCount }: FilterProps & { matchCount: number }) {
  const { t } = useText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countFilterCriteria(filter);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label={t("expenses.search")}
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
      </View>
      <IconButton
        icon="options-outline"
        label={count > 0 ? t("expenses.filter.activeLabel", { count }) : t("expenses.filter.title")}
        badgeCount={count}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet
          filter={filter}
          matchCount={matchCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
});
