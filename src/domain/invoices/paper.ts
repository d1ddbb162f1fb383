import { z } from "zod";

export const paperSchema = z.enum(["a4", "letter"]);
export type Paper = z.infer<typeof paperSchema>;

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} satisfies Record<Paper, { width: number; height: number }>;

const LETTER_REGIONS = ["US", "CA", "MX"];

export function getRegionPaper(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? "letter" : "a4";
}
