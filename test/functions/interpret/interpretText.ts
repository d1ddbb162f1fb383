import type { Evidence } from "@/functions/src/evidence";
import { interpretEvidence } from "@/functions/src/interpret/interpretEvidence";

import { createEvidence } from "./createEvidence";

export const OPTIONS = { region: null, today: "2027-01-08" };

/** Interprets a document that is written as one row per line of `text`. */
export function interpretText(
  text: string,
  { region = null, ...overrides }: Partial<Evidence> & { region?: string | null } = {},
) {
  const evidence = createEvidence(text.split("\n"), overrides);
  return interpretEvidence(evidence, { ...OPTIONS, region }).result;
}
