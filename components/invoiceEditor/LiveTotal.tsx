import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import type { InvoiceControl } from "@/src/hooks/invoices/useInvoiceForm";
import { useLiveTotals } from "@/src/hooks/invoices/useLiveTotals";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

export function LiveTotal({ control }: { control: InvoiceControl }) {
  const { t } = useText();
  const { total } = useLiveTotals(control);
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyStrong" color="textSecondary">
        {t("common.fields.total")}
      </Text>
      <Text variant="heading" isTabular>
        {total}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
