import { TOTAL_WEIGHTS } from "../../../data/weights";
import { type Features, scoreFeatures, sortByScore } from "../../scoring";
import type { AmountContext } from "../amountContext";
import { listMagnitudes } from "../amountIndex";
import { describeMisreading } from "./describeMisreading";
import { collectStatistics, describeOccurrences } from "./describeOccurrences";
import { describeRelations, isFullyDiscounted, relateTotals } from "./relateTotals";

export type TotalFeatures = Features<keyof typeof TOTAL_WEIGHTS>;

export interface TotalCandidate {
  /** A magnitude; the sign is decided after reconciliation. */
  value: number;
  /** True where `value` is neither printed nor stated, but the result of a sum. */
  isDerived: boolean;
  features: TotalFeatures;
  score: number;
}

/** Proposes every printed amount, and the sums that can replace a misread total, best first. */
export function proposeTotals(context: AmountContext, taxes: number[]): TotalCandidate[] {
  const { index, facts, itemSums } = context;
  const statistics = collectStatistics(index);
  const relations = relateTotals(index, taxes);
  const { netPlusTax, paymentMinusChange, amountPlusTip } = relations;
  const derivations = [netPlusTax, paymentMinusChange, amountPlusTip, itemSums.slice(0, 1)];
  const statedTotals = facts.flatMap(({ total }) => (total === undefined ? [] : Math.abs(total)));
  const values = new Set([statedTotals, listMagnitudes(index.amounts), ...derivations].flat());

  const describePrinted = (value: number): TotalFeatures => ({
    equalsItemSum: itemSums.includes(value),
    ...describeOccurrences(value, statistics, context),
    ...describeRelations(value, relations, index),
  });
  const describeUnprinted = (value: number): TotalFeatures => ({
    isUnprinted: true,
    derivationCount: derivations.filter((derived) => derived.includes(value)).length,
    ...describeMisreading(value, context),
  });

  return sortByScore(
    [...values].map((value) => {
      const isPrinted = index.isPrinted(value);
      const isStructured = statedTotals.includes(value);
      const describe = isPrinted ? describePrinted : describeUnprinted;
      const isZero = value === 0;
      const features = {
        isStructured,
        isZero,
        isFullyDiscounted: isZero && isFullyDiscounted(index),
        ...describe(value),
      };
      const score = scoreFeatures(features, TOTAL_WEIGHTS);
      return { value, isDerived: !isPrinted && !isStructured, features, score };
    }),
  );
}
