import type { Language } from "@/src/domain/locale";

import type { Client } from "./client";
import { type ClientValues, createEmptyClientValues, formatClient } from "./clientForm";
import { findClientByName } from "./clientList";
import { createMatchKey } from "./matchKey";

/** A name that keeps this many leading characters is a correction, not another client. */
const CORRECTION_PREFIX_LENGTH = 3;

interface AutofillContext {
  /** The client fields that the editor opened with. */
  initialValues: ClientValues;
  clients: ReadonlyMap<string, Client>;
  language: Language;
}

/** Returns the client details that belong to a typed `clientName`. */
export function getAutofillValues(
  clientName: string,
  { initialValues, clients, language }: AutofillContext,
): ClientValues {
  const nameKey = createMatchKey(clientName);
  const initialKey = createMatchKey(initialValues.name);
  if (nameKey === initialKey) return initialValues;

  const client = findClientByName(clients, clientName);
  if (client) return formatClient(client);

  const isCorrection = nameKey.startsWith(initialKey.slice(0, CORRECTION_PREFIX_LENGTH));
  return isCorrection ? initialValues : createEmptyClientValues(language);
}
