/**
 * Returns what `text.matchAll(pattern)` yields without copying `pattern`, which costs more than
 * matching a short row. `pattern` must be global and must not match the empty string.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
