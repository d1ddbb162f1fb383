import type { Row } from "../layout/row";
import { matchKeywords, selectKeywords, voteOnLanguage } from "./findKeywords";
import { detectPriceFormat } from "./findNumbers";
import { type CountryHints, rankRegions } from "./rankRegions";
import { resolveRole } from "./resolveRole";
import { tagAmounts } from "./tagAmounts";
import type { TaggedDocument } from "./taggedDocument";
import { tokenizeText } from "./tokenizeText";

const MIN_COUNTRY_PROBABILITY = 0.5;

/** Marks amounts, dates, rates and labels, and votes on the language and the country. */
export function tagDocument(rows: Row[], hints: CountryHints): TaggedDocument {
  const tokenizedRows = rows.map((row) => {
    const tokens = tokenizeText(row.text);
    return { ...row, ...tokens, keywordMatches: matchKeywords(tokens.foldedText) };
  });
  const languageShares = voteOnLanguage(tokenizedRows.flatMap((row) => row.keywordMatches));
  const priceFormat = detectPriceFormat(tokenizedRows.map((row) => row.maskedText).join("\n"));
  const regions = rankRegions(tokenizedRows, languageShares, priceFormat, hints);

  return {
    rows: tokenizedRows.map(({ keywordMatches, ...row }) => {
      const keywords = selectKeywords(keywordMatches, languageShares);
      return {
        ...row,
        keywords,
        role: resolveRole(keywords),
        amounts: tagAmounts(row, priceFormat),
      };
    }),
    language: [...languageShares].find(([, share]) => share === 1)?.[0] ?? "en",
    country:
      regions.find(({ probability }) => probability > MIN_COUNTRY_PROBABILITY)?.region.code ?? null,
    regions,
    priceFormat,
  };
}
