import { deskewPage } from "./deskewPage";
import { type Cell, CELL_SEPARATOR, type PositionedLine, type Row } from "./row";
import type { Page } from "../../evidence";

/** Largest vertical offset between two lines of one row, as a fraction of their mean height. */
const MAX_VERTICAL_OFFSET = 0.55;
/** Largest horizontal overlap of two lines of one row, in text heights. Boxes are padded. */
const MAX_HORIZONTAL_OVERLAP = 1;
const MAX_CELL_COUNT = 16;

/** Deskews each page and joins its lines into rows, in reading order. */
export function layOutRows(pages: Page[]): Row[] {
  return pages
    .flatMap((page, pageIndex) =>
      groupLines(deskewPage(page, pageIndex)).map((lines) => ({ lines, pageIndex })),
    )
    .map(({ lines, pageIndex }, index) => createRow(lines, index, pageIndex));
}

/** Merges the best-aligned pairs first, so that a price between two rows joins the nearer one. */
function groupLines(lines: PositionedLine[]): PositionedLine[][] {
  const pairs = lines
    .flatMap((upper, index) =>
      lines
        .slice(index + 1, index + MAX_CELL_COUNT)
        .filter((lower) => getVerticalOffset(upper, lower) <= MAX_VERTICAL_OFFSET)
        .map((lower) => ({ upper, lower, offset: getVerticalOffset(upper, lower) })),
    )
    .sort((first, second) => first.offset - second.offset);

  const groupByLine = new Map(lines.map((line) => [line, [line]]));
  for (const { upper, lower } of pairs) {
    const upperGroup = groupByLine.get(upper) ?? [];
    const lowerGroup = groupByLine.get(lower) ?? [];
    if (upperGroup === lowerGroup || !canMergeGroups(upperGroup, lowerGroup)) continue;
    const mergedGroup = [...upperGroup, ...lowerGroup];
    for (const line of mergedGroup) groupByLine.set(line, mergedGroup);
  }
  return [...new Set(groupByLine.values())].sort(
    (first, second) => getMeanCenterY(first) - getMeanCenterY(second),
  );
}

function getVerticalOffset(first: PositionedLine, second: PositionedLine): number {
  return (2 * Math.abs(first.centerY - second.centerY)) / (first.height + second.height);
}

function canMergeGroups(firstGroup: PositionedLine[], secondGroup: PositionedLine[]): boolean {
  return (
    firstGroup.length + secondGroup.length <= MAX_CELL_COUNT &&
    firstGroup.every((first) => secondGroup.every((second) => isSideBySide(first, second)))
  );
}

function isSideBySide(first: PositionedLine, second: PositionedLine): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const minWidth = Math.min(first.right - first.left, second.right - second.left);
  return overlap < Math.min(MAX_HORIZONTAL_OVERLAP, minWidth / 2);
}

function getMeanCenterY(lines: PositionedLine[]): number {
  return lines.reduce((sum, { centerY }) => sum + centerY, 0) / lines.length;
}

function createRow(lines: PositionedLine[], index: number, pageIndex: number): Row {
  const cells: Cell[] = [];
  let start = 0;
  for (const line of lines.toSorted((first, second) => first.left - second.left)) {
    cells.push({ ...line, start, end: start + line.text.length });
    start += line.text.length + CELL_SEPARATOR.length;
  }
  return {
    index,
    pageIndex,
    text: cells.map(({ text }) => text).join(CELL_SEPARATOR),
    cells,
    left: Math.min(...cells.map(({ left }) => left)),
    right: Math.max(...cells.map(({ right }) => right)),
    centerY: getMeanCenterY(cells),
    height: Math.max(...cells.map(({ height }) => height)),
  };
}
