import { NET_ROLES, PAYMENT_ROLES, type RoleList, TOTAL_ROLES } from "../../../data/amountRoles";
import { sumAmounts } from "../../arithmetic";
import { type AmountIndex, filterByRole } from "../amountIndex";
import type { TotalFeatures } from "./proposeTotals";

/** The totals that arithmetic over other labeled amounts arrives at. */
export interface TotalRelations {
  netPlusTax: number[];
  paymentMinusChange: number[];
  amountPlusTip: number[];
  amountPlusSuggestedTip: number[];
  /** As a magnitude, since some tills label the change as the balance. */
  totalMinusPayment: number[];
  totalPlusChange: number[];
  /** What is left of a total after the total of one section or tax rate. */
  totalMinusPart: number[];
  /** A printed total, and the later one that a tip, fee, discount or rounding turns it into. */
  adjustments: { before: number; after: number }[];
}

const SUMMARY_ROLES: RoleList = [
  ...TOTAL_ROLES,
  ...PAYMENT_ROLES,
  ...NET_ROLES,
  "amount",
  "rounding",
];

export function relateTotals(index: AmountIndex, taxes: number[]): TotalRelations {
  const totals = index.listValues([...TOTAL_ROLES, ...NET_ROLES, "amount"]);
  const labeledTotals = index.listValues(TOTAL_ROLES);
  const payments = index.listValues(PAYMENT_ROLES);
  const roundings = index.listValues(["rounding"]);
  const terms = [
    ...index.listValues(["tip", "fee"]),
    ...roundings,
    ...negateValues([...roundings, ...index.listValues(["discount"])]),
  ];

  return {
    netPlusTax: addPairs(listWholeNets(index), taxes),
    paymentMinusChange: listNetPayments(index),
    amountPlusTip: addPairs(totals, index.listValues(["tip"])),
    amountPlusSuggestedTip: addPairs(totals, index.listValues(["suggestion"])),
    totalMinusPayment: [
      ...addPairs(labeledTotals, negateValues(payments)),
      ...addPairs(payments, negateValues(index.listValues(["total", "grandTotal"]))),
    ],
    totalPlusChange: addPairs(labeledTotals, index.listValues(["change"])),
    totalMinusPart: labeledTotals.flatMap((total) =>
      addPairs([total], negateValues(labeledTotals)).filter((part) => part !== total / 2),
    ),
    adjustments: totals.flatMap((before) =>
      addPairs([before], terms)
        .filter((after) => isPrintedAfter(index, after, before))
        .map((after) => ({ before, after })),
    ),
  };
}

export function describeRelations(
  value: number,
  relations: TotalRelations,
  index: AmountIndex,
): TotalFeatures {
  const isPaidAmount = relations.paymentMinusChange.includes(value);
  return {
    equalsPaymentMinusChange: isPaidAmount,
    isRemainingBalance:
      !isPaidAmount && relations.totalMinusPayment.includes(value) && index.hasRole(value, ["due"]),
    isTendered: relations.totalPlusChange.includes(value),
    isPartOfTotal: relations.totalMinusPart.includes(value),
    isAdjustedTotal: relations.adjustments.some(({ after }) => after === value),
    isSuperseded: relations.adjustments.some(({ before }) => before === value),
    includesSuggestedTip:
      relations.amountPlusSuggestedTip.includes(value) && !index.hasRole(value, PAYMENT_ROLES),
  };
}

/** True where a discount or a credit, and not a payment, brings the last total to zero. */
export function isFullyDiscounted({ amounts, listValues }: AmountIndex): boolean {
  return (
    filterByRole(amounts, ["total", "grandTotal", "gross"]).at(-1)?.value === 0 &&
    listValues(["discount"]).some((value) => value > 0) &&
    listValues(PAYMENT_ROLES).every((value) => value === 0)
  );
}

/** True where `before` is printed as a sum and `after` first appears as a sum below it. */
function isPrintedAfter(index: AmountIndex, after: number, before: number): boolean {
  const findSum = (value: number) =>
    index
      .getOccurrences(value)
      .find(
        ({ role, row, isLabelInline }) =>
          SUMMARY_ROLES.includes(role) && (isLabelInline || row.prices.length === 1),
      );
  const earlier = findSum(before) ?? index.getOccurrences(before).find(({ row }) => !row.hasWords);
  const later = findSum(after) ?? index.getOccurrences(after).findLast(({ role }) => role === null);
  return earlier !== undefined && later !== undefined && later.row.index > earlier.row.index;
}

function negateValues(values: number[]): number[] {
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

/** Leaves out the net amounts in a tax table, each of which covers one rate only. */
function listWholeNets({ amounts, getOccurrences, listValues }: AmountIndex): number[] {
  const nets = listValues(NET_ROLES).filter((net) =>
    getOccurrences(net).some(({ row }) => row.prices.length === 1),
  );
  // Tills that print "Food 25.00" instead of a subtotal put it just above the tax.
  const previous = amounts[amounts.findIndex(({ role }) => role === "tax") - 1];
  return previous?.role === null ? [...nets, previous.value] : nets;
}

/** The sum tendered may also be labeled as a total. */
function listNetPayments(index: AmountIndex): number[] {
  const changes = index.listValues(["change"]);
  const payments = index.listValues(PAYMENT_ROLES).filter((value) => value > 0);
  if (changes.includes(0)) return payments.length === 1 ? payments : [];
  return addPairs([...payments, ...index.listValues(["total"])], negateValues(changes));
}
