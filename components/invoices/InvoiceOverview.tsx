import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Chip } from "@/components/base/Chip";
import { ChipGroup } from "@/components/base/ChipGroup";
import { EmptyState } from "@/components/content/EmptyState";
import { SearchField } from "@/components/form/SearchField";
import type { Invoice } from "@/src/domain/invoices/invoice";
import {
  groupByStatus,
  searchInvoices,
  STATUS_FILTERS,
  type StatusFilter,
} from "@/src/domain/invoices/invoiceList";
import { useToday } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

import { InvoiceList } from "./InvoiceList";
import { ReceivablesCard } from "./ReceivablesCard";

/** A shorter list is shown without a search field. */
const MIN_SEARCHABLE_COUNT = 10;

/** The receivables, the filters and the invoices that match them, in one scrolling list. */
export function InvoiceOverview({ invoices }: { invoices: readonly Invoice[] }) {
  const { t, formatNumber } = useText();
  const today = useToday();
  const listRef = useRef<FlashListRef<Invoice>>(null);
  useScrollToTop(listRef);
  const [status, setStatus] = useState<StatusFilter>("all");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const groups = groupByStatus(searchInvoices(invoices, deferredQuery), today);
  const isSearching = query !== "";

  function clearFilters() {
    setStatus("all");
    setQuery("");
  }

  const header = (
    <View style={styles.header}>
      {(isSearching || invoices.length >= MIN_SEARCHABLE_COUNT) && (
        <SearchField label={t("invoices.list.search")} value={query} onChange={setQuery} />
      )}
      {/* The card would push the results behind the keyboard. */}
      {!isSearching && <ReceivablesCard invoices={invoices} />}
      <ChipGroup isScrolling label={t("invoices.list.filterLabel")}>
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={`${t(`invoices.list.filters.${filter}`)} ${formatNumber(groups[filter].length)}`}
            isSelected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </ChipGroup>
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t("invoices.list.noMatchTitle")}
      message={t("invoices.list.noMatchMessage")}
    >
      <Button variant="secondary" label={t("invoices.list.showAll")} onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <InvoiceList ref={listRef} invoices={groups[status]} header={header} emptyState={emptyState} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
});
