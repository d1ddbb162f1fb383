import { distance } from "fastest-levenshtein";

import { LANGUAGES } from "../../data/languages/languages";
import { splitPhraseList } from "../../data/phraseList";
import { foldText } from "../text/foldText";

/** Month numbers from 1 to 12 by folded name, in all languages. */
export const MONTH_BY_NAME = new Map(
  LANGUAGES.flatMap(({ months }) =>
    months.flatMap((names, index) =>
      splitPhraseList(foldText(names))
        .flatMap(listSpellings)
        .map((name) => [name, index + 1] as const),
    ),
  ),
);

/** Returns the month whose name is one edit away from `word`, if there is exactly one. */
export function findSimilarMonth(word: string): number | undefined {
  const similarNames = [...MONTH_BY_NAME.keys()].filter((name) => distance(name, word) === 1);
  const [month, otherMonth] = new Set(similarNames.map((name) => MONTH_BY_NAME.get(name)));
  return otherMonth === undefined ? month : undefined;
}

/** Adds the common misreadings of `name`: "ju1", "jui", "0ct", "0ec". */
function listSpellings(name: string): string[] {
  return [name, name.replace("l", "1"), name.replace("l", "i"), name.replace(/^[od]/, "0")];
}
