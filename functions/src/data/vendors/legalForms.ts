import type { PhraseList } from "../phraseList";

/** Suffixes of registered company names, in their usual spelling. */
export const LEGAL_FORMS: PhraseList = `
  Inc., LLC, LLP, Ltd, Limited, PLC, Corp., Corporation, Co. Ltd, Pty Ltd, Pte Ltd, Pvt Ltd, DAC,
  ULC, PBC, GmbH, GmbH & Co. KG, GmbH & Co. OHG, Ges.m.b.H., mbH, AG, AG & Co. KG, SE & Co. KG, KG,
  OHG, GbR, UG, e.K., e.U., e.V., eG, S.A., SAS, SASU, SARL, EURL, SNC, SPRL, SRL, BVBA, Ltée,
  S.L., S.L.U., S.A.U., S.A.C., S.A. de C.V., S.A.B. de C.V., S. de R.L. de C.V., SpA, Lda,
  Unipessoal Lda, Ltda, Ltda ME, Ltda EPP, Eireli, Eireli ME, E.P.E., B.V., N.V., ApS, Sdn Bhd,
  Bhd, Berhad, S/B, Oy, A/S, S/A, s.r.o., Sp. z o.o., UAB, E.I.R.L., S.Coop.`;

/** French and Belgian companies may put their legal form first: "SARL Dupont". */
export const LEADING_LEGAL_FORM_PATTERN =
  /^(SARL|S\.A\.R\.L\.?|SASU?|EURL|SNC|SPRL) (?!au capital)/i;

/** A company number that the law requires directly after the registered name, as in Malaysia. */
export const REGISTRATION_NUMBER_PATTERN = /^\D{0,20}\d{5,} ?- ?[a-z]\b/i;
