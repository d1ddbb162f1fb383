import type { LabeledAmount } from "./labelAmounts";
import { groupBy } from "../../../../contract/groupBy";
import type { RoleList } from "../../data/amountRoles";

/** Bounds the combinations that arithmetic checks try on a long document. */
const MAX_VALUE_COUNT = 12;

/** Looks up printed amounts by magnitude. Signs are unreliable: change may be printed negative. */
export interface AmountIndex {
  amounts: LabeledAmount[];
  amountsByRow: LabeledAmount[][];
  getOccurrences: (magnitude: number) => LabeledAmount[];
  isPrinted: (magnitude: number) => boolean;
  hasRole: (magnitude: number, roles: RoleList) => boolean;
  /** Returns the last few distinct magnitudes that have one of `roles`, in reading order. */
  listValues: (roles: RoleList) => number[];
}

export function createAmountIndex(amountsByRow: LabeledAmount[][]): AmountIndex {
  const amounts = amountsByRow.flat();
  const labeledAmounts = amounts.filter(({ role }) => role !== null);
  const amountsByMagnitude = groupBy(amounts, ({ value }) => Math.abs(value));
  const getOccurrences = (magnitude: number) => amountsByMagnitude.get(magnitude) ?? [];
  return {
    amounts,
    amountsByRow,
    getOccurrences,
    isPrinted: (magnitude) => amountsByMagnitude.has(magnitude),
    hasRole: (magnitude, roles) =>
      getOccurrences(magnitude).some(({ role }) => roles.includes(role)),
    listValues: (roles) =>
      [...new Set(listMagnitudes(filterByRole(labeledAmounts, roles)))].slice(-MAX_VALUE_COUNT),
  };
}

export function filterByRole(amounts: LabeledAmount[], roles: RoleList): LabeledAmount[] {
  return amounts.filter(({ role }) => roles.includes(role));
}

export function listMagnitudes(amounts: LabeledAmount[]): number[] {
  return amounts.map(({ value }) => Math.abs(value));
}
