import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/base/IconButton";
import { TabHeader } from "@/components/layout/TabHeader";
import { useExpenseSelection } from "@/src/hooks/useExpenseSelection";
import { useText } from "@/src/hooks/useText";

export function ExpensesHeader({ hasExpenses }: { hasExpenses: boolean }) {
  const { t } = useText();
  const navigation = useNavigation();
  const setSelectedIds = useExpenseSelection((selection) => selection.setSelectedIds);

  return (
    <TabHeader title={t("common.tabs.Expenses")}>
      {hasExpenses && (
        <>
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
        </>
      )}
    </TabHeader>
  );
}
