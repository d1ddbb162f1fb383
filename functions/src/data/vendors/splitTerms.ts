/** Splits a comma-separated list. Long word lists are written this way to keep them compact. */
export function splitTerms(list: string): string[] {
  return list.split(",").map((term) => term.trim());
}
