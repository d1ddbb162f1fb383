import { deleteClient, updateClient } from "@/src/actions/invoices/clients";
import {
  getInitials,
  listClientsByLastUse,
  listClientsByName,
  searchClients,
} from "@/src/domain/invoices/clientList";
import { indexById } from "@/src/store/state";
import { createTestContext } from "@/test/doubles/testContext";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";

import { createInvoice, editInvoice } from "./invoiceContext";

const client = buildClient({ name: "Northwind Studio", address: "1 Old Quay" });
const invoice = buildInvoice({ client });

function createContext() {
  return createTestContext({ clients: [client], invoices: [invoice] });
}

function listClients({ store }) {
  return [...store.getState().clients.values()];
}

function listNames(clients) {
  return clients.map(({ name }) => name);
}

test("a new name creates a client with the typed details", async () => {
  const context = await createTestContext();
  const details = { name: "Atelier Mirabelle", email: "a@mirabelle.example", language: "fr" };
  const { clientId } = await createInvoice(context, { client: details });
  expect(listClients(context)).toMatchObject([{ ...details, id: clientId, address: null }]);
});

test("a name is matched whatever its case and spacing", async () => {
  const saved = await createInvoice(await createContext(), {
    client: { name: " NORTHWIND  studio" },
  });
  expect(saved.clientId).toBe(client.id);
});

test("a new invoice updates the client's details", async () => {
  const context = await createContext();
  await createInvoice(context, { client: { address: "2 New Quay" } });
  expect(listClients(context)).toMatchObject([{ address: "2 New Quay" }]);
});

test("an empty field on an invoice erases nothing from the client", async () => {
  const context = await createContext();
  await createInvoice(context, { client: { address: "" } });
  expect(listClients(context)).toMatchObject([{ address: "1 Old Quay" }]);
});

test.each([{ address: "2 New Quay" }, { name: "Southwind Studio" }])(
  "editing an old invoice does not undo the client change %j",
  async (change) => {
    const context = await createContext();
    await updateClient(context, client.id, { ...client, ...change });
    await editInvoice(context, invoice, { notes: "Corrected" });
    expect(listClients(context)).toMatchObject([change]);
  },
);

test("renaming a client to another client's name is refused", async () => {
  const other = buildClient({ name: "Quillfeather Labs" });
  const context = await createTestContext({ clients: [client, other] });
  const outcome = await updateClient(context, other.id, { ...other, name: "northwind studio" });
  expect(outcome).toEqual({ ok: false, reason: "duplicateName" });
});

test("a client with invoices cannot be deleted", async () => {
  expect(await deleteClient(await createContext(), client.id)).toEqual({
    ok: false,
    reason: "clientInUse",
  });
});

test("a client can be deleted after its invoices are reassigned", async () => {
  const context = await createContext();
  await editInvoice(context, invoice, { client: { name: "Quillfeather Labs" } });
  await deleteClient(context, client.id);
  expect(listNames(listClients(context))).toEqual(["Quillfeather Labs"]);
});

describe("the client list", () => {
  const clients = [
    buildClient({
      name: "Zinnia",
      email: "pay@flowers.example",
      lastUsedAt: "2026-02-01T00:00:00Z",
    }),
    buildClient({ name: "Éclair", lastUsedAt: "2026-03-01T00:00:00Z" }),
    buildClient({ name: "birch", lastUsedAt: "2026-01-01T00:00:00Z" }),
  ];

  test("sorts by name without case or accents", () => {
    expect(listNames(listClientsByName(indexById(clients)))).toEqual(["birch", "Éclair", "Zinnia"]);
  });

  test("sorts by last use for the picker", () => {
    expect(listNames(listClientsByLastUse(indexById(clients)))).toEqual([
      "Éclair",
      "Zinnia",
      "birch",
    ]);
  });

  test.each([
    ["ecl", "Éclair"],
    ["FLOWERS", "Zinnia"],
  ])("matches %j to %s", (query, expected) => {
    expect(listNames(searchClients(clients, query))).toEqual([expected]);
  });
});

test.each([
  ["Harbour & Pine Books", "HP"],
  ["éclair", "É"],
  ["🌿 Łódź", "Ł"],
  ["東京", "東"],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
