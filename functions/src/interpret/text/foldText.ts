/** Characters that Unicode decomposition leaves unchanged. */
const ASCII_BY_CHARACTER: Record<string, string> = {
  ß: "s",
  ø: "o",
  ł: "l",
  "’": "'",
  "‘": "'",
  "´": "'",
  "‐": "-",
  "–": "-",
  "—": "-",
  "−": "-",
};

/** Returns `text` in lower case without accents. The length is unchanged, so spans stay valid. */
export function foldText(text: string): string {
  return text
    .replace(/[\u0080-\uffff]/g, (character) => {
      const baseCharacter = character.normalize("NFD").charAt(0).toLowerCase();
      return ASCII_BY_CHARACTER[baseCharacter] ?? baseCharacter;
    })
    .toLowerCase();
}
