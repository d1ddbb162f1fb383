import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { SearchField } from "@/components/form/SearchField";
import { ListCardCell } from "@/components/list/ListCard";
import type { Client } from "@/src/domain/invoices/client";
import { countInvoicesByClient, searchClients } from "@/src/domain/invoices/clientList";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

import { ClientRow } from "./ClientRow";

interface ClientListProps {
  clients: readonly Client[];
  onSelect: (client: Client) => void;
  bottomPadding?: number;
}

/** Fills its parent with a search field above the matching clients. */
export function ClientList({ clients, onSelect, bottomPadding = 0 }: ClientListProps) {
  const { t } = useText();
  const invoices = useStore((state) => state.invoices);
  const invoiceCounts = countInvoicesByClient(invoices);
  const [query, setQuery] = useState("");
  const matches = searchClients(clients, query);

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField label={t("invoices.clients.search")} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_GUTTER, paddingBottom: bottomPadding }}
        renderItem={({ item, index }) => (
          <ListCardCell hasTiles isFirst={index === 0} isLast={index === matches.length - 1}>
            <ClientRow
              client={item}
              invoiceCount={invoiceCounts.get(item.id) ?? 0}
              onPress={() => onSelect(item)}
            />
          </ListCardCell>
        )}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.noMatch}>
            {t("invoices.clients.noMatch")}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  search: { paddingHorizontal: PAGE_GUTTER },
  noMatch: { paddingVertical: spacing.xl },
});
