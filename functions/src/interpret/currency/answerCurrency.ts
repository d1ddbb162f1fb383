import { isCurrencyCode } from "../../../../contract/currency";
import { TOTAL_ROLES } from "../../data/amountRoles";
import { FOREIGN_CURRENCY_PRIORS, RARE_CURRENCY_PRIOR } from "../../data/currencySigns";
import { CURRENCY_WEIGHTS } from "../../data/weights";
import type { FieldAnswer } from "../fieldAnswer";
import { addProbabilities, type Features, scoreFeatures, sumProbabilities } from "../scoring";
import type { StructuredFacts } from "../structured/structuredFacts";
import type { TaggedCurrencySign, TaggedDocument, TaggedRow } from "../tag/taggedDocument";

type PrintedSign = TaggedCurrencySign & { row: TaggedRow };

/** Below this, the user's default currency is a better guess. */
const MIN_PROBABILITY = 0.4;
/** Two totals that differ by a smaller factor may be in one currency, before and after a discount. */
const MIN_EXCHANGE_RATE = 3;

/** Weighs the printed signs and codes against the currency of the document's country. */
export function answerCurrency(
  { rows, regions }: TaggedDocument,
  facts: StructuredFacts[],
): FieldAnswer<string> {
  const firstTotal = rows.map(getTotal).find(Boolean) ?? 0;
  const signs = rows
    .flatMap((row) => row.currencySigns.map((sign) => ({ ...sign, row })))
    .filter(
      ({ isCode, row }) => (isCode || row.prices.length > 0) && !isConversion(row, firstTotal),
    );
  // A conversion into a second currency follows the total.
  const firstTotalSign = signs.find(({ row, isCode }) => isCode && TOTAL_ROLES.includes(row.role));
  const codes = new Set([
    ...[...facts, ...regions].flatMap(({ currency }) => currency ?? []),
    ...signs.flatMap(({ currencies }) => currencies),
  ]);

  const [best] = addProbabilities(
    [...codes].filter(isCurrencyCode).map((code) => {
      const localProbability = sumProbabilities(regions, ({ currency }) => currency === code);
      const features = {
        logPrior: Math.log(
          localProbability + (FOREIGN_CURRENCY_PRIORS[code] ?? RARE_CURRENCY_PRIOR),
        ),
        isStructured: facts.some(({ currency }) => currency === code),
        isFirstTotalCurrency: firstTotalSign?.currencies.includes(code),
        ...describeSigns(signs.filter(({ currencies }) => currencies.includes(code))),
      };
      return { code, score: scoreFeatures(features, CURRENCY_WEIGHTS) };
    }),
  );
  if (!best || best.probability < MIN_PROBABILITY) return { value: null, confidence: 0 };
  return { value: best.code, confidence: best.probability };
}

function getTotal({ role, prices }: TaggedRow): number {
  return TOTAL_ROLES.includes(role) ? Math.abs(prices[0]?.value ?? 0) : 0;
}

/** True for "Total USD 20.47" below a total of 348.00 pesos. */
function isConversion(row: TaggedRow, firstTotal: number): boolean {
  const total = getTotal(row);
  return total > 0 && total * MIN_EXCHANGE_RATE < firstTotal;
}

function describeSigns(signs: PrintedSign[]): Features<keyof typeof CURRENCY_WEIGHTS> {
  const codes = signs.filter(({ isCode }) => isCode);
  const uniqueSigns = signs.filter(({ currencies }) => currencies.length === 1);
  const sharedSigns = signs.filter(({ currencies }) => currencies.length > 1);
  const rowsWithSharedSign = new Set(sharedSigns.map(({ row }) => row));
  return {
    logUniqueSignCount: Math.log2(1 + uniqueSigns.length),
    hasUniqueSignOnTotalRow: uniqueSigns.some(({ row }) => TOTAL_ROLES.includes(row.role)),
    hasSharedSign: sharedSigns.length > 0,
    hasSignInTextLayer: signs.some(({ row }) => row.prices[0]?.cell.source === "textLayer"),
    hasCode: codes.length > 0,
    hasCodeBesideSharedSign: codes.some(({ row }) => rowsWithSharedSign.has(row)),
  };
}
