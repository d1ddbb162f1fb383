const DOLLARS_AND_PESOS = [
  "USD",
  "CAD",
  "MXN",
  "AUD",
  "NZD",
  "SGD",
  "HKD",
  "ARS",
  "CLP",
  "COP",
  "UYU",
  "DOP",
  "BRL",
];

/** The currencies that each folded sign can stand for, the most common first. */
export const CURRENCIES_BY_SIGN: Record<string, string[]> = {
  $: DOLLARS_AND_PESOS,
  "€": ["EUR"],
  euro: ["EUR"],
  euros: ["EUR"],
  "£": ["GBP"],
  "¥": ["JPY", "CNY"],
  "₹": ["INR"],
  "₡": ["CRC"],
  "₱": ["PHP"],
  "฿": ["THB"],
  us$: ["USD"],
  u$s: ["USD"],
  ca$: ["CAD"],
  cdn$: ["CAD"],
  c$: ["CAD"],
  au$: ["AUD"],
  a$: ["AUD"],
  nz$: ["NZD"],
  hk$: ["HKD"],
  s$: ["SGD"],
  mx$: ["MXN"],
  rd$: ["DOP"],
  r$: ["BRL"],
  "s/": ["PEN"],
  fr: ["CHF"],
  sfr: ["CHF"],
  kr: ["SEK", "NOK", "DKK", "ISK"],
  zl: ["PLN"],
  kc: ["CZK"],
  rm: ["MYR"],
  rp: ["IDR"],
  rs: ["INR", "PKR", "LKR", "NPR"],
  dh: ["MAD", "AED"],
  dhs: ["AED", "MAD"],
  ksh: ["KES"],
};

/** ISO 4217 codes that count when printed. The others collide with words: ALL, CUP, PEN, TOP. */
export const PRINTED_CURRENCY_CODES = `USD, EUR, GBP, CHF, CAD, MXN, BRL, ARS, CLP, COP, UYU, CRC,
  AUD, NZD, SGD, HKD, MYR, INR, IDR, THB, PHP, JPY, CNY, KRW, TWD, VND, AED, QAR, KWD, BHD, OMR,
  JOD, TND, EGP, ZAR, SEK, NOK, DKK, ISK, PLN, CZK, HUF, BGN, UAH`;

/** Probability that a seller bills in this currency although its country has another. */
export const FOREIGN_CURRENCY_PRIORS: Record<string, number> = {
  USD: 0.02,
  EUR: 0.01,
  GBP: 0.005,
  CAD: 0.003,
  AUD: 0.003,
};
export const RARE_CURRENCY_PRIOR = 0.001;
