import { useNavigation } from "@react-navigation/native";

import { TextButton } from "@/components/base/TextButton";
import { Sheet } from "@/components/sheet/Sheet";
import type { Client } from "@/src/domain/invoices/client";
import { useText } from "@/src/hooks/useText";

import { ClientList } from "./ClientList";

interface ClientPickerSheetProps {
  clients: readonly Client[];
  onSelect: (client: Client) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ clients, onSelect, onClose }: ClientPickerSheetProps) {
  const { t } = useText();
  const navigation = useNavigation();

  function selectClient(client: Client) {
    onClose();
    onSelect(client);
  }

  return (
    <Sheet
      title={t("invoices.clients.choose")}
      hasOwnScrolling
      footer={
        <TextButton
          label={t("invoices.clients.manage")}
          onPress={() => navigation.navigate("Clients")}
        />
      }
      onClose={onClose}
    >
      <ClientList clients={clients} onSelect={selectClient} />
    </Sheet>
  );
}
