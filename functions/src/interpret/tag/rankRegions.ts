import currencyByCountry from "country-to-currency";

import { splitPhraseList } from "../../data/phraseList";
import type { Region } from "../../data/regions/region";
import { REGIONS } from "../../data/regions/regions";
import { COUNTRY_WEIGHTS } from "../../data/weights";
import { addProbabilities, scoreFeatures } from "../scoring";
import { createPhraseMatcher } from "../text/phraseMatcher";
import type { LanguageShares } from "./voteOnLanguage";
import type { PriceFormat } from "./priceFormat";
import type { Tokens } from "./tokenizeText";

export interface CountryHints {
  /** The device's region. */
  region: string | null;
  /** The country that a fiscal code or an embedded invoice states. */
  declaredCountry: string | null;
}

export interface RankedRegion {
  region: Region;
  currency: string | null;
  probability: number;
}

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(currencyByCountry));
const CALLING_CODE_PATTERN = /(?:\+ ?\(?|(?:tel|fon|phone)\W*00)(\d{2,3})[\d ().-]{7}/g;
const DOMAIN_PATTERN = /(?:(?:www\.|@|\/\/)[a-z\d.-]{2,60}|\.com?)\.([a-z]{2})(?![a-z\d]|\.[a-z])/g;
/** Further clues of one kind add little: a menu may name many foreign places. */
const MAX_CLUE_COUNT = 3;

const matchRegionWords = createPhraseMatcher(
  REGIONS.flatMap((region) =>
    (["terms", "places"] as const).flatMap((kind) =>
      splitPhraseList(region[kind] ?? "").map((phrase) => [phrase, { region, kind }] as const),
    ),
  ),
);

/** Returns every region with the probability that the document is from it, highest first. */
export function rankRegions(
  rows: Tokens[],
  languageShares: LanguageShares,
  priceFormat: PriceFormat,
  hints: CountryHints,
): RankedRegion[] {
  const text = rows.map(({ foldedText }) => foldedText).join("\n");
  const words = [
    ...new Set(
      rows
        .flatMap(({ foldedText }) => matchRegionWords(foldedText))
        .flatMap(({ values, isWholeWord, start, end }) =>
          isWholeWord || end - start > 5 ? values : [],
        ),
    ),
  ];
  const callingCodes = [...text.matchAll(CALLING_CODE_PATTERN)].map((match) => match[1] ?? "");
  const domains = new Set([...text.matchAll(DOMAIN_PATTERN)].map((match) => match[1]));
  const percents = new Set(rows.flatMap(({ rates }) => rates.map(({ percent }) => percent)));
  const signs = rows.flatMap(({ currencySigns }) => currencySigns);
  const countPatterns = (patterns: RegExp[] = []) =>
    patterns.filter((pattern) => pattern.test(text)).length;

  const candidates = listRegions(hints).map((region) => {
    const currency = CURRENCY_BY_COUNTRY.get(region.code) ?? null;
    const countWords = (kind: "terms" | "places") =>
      Math.min(
        MAX_CLUE_COUNT,
        words.filter((word) => word.region === region && word.kind === kind).length,
      );
    const signCount = signs.filter(
      ({ currencies }) => currency !== null && currencies.includes(currency),
    ).length;
    const languageShare = Math.max(
      0.4,
      ...region.languages.map((code) => languageShares.get(code) ?? 0),
    );
    const features = {
      prior: region.prior,
      isDeclared: region.code === hints.declaredCountry,
      isDeviceRegion: region.code === hints.region,
      languageMismatch: 1 - languageShare,
      decimalSeparatorMismatch:
        Boolean(region.decimalSeparator && priceFormat.decimalSeparator) &&
        region.decimalSeparator !== priceFormat.decimalSeparator,
      priceFormatMismatch:
        Boolean(region.hasIntegerPrices) !== (priceFormat.fractionDigitCount === 0),
      termCount: countWords("terms"),
      placeCount: countWords("places"),
      uniquePatternCount: countPatterns(region.uniquePatterns),
      sharedPatternCount: countPatterns(region.sharedPatterns),
      hasCallingCode: callingCodes.some((digits) => digits.startsWith(String(region.callingCode))),
      hasDomain: domains.has(region.domain ?? region.code.toLowerCase()),
      hasTaxRate: region.taxRates?.some((percent) => percents.has(percent)),
      currencySignMatch: signCount / (signs.length + 0.5),
    };
    return { region, currency, score: scoreFeatures(features, COUNTRY_WEIGHTS) };
  });
  return addProbabilities(candidates);
}

/** A hinted country without an entry in `REGIONS` takes part with default conventions. */
function listRegions({ region, declaredCountry }: CountryHints): Region[] {
  const unlistedCodes = [...new Set([region, declaredCountry])].filter(
    (code): code is string => code !== null && !REGIONS.some((listed) => listed.code === code),
  );
  return [
    ...REGIONS,
    ...unlistedCodes.map((code): Region => ({ code, prior: 2, languages: ["en"] })),
  ];
}
