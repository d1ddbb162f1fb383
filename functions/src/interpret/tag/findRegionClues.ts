import { findProvenDateOrder } from "./findProvenDateOrder";
import type { TaggedCurrencySign } from "./taggedDocument";
import type { Tokens } from "./tokenizeText";
import { splitPhraseList } from "../../data/phraseList";
import type { DateOrder, Region } from "../../data/regions/region";
import { REGIONS } from "../../data/regions/regions";
import { findMatches } from "../text/findMatches";
import { createPhraseMatcher } from "../text/phraseMatcher";

/** What a document prints that may tell its country. */
export interface RegionClues {
  text: string;
  words: { region: Region; kind: "terms" | "places" }[];
  /** The first digits of each international phone number. */
  phonePrefixes: string[];
  domains: string[];
  percents: number[];
  signs: TaggedCurrencySign[];
  dateOrder: DateOrder | null;
}

const PHONE_PREFIX_PATTERN = /(?:\+ ?\(?|(?:tel|fon|phone)\W{0,4}00)(\d{2,3})[\d ().-]{7}/g;
const DOMAIN_PATTERN = /(?:(?:www\.|@|\/\/)[a-z\d.-]{2,60}|\.com?)\.([a-z]{2})(?![a-z\d]|\.[a-z])/g;
/** Shorter names occur inside other words by chance: "porto" in "portobello". */
const MIN_EMBEDDED_NAME_LENGTH = 6;
/** The rows searched at each end of a long document, where the seller's details stand. */
const EDGE_ROW_COUNT = 90;

const matchRegionWords = createPhraseMatcher(
  REGIONS.flatMap((region) =>
    (["terms", "places"] as const).flatMap((kind) =>
      splitPhraseList(region[kind] ?? "").map((phrase) => [phrase, { region, kind }] as const),
    ),
  ),
);

export function findRegionClues(allRows: Tokens[]): RegionClues {
  const rows = allRows.filter(
    (_, index) => Math.min(index, allRows.length - index) < EDGE_ROW_COUNT,
  );
  const text = rows.map(({ foldedText }) => foldedText).join("\n");
  const listCaptures = (pattern: RegExp) =>
    findMatches(text, pattern).map((match) => match[1] ?? "");
  const words = rows
    .flatMap(({ foldedText }) => matchRegionWords(foldedText))
    .filter(({ isWholeWord, start, end }) => isWholeWord || end - start >= MIN_EMBEDDED_NAME_LENGTH)
    .flatMap(({ values }) => values);
  return {
    text,
    words: [...new Set(words)],
    phonePrefixes: listCaptures(PHONE_PREFIX_PATTERN),
    domains: listCaptures(DOMAIN_PATTERN),
    percents: rows.flatMap(({ rates }) => rates.map(({ percent }) => percent)),
    signs: rows.flatMap(({ currencySigns }) => currencySigns),
    dateOrder: findProvenDateOrder(rows),
  };
}
