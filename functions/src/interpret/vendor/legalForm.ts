import { splitPhraseList } from "../../data/phraseList";
import { LEGAL_FORMS } from "../../data/vendors/legalForms";
import type { Span } from "../layout/row";
import { foldText } from "../text/foldText";
import { createFuzzyMatcher } from "../text/fuzzyMatcher";
import { countLetters } from "../text/letterCoverage";
import { createPhraseMatcher, type PhraseMatch } from "../text/phraseMatcher";

/** Shorter forms are also words and units, as in "Sa Pobla" and "2 kg Äpfel". */
const MIN_UNAMBIGUOUS_LENGTH = 4;
const MIN_FUZZY_LETTER_COUNT = 6;

const ENTRIES = splitPhraseList(LEGAL_FORMS).map((spelling) => [spelling, spelling] as const);
const matchExactForms = createPhraseMatcher(ENTRIES);
// Only forms of several words are far enough from ordinary words to be matched approximately.
const matchMisreadForms = createFuzzyMatcher(
  ENTRIES.filter(
    ([spelling]) => spelling.includes(" ") && countLetters(spelling) >= MIN_FUZZY_LETTER_COUNT,
  ),
);

/** Finds the first legal form in `text`, with its usual spelling. */
export function findLegalForm(text: string): (Span & { spelling: string }) | null {
  const foldedText = foldText(text);
  const [match] = [
    ...matchExactForms(foldedText).filter((exactMatch) => isLegalForm(exactMatch, text)),
    ...matchMisreadForms(foldedText).filter(({ start }) => /\W/.test(text.charAt(start - 1))),
  ].sort((first, second) => first.start - second.start);
  return match ? { start: match.start, end: match.end, spelling: match.values[0] ?? "" } : null;
}

function isLegalForm({ isWholeWord, start, end }: PhraseMatch<string>, text: string): boolean {
  // In spaced letters, as in "B E L E G", any last two look like a word.
  const followsWord = !/[\d'/(] ?$|(?:\b\w[ -]){3}$/.test(text.slice(0, start));
  const endsName = !/^(?: ?\p{L}|\d)/u.test(text.slice(end));
  return isWholeWord && ((followsWord && endsName) || end - start >= MIN_UNAMBIGUOUS_LENGTH);
}
