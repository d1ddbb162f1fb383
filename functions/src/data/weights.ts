// Weights are log-odds: a lead of 2.2 over the next candidate means 90 %.

export const COUNTRY_WEIGHTS = {
  prior: 1,
  isDeclared: 12,
  isDeviceRegion: 4,
  languageMismatch: -7,
  decimalSeparatorMismatch: -2,
  priceFormatMismatch: -3,
  termCount: 5,
  placeCount: 2.5,
  uniquePatternCount: 5.5,
  sharedPatternCount: 2,
  hasCallingCode: 4.5,
  hasDomain: 4,
  hasTaxRate: 1,
  currencySignMatch: 4,
};
