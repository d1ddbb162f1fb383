/** Log-odds that a candidate is the vendor's name. `interpret/vendor/*Features.ts` define them. */
export const VENDOR_WEIGHTS = {
  isFirstName: 1.5,
  logRowIndex: -1,
  logHeight: 1.5,
  addressProximity: 2,
  precedesContact: 1,
  precedesImprint: 2,
  precedesRegistrationNumber: 4,
  sharesLineWithAddress: 1,
  followsAddress: -1.5,
  followsReturnAddress: -2,
  isIntroduced: 3.2,
  isInCustomerBlock: -5,
  isJoined: 0.5,
  isFromDomain: -1.5,
  isBrandMention: 1.5,

  isBrand: 1.8,
  containsBrand: 1.6,
  resemblesBrand: 1,
  matchesDomain: 2.5,
  isRepeated: 1.2,
  isFragment: -2.5,

  hasLegalForm: 3,
  hasBusinessTerm: 1.5,
  isVenue: -3,

  isGeneric: -4,
  amountLabelShare: -2.5,
  isAddress: -5,
  isPlace: -3,
  isPaymentProvider: -5,
  boilerplateShare: -7,
  proseTermCount: -2,
  isFieldValue: -2.5,
  isBesideFigures: -2.5,
  nonLetterShare: -5,
  isShort: -2,
  excessWordCount: -0.8,
  lowerCaseWordCount: -0.9,
  misreadProbability: -8,
};
export type VendorFeature = keyof typeof VENDOR_WEIGHTS;

/** A document whose best candidate scores lower is taken not to show its vendor. */
export const MIN_VENDOR_SCORE = -1;
/** The score at which the only candidate is as likely wrong as right. */
export const EVEN_ODDS_SCORE = 1;
