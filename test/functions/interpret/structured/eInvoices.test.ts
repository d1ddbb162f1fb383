import fc from "fast-check";

import { parseStructuredSources } from "@/functions/src/interpret/structured/parseStructuredSources";

import { createFacturXXml, createUblXml, ZUGFERD_1_XML } from "./invoiceXml";

const HEADER = { vendor: "Encre & Café", country: "FR", date: "2026-04-02", currency: "EUR" };

function createExpectedAmounts(sign) {
  return {
    subtotal: sign * 120,
    tax: sign * 24,
    total: sign * 144,
    lineItems: [
      { description: "Toner noir", quantity: 3, unitPrice: sign * 40, amount: sign * 120 },
    ],
  };
}

function parseAttachment(xml) {
  return parseStructuredSources({ qrPayloads: [], embeddedXml: [xml] });
}

test.each([
  ["Factur-X", createFacturXXml(), "facturX"],
  ["Factur-X after a byte order mark", `\uFEFF${createFacturXXml()}`, "facturX"],
  ["ZUGFeRD 1", ZUGFERD_1_XML, "facturX"],
  ["UBL", createUblXml(), "ubl"],
])("reads an invoice in %s", (_name, xml, source) => {
  expect(parseAttachment(xml)).toEqual([{ source, ...HEADER, ...createExpectedAmounts(1) }]);
});

test.each([
  ["a Factur-X credit note", createFacturXXml({ typeCode: "381" })],
  ["a credit note with negative amounts", createFacturXXml({ typeCode: "381", sign: "-" })],
  ["an invoice with negative amounts", createFacturXXml({ sign: "-" })],
  ["a UBL credit note", createUblXml({ rootName: "CreditNote", quantityName: "CreditedQuantity" })],
])("%s is a refund", (_name, xml) => {
  expect(parseAttachment(xml)).toMatchObject([createExpectedAmounts(-1)]);
});

test("a currency outside ISO 4217 is left out", () => {
  const [facts] = parseAttachment(createFacturXXml().replace(">EUR<", ">Euro<"));
  expect([facts.currency, facts.total]).toEqual([undefined, 144]);
});

test.each([
  ["plain text", "Invoice 12"],
  ["another XML vocabulary", "<Invoice><Total>12.00</Total></Invoice>"],
  ["an invoice whose total is not a number", createFacturXXml().replace("144.00", "n/a")],
  ["deeply nested elements", "<a>".repeat(20_000) + "</a>".repeat(20_000)],
])("%s gives no facts", (_name, xml) => {
  expect(parseAttachment(xml)).toEqual([]);
});

test("a truncated invoice gives no facts", () => {
  const xml = createFacturXXml();
  fc.assert(
    fc.property(fc.nat(xml.length - 2), (length) => {
      expect(parseAttachment(xml.slice(0, length))).toEqual([]);
    }),
  );
});
