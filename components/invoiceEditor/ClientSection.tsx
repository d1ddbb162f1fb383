import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ClientPickerSheet } from "@/components/clients/ClientPickerSheet";
import { ClientRow } from "@/components/clients/ClientRow";
import { LanguageField } from "@/components/clients/LanguageField";
import { AddressField, EmailField, NameField, TaxIdField } from "@/components/clients/PartyFields";
import { SectionHeader } from "@/components/content/SectionHeader";
import { Disclosure } from "@/components/form/Disclosure";
import { ListCard } from "@/components/list/ListCard";
import {
  findClientByName,
  listClientsByLastUse,
  searchClients,
} from "@/src/domain/invoices/clientList";
import { useClientAutofill } from "@/src/hooks/invoices/useClientAutofill";
import type { InvoiceForm } from "@/src/hooks/invoices/useInvoiceForm";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { LANGUAGE_NAMES } from "@/src/i18n/languageNames";

import { RecentClients } from "./RecentClients";

const MAX_RECENT_CLIENTS = 8;
const MAX_SUGGESTIONS = 3;

export function ClientSection({ form }: { form: InvoiceForm }) {
  const { t } = useText();
  const { control } = form;
  const clientsById = useStore((state) => state.clients);
  const clients = listClientsByLastUse(clientsById);
  const { selectClient, handleNameChange } = useClientAutofill(form);
  const [isPicking, setIsPicking] = useState(false);
  const [name, taxId, language] = useWatch({
    control,
    name: ["client.name", "client.taxId", "client.language"],
  });

  const hasClients = clients.length > 0;
  const selectedClient = findClientByName(clientsById, name);
  const suggestions = selectedClient || name.trim() === "" ? [] : searchClients(clients, name);

  return (
    <>
      <SectionHeader
        title={t("invoices.editor.client")}
        action={
          hasClients
            ? { label: t("invoices.editor.allClients"), onPress: () => setIsPicking(true) }
            : undefined
        }
      />
      {hasClients && (
        <RecentClients
          clients={clients.slice(0, MAX_RECENT_CLIENTS)}
          selectedId={selectedClient?.id}
          onSelect={selectClient}
        />
      )}
      <NameField
        control={control}
        name="client.name"
        label={t("invoices.fields.clientName")}
        onTextChange={handleNameChange}
      />
      {suggestions.length > 0 && (
        <ListCard hasTiles>
          {suggestions.slice(0, MAX_SUGGESTIONS).map((client) => (
            <ClientRow key={client.id} client={client} onPress={() => selectClient(client)} />
          ))}
        </ListCard>
      )}
      <EmailField control={control} name="client.email" />
      <AddressField control={control} name="client.address" />
      <Disclosure
        title={t("invoices.editor.clientOptions")}
        summary={[taxId.trim(), LANGUAGE_NAMES[language]].filter(Boolean).join(" · ")}
      >
        <TaxIdField control={control} name="client.taxId" />
        <LanguageField control={control} name="client.language" />
      </Disclosure>
      {isPicking && (
        <ClientPickerSheet
          clients={clients}
          onSelect={selectClient}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
