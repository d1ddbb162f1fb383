import { findDamagedPrice } from "./findDamagedPrice";
import { matchKeywords, resemblesTaxLabel, selectKeywords } from "./findKeywords";
import { markSuggestedTips } from "./markSuggestedTips";
import { detectPriceFormat, type PriceFormat } from "./priceFormat";
import { type CountryHints, rankRegions } from "./rankRegions";
import { hasKeyword, resolveRole } from "./resolveRole";
import { tagAmounts } from "./tagAmounts";
import type { TaggedDate, TaggedDocument, TaggedKeyword, TaggedRow } from "./taggedDocument";
import { tokenizeText, type Tokens } from "./tokenizeText";
import { voteOnLanguage } from "./voteOnLanguage";
import { type RoleList, TOTAL_ROLES } from "../../data/amountRoles";
import type { Row } from "../layout/row";

const MIN_COUNTRY_PROBABILITY = 0.5;
/** A price is expected after these labels, however badly it was read. */
const PRICED_ROLES: RoleList = [...TOTAL_ROLES, "subtotal", "cash", "change"];

/** Marks amounts, dates, rates and labels, and votes on the language and the country. */
export function tagDocument(rows: Row[], hints: CountryHints): TaggedDocument {
  const tokenizedRows = rows.map((row) => ({ ...row, ...tokenizeText(row.text) }));
  const matchesByRow = tokenizedRows.map(({ foldedText }) => matchKeywords(foldedText));
  const languageShares = voteOnLanguage(matchesByRow.flat());
  const priceFormat = detectPriceFormat(tokenizedRows);
  const regions = rankRegions(tokenizedRows, languageShares, priceFormat, hints);
  const taggedRows = tokenizedRows.map((row, index) =>
    tagRow(row, selectKeywords(matchesByRow[index] ?? [], languageShares), priceFormat),
  );

  return {
    rows: markSuggestedTips(taggedRows),
    language: [...languageShares].find(([, share]) => share === 1)?.[0] ?? "en",
    country:
      regions.find(({ probability }) => probability > MIN_COUNTRY_PROBABILITY)?.region.code ?? null,
    regions,
    priceFormat,
  };
}

function tagRow(row: Row & Tokens, keywords: TaggedKeyword[], priceFormat: PriceFormat): TaggedRow {
  const role = resolveRole(keywords);
  const amounts = tagAmounts(row, priceFormat);
  const prices = amounts.filter(({ isMonetary }) => isMonetary);
  const lacksPrice =
    prices.length === 0 && PRICED_ROLES.includes(role) && !hasKeyword({ keywords }, "count");
  const damagedPrice = lacksPrice ? findDamagedPrice(row, amounts, priceFormat) : null;
  return {
    ...row,
    keywords,
    role,
    resemblesTax: role === null && prices.length > 0 && resemblesTaxLabel(row.foldedText),
    amounts,
    alternativeDates: findAlternativeDates(row),
    prices: damagedPrice ? [damagedPrice] : prices,
  };
}

function findAlternativeDates(row: Row): TaggedDate[] {
  return row.cells.flatMap(({ alternatives, start, end }) =>
    alternatives.flatMap(({ text }) =>
      tokenizeText(text).dates.map((date) => ({
        ...date,
        start: Math.min(start + date.start, end - 1),
        end: Math.min(start + date.end, end),
      })),
    ),
  );
}
