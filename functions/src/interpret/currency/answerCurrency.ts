import { FOREIGN_CURRENCY_PRIORS, RARE_CURRENCY_PRIOR } from "../../data/currencySigns";
import { CURRENCY_WEIGHTS } from "../../data/weights";
import { TOTAL_ROLES } from "../amounts/amountIndex";
import type { FieldAnswer } from "../fieldAnswer";
import { addProbabilities, scoreFeatures, sumProbabilities } from "../scoring";
import type { StructuredFacts } from "../structured/structuredFacts";
import type { TaggedDocument } from "../tag/taggedDocument";
import { isCurrencyCode } from "../../../../contract/currency";

/** Weighs the printed signs and codes against the currency of the document's country. */
export function answerCurrency(
  { rows, regions }: TaggedDocument,
  facts: StructuredFacts[],
): FieldAnswer<string> {
  const signs = rows.flatMap((row) =>
    row.currencySigns.map((sign) => ({
      ...sign,
      isOnPriceRow: row.amounts.some(({ isMonetary }) => isMonetary),
      isOnTotalRow: row.role !== null && TOTAL_ROLES.includes(row.role),
    })),
  );
  const codes = new Set([
    ...facts.flatMap(({ currency }) => currency ?? []),
    ...regions.flatMap(({ currency }) => currency ?? []),
    ...signs.flatMap(({ currencies }) => currencies),
  ]);

  const [best] = addProbabilities(
    [...codes].filter(isCurrencyCode).map((code) => {
      const localProbability = sumProbabilities(regions, ({ currency }) => currency === code);
      const matchingSigns = signs.filter(({ currencies }) => currencies.includes(code));
      const features = {
        logPrior: Math.log(
          localProbability + (FOREIGN_CURRENCY_PRIORS[code] ?? RARE_CURRENCY_PRIOR),
        ),
        isStructured: facts.some(({ currency }) => currency === code),
        logSignCount: Math.log2(
          1 + matchingSigns.filter(({ isOnPriceRow, isCode }) => isOnPriceRow || isCode).length,
        ),
        hasCode: matchingSigns.some(({ isCode }) => isCode),
        hasCodeOnTotalRow: matchingSigns.some(({ isCode, isOnTotalRow }) => isCode && isOnTotalRow),
      };
      return { code, score: scoreFeatures(features, CURRENCY_WEIGHTS) };
    }),
  );
  return { value: best?.code ?? null, confidence: best?.probability ?? 0 };
}
