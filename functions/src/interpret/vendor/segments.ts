import { hasTerm, matchTerms, matchTermsApproximately, type TermMatch } from "./matchTerms";
import { createNameKey } from "./nameKey";
import { findDomain } from "./webDomain";
import { ADDRESS_PATTERNS } from "../../data/vendors/headerPatterns";
import type { Bounds, Cell } from "../layout/row";
import type { TaggedRow } from "../tag/taggedDocument";

/** Adjacent cells of one row, linked to the segments of the same text block. */
export interface Segment extends Bounds {
  text: string;
  key: string;
  row: TaggedRow;
  confidence: number;
  minConfidence: number;
  /** False where a character may have been misread. */
  isReliable: boolean;
  terms: TermMatch[];
  /** The main label of a web or email address: "example" for www.example.co.uk. */
  domain: string | null;
  isAddress: boolean;
  /** The segment to the left, where it ends in a colon. */
  label?: Segment;
  above?: Segment;
  below?: Segment;
}

/** The vendor is named near the start of the document, or in the first or last page's footer. */
const HEADER_ROW_COUNT = 50;
const FOOTER_ROW_COUNT = 15;
const MAX_SEGMENT_COUNT = 200;

const MIN_RELIABLE_CONFIDENCE = 0.98;

/** Distances as multiples of the text height. */
const MAX_WORD_GAP = 1.5;
const MAX_LINE_GAP = 2;

export function createSegments(rows: TaggedRow[]): Segment[] {
  const searchedRows = new Set([
    ...rows.slice(0, HEADER_ROW_COUNT),
    ...rows.filter(({ pageIndex }) => pageIndex === 0).slice(-FOOTER_ROW_COUNT),
    ...rows.slice(-FOOTER_ROW_COUNT),
  ]);
  const segments = [...searchedRows]

    .flatMap((row) => groupCells(row.cells).map((cells) => ({ row, cells })))
    .slice(0, MAX_SEGMENT_COUNT)
    .map(({ row, cells }) => createSegment(row, cells))
    .filter(({ key }) => key.length > 1);

  for (const [index, segment] of segments.entries()) {
    segment.below = segments.slice(index + 1).find((other) => isDirectlyBelow(other, segment));
    if (segment.below) segment.below.above = segment;
    const previous = segments[index - 1];
    if (previous?.row === segment.row && previous.text.endsWith(":")) segment.label = previous;
  }
  return segments;
}

/** Lists up to `count` segments of the same text block, the nearest first. */
export function listNeighbors(
  segment: Segment,
  direction: "above" | "below",
  count: number,
): Segment[] {
  const neighbor = segment[direction];
  return neighbor && count > 0 ? [neighbor, ...listNeighbors(neighbor, direction, count - 1)] : [];
}

export function isAddress(text: string, terms: TermMatch[]): boolean {
  return (
    /\d/.test(text) &&
    (hasTerm(terms, "street") || ADDRESS_PATTERNS.some((pattern) => pattern.test(text)))
  );
}

function groupCells(cells: Cell[]): Cell[][] {
  const groups: Cell[][] = [];
  for (const [index, cell] of cells.entries()) {
    const previous = cells[index - 1];
    const isAdjacent =
      previous &&
      cell.left - previous.right < MAX_WORD_GAP * Math.min(cell.height, previous.height);
    if (isAdjacent) groups.at(-1)?.push(cell);
    else groups.push([cell]);
  }
  return groups;
}

function createSegment(row: TaggedRow, cells: Cell[]): Segment {
  const text = cells.map((cell) => cell.text).join(" ");
  const minConfidence = Math.min(...cells.map((cell) => cell.minConfidence));
  const isReliable = minConfidence >= MIN_RELIABLE_CONFIDENCE;
  const terms = isReliable ? matchTerms(text) : matchTermsApproximately(text);
  return {
    text,
    key: createNameKey(text),
    row,
    terms,
    domain: findDomain(text),
    isAddress: isAddress(text, terms),
    left: Math.min(...cells.map(({ left }) => left)),
    right: Math.max(...cells.map(({ right }) => right)),
    centerY: row.centerY,
    height: Math.max(...cells.map(({ height }) => height)),
    confidence: Math.min(...cells.map(({ confidence }) => confidence)),
    minConfidence,
    isReliable,
  };
}

function isDirectlyBelow(lower: Segment, upper: Segment): boolean {
  return (
    lower.row !== upper.row &&
    lower.row.pageIndex === upper.row.pageIndex &&
    lower.left < upper.right &&
    upper.left < lower.right &&
    lower.centerY - upper.centerY - (lower.height + upper.height) / 2 < MAX_LINE_GAP
  );
}
