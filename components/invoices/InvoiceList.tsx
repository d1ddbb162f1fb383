import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { Text } from "@/components/base/Text";
import { useBottomPadding } from "@/components/layout/useBottomPadding";
import { ListCardCell } from "@/components/list/ListCard";
import { ListRow } from "@/components/list/ListRow";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { getInvoiceStatus } from "@/src/domain/invoices/invoiceStatus";
import { useToday } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER } from "@/src/theme/metrics";

import { InvoiceStatusChip } from "./InvoiceStatusChip";

interface InvoiceListProps {
  invoices: readonly Invoice[];
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<FlashListRef<Invoice>>;
}

export function InvoiceList({ invoices, header, emptyState, ref }: InvoiceListProps) {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      ref={ref}
      data={invoices}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === invoices.length - 1}>
          <InvoiceRow invoice={item} />
        </ListCardCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: PAGE_GUTTER, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { formatDay, formatMoney } = useText();
  const navigation = useNavigation();
  const today = useToday();
  const isThisYear = invoice.issueDate.slice(0, 4) === today.slice(0, 4);
  return (
    <ListRow
      title={invoice.buyer.name}
      subtitle={`${invoice.number} · ${formatDay(invoice.issueDate, isThisYear ? "dayWithoutYear" : "day")}`}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(invoice.total, invoice.currency)}
          </Text>
          <InvoiceStatusChip status={getInvoiceStatus(invoice, today)} />
        </>
      }
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    />
  );
}
