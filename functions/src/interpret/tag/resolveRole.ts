import type { TaggedKeyword } from "./taggedDocument";
import { AMOUNT_ROLE_RULES, type AmountRole } from "../../data/amountRoles";
import type { Keyword } from "../../data/languages/language";

/** Combines the keywords of one label: "total" + "excluding" + "tax" is the net amount. */
export function resolveRole(keywords: TaggedKeyword[]): AmountRole | null {
  if (keywords.length === 0) return null;
  return (
    AMOUNT_ROLE_RULES.find(({ sequence }) => containsSequence(keywords, sequence))?.role ?? null
  );
}

function containsSequence(keywords: TaggedKeyword[], sequence: Keyword[][]): boolean {
  let matchedCount = 0;
  for (const { keyword } of keywords) {
    if (sequence[matchedCount]?.includes(keyword)) matchedCount += 1;
  }
  return matchedCount === sequence.length;
}

export function hasKeyword(row: { keywords: TaggedKeyword[] }, ...expected: Keyword[]): boolean {
  return row.keywords.some(({ keyword }) => expected.includes(keyword));
}
