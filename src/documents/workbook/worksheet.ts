import { type Cell, countCellLines, type Row, type Sheet } from "@/src/domain/exporting/sheet";

import type { CellStyles } from "./cellStyles";
import type { SharedStrings } from "./sharedStrings";
import { getRelationshipId, NAMESPACES, type Relationship } from "./xmlParts";

const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
/** In characters: room for a header's filter button, and for a number's group separators. */
const COLUMN_PADDING = 6;
const LINE_HEIGHT_POINTS = 15;
const MAX_ROW_HEIGHT_POINTS = 409;
const DAY_MS = 86_400_000;
const SERIAL_EPOCH_MS = Date.parse("1899-12-30");
/** Excel has no dates before 1900, and counts a 29 February in that year. */
const FIRST_SERIAL_DAY = "1900-03-01";

export interface WorkbookTables {
  strings: SharedStrings;
  styles: CellStyles;
}

/** Returns the absolute reference of the sheet's header and rows, such as "$A$1:$H$25". */
export function getSheetRange({ columns, rows }: Sheet): string {
  return `$A$1:$${COLUMN_LETTERS[columns.length - 1]}$${rows.length + 1}`;
}

/** Adds the sheet's texts and styles to `tables`. `relationships` holds the targets of its links. */
export function renderWorksheet(sheet: Sheet, tables: WorkbookTables) {
  const range = getSheetRange(sheet).replaceAll("$", "");
  const columnElements = sheet.columns.map(
    ({ characterCount }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${characterCount + COLUMN_PADDING}" customWidth="1"/>`,
  );
  const links = listLinks(sheet);
  const linkElements = links.map(
    ({ reference }, index) => `<hyperlink ref="${reference}" r:id="${getRelationshipId(index)}"/>`,
  );

  // The schema fixes the order of these elements.
  const xml = [
    `<worksheet xmlns="${NAMESPACES.spreadsheet}" xmlns:r="${NAMESPACES.documentRelationships}">`,
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    `<dimension ref="${range}"/>`,
    '<sheetViews><sheetView workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    "</sheetView></sheetViews>",
    `<sheetFormatPr defaultRowHeight="${LINE_HEIGHT_POINTS}"/>`,
    `<cols>${columnElements.join("")}</cols>`,
    `<sheetData>${renderHeaderRow(sheet, tables)}${renderRows(sheet, tables)}</sheetData>`,
    `<autoFilter ref="${range}"/>`,
    links.length > 0 ? `<hyperlinks>${linkElements.join("")}</hyperlinks>` : "",
    '<pageSetup orientation="landscape" fitToHeight="0"/>',
    "</worksheet>",
  ].join("");

  // A space is the only character of a safe file name that needs escaping in a link.
  const relationships = links.map(({ path }): Relationship => ({
    type: "hyperlink",
    target: path.replaceAll(" ", "%20"),
  }));
  return { xml, relationships };
}

function renderHeaderRow({ columns }: Sheet, { strings, styles }: WorkbookTables): string {
  const cells = columns.map((column, columnIndex) => {
    const cell: Cell = { type: "text", value: column.title };
    return renderCell(
      cell,
      getCellReference(columnIndex, 1),
      styles.getHeaderStyleIndex(column),
      strings,
    );
  });
  return `<row r="1">${cells.join("")}</row>`;
}

function renderRows({ rows }: Sheet, { strings, styles }: WorkbookTables): string {
  const rowElements = rows.map(({ cells, startsGroup }, rowIndex) => {
    const rowNumber = getRowNumber(rowIndex);
    const cellElements = cells.map((cell, columnIndex) => {
      if (!cell) return "";
      const styleIndex = styles.getCellStyleIndex(cell, startsGroup);
      return renderCell(cell, getCellReference(columnIndex, rowNumber), styleIndex, strings);
    });
    return `<row r="${rowNumber}"${renderHeightAttribute(cells)}>${cellElements.join("")}</row>`;
  });
  return rowElements.join("");
}

/** Not every viewer fits a row to its wrapped text. */
function renderHeightAttribute(cells: Row["cells"]): string {
  const lineCount = Math.max(...cells.map(countCellLines));
  if (lineCount === 1) return "";
  return ` ht="${Math.min(lineCount * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS)}"`;
}

/** No cell has a formula element, so text that starts with "=" stays text. */
function renderCell(
  cell: Cell,
  reference: string,
  styleIndex: number,
  strings: SharedStrings,
): string {
  const attributes = `r="${reference}" s="${styleIndex}"`;
  if (cell.type === "number") return `<c ${attributes}><v>${cell.value}</v></c>`;
  if (cell.type === "date" && cell.value >= FIRST_SERIAL_DAY) {
    // `Date.parse` reads a date without a time as UTC, whatever the device's time zone.
    const serial = (Date.parse(cell.value) - SERIAL_EPOCH_MS) / DAY_MS;
    return `<c ${attributes}><v>${serial}</v></c>`;
  }
  return `<c ${attributes} t="s"><v>${strings.internText(cell.value)}</v></c>`;
}

function listLinks({ rows }: Sheet) {
  const links: { reference: string; path: string }[] = [];
  rows.forEach(({ cells }, rowIndex) =>
    cells.forEach((cell, columnIndex) => {
      if (cell?.type !== "link") return;
      links.push({
        reference: getCellReference(columnIndex, getRowNumber(rowIndex)),
        path: cell.value,
      });
    }),
  );
  return links;
}

/** Row numbers start at 1, which is the header. */
function getRowNumber(rowIndex: number): number {
  return rowIndex + 2;
}

function getCellReference(columnIndex: number, rowNumber: number): string {
  return `${COLUMN_LETTERS[columnIndex]}${rowNumber}`;
}
