import { isCreditNoteType } from "./documentType";
import { parseInvoiceLine } from "./invoiceLine";
import { findElements, findText, findTextInCurrency, type XmlElement } from "./xmlElement";
import type { ExtractedLineItem } from "../../../../../contract/extraction";
import { negateCreditNote } from "../creditNote";
import {
  parseCompactDate,
  parseCountry,
  parseCurrency,
  parseName,
  parseNumber,
} from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** Factur-X, ZUGFeRD 2 and the CII syntax of XRechnung. */
const VERSION_2_NAMES = {
  root: "CrossIndustryInvoice",
  header: "ExchangedDocument",
  transaction: "SupplyChainTradeTransaction",
  agreement: "ApplicableHeaderTradeAgreement",
  settlement: "ApplicableHeaderTradeSettlement",
  totals: "SpecifiedTradeSettlementHeaderMonetarySummation",
  lineAgreement: "SpecifiedLineTradeAgreement",
  lineDelivery: "SpecifiedLineTradeDelivery",
  lineSettlement: "SpecifiedLineTradeSettlement",
  lineTotals: "SpecifiedTradeSettlementLineMonetarySummation",
};
type ElementNames = typeof VERSION_2_NAMES;

/** ZUGFeRD 1 has the same structure under other names. */
const VERSION_1_NAMES: ElementNames = {
  root: "CrossIndustryDocument",
  header: "HeaderExchangedDocument",
  transaction: "SpecifiedSupplyChainTradeTransaction",
  agreement: "ApplicableSupplyChainTradeAgreement",
  settlement: "ApplicableSupplyChainTradeSettlement",
  totals: "SpecifiedTradeSettlementMonetarySummation",
  lineAgreement: "SpecifiedSupplyChainTradeAgreement",
  lineDelivery: "SpecifiedSupplyChainTradeDelivery",
  lineSettlement: "SpecifiedSupplyChainTradeSettlement",
  lineTotals: "SpecifiedTradeSettlementMonetarySummation",
};

function parseLine(line: XmlElement, names: ElementNames): ExtractedLineItem | null {
  const [price] = findElements(line, `${names.lineAgreement}/NetPriceProductTradePrice`);
  return parseInvoiceLine({
    name: findText(line, "SpecifiedTradeProduct/Name"),
    quantity: findText(line, `${names.lineDelivery}/BilledQuantity`),
    price: findText(price, "ChargeAmount"),
    priceQuantity: findText(price, "BasisQuantity"),
    amount: findText(line, `${names.lineSettlement}/${names.lineTotals}/LineTotalAmount`),
  });
}

export function parseFacturX(document: XmlElement): StructuredFacts | null {
  const names = VERSION_1_NAMES.root in document ? VERSION_1_NAMES : VERSION_2_NAMES;
  const [header] = findElements(document, `${names.root}/${names.header}`);
  const [transaction] = findElements(document, `${names.root}/${names.transaction}`);
  const [seller] = findElements(transaction, `${names.agreement}/SellerTradeParty`);
  const [settlement] = findElements(transaction, names.settlement);
  const [totals] = findElements(settlement, names.totals);

  const total = parseNumber(findText(totals, "GrandTotalAmount"));
  if (total === undefined) return null;
  const currency = parseCurrency(findText(settlement, "InvoiceCurrencyCode"));
  const facts: StructuredFacts = {
    source: "facturX",
    vendor: parseName(findText(seller, "Name")),
    country: parseCountry(findText(seller, "PostalTradeAddress/CountryID")),
    date: parseCompactDate(findText(header, "IssueDateTime/DateTimeString")),
    currency,
    subtotal: parseNumber(findText(totals, "TaxBasisTotalAmount")),
    tax: parseNumber(findTextInCurrency(totals, "TaxTotalAmount", currency)),
    total,
    lineItems: findElements(transaction, "IncludedSupplyChainTradeLineItem")
      .map((line) => parseLine(line, names))
      .filter((item) => item !== null),
  };
  return isCreditNoteType(findText(header, "TypeCode")) ? negateCreditNote(facts) : facts;
}
