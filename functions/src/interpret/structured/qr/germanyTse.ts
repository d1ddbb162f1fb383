import { z } from "zod";

import { sumGrossBands } from "../derivedTax";
import { parseIsoDate, parseNumbers } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** Standard, reduced, two farming flat rates that change from year to year, and zero. */
const BAND_PERCENTS = [19, 7, null, null, 0];
const TEMPORARY_RATES = { from: "2020-07-01", to: "2020-12-31", percents: [16, 5, null, null, 0] };

const timestampSchema = z.iso.datetime({ offset: true });
// The Swedish locale formats dates as YYYY-MM-DD.
const berlinDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone: "Europe/Berlin" });

function convertToBerlinDate(timestamp = ""): string | undefined {
  if (!timestampSchema.safeParse(timestamp).success) return undefined;
  return parseIsoDate(berlinDateFormat.format(new Date(timestamp)));
}

function getBandPercents(date: string | undefined): (number | null)[] {
  const { from, to, percents } = TEMPORARY_RATES;
  return date !== undefined && date >= from && date <= to ? percents : BAND_PERCENTS;
}

/** Parses the code of a German till's security module (DSFinV-K, Annex I). */
export function parseGermanyTse(payload: string): StructuredFacts | null {
  const [version, , processType, processData = "", , , , endTime] = payload.split(";");
  if (version !== "V0" || processType !== "Kassenbeleg-V1") return null;

  // Any kind but "Beleg" is a training, aborted or voided transaction.
  const [kind, bands = ""] = processData.split("^");
  const grossAmounts = parseNumbers(bands.split("_"), BAND_PERCENTS.length);
  if (kind !== "Beleg" || !grossAmounts) return null;

  const date = convertToBerlinDate(endTime);
  return {
    source: "germanyTse",
    country: "DE",
    currency: "EUR",
    date,
    ...sumGrossBands(grossAmounts, getBandPercents(date)),
  };
}
