/** Phrases separated by commas. Matching ignores case, accents, spaces and other punctuation. */
export type PhraseList = string;

export function splitPhraseList(phraseList: PhraseList): string[] {
  return phraseList
    .split(",")
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== "");
}
