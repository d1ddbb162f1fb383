import { shareReminder } from "@/src/actions/invoices/sendInvoice";
import { createReminder } from "@/src/documents/invoice/reminder";
import { createEpcPayload } from "@/src/domain/invoices/epcPayload";
import { createTestContext } from "@/test/doubles/testContext";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";

import { VALID_IBAN } from "./invoiceContext";

function createPayload({ seller = {}, ...fields }) {
  return createEpcPayload(
    buildInvoice({ number: "INV-0042", seller: { iban: VALID_IBAN, ...seller }, ...fields }),
  );
}

test("the EPC payload names payee, account, amount and invoice", () => {
  expect(createPayload({ seller: { bic: "TESTDEFF" } })).toBe(
    `BCD\n002\n1\nSCT\nTESTDEFF\nStudio Beispiel\n${VALID_IBAN}\nEUR137.50\n\n\nINV-0042`,
  );
});

test.each([
  ["another currency", { currency: "CHF" }],
  ["no IBAN", { seller: { iban: "" } }],
  ["a wrong checksum", { seller: { iban: "DE78000000001234567890" } }],
  ["an account outside SEPA", { seller: { iban: "BR9700360305000010009795493P1" } }],
  ["a Swiss account and no BIC", { seller: { iban: "CH9800000000001234567" } }],
  ["no payee", { seller: { name: "" } }],
  ["a total of zero", { total: 0 }],
  ["a negative total", { total: -100 }],
  ["a total of a billion euros", { total: 100_000_000_000 }],
  ["more than 331 bytes", { seller: { name: "東".repeat(70) }, number: "京".repeat(40) }],
])("there is no EPC payload with %s", (_description, fields) => {
  expect(createPayload(fields)).toBeNull();
});

test("the payee is one line of at most 70 characters", () => {
  const lines = createPayload({ seller: { name: `A\n${"b".repeat(100)}` } }).split("\n");
  expect(lines.slice(5, 7)).toEqual([`A ${"b".repeat(68)}`, VALID_IBAN]);
});

test.each([
  ["2026-05-01", "is due on May 1, 2026"],
  ["2026-05-02", "was due on May 1, 2026"],
])("a reminder on %s says %j", (today, expected) => {
  expect(createReminder(buildInvoice({ dueDate: "2026-05-01" }), "en", today).message).toContain(
    expected,
  );
});

test("a reminder has all that a transfer needs", () => {
  const { message } = createReminder(
    buildInvoice({ seller: { iban: VALID_IBAN } }),
    "en",
    "2026-06-01",
  );
  for (const text of [
    "EUR\u00a0137.50",
    "IBAN: DE79 0000 0000 1234 5678 90",
    "Reference: INV-0001",
  ]) {
    expect(message).toContain(text);
  }
});

test("a reminder is shared in the client's current language", async () => {
  const client = buildClient({ language: "de" });
  const invoice = buildInvoice({ client, language: "en" });
  const context = await createTestContext({ clients: [client], invoices: [invoice] });
  await shareReminder(context, invoice);
  expect(context.services.sharing.shareText).toHaveBeenCalledWith({
    subject: "Zahlungserinnerung: Rechnung INV-0001",
    message: expect.stringMatching(/^Guten Tag,.*Mit freundlichen Grüßen\nStudio Beispiel$/s),
  });
});
