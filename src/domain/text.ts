// Letters that Unicode normalisation does not decompose.
const ASCII_BY_LETTER: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
};

/** Folds case, accents, apostrophes and spacing, so that "cafe" matches "Café". */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[ßæœøłđ]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** Orders by code unit, which is chronological for days and timestamps and needs no collator. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
