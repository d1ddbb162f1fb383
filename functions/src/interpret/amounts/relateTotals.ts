import { sumAmounts } from "../arithmetic";
import {
  type AmountIndex,
  filterByRole,
  NET_ROLES,
  PAYMENT_ROLES,
  TOTAL_ROLES,
} from "./amountIndex";

/** The totals that arithmetic over other labeled amounts arrives at. */
export interface TotalRelations {
  netPlusTax: number[];
  paymentMinusChange: number[];
  amountPlusTip: number[];
  amountPlusSuggestedTip: number[];
  /** A printed total, and the later one that a tip, fee, discount or rounding turns it into. */
  adjustments: { before: number; after: number }[];
}

const FINAL_ROLES = [...TOTAL_ROLES, ...PAYMENT_ROLES, "net", "rounding"] as const;

export function relateTotals(index: AmountIndex, taxes: number[]): TotalRelations {
  const totals = index.listValues([...TOTAL_ROLES, ...NET_ROLES, "amount"]);
  const roundings = index.listValues(["rounding"]);
  const terms = [
    ...index.listValues(["tip", "fee"]),
    ...roundings,
    ...negate([...roundings, ...index.listValues(["discount"])]),
  ];

  return {
    netPlusTax: addPairs(index.listValues(NET_ROLES), taxes),
    paymentMinusChange: addPairs(
      index.listValues([...PAYMENT_ROLES, "total"]),
      negate(index.listValues(["change"])),
    ),
    amountPlusTip: addPairs(totals, index.listValues(["tip"])),
    amountPlusSuggestedTip: addPairs(totals, index.listValues(["suggestion"])),
    adjustments: totals.flatMap((before) =>
      addPairs([before], terms)
        .filter((after) => isPrintedLater(index, after, before))
        .map((after) => ({ before, after })),
    ),
  };
}

function isPrintedLater(index: AmountIndex, after: number, before: number): boolean {
  const firstRowIndex = index.getOccurrences(before)[0]?.row.index ?? 0;
  return filterByRole(index.getOccurrences(after), FINAL_ROLES).some(
    ({ row, isLabelInline }) => isLabelInline && row.index > firstRowIndex,
  );
}

function negate(values: number[]): number[] {
  return values.map((value) => -value);
}

/** Returns each positive sum of one non-zero value from either list. */
function addPairs(firstValues: number[], secondValues: number[]): number[] {
  return firstValues
    .flatMap((first) =>
      secondValues.map((second) => (first && second ? sumAmounts([first, second]) : 0)),
    )
    .filter((sum) => sum > 0);
}
