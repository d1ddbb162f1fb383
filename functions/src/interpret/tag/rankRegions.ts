import currencyByCountry from "country-to-currency";

import { FOREIGN_CURRENCY_PRIORS } from "../../data/currencySigns";
import { DEFAULT_DATE_ORDERS, type Region } from "../../data/regions/region";
import { REGIONS } from "../../data/regions/regions";
import { COUNTRY_WEIGHTS } from "../../data/weights";
import { addProbabilities, type Features, scoreFeatures } from "../scoring";
import { findRegionClues, type RegionClues } from "./findRegionClues";
import type { PriceFormat } from "./priceFormat";
import type { Tokens } from "./tokenizeText";
import type { LanguageShares } from "./voteOnLanguage";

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

type CountryFeatures = Features<keyof typeof COUNTRY_WEIGHTS>;

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(currencyByCountry));
/** Further words of one kind add little: a menu may name many foreign places. */
const MAX_WORD_COUNT = 3;
/** Limits the penalty for a foreign language, as hotels and online services write English. */
const MIN_LANGUAGE_SHARE = 0.4;
/** Either of two addresses may be the seller's, however many clues the customer's gives. */
const MAX_MARGIN_OVER_ADDRESS = 1;
const UNLISTED_REGION: Omit<Region, "code"> = { prior: 2, languages: ["en"] };

/** Returns every region with the probability that the document is from it, highest first. */
export function rankRegions(
  rows: Tokens[],
  languageShares: LanguageShares,
  priceFormat: PriceFormat,
  hints: CountryHints,
): RankedRegion[] {
  const clues = findRegionClues(rows);
  const candidates = listRegions(hints).map((region) => {
    const currency = CURRENCY_BY_COUNTRY.get(region.code) ?? null;
    const features = {
      prior: region.prior,
      isDeclared: region.code === hints.declaredCountry,
      isDeviceRegion: region.code === hints.region,
      ...compareConventions(region, languageShares, priceFormat),
      ...matchClues(region, currency, clues),
    };
    const hasAddress = Boolean(features.uniquePatternCount && features.placeCount);
    return { region, currency, hasAddress, score: scoreFeatures(features, COUNTRY_WEIGHTS) };
  });
  const minAddressScore = hints.declaredCountry
    ? -Infinity
    : Math.max(...candidates.map(({ score }) => score)) - MAX_MARGIN_OVER_ADDRESS;
  return addProbabilities(
    candidates.map(({ region, currency, hasAddress, score }) => ({
      region,
      currency,
      score: hasAddress ? Math.max(score, minAddressScore) : score,
    })),
  );
}

/** A hinted country without an entry in `REGIONS` takes part with default conventions. */
function listRegions({ region, declaredCountry }: CountryHints): Region[] {
  const unlistedRegions = [...new Set([region, declaredCountry])]
    .filter((code) => code !== null)
    .filter((code) => REGIONS.every((listed) => listed.code !== code))
    .map((code) => ({ ...UNLISTED_REGION, code }));
  return [...REGIONS, ...unlistedRegions];
}

function compareConventions(
  region: Region,
  languageShares: LanguageShares,
  { decimalSeparator, fractionDigitCount }: PriceFormat,
): CountryFeatures {
  const shares = region.languages.map((code) => languageShares.get(code) ?? 0);
  return {
    languageMismatch: 1 - Math.max(MIN_LANGUAGE_SHARE, ...shares),
    decimalSeparatorMismatch:
      decimalSeparator !== null &&
      decimalSeparator !== (region.decimalSeparator ?? decimalSeparator),
    priceFormatMismatch: (region.hasIntegerPrices ?? false) !== (fractionDigitCount === 0),
  };
}

function matchClues(region: Region, currency: string | null, clues: RegionClues): CountryFeatures {
  const countWords = (kind: "terms" | "places") =>
    Math.min(
      MAX_WORD_COUNT,
      clues.words.filter((word) => word.region === region && word.kind === kind).length,
    );
  const countPatterns = (patterns: RegExp[] = []) =>
    patterns.filter((pattern) => pattern.test(clues.text)).length;
  const ownSigns = clues.signs.filter(
    ({ currencies }) => currency !== null && currencies.includes(currency),
  );
  return {
    termCount: countWords("terms"),
    placeCount: countWords("places"),
    uniquePatternCount: countPatterns(region.uniquePatterns),
    sharedPatternCount: countPatterns(region.sharedPatterns),
    hasCallingCode: clues.phonePrefixes.some((prefix) =>
      prefix.startsWith(String(region.callingCode)),
    ),
    hasDomain: clues.domains.includes(region.domain ?? region.code.toLowerCase()),
    hasTaxRate: region.taxRates?.some((percent) => clues.percents.includes(percent)),
    // The added half keeps one misread sign from counting as much as many.
    ownCurrencyShare: ownSigns.length / (clues.signs.length + 0.5),
    hasLocalOnlyCurrency: ownSigns.some(({ currencies }) =>
      currencies.every((code) => !(code in FOREIGN_CURRENCY_PRIORS)),
    ),
    logDateOrderProbability: clues.dateOrder
      ? Math.log((region.dateOrders ?? DEFAULT_DATE_ORDERS)[clues.dateOrder])
      : 0,
  };
}
