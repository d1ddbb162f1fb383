import type { Cell } from "./layout/row";

export interface Assessment {
  /** Estimated probability, from 0 to 1, that the value is right. */
  confidence: number;
  /** The cells whose second reading could change the value, the most relevant first. */
  sourceCells?: Cell[];
}

export interface FieldAnswer<Value> extends Assessment {
  value: Value | null;
}

/** The factor on the confidence of a value that is inferred or contradicted. */
export const DOUBT_FACTOR = 0.5;
