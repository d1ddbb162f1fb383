import type { ActionContext } from "@/src/actions/actionContext";
import type { ClientFields } from "@/src/domain/invoices/client";
import { countInvoicesByClient, findClientByName } from "@/src/domain/invoices/clientList";
import { createRefusal, type Outcome } from "@/src/domain/outcome";
import { removeRecords, updateRecords } from "@/src/store/changes";

/** Saved invoices keep the details that they were saved with. */
export function updateClient(
  { store }: ActionContext,
  clientId: string,
  fields: ClientFields,
): Promise<Outcome<"duplicateName">> {
  return store.commit(({ clients }) => {
    const match = findClientByName(clients, fields.name);
    if (match && match.id !== clientId) return createRefusal("duplicateName");
    return [updateRecords("clients", [clientId], fields)];
  });
}

export function deleteClient(
  { store }: ActionContext,
  clientId: string,
): Promise<Outcome<"clientInUse">> {
  return store.commit(({ invoices }) =>
    countInvoicesByClient(invoices).has(clientId)
      ? createRefusal("clientInUse")
      : [removeRecords("clients", [clientId])],
  );
}
