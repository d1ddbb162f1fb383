import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/base/Button";
import { TextButton } from "@/components/base/TextButton";
import { FieldMessage } from "@/components/form/FieldMessage";
import { DiscardChangesSheet } from "@/components/sheet/DiscardChangesSheet";
import { Sheet } from "@/components/sheet/Sheet";
import type { Client, ClientFields } from "@/src/domain/invoices/client";
import {
  clientFormSchema,
  type ClientValues,
  formatClient,
} from "@/src/domain/invoices/clientForm";
import { countInvoicesByClient } from "@/src/domain/invoices/clientList";
import { useClientActions } from "@/src/hooks/invoices/useClientActions";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

import { ClientInvoicesSheet } from "./ClientInvoicesSheet";
import { DeleteClientSheet } from "./DeleteClientSheet";
import { LanguageField } from "./LanguageField";
import { AddressField, EmailField, NameField, TaxIdField } from "./PartyFields";

/** Edits a client. Its other views replace the form, whose values are kept meanwhile. */
export function ClientSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const { t } = useText();
  const { updateClient } = useClientActions();
  const invoiceCount = useStore(
    (state) => countInvoicesByClient(state.invoices).get(client.id) ?? 0,
  );
  const [view, setView] = useState<"form" | "invoices" | "delete" | "discard">("form");
  const { control, handleSubmit, setError } = useForm<ClientValues, unknown, ClientFields>({
    defaultValues: formatClient(client),
    resolver: zodResolver(clientFormSchema),
  });
  const { isDirty } = useFormState({ control });
  const guard = useLeaveGuard(isDirty);

  async function saveFields(fields: ClientFields) {
    const outcome = await updateClient(client.id, fields);
    if (!outcome.ok) return setError("name", { message: outcome.reason }, { shouldFocus: true });
    showToast("success", t("invoices.clients.saved"));
    onClose();
  }
  const saveTask = useAsyncTask(() => handleSubmit(saveFields)());

  const showForm = () => setView("form");
  if (guard.isConfirming) return <DiscardChangesSheet guard={guard} />;
  if (view === "discard") {
    return (
      <DiscardChangesSheet
        guard={{ isConfirming: true, confirmLeave: onClose, cancelLeave: showForm }}
      />
    );
  }
  if (view === "delete") return <DeleteClientSheet client={client} onClose={showForm} />;
  if (view === "invoices" && invoiceCount > 0) {
    return <ClientInvoicesSheet client={client} onClose={showForm} />;
  }

  return (
    <Sheet
      title={t("invoices.clients.editTitle")}
      footer={
        <Button label={t("common.save")} isBusy={saveTask.isRunning} onPress={saveTask.run} />
      }
      onClose={isDirty ? () => setView("discard") : onClose}
    >
      <FieldMessage hint={t("invoices.clients.editHelp")} />
      <NameField control={control} name="name" label={t("invoices.fields.clientName")} />
      <EmailField control={control} name="email" />
      <AddressField control={control} name="address" />
      <TaxIdField control={control} name="taxId" />
      <LanguageField control={control} name="language" />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t("common.delete")}
        isDisabled={invoiceCount > 0}
        onPress={() => setView("delete")}
      />
      {invoiceCount > 0 && (
        <>
          <FieldMessage hint={t("invoices.clients.inUse")} />
          <TextButton
            icon="document-text-outline"
            label={t("invoices.clients.showInvoices", { count: invoiceCount })}
            onPress={() => setView("invoices")}
          />
        </>
      )}
    </Sheet>
  );
}
