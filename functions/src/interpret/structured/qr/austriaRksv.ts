import { sumGrossBands } from "../derivedTax";
import { parseIsoDate, parseNumbers } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** The fifth band mixes 19 % and 4.9 %. */
const BAND_PERCENTS = [20, 10, 13, 0, null];
/** Base64 of "TRA", which replaces the turnover counter on a training receipt. */
const TRAINING_MARKER = "VFJB";

function normalizeGermanNumber(text: string): string {
  return text.includes(",") ? text.replaceAll(".", "").replace(",", ".") : text;
}

/** Parses an Austrian till's code: 13 fields, each preceded by `_`. */
export function parseAustriaRksv(payload: string): StructuredFacts | null {
  if (!payload.startsWith("_R1-AT")) return null;
  // The till id and the receipt number may contain `_`, so fields are counted from the end.
  const [localTime = "", ...fields] = payload.split("_").slice(-10);
  const bands = fields.slice(0, BAND_PERCENTS.length).map(normalizeGermanNumber);
  const turnoverCounter = fields[BAND_PERCENTS.length];

  const grossAmounts = parseNumbers(bands, BAND_PERCENTS.length);
  if (!grossAmounts || turnoverCounter === TRAINING_MARKER) return null;
  return {
    source: "austriaRksv",
    country: "AT",
    currency: "EUR",
    date: parseIsoDate(localTime.split("T")[0]),
    ...sumGrossBands(grossAmounts, BAND_PERCENTS),
  };
}
