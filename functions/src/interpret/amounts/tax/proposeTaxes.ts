import { NET_ROLES } from "../../../data/amountRoles";
import { TAX_WEIGHTS } from "../../../data/weights";
import { sumAmounts } from "../../arithmetic";
import { scoreFeatures, sortByScore } from "../../scoring";
import type { AmountContext } from "../amountContext";
import type { TaxLine } from "./findTaxLines";

export interface TaxCandidate {
  /** A magnitude, or null where the document states no tax. */
  value: number | null;
  /** Each run of consecutive tax lines that adds up to `value`. */
  runs: TaxLine[][];
  /** True where `value` is only the difference between the total and a net amount. */
  isDerived?: boolean;
  /** True where a fiscal code or an embedded invoice gives `value`. */
  isStated?: boolean;
  score: number;
}

export const NO_TAX: TaxCandidate = { value: null, runs: [], score: 0 };

const MAX_RUN_LENGTH = 5;
/** Largest difference in row index between consecutive lines of one run. */
const MAX_ROW_STEP = 4;
/** The summary comes last, after any per-item tax amounts. */
const MAX_LINE_COUNT = 24;

/** Proposes each tax line and each sum of consecutive ones, best first. */
export function proposeTaxes(lines: TaxLine[], { facts }: AmountContext): TaxCandidate[] {
  const ledger = findLedger(lines);
  const runs = [...listRuns(lines.slice(-MAX_LINE_COUNT)), ...(ledger ? [ledger] : [])];
  const sumRun = (run: TaxLine[]) => sumAmounts(run.map(({ value }) => value));
  const statedTaxes = facts.flatMap(({ tax, isTaxDerived = false }) =>
    tax === undefined ? [] : [{ value: Math.abs(tax), isTaxDerived }],
  );
  const values = new Set([...statedTaxes.map(({ value }) => value), ...runs.map(sumRun)]);

  return sortByScore(
    [...values].map((value) => {
      const matchingRuns = runs.filter((run) => sumRun(run) === value);
      const stated = statedTaxes.find((other) => other.value === value);
      const features = {
        bias: true,
        lineScore: Math.max(
          0,
          ...matchingRuns.map((run) => Math.min(3, ...run.map(({ score }) => score))),
        ),
        isLedgerSum: matchingRuns.some((run) => run === ledger),
        isRepeated: matchingRuns.length > 1,
        addsDuplicate: matchingRuns.length > 0 && matchingRuns.every(hasDuplicate),
        isAlternativeReading:
          matchingRuns.length > 0 &&
          matchingRuns.every((run) => run.some(({ amount }) => amount.isAlternative)),
        isZero: value === 0,
        isStructured: stated?.isTaxDerived === false,
        isComputedFromCode: stated?.isTaxDerived === true,
      };
      return {
        value,
        runs: matchingRuns,
        isStated: stated !== undefined,
        score: scoreFeatures(features, TAX_WEIGHTS),
      };
    }),
  );
}

/** Proposes `total` minus each net amount, for a tax whose label or digits were misread. */
export function deriveTaxes(
  total: number,
  { index, taxRowIndexes }: AmountContext,
): TaxCandidate[] {
  return index.listValues(NET_ROLES).flatMap((net) => {
    const value = sumAmounts([total, -net]);
    const occurrences = index.getOccurrences(value);
    if (
      value <= 0 ||
      occurrences.some(({ role, isLabelInline }) => role !== null && isLabelInline)
    ) {
      return [];
    }
    const isPrinted = occurrences.length > 0;
    const features = {
      isDifference: true,
      isUnprintedDifferenceWithLabel: !isPrinted && taxRowIndexes.size > 0,
    };
    return [
      { value, runs: [], isDerived: !isPrinted, score: scoreFeatures(features, TAX_WEIGHTS) },
    ];
  });
}

/** A hotel folio without a tax table posts each night's taxes on dated rows, and not their sum. */
function findLedger(lines: TaxLine[]): TaxLine[] | null {
  const entries = lines.filter(
    ({ amount }) => amount.row.dates.length > 0 && amount.isLabelInline && !amount.isAlternative,
  );
  return entries.length > 1 && !lines.some(({ isVerified }) => isVerified) ? entries : null;
}

function listRuns(lines: TaxLine[]): TaxLine[][] {
  return lines.flatMap((first, firstIndex) => {
    const runs = [[first]];
    let run = [first];
    for (const line of lines.slice(firstIndex + 1).filter(({ amount }) => !amount.isAlternative)) {
      const rowStep = line.amount.row.index - (run.at(-1) ?? first).amount.row.index;
      if (run.length === MAX_RUN_LENGTH || rowStep > MAX_ROW_STEP) break;
      run = [...run, line];
      runs.push(run);
    }
    return runs;
  });
}

/** True where one line of `run` repeats another, or is the printed sum of the others. */
function hasDuplicate(run: TaxLine[]): boolean {
  const values = run.map(({ value }) => value).filter((value) => value > 0);
  return new Set(values).size < values.length || values.includes(sumAmounts(values) / 2);
}
