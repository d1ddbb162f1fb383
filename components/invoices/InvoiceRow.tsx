import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { Text } from "@/components/base/Text";
import { getYear } from "@/src/domain/dates";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { getInvoiceStatus } from "@/src/domain/invoices/invoiceStatus";
import { useToday } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { InvoiceStatusChip } from "./InvoiceStatusChip";

/** Its two lines divide their width independently, so a long total cannot hide the date. */
export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const styles = useStyles();
  const { formatDay, formatMoney } = useText();
  const navigation = useNavigation();
  const today = useToday();
  const isThisYear = getYear(invoice.issueDate) === getYear(today);
  const issueDate = formatDay(invoice.issueDate, isThisYear ? "dayWithoutYear" : "day");

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
          {invoice.buyer.name}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatMoney(invoice.total, invoice.currency)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="small" color="textMuted" numberOfLines={2} style={styles.flexible}>
          {`${invoice.number} · ${issueDate}`}
        </Text>
        <InvoiceStatusChip status={getInvoiceStatus(invoice, today)} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.surfaceAccent },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  flexible: { flex: 1 },
}));
