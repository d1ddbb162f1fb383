import type { StructuredFacts } from "./structuredFacts";

// Subtraction never gives -0, unlike the unary minus.
function negateAmount(amount: number): number {
  return 0 - amount;
}

/** Credit notes usually state positive amounts. One that is already negative stays as it is. */
export function negateCreditNote(facts: StructuredFacts): StructuredFacts {
  const { subtotal, tax, total, lineItems } = facts;
  if (total === undefined || total < 0) return facts;
  return {
    ...facts,
    subtotal: subtotal === undefined ? undefined : negateAmount(subtotal),
    tax: tax === undefined ? undefined : negateAmount(tax),
    total: negateAmount(total),
    lineItems: lineItems?.map((item) => ({
      ...item,
      unitPrice: negateAmount(item.unitPrice),
      amount: negateAmount(item.amount),
    })),
  };
}
