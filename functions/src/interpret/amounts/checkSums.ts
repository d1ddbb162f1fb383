import type { SUM_WEIGHTS } from "../../data/weights";
import { isSameAmount, sumAmounts } from "../arithmetic";
import type { Features } from "../scoring";
import { type AmountContext, MAX_TAX_PERCENT } from "./amountContext";
import { type AmountIndex, NET_ROLES } from "./amountIndex";
import type { TaxLine } from "./findTaxLines";
import type { TaxCandidate } from "./proposeTaxes";
import type { TotalCandidate } from "./proposeTotals";

export type SumFeatures = Features<keyof typeof SUM_WEIGHTS>;

/** Bounds the subsets of adjustments at 2^6. */
const MAX_ADJUSTMENT_COUNT = 6;

/** Returns a function that tells how well a total and a tax agree with the other amounts. */
export function createSumChecker(context: AmountContext, taxLines: TaxLine[]) {
  const { index, itemSums, minorUnit } = context;
  const adjustments = listAdjustments(index);
  const tips = [0, ...index.listValues(["tip"])];

  return ({ value: total, features }: TotalCandidate, tax: TaxCandidate): SumFeatures => {
    const isPlausibleTax = (value: number) =>
      value * (100 + MAX_TAX_PERCENT) <= total * MAX_TAX_PERCENT;
    const explainedValues = new Set([0, ...tax.runs.flat().map(({ value }) => value)]);
    const omitsTaxLine = taxLines.some(
      ({ value, amount }) =>
        !amount.isAlternative && !explainedValues.has(value) && isPlausibleTax(value),
    );
    const { value } = tax;
    if (value === null || value === 0) return { omitsTaxLine };
    if (!isPlausibleTax(value)) return { isTaxTooHigh: true };

    // A derived amount earns nothing for the sum that it came from.
    const nets =
      tax.isDerived || (features.isUnprinted && !features.isStructured)
        ? []
        : adjustments.map((adjustment) => sumAmounts([total, -value, -adjustment]));
    const netIsLabeled = nets.some((net) => index.hasRole(net, [...NET_ROLES, "total", "amount"]));
    const matchesRate = (percent: number) =>
      tips.some((tip) =>
        isSameAmount(value, ((total - tip) * percent) / (100 + percent), minorUnit),
      );
    const matchesPrintedRate =
      context.printedRates.some(matchesRate) ||
      tax.runs.some((run) => isGrossOfRun(total, run, minorUnit));
    return {
      omitsTaxLine,
      netIsLabeled,
      netIsPrinted:
        !netIsLabeled &&
        nets.some(
          (net, netIndex) =>
            itemSums.includes(net) || (netIndex === 0 && index.getOccurrences(net).length > 0),
        ),
      matchesPrintedRate,
      matchesRegionalRate: !matchesPrintedRate && context.regionalRates.some(matchesRate),
    };
  };
}

/** Returns every sum of tips, fees, discounts and rounding that may separate net + tax from the total. */
function listAdjustments(index: AmountIndex): number[] {
  const roundings = index.listValues(["rounding"]);
  const terms = [
    ...index.listValues(["tip", "fee"]),
    ...roundings,
    ...[...roundings, ...index.listValues(["discount", "withholding"]).toReversed()].map(
      (value) => -value,
    ),
  ];
  return terms
    .filter((term) => term !== 0)
    .slice(0, MAX_ADJUSTMENT_COUNT)
    .reduce((sums, term) => [...sums, ...sums.map((sum) => sumAmounts([sum, term]))], [0]);
}

/** Works back from each line's tax and rate to the gross amount, within the rounding of the tax. */
function isGrossOfRun(total: number, run: TaxLine[], minorUnit: number): boolean {
  let gross = 0;
  let tolerance = 0;
  for (const { value, percent } of run) {
    if (!percent) return false;
    gross += (value * (100 + percent)) / percent;
    tolerance += (minorUnit * (100 + percent)) / percent;
  }
  return run.length > 1 && isSameAmount(total, gross, tolerance);
}
