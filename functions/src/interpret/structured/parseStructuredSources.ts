import { parseAustriaRksv } from "./qr/austriaRksv";
import { parseBrazilNfce } from "./qr/brazilNfce";
import { parseEpcPayment } from "./qr/epcPayment";
import { parseGermanyTse } from "./qr/germanyTse";
import { parseMexicoCfdi } from "./qr/mexicoCfdi";
import { parsePortugalAt } from "./qr/portugalAt";
import { parseSpainVerifactu } from "./qr/spainVerifactu";
import { parseSwissQrBill } from "./qr/swissQrBill";
import { parseTicketBai } from "./qr/ticketBai";
import type { StructuredFacts } from "./structuredFacts";
import { parseFacturX } from "./xml/facturX";
import { parseUbl } from "./xml/ubl";
import { parseXml } from "./xml/xmlElement";
import { MAX_AMOUNT } from "../../../../contract/extraction";
import type { Evidence } from "../../evidence";

// Each parser returns null for input that is malformed, in another format or not an expense.
const XML_PARSERS = [parseFacturX, parseUbl];
const QR_PARSERS = [
  parsePortugalAt,
  parseGermanyTse,
  parseAustriaRksv,
  parseSpainVerifactu,
  parseTicketBai,
  parseBrazilNfce,
  parseMexicoCfdi,
  parseSwissQrBill,
  parseEpcPayment,
];

/** A sum can exceed the limit although each of its fields is valid. */
function hasAmountsInRange({ subtotal, tax, total }: StructuredFacts): boolean {
  return [subtotal, tax, total].every((amount = 0) => Math.abs(amount) <= MAX_AMOUNT);
}

/** Returns what the embedded e-invoices, then the QR codes, state. No signature is verified. */
export function parseStructuredSources(
  evidence: Pick<Evidence, "embeddedXml" | "qrPayloads">,
): StructuredFacts[] {
  const documents = evidence.embeddedXml.map(parseXml).filter((document) => document !== null);
  // A code that is printed on every page counts once.
  const payloads = [...new Set(evidence.qrPayloads.map((payload) => payload.trim()))];
  return [
    ...documents.flatMap((document) => XML_PARSERS.map((parse) => parse(document))),
    ...payloads.flatMap((payload) => QR_PARSERS.map((parse) => parse(payload))),
  ]
    .filter((facts) => facts !== null)
    .filter(hasAmountsInRange);
}
