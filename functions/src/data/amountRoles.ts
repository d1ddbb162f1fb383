import type { Keyword } from "./languages/language";

/** What a label says about the amount beside or below it. */
export type AmountRole =
  | "total"
  | "grandTotal"
  | "due"
  | "amount"
  | "gross"
  | "subtotal"
  | "net"
  | "tax"
  /** "Total includes VAT" precedes the tax as often as the total. */
  | "taxOrGross"
  | "taxEstimate"
  | "withholding"
  | "tip"
  | "suggestion"
  | "fee"
  | "discount"
  | "rounding"
  | "cash"
  | "card"
  | "paid"
  | "change"
  | "count"
  | "unitPrice"
  | "otherFigure";

/** The element type admits null so that `includes` accepts the role of an unlabeled amount. */
export type RoleList = readonly (AmountRole | null)[];

export const TOTAL_ROLES: RoleList = ["total", "grandTotal", "due", "gross", "taxOrGross"];
export const PAYMENT_ROLES: RoleList = ["cash", "card", "paid"];
export const NET_ROLES: RoleList = ["subtotal", "net"];

interface AmountRoleRule {
  role: AmountRole;
  /** The label has one keyword of each group, in this order. */
  sequence: Keyword[][];
}

const ANY_TOTAL: Keyword[] = ["total", "grandTotal", "due"];
const ANY_SUM: Keyword[] = [...ANY_TOTAL, "amount", "subtotal", "gross", "net"];

/** The first rule that matches gives the role, so "total savings" is a discount. */
export const AMOUNT_ROLE_RULES: AmountRoleRule[] = [
  { role: "suggestion", sequence: [["suggestion"]] },
  { role: "otherFigure", sequence: [["otherFigure"]] },
  { role: "taxEstimate", sequence: [["taxEstimate"]] },
  { role: "withholding", sequence: [["withholding"]] },
  { role: "change", sequence: [["change"]] },
  { role: "net", sequence: [["excluding"], ["tax"]] },
  { role: "net", sequence: [ANY_SUM, ["tax"], ["excluding"]] },
  { role: "subtotal", sequence: [ANY_SUM, ["excluding"]] },
  { role: "taxOrGross", sequence: [ANY_SUM, ["including"], ["tax"]] },
  { role: "gross", sequence: [ANY_SUM, ["tax"], ["including"]] },
  { role: "total", sequence: [ANY_TOTAL, ["including"]] },
  { role: "discount", sequence: [["discount"]] },
  { role: "tip", sequence: [["tip"]] },
  { role: "net", sequence: [["grandTotal"], ["net"]] },
  { role: "taxOrGross", sequence: [["grandTotal"], ["tax"]] },
  { role: "fee", sequence: [["grandTotal"], ["fee"]] },
  { role: "grandTotal", sequence: [["grandTotal"]] },
  { role: "gross", sequence: [["gross"]] },
  { role: "net", sequence: [["net"]] },
  { role: "subtotal", sequence: [["subtotal"], ["tax"]] },
  { role: "tax", sequence: [["tax", "localTax"]] },
  { role: "fee", sequence: [["fee"]] },
  { role: "subtotal", sequence: [["subtotal"]] },
  { role: "due", sequence: [["due"]] },
  { role: "rounding", sequence: [["rounding"]] },
  { role: "unitPrice", sequence: [["unitPrice"]] },
  { role: "cash", sequence: [["cash"]] },
  { role: "card", sequence: [["card"]] },
  { role: "paid", sequence: [["paid"]] },
  { role: "total", sequence: [["total", "creditNote"]] },
  { role: "count", sequence: [["count"]] },
  { role: "amount", sequence: [["amount"]] },
];
