import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { useBottomPadding } from "@/components/layout/useBottomPadding";
import { ListCardCell } from "@/components/list/ListCard";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { PAGE_GUTTER } from "@/src/theme/metrics";

import { InvoiceRow } from "./InvoiceRow";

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
