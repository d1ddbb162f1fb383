import { markInvoicePaid, markInvoiceUnpaid } from "@/src/actions/invoices/markInvoice";
import {
  listInvoices,
  searchInvoices,
  summarizeReceivables,
} from "@/src/domain/invoices/invoiceList";
import { getInvoiceStatus, getPaidDay } from "@/src/domain/invoices/invoiceStatus";
import { indexById } from "@/src/store/state";
import { createTestContext } from "@/test/doubles/testContext";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import { TEST_NOW } from "@/test/fixtures/records";

const TODAY = "2026-04-15";

async function applyAction(invoice, action, ...parameters) {
  const context = await createTestContext({ invoices: [invoice] });
  await action(context, invoice.id, ...parameters);
  return context.store.getState().invoices.get(invoice.id);
}

test.each([
  ["unpaid", "2026-04-16", "unpaid"],
  ["unpaid", TODAY, "unpaid"],
  ["unpaid", "2026-04-14", "overdue"],
  ["paid", "2026-04-14", "paid"],
])(`on ${TODAY}, the status %s with the due date %s shows as %s`, (status, dueDate, expected) => {
  expect(getInvoiceStatus(buildInvoice({ status, dueDate }), TODAY)).toBe(expected);
});

test("marking paid sets paidAt to now", async () => {
  expect(await applyAction(buildInvoice(), markInvoicePaid)).toMatchObject({
    status: "paid",
    paidAt: TEST_NOW.toISOString(),
  });
});

test("the day of payment can be chosen", async () => {
  expect(getPaidDay(await applyAction(buildInvoice(), markInvoicePaid, "2026-04-01"))).toBe(
    "2026-04-01",
  );
});

test("marking unpaid clears paidAt", async () => {
  const invoice = buildInvoice({ status: "paid", paidAt: TEST_NOW.toISOString() });
  expect(await applyAction(invoice, markInvoiceUnpaid)).toMatchObject({
    status: "unpaid",
    paidAt: null,
  });
});

test("receivables are summed per currency and leave out paid invoices", () => {
  const invoices = [
    buildInvoice({ currency: "CHF", total: 700 }),
    buildInvoice({ currency: "EUR", total: 100 }),
    buildInvoice({ currency: "EUR", total: 20, dueDate: "2026-04-01" }),
    buildInvoice({ currency: "EUR", total: 3, status: "paid" }),
  ];
  expect(summarizeReceivables(invoices, TODAY, "EUR")).toEqual({
    outstanding: [
      { currency: "EUR", amount: 120 },
      { currency: "CHF", amount: 700 },
    ],
    outstandingCount: 3,
    overdue: [{ currency: "EUR", amount: 20 }],
    overdueCount: 1,
  });
});

describe("the invoice list", () => {
  const older = buildInvoice({ number: "INV-0017", issueDate: "2026-03-01" });
  const newer = buildInvoice({ number: "INV-0018", client: buildClient({ name: "Café Lumière" }) });

  test("starts with the newest issue date", () => {
    expect(listInvoices(indexById([older, newer]))).toEqual([newer, older]);
  });

  test.each(["cafe", "0018"])("is searched by %j", (query) => {
    expect(searchInvoices([older, newer], query)).toEqual([newer]);
  });
});
