/** Formats that make a line an address even without a known word for "street". */
export const ADDRESS_PATTERNS = [
  // 69002 Lyon
  /(?:^|[,•·|-] ?)\d{5} ?\p{L}{3}/u,
  // CH-3011 Bern, 9000 Gent
  /^[A-Z]{1,2}-\d{4} ?\p{L}{3}|^\d{4} \p{L}{3,}$/u,
  // 1000-001 Lisboa, 01000-000
  /\b\d{4,5}-\d{3}(?![\d-])/,
  // Austin, TX 78701
  /\b[A-Z]{2},? ?\d{5}(?!\d)/,
  // AB1 2CD, A1B 2C3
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
  // A greeting whose subject is the name
  / (?:thanks you|welcomes you|bedankt sich|dankt|vous (?:remercie|accueille|souhaite)|(?:les? |te )?agradece)\b/i,
  // A store or registration number
  /\([^)]*\d| ?(?:store )?#| n[o°r][.:] ?\d| \d{4,}/i,
];

/** What precedes a name: a tax number in Brazil, "de" in Portugal, or a copyright's year. */
export const NAME_PREFIX_PATTERN =
  /^(?:[A-Z]{3,4}:? ?\d[\d./-]{12,}|de:?|(?:Copyright |© ?)+\d{4}) (?=\p{L}{3})/u;

/** Words that are too common to mark the recipient without their punctuation: "To:", "M. Roy". */
export const RECIPIENT_PATTERN = /^(?:(?:To|TO|An|À|Pour|Para) ?:|M\. \p{Lu}\p{Ll}+ \p{Lu})/u;
