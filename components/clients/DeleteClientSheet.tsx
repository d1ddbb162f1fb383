import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import type { Client } from "@/src/domain/invoices/client";
import { useClientActions } from "@/src/hooks/invoices/useClientActions";
import { showToast } from "@/src/hooks/showToast";
import { useText } from "@/src/hooks/useText";

interface DeleteClientSheetProps {
  client: Client;
  onClose: () => void;
}

export function DeleteClientSheet({ client, onClose }: DeleteClientSheetProps) {
  const { t } = useText();
  const { deleteClient } = useClientActions();

  async function confirmDelete() {
    const outcome = await deleteClient(client.id);
    if (outcome.ok) showToast("success", t("invoices.clients.deleted"));
    else showToast("error", t("invoices.clients.inUse"));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t("invoices.clients.deleteTitle")}
      message={t("invoices.clients.deleteMessage", { name: client.name })}
      confirmLabel={t("common.delete")}
      onConfirm={confirmDelete}
      onClose={onClose}
    />
  );
}
