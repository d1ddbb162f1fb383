import type { Client, ClientFields } from "./client";
import { findClientByName } from "./clientList";
import type { Invoice } from "./invoice";
import { createMatchKey } from "./matchKey";

/**
 * Returns the stored client that `name` refers to. An edited invoice whose name is unchanged stays
 * with its client, even if that client has been renamed since.
 */
export function findInvoiceClient(
  clients: ReadonlyMap<string, Client>,
  name: string,
  original: Invoice | undefined,
): Client | undefined {
  const isNameUnchanged = original && createMatchKey(original.buyer.name) === createMatchKey(name);
  return isNameUnchanged ? clients.get(original.clientId) : findClientByName(clients, name);
}

/**
 * Returns `client` with the details that were entered on an invoice. An empty field erases nothing,
 * and editing `original` does not bring back the details that the client had at that time.
 */
export function mergeClientDetails(
  client: Client,
  entered: ClientFields,
  original: Invoice | undefined,
): Client {
  const previous: ClientFields | undefined =
    original?.clientId === client.id
      ? { ...original.buyer, language: original.language }
      : undefined;

  function selectValue<Name extends keyof ClientFields>(name: Name): ClientFields[Name] {
    const value = entered[name];
    return value === null || value === previous?.[name] ? client[name] : value;
  }

  return {
    ...client,
    email: selectValue("email"),
    address: selectValue("address"),
    taxId: selectValue("taxId"),
    language: selectValue("language"),
  };
}
