import { QUANTITY_UNITS } from "../../data/items/itemTerms";
import { splitPhraseList } from "../../data/phraseList";

const UNIT = `(?:${Object.values(QUANTITY_UNITS).flatMap(splitPhraseList).join("|")})`;
const QUANTITY = String.raw`(?<![\d.,])\d+(?:[.,]\d+)?`;
const PRICE = String.raw`[$€£]?\s?\d*[.,] ?\d{2,4}(?:[pc]\b)?(?:/${UNIT}\b)?`;

/** "2 x 4,50", "0.540 kg @ $1.49", or with a two-letter code for the packaging: "2 BJ X 5,48". */
export const MULTIPLICATION_PATTERN = new RegExp(
  String.raw`\(?${QUANTITY}\s?(?:(?:${UNIT}|[a-z]{2})\.?\s?)?(?:[x×@]\s?|\*\s)${PRICE}\)?`,
  "i",
);

/** "3.000 PCS", "4.00 Units" */
export const MEASURE_PATTERN = new RegExp(String.raw`${QUANTITY}\s?${UNIT}x?(?![a-z])`, "gi");

/** "/kg", " EUR/Liter" */
export const PER_UNIT_PATTERN = new RegExp(
  String.raw`\s?(?:[$€£]|[a-z]{1,3})?\s?/\s?${UNIT}(?![a-z])`,
  "gi",
);

/** "2 ", "2x " or "2-" before a description, but not the start of "1/2", "0,4l" or "14oz". */
export const LEADING_COUNT_PATTERN =
  /^([1-9]\d?)(?:[.,]0+)?(?:\s?[xX×*]\s|\s|-(?=\p{L})|(?=\p{Lu}\p{L}{2}))/u;

/** An article number at the start of a text, optionally after its position: "001 7891234". */
export const LEADING_CODE_PATTERN = /^(?:(?:\d{1,3}\s)?\d{5,}|\[[\w-]+\])(?![\d.,])\s?/;
