import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/base/SegmentedControl";
import { Text } from "@/components/base/Text";
import type { Money } from "@/src/domain/money";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";
import { spacing } from "@/src/theme/metrics";

/** The count and sums of the matches, opposite the switch between list and grid. */
export function ResultsBar({ matchCount, totals }: { matchCount: number; totals: Money[] }) {
  const { t, formatMoney } = useText();
  const layout = useStore((state) => state.settings.expenseLayout);
  const updateSettings = useUpdateSettings();
  const updateTask = useAsyncTask(updateSettings);

  return (
    <View style={styles.bar}>
      <View role="status" aria-live="polite" style={styles.summary}>
        <Text variant="smallStrong" color="textSecondary">
          {t("common.expenseCount", { count: matchCount })}
        </Text>
        {totals.length > 0 && (
          <Text variant="small" color="textMuted" isTabular>
            {totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(" · ")}
          </Text>
        )}
      </View>
      <SegmentedControl
        label={t("expenses.layout.label")}
        segments={[
          { value: "list", label: t("expenses.layout.list"), icon: "list-outline" },
          { value: "grid", label: t("expenses.layout.grid"), icon: "grid-outline" },
        ]}
        value={layout}
        onChange={(expenseLayout) => updateTask.run({ expenseLayout })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  summary: { flex: 1 },
});
