import { formatDecimal } from "@/contract/decimal";
import { convertToMajorUnits } from "@/src/domain/money";

/** The content of a sheet. The preview and the workbook are both drawn from it. */
export interface Sheet {
  name: string;
  columns: Column[];
  rows: Row[];
}

export interface Column {
  title: string;
  isNumeric: boolean;
  /** The length of the longest value, with long text counted up to where it wraps. */
  characterCount: number;
}

export interface Row {
  cells: (Cell | null)[];
  /** A rule is drawn above the row. */
  startsGroup: boolean;
}

/**
 * `value` is a day for "date", and a path relative to the workbook for "link". For "number" it is
 * canonical decimal text, which is shown with exactly its fraction digits.
 */
export interface Cell {
  type: "text" | "date" | "number" | "link";
  value: string;
}

export interface ColumnDefinition<Item> {
  title: string;
  isNumeric?: boolean;
  getCell: (item: Item) => Cell | null;
}

const TEXT_WRAP_CHARACTERS = 50;

/** Returns null, the empty cell, for a missing or empty `value`. */
export function createCell(type: Cell["type"], value: string | null | undefined): Cell | null {
  return value ? { type, value } : null;
}

/** Shows minor units as a number with the decimals of the item's currency. */
export function defineMoneyColumn<Item extends { currency: string }>(
  title: string,
  getMinorUnits: (item: Item) => number | null,
): ColumnDefinition<Item> {
  return {
    title,
    isNumeric: true,
    getCell(item) {
      const minorUnits = getMinorUnits(item);
      if (minorUnits === null) return null;
      return createCell("number", formatDecimal(convertToMajorUnits(minorUnits, item.currency)));
    },
  };
}

export function countFractionDigits(decimalText: string): number {
  const pointIndex = decimalText.indexOf(".");
  return pointIndex < 0 ? 0 : decimalText.length - pointIndex - 1;
}

/** Makes a row of each item. A group starts wherever `getGroupKey` changes. */
export function createSheet<Item>(
  name: string,
  definitions: readonly ColumnDefinition<Item>[],
  items: readonly Item[],
  getGroupKey?: (item: Item) => string,
): Sheet {
  const groupKeys = getGroupKey ? items.map(getGroupKey) : [];
  const rows = items.map((item, index) => ({
    cells: definitions.map(({ getCell }) => getCell(item)),
    startsGroup: index > 0 && groupKeys[index] !== groupKeys[index - 1],
  }));
  const columns = definitions.map(({ title, isNumeric = false }, columnIndex) => {
    const characterCount = rows.reduce(
      (longest, { cells }) => Math.max(longest, measureCell(cells[columnIndex])),
      title.length,
    );
    return { title, isNumeric, characterCount };
  });
  return { name, columns, rows };
}

/** Estimates the lines that `cell` takes once its text is wrapped. */
export function countCellLines(cell: Cell | null): number {
  if (cell?.type !== "text") return 1;
  return cell.value
    .split("\n")
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / TEXT_WRAP_CHARACTERS)), 0);
}

function measureCell(cell: Cell | null | undefined): number {
  if (!cell) return 0;
  return cell.type === "text"
    ? Math.min(cell.value.length, TEXT_WRAP_CHARACTERS)
    : cell.value.length;
}
