import { type Cell, type Column, countFractionDigits } from "@/src/domain/exporting/sheet";

import { NAMESPACES } from "./xmlParts";

/** Lower ids are Excel's built-in number formats. */
const FIRST_CUSTOM_FORMAT_ID = 164;

const FONT_IDS = { regular: 0, bold: 1, link: 2 };
const FONTS = [
  '<font><sz val="11"/><name val="Calibri"/></font>',
  '<font><b/><sz val="11"/><name val="Calibri"/></font>',
  '<font><u/><sz val="11"/><color rgb="FF0563C1"/><name val="Calibri"/></font>',
];

// Excel reserves the first two fills.
const HEADER_FILL_ID = 2;
const FILLS = [
  '<fill><patternFill patternType="none"/></fill>',
  '<fill><patternFill patternType="gray125"/></fill>',
  '<fill><patternFill patternType="solid"><fgColor rgb="FFF3EBF1"/></patternFill></fill>',
];

const TOP_BORDER_ID = 1;
const BORDERS = [
  "<border><left/><right/><top/><bottom/><diagonal/></border>",
  '<border><left/><right/><top style="thin"><color rgb="FF8C7D93"/></top><bottom/><diagonal/></border>',
];

interface CellStyle {
  font: keyof typeof FONT_IDS;
  alignment: "left" | "right";
  numberFormat?: string;
  hasFill?: boolean;
  hasTopBorder?: boolean;
  wrapsText?: boolean;
}

export type CellStyles = ReturnType<typeof createCellStyles>;

/** The workbook's style table. Each style is added on first use, so every index resolves. */
export function createCellStyles() {
  const styles: CellStyle[] = [];
  const indexByKey = new Map<string, number>();

  function addStyle(key: string, style: CellStyle): number {
    // Index 0 is the default style, which `renderXml` puts first.
    const index = styles.push(style);
    indexByKey.set(key, index);
    return index;
  }

  function getHeaderStyleIndex({ isNumeric }: Column): number {
    const alignment = isNumeric ? "right" : "left";
    const key = `header ${alignment}`;
    return indexByKey.get(key) ?? addStyle(key, { font: "bold", alignment, hasFill: true });
  }

  function getCellStyleIndex({ type, value }: Cell, hasTopBorder: boolean): number {
    const fractionDigits = type === "number" ? countFractionDigits(value) : 0;
    const key = `${type} ${fractionDigits} ${hasTopBorder}`;
    return (
      indexByKey.get(key) ?? addStyle(key, { ...getTypeStyle(type, fractionDigits), hasTopBorder })
    );
  }

  return { getHeaderStyleIndex, getCellStyleIndex, renderXml: () => renderStyleSheet(styles) };
}

function getTypeStyle(type: Cell["type"], fractionDigits: number): CellStyle {
  switch (type) {
    case "text":
      return { font: "regular", alignment: "left", wrapsText: true };
    case "link":
      return { font: "link", alignment: "left" };
    case "date":
      return { font: "regular", alignment: "left", numberFormat: "yyyy\\-mm\\-dd" };
    case "number": {
      const fraction = fractionDigits > 0 ? `.${"0".repeat(fractionDigits)}` : "";
      return { font: "regular", alignment: "right", numberFormat: `#,##0${fraction}` };
    }
  }
}

function renderStyleSheet(styles: readonly CellStyle[]): string {
  const formatCodes = [...new Set(styles.flatMap(({ numberFormat }) => numberFormat ?? []))];
  const getFormatId = (code: string) => FIRST_CUSTOM_FORMAT_ID + formatCodes.indexOf(code);
  const numberFormats = formatCodes.map(
    (code) => `<numFmt numFmtId="${getFormatId(code)}" formatCode="${code}"/>`,
  );
  const defaultAttributes = 'numFmtId="0" fontId="0" fillId="0" borderId="0"';
  const cellFormats = styles.map((style) =>
    renderCellFormat(style, style.numberFormat ? getFormatId(style.numberFormat) : 0),
  );

  return [
    `<styleSheet xmlns="${NAMESPACES.spreadsheet}">`,
    renderList("numFmts", numberFormats),
    renderList("fonts", FONTS),
    renderList("fills", FILLS),
    renderList("borders", BORDERS),
    renderList("cellStyleXfs", [`<xf ${defaultAttributes}/>`]),
    renderList("cellXfs", [`<xf ${defaultAttributes} xfId="0"/>`, ...cellFormats]),
    renderList("cellStyles", ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    "</styleSheet>",
  ].join("");
}

function renderCellFormat(style: CellStyle, formatId: number): string {
  const { font, alignment, hasFill, hasTopBorder, wrapsText = false } = style;
  // The indent keeps a right-aligned header clear of its filter button.
  const indent = alignment === "right" ? 2 : 0;
  return [
    `<xf numFmtId="${formatId}" fontId="${FONT_IDS[font]}" fillId="${hasFill ? HEADER_FILL_ID : 0}"`,
    ` borderId="${hasTopBorder ? TOP_BORDER_ID : 0}" xfId="0"`,
    ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">',
    `<alignment horizontal="${alignment}" vertical="top" wrapText="${Number(wrapsText)}" indent="${indent}"/>`,
    "</xf>",
  ].join("");
}

function renderList(tagName: string, elements: readonly string[]): string {
  if (elements.length === 0) return "";
  return `<${tagName} count="${elements.length}">${elements.join("")}</${tagName}>`;
}
