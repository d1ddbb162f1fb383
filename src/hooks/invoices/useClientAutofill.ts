import { useState } from "react";

import type { Client } from "@/src/domain/invoices/client";
import { getAutofillValues } from "@/src/domain/invoices/clientAutofill";
import { type ClientValues, formatClient } from "@/src/domain/invoices/clientForm";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

import type { InvoiceForm } from "./useInvoiceForm";

const DETAIL_NAMES = ["email", "address", "taxId", "language"] as const;
type DetailName = (typeof DETAIL_NAMES)[number];

/** Fills the editor's client fields from a saved client that is picked, or whose name is typed. */
export function useClientAutofill({ getValues, setValue, clearErrors }: InvoiceForm) {
  const { language } = useText();
  const clients = useStore((state) => state.clients);
  const [initialValues] = useState(() => ({ ...getValues("client") }));
  const [filledValues, setFilledValues] = useState(initialValues);

  function fillDetails(values: ClientValues, names: readonly DetailName[]) {
    for (const name of names) {
      const path = `client.${name}` as const;
      if (getValues(path) !== values[name]) setValue(path, values[name], { shouldDirty: true });
    }
    setFilledValues(values);
  }

  function selectClient(client: Client) {
    setValue("client.name", client.name, { shouldDirty: true });
    fillDetails(formatClient(client), DETAIL_NAMES);
    clearErrors("client");
  }

  /** Details that the user typed stay. Filled ones follow the name, so none reach another client. */
  function handleNameChange(clientName: string) {
    const uneditedNames = DETAIL_NAMES.filter(
      (name) => getValues(`client.${name}`) === filledValues[name],
    );
    fillDetails(getAutofillValues(clientName, { initialValues, clients, language }), uneditedNames);
  }

  return { selectClient, handleNameChange };
}
