import currencyNames from "@/assets/generated/currencyNames.json";
import type { Language } from "@/src/domain/locale";
import { createSearchKey } from "@/src/domain/text";

const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "BRL", "MXN"];

/** Matches codes and names. An exact code comes first, then `preferredCodes`, then common ones. */
export function searchCurrencies(query: string, language: Language, preferredCodes: string[]) {
  const queryKey = createSearchKey(query);
  const leadingCodes = [queryKey.toUpperCase(), ...preferredCodes, ...COMMON_CURRENCIES];
  const getRank = (code: string) =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;

  return currencyNames[language]
    .filter(({ code, name }) => createSearchKey(`${code} ${name}`).includes(queryKey))
    .sort((left, right) => getRank(left.code) - getRank(right.code));
}
