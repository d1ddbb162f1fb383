const ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const ACCENTED_LETTERS = "àáâãäçèéêëíîïñóôõöùúûü";

/** The recognizer's output classes, in order. Changing them requires retraining its head. */
export const ALPHABET = [
  "",
  ...ASCII,
  ...ACCENTED_LETTERS,
  ...ACCENTED_LETTERS.toUpperCase(),
  ..."ß€£¥°",
];

/** The CTC blank class. */
export const BLANK_INDEX = ALPHABET.indexOf("");
export const SPACE_INDEX = ALPHABET.indexOf(" ");
