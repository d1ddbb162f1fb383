import type { AmountRole } from "../amountRoles";

type RoleList = (AmountRole | null)[];

/** Labels after which no items are expected. */
export const TOTAL_ROLES: RoleList = ["total", "grandTotal", "due", "subtotal", "taxOrGross"];

/** Labels that occur between items, and that count as items where the sum needs them. */
export const ADJUSTMENT_ROLES: RoleList = ["discount", "fee", "amount", "unitPrice"];

/** Labels that may follow a number, such as the count of items or a tax class. */
export const NUMBERED_ROLES: RoleList = [...TOTAL_ROLES, "tax", "net", "count", "tip"];

/** Labels whose keywords rarely start or end the name of an item. */
export const DISTINCTIVE_ROLES: RoleList = [
  ...TOTAL_ROLES,
  "tax",
  "taxEstimate",
  "discount",
  "tip",
  "suggestion",
  "paid",
];
