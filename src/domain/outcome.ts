/** A rule declined the operation. The screen translates `reason`. */
export interface Refusal<Reason extends string> {
  ok: false;
  reason: Reason;
}

export type Outcome<Reason extends string> = { ok: true } | Refusal<Reason>;

export function createRefusal<Reason extends string>(reason: Reason): Refusal<Reason> {
  return { ok: false, reason };
}
