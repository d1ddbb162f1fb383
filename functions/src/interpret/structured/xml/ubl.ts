import { isCreditNoteType } from "./documentType";
import { parseInvoiceLine } from "./invoiceLine";
import { findElements, findText, findTextInCurrency, type XmlElement } from "./xmlElement";
import type { ExtractedLineItem } from "../../../../../contract/extraction";
import { negateCreditNote } from "../creditNote";
import { parseCountry, parseCurrency, parseIsoDate, parseName, parseNumber } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

function parseLine(line: XmlElement): ExtractedLineItem | null {
  return parseInvoiceLine({
    name: findText(line, "Item/Name"),
    quantity: findText(line, "InvoicedQuantity") ?? findText(line, "CreditedQuantity"),
    price: findText(line, "Price/PriceAmount"),
    priceQuantity: findText(line, "Price/BaseQuantity"),
    amount: findText(line, "LineExtensionAmount"),
  });
}

/** Parses a UBL 2 invoice or credit note, as used by Peppol and XRechnung. */
export function parseUbl(document: XmlElement): StructuredFacts | null {
  const rootName = "CreditNote" in document ? "CreditNote" : "Invoice";
  const [root] = findElements(document, rootName);
  const [seller] = findElements(root, "AccountingSupplierParty/Party");

  const total = parseNumber(findText(root, "LegalMonetaryTotal/TaxInclusiveAmount"));
  if (total === undefined) return null;
  const currency = parseCurrency(findText(root, "DocumentCurrencyCode"));
  const facts: StructuredFacts = {
    source: "ubl",
    vendor:
      parseName(findText(seller, "PartyName/Name")) ??
      parseName(findText(seller, "PartyLegalEntity/RegistrationName")),
    country: parseCountry(findText(seller, "PostalAddress/Country/IdentificationCode")),
    date: parseIsoDate(findText(root, "IssueDate")),
    currency,
    subtotal: parseNumber(findText(root, "LegalMonetaryTotal/TaxExclusiveAmount")),
    tax: parseNumber(findTextInCurrency(root, "TaxTotal/TaxAmount", currency)),
    total,
    lineItems: findElements(root, `${rootName}Line`)
      .map(parseLine)
      .filter((item) => item !== null),
  };
  const isCreditNote =
    rootName === "CreditNote" || isCreditNoteType(findText(root, "InvoiceTypeCode"));
  return isCreditNote ? negateCreditNote(facts) : facts;
}
