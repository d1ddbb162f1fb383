import { printPdfInBrowser } from "@/dev/server/printPdf";
import { renderInvoiceHtml } from "@/src/documents/invoice/invoiceHtml";
import { PAPER_SIZES } from "@/src/domain/invoices/paper";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";

import { expect, test } from "./support/fixtures";
import { readPageTexts } from "./support/pdf";

async function printPages(browser, fields) {
  const invoice = buildInvoice(fields);
  return readPageTexts(
    await printPdfInBrowser(browser, renderInvoiceHtml(invoice, null), PAPER_SIZES[invoice.paper]),
  );
}

/** A page that overflows adds a sheet of paper, which breaks this sequence. */
function expectNumberedPages(pages) {
  pages.forEach((text, index) => expect(text).toContain(`Page ${index + 1} of ${pages.length}`));
}

function repeatToLength(text, length) {
  return "".padEnd(length, text);
}

for (const paper of ["a4", "letter"]) {
  test(`fault case 14: an invoice of one line has one page on ${paper}`, async ({ browser }) => {
    expect(await printPages(browser, { paper })).toHaveLength(1);
  });

  test(`fault case 14: 60 lines print as whole rows under a heading on ${paper}`, async ({
    browser,
  }) => {
    const lineItems = Array.from({ length: 60 }, (_, index) => ({
      description: `Start${index} ${repeatToLength("layout and review ", index === 17 ? 386 : 17)} End${index}`,
    }));
    const pages = await printPages(browser, { paper, lineItems });

    expectNumberedPages(pages);
    for (const text of pages) {
      expect(text).toContain("Description Quantity Unit price (EUR) Amount (EUR) Start");
    }
    expect(
      pages.flatMap((text) => text.match(/Start(\d+) [a-z ]+End\1 1 125\.00 125\.00/g)),
    ).toHaveLength(60);
    expect(pages.filter((text) => text.includes("Subtotal"))).toEqual([pages.at(-1)]);
  });
}

test("no page overflows when every field is at its limit", async ({ browser }) => {
  const name = repeatToLength("WERBEAGENTUR MÖWE ", 120);
  const text = repeatToLength("Übersetzung und Lektorat der Website ", 500);
  const pages = await printPages(browser, {
    number: name,
    client: buildClient({ name, taxId: name, address: repeatToLength("Floor\n", 500) }),
    seller: {
      name,
      taxId: name,
      address: text,
      iban: "DE79000000001234567890",
      paymentDetails: text,
      footer: text,
    },
    lineItems: ["W", "m", "8", "Ш ", "Ωμέγα ", "design "].flatMap((word) =>
      Array(3).fill({
        description: repeatToLength(word, 500),
        unitPrice: 99_999_999_999,
        amount: 99_999_999_999,
      }),
    ),
    notes: repeatToLength("A line of the notes\n", 2000),
  });
  expectNumberedPages(pages);
});

// The case's CJK characters are left out, because a test machine may have no font for them.
test("fault case 15: other scripts and brackets can be read back from the PDF", async ({
  browser,
}) => {
  const name = "Łódź Ωμέγα Студия <R&D>";
  const [text] = await printPages(browser, { client: buildClient({ name }) });
  // A font may draw Ω and μ with the glyphs of the ohm and micro signs.
  expect(text.normalize("NFKC")).toContain(name);
});
