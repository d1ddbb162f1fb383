import { NET_ROLES } from "../../data/amountRoles";
import type { SUM_WEIGHTS } from "../../data/weights";
import { isSameAmount, sumAmounts } from "../arithmetic";
import type { Features } from "../scoring";
import type { AmountContext } from "./amountContext";
import type { AmountIndex } from "./amountIndex";
import type { TaxLine } from "./tax/findTaxLines";
import type { TaxCandidate } from "./tax/proposeTaxes";
import { isPlausibleTax, isTaxOfGross } from "./tax/taxArithmetic";
import type { TotalCandidate } from "./total/proposeTotals";

export type SumFeatures = Features<keyof typeof SUM_WEIGHTS>;

/** Bounds the subsets of adjustments at 2^6. */
const MAX_ADJUSTMENT_COUNT = 6;
const MIN_CREDIBLE_SCORE = 1;
/** Card slips and tax tables also print the net amount as "Amount" or "Total". */
const ANY_NET_ROLES = [...NET_ROLES, "total", "amount"] as const;

/** Returns a function that tells how well a total and a tax agree with the other amounts. */
export function createSumChecker(context: AmountContext, taxLines: TaxLine[]) {
  const { index, itemSums, minorUnit } = context;
  const adjustments = listAdjustments(index);
  const tips = [0, ...index.listValues(["tip"])];
  const statedNets = index.listValues(["net"]);

  function checkNet(total: number, tax: number): SumFeatures {
    const nets = adjustments.map((adjustment) => sumAmounts([total, -tax, -adjustment]));
    if (nets.some((net) => index.hasRole(net, ANY_NET_ROLES))) return { netIsLabeled: true };
    return {
      netIsPrinted:
        index.isPrinted(sumAmounts([total, -tax])) || nets.some((net) => itemSums.includes(net)),
      leavesNetUnexplained: statedNets.length === 1 && statedNets[0] !== total,
    };
  }

  function checkRates(total: number, tax: number, runs: TaxLine[][]): SumFeatures {
    const matchesRun = (run: TaxLine[]) =>
      tips.some((tip) => isGrossOfRun(total - tip, run, minorUnit));
    if (runs.some(matchesRun)) return { matchesSeveralRates: true };
    const matchesRate = (percent: number) =>
      tips.some((tip) => isTaxOfGross(tax, total - tip, percent, minorUnit));
    if (context.printedRates.some(matchesRate)) return { matchesPrintedRate: true };
    return { matchesRegionalRate: context.regionalRates.some(matchesRate) };
  }

  return (total: TotalCandidate, tax: TaxCandidate): SumFeatures => {
    const omissions = checkOmissions(total.value, tax, taxLines);
    if (!tax.value) return omissions;
    const isTaxTooHigh = !isPlausibleTax(tax.value, total.value - tax.value);
    if (isTaxTooHigh) return { ...omissions, isTaxTooHigh };
    // The part of a purchase that is taxed at one rate adds up just as the whole does.
    if (total.features.isBelowLabeledTotal) return omissions;
    return {
      ...omissions,
      // The sum that an amount was derived from does not add to its score.
      ...(total.isDerived || tax.isDerived ? {} : checkNet(total.value, tax.value)),
      ...checkRates(total.value, tax.value, tax.runs),
    };
  };
}

function checkOmissions(total: number, tax: TaxCandidate, taxLines: TaxLine[]): SumFeatures {
  const included = tax.runs.flat();
  const includedValues = new Set([0, ...included.map(({ value }) => value)]);
  // A line is not omitted where `tax` uses a second reading of it.
  const rereadCells = included.flatMap(({ amount }) => (amount.isAlternative ? amount.cell : []));
  const omitted = taxLines.filter(
    ({ value, amount }) =>
      !amount.isAlternative && !includedValues.has(value) && !rereadCells.includes(amount.cell),
  );
  return {
    omitsTaxLine: omitted.some(
      ({ value, score }) => score >= MIN_CREDIBLE_SCORE && isPlausibleTax(value, total - value),
    ),
    omitsVerifiedTaxLine: omitted.some(({ isVerified }) => isVerified),
  };
}

/** Returns each sum of tips, fees, discounts and rounding that may follow net + tax. */
function listAdjustments(index: AmountIndex): number[] {
  const additions = index.listValues(["tip", "fee", "rounding"]);
  const deductions = index.listValues(["discount", "withholding", "rounding"]).toReversed();
  return [...additions, ...deductions.map((value) => -value)]
    .filter((term) => term !== 0)
    .slice(0, MAX_ADJUSTMENT_COUNT)
    .reduce((sums, term) => [...sums, ...sums.map((sum) => sumAmounts([sum, term]))], [0]);
}

/** Works back from each line's tax and rate to the gross amount, within the rounding of the tax. */
function isGrossOfRun(total: number, run: TaxLine[], minorUnit: number): boolean {
  let gross = 0;
  let tolerance = 0;
  for (const { value, percent } of run) {
    if (!percent || !value) return false;
    gross += (value * (100 + percent)) / percent;
    tolerance += (minorUnit * (100 + percent)) / percent;
  }
  return run.length > 1 && isSameAmount(total, gross, tolerance);
}
