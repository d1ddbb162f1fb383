import { randomUUID } from "node:crypto";

import { deleteInvoice } from "@/src/actions/invoices/deleteInvoice";
import { markInvoicePaid } from "@/src/actions/invoices/markInvoice";
import { updateProfile } from "@/src/actions/invoices/profile";
import { saveInvoice } from "@/src/actions/invoices/saveInvoice";
import { getCurrentUsage } from "@/src/domain/quota";
import { crashAtEachWrite, createTestContext } from "@/test/doubles/testContext";
import { buildUsage, PRO_ENTITLEMENT, TEST_NOW } from "@/test/fixtures/records";

import { buildValues, createInvoice, editInvoice, parseValues } from "./invoiceContext";

const NOTHING_SAVED = { invoiceCount: 0, clientCount: 0, nextInvoiceNo: 1, monthlyCount: 0 };
const ONE_SAVED = { invoiceCount: 1, clientCount: 1, nextInvoiceNo: 2, monthlyCount: 1 };

function summarizeState({ invoices, clients, profile, usage }) {
  return {
    invoiceCount: invoices.size,
    clientCount: clients.size,
    nextInvoiceNo: profile.nextInvoiceNo,
    monthlyCount: getCurrentUsage(usage, TEST_NOW).invoices,
  };
}

test("invoice, client, number and count are saved together or not at all", async () => {
  const runs = await crashAtEachWrite(createTestContext, createInvoice);
  expect(runs.length).toBeGreaterThan(2);
  for (const { didResolve, state } of runs) {
    expect(summarizeState(state)).toEqual(didResolve ? ONE_SAVED : NOTHING_SAVED);
  }
});

test("two concurrent saves of one form store one invoice", async () => {
  const context = await createTestContext();
  const invoiceId = randomUUID();
  const fields = parseValues(buildValues());
  await Promise.all([
    saveInvoice(context, invoiceId, fields),
    saveInvoice(context, invoiceId, fields),
  ]);
  expect(summarizeState(context.store.getState())).toEqual(ONE_SAVED);
});

test("a fourth free invoice in a month is refused and changes nothing", async () => {
  const context = await createTestContext({ usage: buildUsage({ invoices: 3 }) });
  const stateBefore = context.store.getState();
  expect(await createInvoice(context)).toEqual({ ok: false, reason: "quotaExceeded" });
  expect(context.store.getState()).toBe(stateBefore);
});

test("Pro has no monthly limit", async () => {
  const context = await createTestContext({
    usage: buildUsage({ invoices: 3 }),
    entitlement: PRO_ENTITLEMENT,
  });
  expect(await createInvoice(context)).toMatchObject({ number: "INV-0001" });
});

test("an invoice stays editable at the monthly limit", async () => {
  const context = await createTestContext({ usage: buildUsage({ invoices: 2 }) });
  const edited = await editInvoice(context, await createInvoice(context), { taxRatePct: "10" });
  expect(edited.total).toBe(13750);
});

test("deleting an invoice does not refund its count", async () => {
  const context = await createTestContext();
  await deleteInvoice(context, (await createInvoice(context)).id);
  expect(summarizeState(context.store.getState()).monthlyCount).toBe(1);
});

test("saving an unchanged form changes nothing", async () => {
  const context = await createTestContext();
  const invoice = await createInvoice(context, {
    client: { taxId: "IE1234567T", language: "fr" },
    lineItems: [
      { quantity: "1.5", unitPrice: "0.085" },
      { unitPrice: "3", isDiscount: true },
    ],
    supplyDate: "2026-04-10",
    isProForma: true,
  });
  expect(await editInvoice(context, invoice)).toEqual(invoice);
});

test("an edit keeps the invoice paid", async () => {
  const context = await createTestContext();
  const invoice = await createInvoice(context);
  await markInvoicePaid(context, invoice.id);
  expect(await editInvoice(context, invoice)).toMatchObject({
    status: "paid",
    paidAt: TEST_NOW.toISOString(),
  });
});

test.each([
  [true, "New Name"],
  [false, "Old Name"],
])("an edit with usesCurrentProfile %s has the seller %j", async (usesCurrentProfile, expected) => {
  const context = await createTestContext({ profile: { name: "Old Name" } });
  const invoice = await createInvoice(context);
  await updateProfile(context, { name: "New Name" });
  expect((await editInvoice(context, invoice, { usesCurrentProfile })).seller.name).toBe(expected);
});
