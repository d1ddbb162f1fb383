import { countBy } from "@/src/domain/countBy";
import { compareText, createSearchKey } from "@/src/domain/text";

import type { Client } from "./client";
import type { Invoice } from "./invoice";
import { createMatchKey } from "./matchKey";

type Clients = ReadonlyMap<string, Client>;

export function findClientByName(clients: Clients, name: string): Client | undefined {
  const key = createMatchKey(name);
  return [...clients.values()].find((client) => createMatchKey(client.name) === key);
}

export function listClientsByLastUse(clients: Clients): Client[] {
  return [...clients.values()].sort((left, right) =>
    compareText(right.lastUsedAt, left.lastUsedAt),
  );
}

export function listClientsByName(clients: Clients): Client[] {
  return [...clients.values()]
    .map((client) => ({ client, sortKey: createSearchKey(client.name) }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ client }) => client);
}

/** Matches names and email addresses. */
export function searchClients(clients: readonly Client[], query: string): readonly Client[] {
  const queryKey = createSearchKey(query);
  if (queryKey === "") return clients;
  return clients.filter(({ name, email }) =>
    createSearchKey(`${name} ${email ?? ""}`).includes(queryKey),
  );
}

export function countInvoicesByClient(invoices: ReadonlyMap<string, Invoice>): Map<string, number> {
  return countBy(invoices.values(), ({ clientId }) => clientId);
}

/** Returns the first letter or digit of the first two words of `name`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return initials.slice(0, 2).join("").toUpperCase();
}
