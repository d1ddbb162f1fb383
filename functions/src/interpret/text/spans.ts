import type { Span } from "../layout/row";

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Overwrites `spans` so that later patterns skip them. The length of `text` is unchanged. */
export function maskSpans(text: string, spans: Span[]): string {
  return spans.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + "_".repeat(end - start) + masked.slice(end),
    text,
  );
}
