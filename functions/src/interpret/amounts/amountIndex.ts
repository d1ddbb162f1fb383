import type { RoleList } from "../../data/amountRoles";
import { groupBy } from "../groupBy";
import type { LabeledAmount } from "./labelAmounts";

/** Bounds the combinations that arithmetic checks try on a long document. */
const MAX_VALUE_COUNT = 12;

/** Looks up printed amounts by magnitude. Signs are unreliable: change may be printed negative. */
export interface AmountIndex {
  amounts: LabeledAmount[];
  amountsByRow: LabeledAmount[][];
  getOccurrences: (magnitude: number) => LabeledAmount[];
  hasRole: (magnitude: number, roles: RoleList) => boolean;
  /** Returns the distinct magnitudes that are printed with one of `roles`, in reading order. */
  listValues: (roles: RoleList) => number[];
}

export function createAmountIndex(amountsByRow: LabeledAmount[][]): AmountIndex {
  const amounts = amountsByRow.flat();
  const amountsByMagnitude = groupBy(amounts, ({ value }) => Math.abs(value));
  const labeledAmounts = amounts.filter(({ role }) => role !== null);
  const getOccurrences = (magnitude: number) => amountsByMagnitude.get(magnitude) ?? [];
  return {
    amounts,
    amountsByRow,
    getOccurrences,
    hasRole: (magnitude, roles) => filterByRole(getOccurrences(magnitude), roles).length > 0,
    listValues: (roles) =>
      [...new Set(filterByRole(labeledAmounts, roles).map(({ value }) => Math.abs(value)))].slice(
        -MAX_VALUE_COUNT,
      ),
  };
}

export function filterByRole(amounts: LabeledAmount[], roles: RoleList): LabeledAmount[] {
  return amounts.filter(({ role }) => roles.includes(role));
}
