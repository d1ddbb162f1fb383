import fc from "fast-check";

import { renderInvoiceHtml } from "@/src/documents/invoice/invoiceHtml";
import { paginateBlocks } from "@/src/documents/invoice/paginate";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import { GERMAN_FORMAT } from "@/test/fixtures/records";

import { VALID_IBAN } from "./invoiceContext";

function renderHtml(fields) {
  return renderInvoiceHtml(buildInvoice(fields), null).replaceAll("\u00a0", " ");
}

test("markup in any field stays text", () => {
  const text = '</title><script src="x">';
  const html = renderHtml({
    number: text,
    notes: text,
    client: buildClient({ name: text, email: text, address: text, taxId: text }),
    seller: {
      name: text,
      address: text,
      email: text,
      taxId: text,
      iban: VALID_IBAN,
      bic: text,
      paymentDetails: text,
      footer: text,
    },
    lineItems: Array(40).fill({ description: text }),
  });
  expect(html).toContain("&lt;script");
  expect(html).not.toContain("<script");
});

test.each([
  ["USD", { localeTag: "en-US", region: "US" }, "USD 137.50"],
  ["CAD", { localeTag: "en-CA", region: "CA" }, "CAD 137.50"],
  ["MXN", { localeTag: "es-MX", region: "MX" }, "MXN 137.50"],
  ["SEK", { localeTag: "sv-SE", region: "SE" }, "137,50 SEK"],
  ["JPY", { localeTag: "en-US", region: "US" }, "JPY 13,750"],
  ["KWD", { localeTag: "en-US", region: "US" }, "KWD 13.750"],
])("a total in %s on a device set to %j reads %j", (currency, format, expected) => {
  expect(renderHtml({ currency, regionalFormat: { ...format, decimalSeparator: "." } })).toContain(
    expected,
  );
});

test("words follow the invoice's language and figures its regional format", () => {
  const html = renderHtml({ language: "fr", regionalFormat: GERMAN_FORMAT, total: 123456 });
  for (const text of ["Facture", "1 avril 2026", "1.234,56 EUR"]) expect(html).toContain(text);
});

test.each([
  ["Pro forma invoice", { isProForma: true }],
  ["Supply date", { supplyDate: "2026-03-20" }],
  ["Tax ID", { client: buildClient({ taxId: "IE1234567T" }) }],
  ["Notes", { notes: "Order 4711" }],
  ["How to pay", { seller: { paymentDetails: "By cheque" } }],
  ["DE79 0000 0000 1234 5678 90", { seller: { iban: VALID_IBAN } }],
  ["Reverse charge", { seller: { footer: "Reverse charge" } }],
])("%j is printed only when its field is set", (text, fields) => {
  expect(renderHtml({})).not.toContain(text);
  expect(renderHtml(fields)).toContain(text);
});

test("an address of very many lines loses none of them", () => {
  const lines = Array.from({ length: 60 }, (_, index) => `L${index}X`);
  const html = renderHtml({ client: buildClient({ address: lines.join("\n") }) });
  expect(html.match(/L\d+X/g)).toEqual(lines);
});

describe("pagination", () => {
  const options = {
    maxHeight: 500,
    pageHeader: { html: "header", height: 30 },
    tableHeading: { html: "heading", height: 20 },
  };
  const rowList = fc
    .array(fc.integer({ min: 1, max: 450 }), { minLength: 1, maxLength: 80 })
    .map((heights) =>
      heights.map((height, index) => ({ html: `row ${index}`, height, isTableRow: true })),
    );

  function checkPages(assertPages) {
    fc.assert(fc.property(rowList, (rows) => assertPages(paginateBlocks(rows, options), rows)));
  }

  test("keeps every row once and in order", () => {
    checkPages((pages, rows) => {
      expect(pages.flat().filter(({ isTableRow }) => isTableRow)).toEqual(rows);
    });
  });

  test("fills no page beyond maxHeight", () => {
    checkPages((pages) => {
      const heights = pages.map((page) => page.reduce((sum, { height }) => sum + height, 0));
      expect(Math.max(...heights)).toBeLessThanOrEqual(options.maxHeight);
    });
  });

  test("puts the table heading before each page's first row", () => {
    checkPages((pages) => {
      for (const page of pages) {
        expect(page[page.findIndex(({ isTableRow }) => isTableRow) - 1]).toBe(options.tableHeading);
      }
    });
  });
});
