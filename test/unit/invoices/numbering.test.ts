import { deleteInvoice } from "@/src/actions/invoices/deleteInvoice";
import { createNewInvoiceValues } from "@/src/domain/invoices/invoiceDefaults";
import { createTestContext } from "@/test/doubles/testContext";
import { buildInvoice } from "@/test/fixtures/invoices";

import { buildDefaultsContext, createInvoice, editInvoice } from "./invoiceContext";

function getOfferedNumber({ store }) {
  return createNewInvoiceValues(buildDefaultsContext(store.getState())).number;
}

test("fault case 12: a deleted number is not offered again", async () => {
  const context = await createTestContext({ profile: { nextInvoiceNo: 8 } });
  const invoice = await createInvoice(context);
  await deleteInvoice(context, invoice.id);
  expect([invoice.number, getOfferedNumber(context)]).toEqual(["INV-0008", "INV-0009"]);
});

test("a deleted number is not offered again after the sequence was set back", async () => {
  const invoice = buildInvoice({ number: "INV-0001" });
  const context = await createTestContext({ invoices: [invoice], profile: { nextInvoiceNo: 1 } });
  await deleteInvoice(context, invoice.id);
  expect(getOfferedNumber(context)).toBe("INV-0002");
});

test("used numbers are skipped", async () => {
  const invoices = [buildInvoice({ number: "INV-0001" }), buildInvoice({ number: "inv-0002" })];
  expect(getOfferedNumber(await createTestContext({ invoices }))).toBe("INV-0003");
});

test.each([
  ["INV-0042", "INV-0043"],
  ["INV-9999", "INV-10000"],
  ["2026/17", "INV-0001"],
])("after the typed number %s, %s is offered", async (number, expected) => {
  const context = await createTestContext();
  await createInvoice(context, { number });
  expect(getOfferedNumber(context)).toBe(expected);
});

test("a used number is refused whatever its case and outer spaces", async () => {
  const context = await createTestContext();
  await createInvoice(context);
  const second = await createInvoice(context);
  expect(await editInvoice(context, second, { number: " inv-0001 " })).toEqual({
    ok: false,
    reason: "duplicateNumber",
  });
});

test("an edit takes no number", async () => {
  const context = await createTestContext();
  await editInvoice(context, await createInvoice(context), { notes: "Thank you" });
  expect(getOfferedNumber(context)).toBe("INV-0002");
});
