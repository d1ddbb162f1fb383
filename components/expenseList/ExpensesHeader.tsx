import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/base/IconButton";
import { TabHeader } from "@/components/layout/TabHeader";
import { useExpenseSelection } from "@/src/hooks/expenses/useExpenseSelection";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

export function ExpensesHeader({ hasExpenses }: { hasExpenses: boolean }) {
  const { t } = useText();
  const navigation = useNavigation();
  const setSelectedIds = useExpenseSelection((selection) => selection.setSelectedIds);

  return (
    <TabHeader title={t("common.tabs.Expenses")}>
      {hasExpenses && (
        <View style={styles.buttons}>
          <IconButton
            icon="checkmark-circle-outline"
            label={t("expenses.selection.start")}
            onPress={() => setSelectedIds(new Set())}
          />
          <IconButton
            icon="share-outline"
            label={t("expenses.export")}
            onPress={() => navigation.navigate("Export")}
          />
          <IconButton
            variant="filled"
            icon="scan-outline"
            label={t("expenses.scan")}
            onPress={() => navigation.navigate("Capture")}
          />
        </View>
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  // Closer than the header's own gap, so the title fits beside them on a 320-point screen.
  buttons: { flexDirection: "row", gap: spacing.xxs },
});
