import { estimateDateOrders } from "./estimateDateOrders";
import { findDates } from "../tag/findDates";
import type { TaggedDocument } from "../tag/taggedDocument";

/** A price or two codes, which resemble a day and a month: "12.05", "03 12". */
const OTHER_NUMBERS_PATTERN = /\d[\s.,]\d\d\s*$/;

/** Reads a day and month just before a time, as in "Dec 20 9:14 PM", as the last such day. */
export function guessYearlessDate(document: TaggedDocument, today: string): string | null {
  const currentYear = Number(today.slice(0, 4));
  const orderProbabilities = estimateDateOrders(document);
  const readings = document.rows.flatMap(({ foldedText, times: [time] }) => {
    const text = foldedText.slice(0, time?.start);
    if (!time || OTHER_NUMBERS_PATTERN.test(text)) return [];
    return [currentYear, currentYear - 1]
      .flatMap((year) => findDates(`${text}${year}`))
      .flatMap(({ readings }) => readings);
  });
  const [best] = readings
    .filter(({ date }) => date <= today)
    .sort((first, second) => orderProbabilities[second.order] - orderProbabilities[first.order]);
  return best?.date ?? null;
}
