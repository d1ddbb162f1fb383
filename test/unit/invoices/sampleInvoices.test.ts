import { randomUUID } from "node:crypto";

import { createSampleInvoices } from "@/dev/samples/sampleInvoices";
import { invoiceSchema } from "@/src/domain/invoices/invoice";
import { getInvoiceStatus } from "@/src/domain/invoices/invoiceStatus";

const OPTIONS = { count: 14, today: "2026-04-15", currency: "EUR", createId: randomUUID };

test.each(["EUR", "JPY"])("sample invoices in %s are valid records", (currency) => {
  const { invoices } = createSampleInvoices({ ...OPTIONS, currency });
  expect(invoices.map((invoice) => invoiceSchema.parse(invoice))).toEqual(invoices);
});

test("sample invoices show every status", () => {
  const statuses = createSampleInvoices(OPTIONS).invoices.map((invoice) =>
    getInvoiceStatus(invoice, OPTIONS.today),
  );
  expect(new Set(statuses)).toEqual(new Set(["paid", "unpaid", "overdue"]));
});
