import type { Keyword } from "../../data/languages/language";
import { DATE_LABEL_WEIGHTS, DATE_WEIGHTS } from "../../data/weights";
import { type Cell, getHorizontalExtent, isOverlapping } from "../layout/row";
import { scoreFeatures } from "../scoring";
import { estimateDateOrders } from "./estimateDateOrders";
import { hasKeyword } from "../tag/resolveRole";
import type { TaggedDate, TaggedDocument, TaggedKeyword, TaggedRow } from "../tag/taggedDocument";

/** One reading of one printed date. */
export interface DateCandidate {
  date: string;
  cell: Cell;
  isRepaired: boolean;
  score: number;
}

/** Largest number of characters between a label and its date. */
const MAX_LABEL_GAP = 14;
/** A longer cell is prose. */
const MAX_FIELD_LENGTH = 50;

export function proposeDates(document: TaggedDocument): DateCandidate[] {
  const { rows } = document;
  const orderProbabilities = estimateDateOrders(document);
  const ledgerEntryCount = rows.filter(isLedgerEntry).length;
  const firstDatedRow = rows.find(({ dates }) => dates.length > 0);

  return rows.flatMap((row) =>
    [...row.dates, ...row.alternativeDates].flatMap((taggedDate) => {
      const { readings, hasFixedOrder, quality, start } = taggedDate;
      const cell = row.cells.find(({ end }) => start < end);
      if (!cell) return [];
      const label = findLabel(rows, row, taggedDate);
      const formatProbability = readings.reduce(
        (sum, { order }) => sum + orderProbabilities[order],
        0,
      );
      return readings.map(({ date, order }) => {
        const features = {
          label: label && DATE_LABEL_WEIGHTS[label],
          logOrderShare: Math.log(orderProbabilities[order] / formatProbability),
          logFormatProbability: hasFixedOrder ? 0 : Math.log(formatProbability),
          isLoose: quality === "loose",
          isRepaired: quality === "repaired",
          hasTime: row.times.length > 0,
          followsInvoiceTitle: label !== "dueDate" && hasKeyword(row, "invoice", "creditNote"),
          isFirst: row === firstDatedRow,
          isLedgerEntry: isLedgerEntry(row) && ledgerEntryCount > 1,
          isInRange: row.dates.filter((other) => isOverlapping(other, cell)).length > 1,
          isInSentence: cell.text.length > MAX_FIELD_LENGTH && row.times.length === 0,
          readConfidence: cell.minConfidence,
          isAlternativeReading: !row.dates.includes(taggedDate),
        };
        return {
          date,
          cell,
          isRepaired: features.isRepaired,
          score: scoreFeatures(features, DATE_WEIGHTS),
        };
      });
    }),
  );
}

/** Returns the date label just before `date`, or else the one printed above it. */
function findLabel(rows: TaggedRow[], row: TaggedRow, date: TaggedDate): Keyword | undefined {
  const inlineLabel = listLabels(row).findLast(
    ({ end }) => end <= date.start && date.start - end <= MAX_LABEL_GAP,
  );
  const above = rows[row.index - 1];
  if (inlineLabel || !above || above.dates.length > 0) return inlineLabel?.keyword;
  const { left, right } = getHorizontalExtent(row, date);
  return listLabels(above).find((label) => {
    const extent = getHorizontalExtent(above, label);
    return extent.left < right && left < extent.right;
  })?.keyword;
}

/** Leaves out a word for "date" that only ends another label, as in "à payer le". */
function listLabels({ keywords, text }: TaggedRow): TaggedKeyword[] {
  const labels = keywords.filter(({ keyword }) => keyword in DATE_LABEL_WEIGHTS);
  return labels.filter(
    ({ keyword, start }) =>
      keyword !== "date" || !labels.some(({ end }) => text.slice(end, start) === " "),
  );
}

function isLedgerEntry({ dates, prices }: TaggedRow): boolean {
  return dates.length > 0 && prices.length > 0;
}
