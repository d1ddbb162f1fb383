import type { AmountRole } from "./amountRoles";
import type { Keyword } from "./languages/language";

// Weights are log-odds: a score margin of 2.2 over the next candidate means 90 %.

export const COUNTRY_WEIGHTS = {
  prior: 1,
  /** A fiscal code or an embedded invoice names the country. */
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
  hasDomain: 4.5,
  hasTaxRate: 1,
  ownCurrencyShare: 4,
  /** A sign such as CHF or R$, in which sellers elsewhere do not bill. */
  hasLocalOnlyCurrency: 3,
  logDateOrderProbability: 0.8,
};

export const CURRENCY_WEIGHTS = {
  logPrior: 1,
  isStructured: 12,
  logUniqueSignCount: 2.2,
  hasUniqueSignOnTotalRow: 1.8,
  /** Weak, as tills in any country print their default "$", and OCR reads S as $. */
  hasSharedSign: 1.5,
  hasSignInTextLayer: 4,
  /** "$14.00 CAD". */
  hasCodeBesideSharedSign: 5,
  hasCode: 1,
  isFirstTotalCurrency: 2,
};

export const DATE_LABEL_WEIGHTS: Partial<Record<Keyword, number>> = {
  issueDate: 5,
  date: 2,
  endDate: 1.5,
  startDate: -2.5,
  dueDate: -4,
  due: -4,
  otherFigure: -4,
};

export const DATE_WEIGHTS = {
  label: 1,
  /** This reading's share among the valid readings of the same printed date. */
  logOrderShare: 1,
  /** How usual any of those readings is in the country. */
  logFormatProbability: 0.5,
  isLoose: -2,
  isRepaired: -3,
  followsInvoiceTitle: 0.8,
  hasTime: 2,
  isFirst: 1,
  /** One of several dated rows with a price, as on a hotel's folio. */
  isLedgerEntry: -4,
  isInRange: -2.5,
  isInSentence: -1.5,
  readConfidence: 1,
  isAlternativeReading: -0.5,
  isStructured: 12,
  isInStructuredMonth: 5,
  isRepeated: 1.5,
  isFuture: -5,
  ageYears: -0.08,
  excessAgeYears: -0.2,
};

/** The score of the answer that no candidate is the document's date. */
export const NO_DATE_SCORE = -2;
/** A weaker candidate is not offered even as a flagged guess. */
export const MIN_DATE_SCORE = -3.5;

export const TOTAL_LABEL_WEIGHTS: Record<AmountRole, number> = {
  grandTotal: 5.5,
  due: 5,
  total: 4.5,
  gross: 4,
  taxOrGross: 4,
  card: 3,
  paid: 2.5,
  amount: 2,
  subtotal: 1.5,
  net: 1,
  cash: 1,
  rounding: 0.5,
  fee: 0.5,
  count: 0,
  tax: 0,

  unitPrice: -1,
  tip: -2,
  discount: -3,
  change: -3,
  taxEstimate: -3,
  withholding: -3,
  suggestion: -3,
  otherFigure: -3,
};

/** A label that is not beside its amount counts for this fraction of its weight. */
export const DISTANT_LABEL_FACTOR = 0.6;

export const TOTAL_WEIGHTS = {
  label: 1,
  isStructured: 12,
  logRowCount: 1.2,
  isAlsoPayment: 1,
  /** Cash that is not a round sum, with no change given. */
  isExactCash: 1.5,
  isLargest: 1,
  isBelowLabeledTotal: -1,
  isOneOfSeveralItems: -1.4,
  lacksFraction: -1.8,
  isTall: 1,
  equalsPaymentMinusChange: 4,
  equalsItemSum: 1,
  /** An earlier total plus a tip, fee or rounding, or minus a discount. */
  isAdjustedTotal: 2.8,
  /** That earlier total. */
  isSuperseded: -3.5,
  isRemainingBalance: -5,
  /** Another total plus the change. */
  isTendered: -2,
  /** The total of one section or one tax rate. */
  isPartOfTotal: -2.5,
  precedesTax: -3.5,
  includesSuggestedTip: -6,
  isForeignCurrency: -4,
  isZero: -8,
  /** Outweighs `isZero`. */
  isFullyDiscounted: 11,
  isDamaged: -2.5,
  isAlternativeReading: -0.3,
  isUnprinted: -3.5,
  derivationCount: 3.3,
  /** Nearly ties with a clearly read total, so that one is kept and flagged. */
  resemblesTotal: 4,
  resemblesUnclearTotal: 2.2,
};

/** The score of the answer that no candidate is the total. */
export const NO_TOTAL_SCORE = 1.5;
/** A weaker candidate is not offered even as a flagged guess. */
export const MIN_TOTAL_SCORE = -1;

/** An amount is a tax line when its score is positive. */
export const TAX_LINE_WEIGHTS = {
  bias: -1,
  hasInlineLabel: 3.5,
  hasDistantLabel: 2.5,
  hasAmbiguousLabel: 2,
  hasMisreadLabel: 0.55,
  isOnTaxRow: 1.5,
  matchesRowRate: 3,
  matchesKnownRate: 0.6,
  isOnTotalRow: 1.5,
  completesRowSum: 2,
  completesColumnSum: 1,
  isBesideTaxRow: 0.4,
  hasRate: 0.5,
  isLargestOnRow: -2.5,
  /** A rate that is printed without a percent sign. */
  isRate: -3,
  isLocalTaxBesideVat: -4,
};

export const TAX_WEIGHTS = {
  bias: -0.5,
  lineScore: 0.8,
  isStructured: 10,
  /** Computed from a fiscal code's gross amounts; the printed tax may be a cent off. */
  isComputedFromCode: 1,
  isRepeated: 0.5,
  addsDuplicate: -2,
  isLedgerSum: 6.5,
  isAlternativeReading: -0.5,
  isZero: -0.5,
  /** The total minus a net amount, where no tax line gives that value. */
  isDifference: -2,
  isUnprintedDifferenceWithLabel: 2.5,
};

export const SUM_WEIGHTS = {
  /** Total minus tax is printed as a net amount, apart from tips, fees and discounts. */
  netIsLabeled: 4,
  netIsPrinted: 2.5,
  matchesSeveralRates: 4.5,
  matchesPrintedRate: 3,
  matchesRegionalRate: 1.8,
  omitsTaxLine: -1,
  omitsVerifiedTaxLine: -2,
  /** The only printed net amount is neither total minus tax nor the total. */
  leavesNetUnexplained: -1,
  isTaxTooHigh: -8,
};
