import type { BrandMatch } from "./brandIndex";
import type { LanguageCode } from "../../data/languages/language";
import { splitPhraseList } from "../../data/phraseList";
import { VENDOR_TERMS_BY_LANGUAGE } from "../../data/vendors/languages";
import { foldText } from "../text/foldText";

const PARTICLES = new Set(
  Object.values(VENDOR_TERMS_BY_LANGUAGE).flatMap(({ particles }) => splitPhraseList(particles)),
);

const SPELLINGS_BY_LANGUAGE = new Map(
  Object.entries(VENDOR_TERMS_BY_LANGUAGE).map(([language, { accentedWords }]) => [
    language,
    new Map(splitPhraseList(accentedWords).map((word) => [foldText(word), word])),
  ]),
);

/** A word without vowels, or single letters joined by punctuation: "BBQ", "B&Q", "J.R.". */
const INITIALISM_PATTERN =
  /^(?!ST\.?$|MRS?\.?$|DR\.?$)[^AEIOUYÀ-Ý\p{Ll}]+$|^(?:\p{Lu}[.&/])+\p{Lu}?$/u;
/** The first letter of a word, also after a hyphen, an elision ("L'Étoile") or "Mc". */
const INITIAL_LETTER_PATTERN = /(?<=^|[-(./&]|^\p{L}'|^mc)\p{L}/gu;

export function isParticle(word: string): boolean {
  return PARTICLES.has(word.toLowerCase());
}

/** Restores the case and accents of `name`. Mixed case is the vendor's own, and is kept. */
export function formatName(name: string, brand: BrandMatch | null, language: LanguageCode): string {
  // OCR misreads the case of single letters, so one in lower case does not make a mixed case.
  const isSingleCase = !/\p{Lu}\p{Ll}{2}/u.test(name);
  const spellings = SPELLINGS_BY_LANGUAGE.get(language);
  const words = (isSingleCase ? convertToTitleCase(name) : name)
    .replace(/\p{Lu}\p{Ll}+/gu, (word) =>
      capitalizeWord(spellings?.get(word.toLowerCase()) ?? word),
    )
    .split(" ");
  // Within a name in mixed case, a brand may be a person's first name.
  if (brand && (brand.isWholeName || isSingleCase)) {
    words.splice(brand.startIndex, brand.endIndex - brand.startIndex, brand.name);
  }
  return words.join(" ");
}

function convertToTitleCase(name: string): string {
  const words = name.split(" ").map((word, index, { length }) => {
    if (index > 0 && index < length - 1 && isParticle(word)) return word.toLowerCase();
    return INITIALISM_PATTERN.test(word) ? word : capitalizeWord(word);
  });
  return words.join(" ");
}

function capitalizeWord(word: string): string {
  return word.toLowerCase().replace(INITIAL_LETTER_PATTERN, (letter) => letter.toUpperCase());
}
