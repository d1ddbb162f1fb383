import { useState } from "react";

import { ClientList } from "@/components/clients/ClientList";
import { ClientSheet } from "@/components/clients/ClientSheet";
import { EmptyState } from "@/components/content/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { useBottomPadding } from "@/components/layout/useBottomPadding";
import { listClientsByName } from "@/src/domain/invoices/clientList";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function ClientsScreen() {
  const { t } = useText();
  const bottomPadding = useBottomPadding();
  const clients = useStore((state) => state.clients);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedClient = editedId === null ? undefined : clients.get(editedId);
  const header = <ScreenHeader title={t("invoices.clients.title")} />;

  if (clients.size === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="people-outline"
          title={t("invoices.clients.emptyTitle")}
          message={t("invoices.clients.emptyMessage")}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <ClientList
        clients={listClientsByName(clients)}
        bottomPadding={bottomPadding}
        onSelect={({ id }) => setEditedId(id)}
      />
      {editedClient && (
        <ClientSheet
          key={editedClient.id}
          client={editedClient}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
