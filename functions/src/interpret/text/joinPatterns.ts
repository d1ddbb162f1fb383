/** Returns the alternation of `patterns`, so that each can be written and explained on its own. */
export function joinPatterns(flags: string, patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join("|"), flags);
}
