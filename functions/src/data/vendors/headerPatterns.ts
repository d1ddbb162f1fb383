/** Formats that make a line an address even without a known word for "street". */
export const ADDRESS_PATTERNS = [
  // 75004 Paris
  /(?:^|[,•·|-] ?)\d{5} ?\p{L}{3}/u,
  // CH-6005 Luzern, 4500 Huy
  /^[A-Z]{1,2}-\d{4} ?\p{L}{3}|^\d{4} \p{L}{3,}$/u,
  // 1249-109 Lisboa, 30140-140
  /\b\d{4,5}-\d{3}(?![\d-])/,
  // Austin, TX 78701
  /\b[A-Z]{2},? ?\d{5}(?!\d)/,
  // EH3 8DN, V7T 1B6
  /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d]\b/,
  // 2400 N. Lamar
  /^\d{2,5} [NSEW]\.? \w/,
  // Amselweg 4, Hauptstr. 12
  /\p{L}(?:weg|str\.?) ?\d/iu,
  // C/ Mayor 3
  /^C\/\D+\d/,
];

/** The one-line sender above a letter's recipient: a name, a street and a town. */
export const RETURN_ADDRESS_PATTERN = /^\D+[•·|,-]\D+\d[^•·|,]*[•·|,-]\D*\d{4}/;

/** Where a name ends, if other details follow on its line. */
export const NAME_END_PATTERNS = [
  /[•·|]|!\s/,
  // A dash or a comma before an address
  /(?: [-–—]|[-–—] |,)(?=.*\d)/,
  // The same where OCR lost the spaces: "Vogt-Amselweg 4-50667 Köln"
  /-(?=[^-]{6,} \d+\w? ?-)/,
  // A store or registration number
  /\([^)]*\d| ?(?:store )?#| n[o°r][.:] ?\d| \d{4,}/i,
];

/** What precedes a name: a labelled tax number in Brazil, and "de" before the owner in Portugal. */
export const NAME_PREFIX_PATTERN = /^(?:[A-Z]{3,4}:? ?\d[\d./-]{12,}|de:?) (?=\p{L}{3})/u;
