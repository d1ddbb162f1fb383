import { useState } from "react";

import type { Client } from "@/src/domain/invoices/client";
import { type ClientValues, formatClient } from "@/src/domain/invoices/clientForm";
import { findClientByName } from "@/src/domain/invoices/clientList";
import { createMatchKey } from "@/src/domain/invoices/matchKey";

import type { InvoiceForm } from "./useInvoiceForm";
import { useStore } from "./useStore";

const DETAIL_NAMES = ["email", "address", "taxId", "language"] as const;

/** Fills the editor's client fields from a saved client that is picked, or whose name is typed. */
export function useClientAutofill({ getValues, setValue, clearErrors }: InvoiceForm) {
  const clients = useStore((state) => state.clients);
  const [initialValues] = useState(() => ({ ...getValues("client") }));
  const [filledValues, setFilledValues] = useState(initialValues);

  function fillDetails(values: ClientValues) {
    for (const name of DETAIL_NAMES)
      setValue(`client.${name}`, values[name], { shouldDirty: true });
    setFilledValues(values);
  }

  function selectClient(client: Client) {
    setValue("client.name", client.name, { shouldDirty: true });
    fillDetails(formatClient(client));
    clearErrors("client");
  }

  /** Details that the user typed stay. Filled ones are withdrawn when the name stops matching. */
  function handleNameChange(clientName: string) {
    if (!hasSameDetails(getValues("client"), filledValues)) return;
    const isInitialName = createMatchKey(clientName) === createMatchKey(initialValues.name);
    const client = isInitialName ? undefined : findClientByName(clients, clientName);
    const values = client ? formatClient(client) : initialValues;
    if (!hasSameDetails(values, filledValues)) fillDetails(values);
  }

  return { selectClient, handleNameChange };
}

function hasSameDetails(left: ClientValues, right: ClientValues): boolean {
  return DETAIL_NAMES.every((name) => left[name] === right[name]);
}
