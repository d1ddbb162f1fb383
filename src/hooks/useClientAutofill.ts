import { useState } from "react";

import type { Client } from "@/src/domain/invoices/client";
import {
  type ClientValues,
  createEmptyClientValues,
  formatClient,
} from "@/src/domain/invoices/clientForm";
import { findClientByName } from "@/src/domain/invoices/clientList";
import { createMatchKey } from "@/src/domain/invoices/matchKey";

import type { InvoiceForm } from "./useInvoiceForm";
import { useStore } from "./useStore";
import { useText } from "./useText";

const DETAIL_NAMES = ["email", "address", "taxId", "language"] as const;
/** A name that keeps this many leading characters is a correction, not another client. */
const CORRECTION_PREFIX_LENGTH = 3;

/** Fills the editor's client fields from a saved client that is picked, or whose name is typed. */
export function useClientAutofill({ getValues, setValue, clearErrors }: InvoiceForm) {
  const { language } = useText();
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

  function findDetails(clientName: string): ClientValues {
    const nameKey = createMatchKey(clientName);
    const initialKey = createMatchKey(initialValues.name);
    if (nameKey === initialKey) return initialValues;
    const client = findClientByName(clients, clientName);
    if (client) return formatClient(client);
    const isCorrection = nameKey.startsWith(initialKey.slice(0, CORRECTION_PREFIX_LENGTH));
    return isCorrection ? initialValues : createEmptyClientValues(language);
  }

  /** Details that the user typed stay. Filled ones follow the name, so none reach another client. */
  function handleNameChange(clientName: string) {
    if (!hasSameDetails(getValues("client"), filledValues)) return;
    const values = findDetails(clientName);
    if (!hasSameDetails(values, filledValues)) fillDetails(values);
  }

  return { selectClient, handleNameChange };
}

function hasSameDetails(left: ClientValues, right: ClientValues): boolean {
  return DETAIL_NAMES.every((name) => left[name] === right[name]);
}
