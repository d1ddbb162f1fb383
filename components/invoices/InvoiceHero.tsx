import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { HeroAmount } from "@/components/content/HeroAmount";
import { countDaysBetween } from "@/src/domain/dates";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { getInvoiceStatus, getPaidDay } from "@/src/domain/invoices/invoiceStatus";
import { useToday } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";
import type { Localizer } from "@/src/i18n/localizer";
import { spacing } from "@/src/theme/metrics";

import { InvoiceStatusChip } from "./InvoiceStatusChip";

export function InvoiceHero({ invoice }: { invoice: Invoice }) {
  const localizer = useText();
  const today = useToday();
  return (
    <View>
      <Text variant="bodyStrong" color="textSecondary" align="center" style={styles.client}>
        {invoice.buyer.name}
      </Text>
      <HeroAmount amounts={[localizer.formatMoney(invoice.total, invoice.currency)]}>
        <View style={styles.status}>
          <InvoiceStatusChip status={getInvoiceStatus(invoice, today)} />
          <Text variant="small" color="textMuted">
            {describeTiming(invoice, today, localizer)}
          </Text>
        </View>
      </HeroAmount>
    </View>
  );
}

function describeTiming(invoice: Invoice, today: string, { t, formatDay }: Localizer): string {
  const paidDay = getPaidDay(invoice);
  if (paidDay !== null) return formatDay(paidDay, "longDay");
  const remainingDays = countDaysBetween(today, invoice.dueDate);
  if (remainingDays === 0) return t("invoices.detail.dueToday");
  return t(remainingDays > 0 ? "invoices.detail.dueIn" : "invoices.detail.overdueBy", {
    count: Math.abs(remainingDays),
  });
}

const styles = StyleSheet.create({
  client: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
