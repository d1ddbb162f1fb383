import { readFileSync } from "node:fs";

import type { Random } from "./random";
import { ALPHABET } from "../src/read/ocr/alphabet";

const DIGITS = "0123456789";
const CAPITALS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

const DICTIONARY_WORDS = ["american-english", "ngerman", "french", "spanish", "portuguese"]
  .flatMap((name) => readFileSync(`/usr/share/dict/${name}`, "utf8").split("\n"))
  .filter(
    (word) => /^.{2,8}$/.test(word) && [...word].every((letter) => ALPHABET.includes(letter)),
  );

/** One list per accented letter, so that rare letters are sampled as often as common ones. */
const ACCENTED_WORD_LISTS = ALPHABET.filter((letter) => /[ß-ü]/.test(letter))
  .map((letter) => DICTIONARY_WORDS.filter((word) => word.includes(letter)))
  .filter((words) => words.length > 0);

const RECEIPT_WORDS = `total subtotal tax VAT GST cash change tip card date qty amount due the of to
  for and a EUR USD GBP CHF summe MwSt betrag netto brutto bar rückgeld straße stück für zu und GmbH
  TVA TTC HT à payer espèces reçu café crédit qté n° de la le et IVA importe artículo número y el
  descripción cartão preço não serviço valor troco em do e o x kg`.split(/\s+/);

const AMOUNT_TEMPLATES =
  `#|#|#|#|#|#|-#|#-|# A|# B|#E|# E|# C|# F|#T|(#)|*#|# EUR|EUR #|$#|$#|$#|$ #|-$#|
R$ #|R$#|RM#|€#|€ #|#€|#€|# €|# €|-# €|£#|£#|£ #|-£#|¥#|@ #|#%|#€/kg|(€)|€|£|$`.split(/\|\n?/);

const WORD_TEMPLATES = [
  "#:",
  "#:",
  "#.",
  "#.",
  "#,",
  "#,",
  "# :",
  "(#)",
  "#!",
  "# -",
  "# &",
  "#'s",
];

type TokenGenerator = (random: Random) => string;

const TOKEN_GENERATORS: TokenGenerator[] = [
  ...Array<TokenGenerator>(11).fill(generateWord),
  ...Array<TokenGenerator>(4).fill(generateAmount),
  generateNumber,
  generateNumber,
  generateDate,
  generateTime,
  generateCode,
];

/** A line of the kind that receipts print, in any of the five languages. */
export function generateText(maxLength: number, random: Random): string {
  if (random.sampleBoolean(0.2)) return generateAmount(random);
  const tokens = Array.from({ length: random.sampleInteger(1, 4) }, () =>
    random.sampleItem(TOKEN_GENERATORS)(random),
  );
  const text = tokens.join(" ").slice(0, maxLength).trim();
  return random.sampleBoolean(0.45) ? text.toUpperCase() : text;
}

function generateWord(random: Random): string {
  const accentedWords = random.sampleItem(ACCENTED_WORD_LISTS);
  const words = random.sampleItem([
    DICTIONARY_WORDS,
    DICTIONARY_WORDS,
    RECEIPT_WORDS,
    accentedWords,
  ]);
  let word = random.sampleItem(words);
  if (random.sampleBoolean(0.5)) word = word.charAt(0).toUpperCase() + word.slice(1);
  return random.sampleBoolean(0.2) ? fillTemplate(random.sampleItem(WORD_TEMPLATES), word) : word;
}

function generateAmount(random: Random): string {
  const [decimalSeparator, groupSeparator] = random.sampleItem([".,", ",."]);
  let units = String(random.sampleInteger(0, random.sampleItem([9, 9, 99, 99, 999])));
  if (random.sampleBoolean(0.06)) units += groupSeparator + random.sampleString(DIGITS, 3);
  const cents = random.sampleBoolean(0.3) ? "00" : random.sampleString(DIGITS, 2);
  return fillTemplate(random.sampleItem(AMOUNT_TEMPLATES), units + decimalSeparator + cents);
}

function generateNumber(random: Random): string {
  const number = String(random.sampleInteger(1, random.sampleItem([2, 9, 25, 999, 99_999])));
  return random.sampleItem([number, number, number, `${number}%`, `${number}x`, `#${number}`]);
}

function generateDate(random: Random): string {
  const day = generateTwoDigits(random, 1, 31);
  const month = generateTwoDigits(random, 1, 12);
  const year = random.sampleItem(["", "20"]) + generateTwoDigits(random, 10, 35);
  const parts = random.sampleItem([
    [day, month, year],
    [month, day, year],
    [year, month, day],
  ]);
  return parts.join(random.sampleItem("//.-"));
}

function generateTime(random: Random): string {
  const suffix = random.sampleItem(["", "", " PM", "AM", `:${generateTwoDigits(random, 0, 59)}`]);
  return `${generateTwoDigits(random, 0, 23)}:${generateTwoDigits(random, 0, 59)}${suffix}`;
}

function generateCode(random: Random): string {
  const word = random.sampleItem(DICTIONARY_WORDS).normalize("NFD").replace(/\W/g, "");
  return random.sampleItem([
    random.sampleString(DIGITS, 5, 12),
    random.sampleString(CAPITALS, 1, 5),
    random.sampleString(CAPITALS, 1, 3) + random.sampleString(DIGITS, 2, 7),
    `${random.sampleString(DIGITS, 2, 4)}${random.sampleItem("-/")}${random.sampleString(DIGITS, 4)}`,
    random.sampleItem("*X=-").repeat(random.sampleInteger(1, 5)),
    `${word}${random.sampleItem("@/-_+=;?*&.:'")}${random.sampleItem(RECEIPT_WORDS)}`,
    `www.${word}.${random.sampleItem(["com", "de", "fr", "es", "pt"])}`,
  ]);
}

function generateTwoDigits(random: Random, min: number, max: number): string {
  return String(random.sampleInteger(min, max)).padStart(2, "0");
}

function fillTemplate(template: string, value: string): string {
  return template.split("#").join(value);
}
