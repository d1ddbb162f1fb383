import { splitPhraseList } from "../../data/phraseList";
import { LEGAL_FORMS } from "../../data/vendors/legalForms";
import type { Span } from "../layout/row";
import { foldText } from "../text/foldText";
import { createFuzzyMatcher } from "../text/fuzzyMatcher";
import { createPhraseMatcher } from "../text/phraseMatcher";

/** Shorter forms are one edit away from ordinary words. */
const MIN_FUZZY_LENGTH = 7;

const ENTRIES = splitPhraseList(LEGAL_FORMS).map((spelling) => [spelling, spelling] as const);
const matchExactForms = createPhraseMatcher(ENTRIES);
const matchMisreadForms = createFuzzyMatcher(
  ENTRIES.filter(([spelling]) => spelling.replaceAll(".", "").length >= MIN_FUZZY_LENGTH),
);

/** Shorter forms are also words and units, as in "Sa Pobla" and "2 kg Äpfel". */
const MIN_UNAMBIGUOUS_LENGTH = 4;

/** Finds the first legal form in `text`, with its usual spelling. */
export function findLegalForm(text: string): (Span & { spelling: string }) | null {
  const foldedText = foldText(text);
  const exactMatch = matchExactForms(foldedText).find(({ isWholeWord, start, end }) => {
    const isSuffix = !/[\d'/] ?$/.test(text.slice(0, start)) && !/^ ?\p{L}/u.test(text.slice(end));
    return isWholeWord && (isSuffix || end - start >= MIN_UNAMBIGUOUS_LENGTH);
  });
  const match = exactMatch ?? matchMisreadForms(foldedText)[0];
  return match ? { start: match.start, end: match.end, spelling: match.values[0] ?? "" } : null;
}
