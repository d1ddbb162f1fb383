import JSZip from "jszip";

import { escapeMarkup } from "@/src/documents/escapeMarkup";
import type { Sheet } from "@/src/domain/exporting/sheet";

import { createCellStyles } from "./cellStyles";
import { createSharedStrings } from "./sharedStrings";
import { getSheetRange, renderWorksheet } from "./worksheet";
import {
  getRelationshipId,
  NAMESPACES,
  type Relationship,
  renderRelationships,
  XML_DECLARATION,
} from "./xmlParts";

const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";
export const WORKBOOK_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** With a constant entry date, equal sheets give equal bytes. */
const ENTRY_DATE = new Date("1980-01-01T00:00:00Z");

/** Returns the bytes of an .xlsx file. */
export function buildWorkbook(sheets: readonly Sheet[]): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, xml] of renderParts(sheets)) {
    // Given a string, jszip encodes it in chunks and corrupts an emoji that spans two of them.
    const bytes = new TextEncoder().encode(XML_DECLARATION + xml);
    zip.file(path, bytes, { date: ENTRY_DATE, createFolders: false });
  }
  return zip.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });
}

/** Returns the XML of each part of the package, by path. */
function renderParts(sheets: readonly Sheet[]): Map<string, string> {
  const getSheetFileName = (index: number) => `sheet${index + 1}.xml`;
  // The sheets come first, so that a sheet's index is also the index of its relationship.
  const workbookRelationships: Relationship[] = [
    ...sheets.map((_, index): Relationship => ({
      type: "worksheet",
      target: `worksheets/${getSheetFileName(index)}`,
    })),
    { type: "styles", target: "styles.xml" },
    { type: "sharedStrings", target: "sharedStrings.xml" },
  ];
  const parts = new Map([
    ["[Content_Types].xml", renderContentTypes(workbookRelationships)],
    ["_rels/.rels", renderRelationships([{ type: "officeDocument", target: "xl/workbook.xml" }])],
    ["xl/workbook.xml", renderWorkbookPart(sheets)],
    ["xl/_rels/workbook.xml.rels", renderRelationships(workbookRelationships)],
  ]);

  const tables = { strings: createSharedStrings(), styles: createCellStyles() };
  for (const [index, sheet] of sheets.entries()) {
    const fileName = getSheetFileName(index);
    const { xml, relationships } = renderWorksheet(sheet, tables);
    parts.set(`xl/worksheets/${fileName}`, xml);
    if (relationships.length > 0) {
      parts.set(`xl/worksheets/_rels/${fileName}.rels`, renderRelationships(relationships));
    }
  }
  parts.set("xl/styles.xml", tables.styles.renderXml());
  parts.set("xl/sharedStrings.xml", tables.strings.renderXml());
  return parts;
}

function renderContentTypes(workbookRelationships: readonly Relationship[]): string {
  const overrides = [{ type: "sheet.main", target: "workbook.xml" }, ...workbookRelationships].map(
    ({ type, target }) =>
      `<Override PartName="/xl/${target}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return [
    `<Types xmlns="${NAMESPACES.contentTypes}">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...overrides,
    "</Types>",
  ].join("");
}

function renderWorkbookPart(sheets: readonly Sheet[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="${getRelationshipId(index)}"/>`,
  );
  // Excel sorts a filtered range by the first name, and repeats the header in print by the second.
  const definedNames = sheets.flatMap((sheet, index) => {
    const prefix = `'${escapeMarkup(sheet.name)}'!`;
    return [
      `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${prefix}${getSheetRange(sheet)}</definedName>`,
      `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${prefix}$1:$1</definedName>`,
    ];
  });
  return [
    `<workbook xmlns="${NAMESPACES.spreadsheet}" xmlns:r="${NAMESPACES.documentRelationships}">`,
    "<bookViews><workbookView/></bookViews>",
    `<sheets>${sheetElements.join("")}</sheets>`,
    `<definedNames>${definedNames.join("")}</definedNames>`,
    "</workbook>",
  ].join("");
}
