import { isSEPACountry, isValidIBAN } from "ibantools";

import { formatDecimal } from "@/contract/decimal";
import { convertToMajorUnits } from "@/src/domain/money";

import type { Invoice } from "./invoice";

// Limits of the European Payments Council's QR code for credit transfers (EPC069-12).
const MAX_TOTAL_CENTS = 99_999_999_999;
const MAX_PAYEE_CHARACTERS = 70;
const MAX_REFERENCE_CHARACTERS = 140;
const MAX_PAYLOAD_BYTES = 331;

/** For an account in any other SEPA country, the code is valid only with a BIC. */
const EEA_IBAN_PATTERN =
  /^(AT|BE|BG|CY|CZ|DE|DK|EE|ES|FI|FR|GR|HR|HU|IE|IS|IT|LI|LT|LU|LV|MT|NL|NO|PL|PT|RO|SE|SI|SK)/;

function formatField(text: string, maxCharacters: number): string {
  return [...text.replace(/\s+/g, " ")].slice(0, maxCharacters).join("");
}

/** Returns the text of the payment QR code, or null if a SEPA transfer cannot pay the invoice. */
export function createEpcPayload({ seller, currency, total, number }: Invoice): string | null {
  const hasSepaAccount = isValidIBAN(seller.iban) && isSEPACountry(seller.iban.slice(0, 2));
  const isPayable = currency === "EUR" && total > 0 && total <= MAX_TOTAL_CENTS;
  if (!hasSepaAccount || !isPayable || seller.name === "") return null;
  if (seller.bic === "" && !EEA_IBAN_PATTERN.test(seller.iban)) return null;

  const fields = {
    serviceTag: "BCD",
    version: "002",
    characterSet: "1",
    identification: "SCT",
    bic: seller.bic,
    payee: formatField(seller.name, MAX_PAYEE_CHARACTERS),
    iban: seller.iban,
    amount: `EUR${formatDecimal(convertToMajorUnits(total, currency))}`,
    purpose: "",
    structuredReference: "",
    reference: formatField(number, MAX_REFERENCE_CHARACTERS),
  };
  const payload = Object.values(fields).join("\n");
  return new TextEncoder().encode(payload).length <= MAX_PAYLOAD_BYTES ? payload : null;
}
