import { calculateTax, createDerivedTotals } from "../derivedTax";
import {
  parseCompactDate,
  parseCountry,
  parseCurrency,
  parseName,
  parseNumber,
} from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

const LINE_INDEX = { name: 5, country: 10, amount: 18, currency: 19, trailer: 30, billingData: 31 };
const INVOICE_DATE_TAG = "11";
const TAX_DETAILS_TAG = "32";
/** `/tag/value`, where a backslash escapes a slash in the value. */
const BILLING_TAG_PATTERN = /\/(\d\d)\/((?:\\.|[^/\\])*)/g;

function getBillingValue(billingData: string, tag: string): string {
  if (!billingData.startsWith("//S1/")) return "";
  const matches = [...billingData.matchAll(BILLING_TAG_PATTERN)];
  return matches.find((match) => match[1] === tag)?.[2] ?? "";
}

/** `entry` is a rate that applies to the whole `total`, or `rate:netAmount`. */
function calculateEntryTax(entry: string, total: number): number | undefined {
  const [percentText, netText] = entry.split(":");
  const percent = parseNumber(percentText);
  if (percent === undefined || percent < 0) return undefined;
  if (netText === undefined) return calculateTax(total, percent, "gross");
  const netAmount = parseNumber(netText);
  return netAmount === undefined ? undefined : calculateTax(netAmount, percent, "net");
}

/** Parses a Swiss payment slip, with its optional Swico S1 billing data. */
export function parseSwissQrBill(payload: string): StructuredFacts | null {
  const lines = payload.split(/\r?\n/);
  if (lines[0] !== "SPC" || lines[LINE_INDEX.trailer] !== "EPD") return null;

  const billingData = lines[LINE_INDEX.billingData] ?? "";
  const total = parseNumber(lines[LINE_INDEX.amount]);
  const facts: StructuredFacts = {
    source: "swissQrBill",
    vendor: parseName(lines[LINE_INDEX.name]),
    country: parseCountry(lines[LINE_INDEX.country]),
    currency: parseCurrency(lines[LINE_INDEX.currency]),
    date: parseCompactDate(`20${getBillingValue(billingData, INVOICE_DATE_TAG)}`),
  };
  // An amount of 0.00 marks a slip that is not to be paid, whatever the invoice's total is.
  if (!total) return facts;

  const taxes = getBillingValue(billingData, TAX_DETAILS_TAG)
    .split(";")
    .map((entry) => calculateEntryTax(entry, total));
  return taxes.every((tax) => tax !== undefined)
    ? { ...facts, ...createDerivedTotals(total, taxes) }
    : { ...facts, total };
}
