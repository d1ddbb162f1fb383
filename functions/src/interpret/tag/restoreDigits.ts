/** Each pattern matches a letter in a position where only a digit makes sense. */
const REPLACEMENTS: [pattern: RegExp, digit: string][] = [
  // 12,OO
  [/(?<=\d[.,/]?o?)o(?=o?(?:[^a-z]|$))/g, "0"],
  // O.50
  [/(?<![a-z])o(?=[.,/]?\d)/g, "0"],
  // RMO.50, but not No.50
  [/(?<![a-z]{3}|n)o(?=[.,]\d\d$)/g, "0"],
  // 2l.50
  [/(?<=\d[.,/]?)[il](?=[.,/]?\d)/g, "1"],
  // 2S0.00
  [/(?<=\d)s(?=\d?[.,]\d\d)/g, "5"],
  // 1B,20
  [/(?<=\d)b(?=\d?[.,]\d\d)/g, "8"],
];

/** Replaces the letters that OCR read in place of digits. The length is unchanged. */
export function restoreDigits(foldedText: string): string {
  return REPLACEMENTS.reduce((text, [pattern, digit]) => text.replace(pattern, digit), foldedText);
}
