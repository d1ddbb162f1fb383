import { escapeMarkup } from "@/src/documents/escapeMarkup";

import { NAMESPACES } from "./xmlParts";

const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;
/** Excel decodes "_x0041_" as "A", unless the first underscore is itself escaped. */
const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f]{4}_)/gi;

export type SharedStrings = ReturnType<typeof createSharedStrings>;

/** The workbook's string table. Inline strings would show as blank cells in iOS previews. */
export function createSharedStrings() {
  const indexByText = new Map<string, number>();

  function internText(text: string): number {
    const index = indexByText.get(text) ?? indexByText.size;
    indexByText.set(text, index);
    return index;
  }

  function renderXml(): string {
    const items = [...indexByText.keys()].map(
      (text) => `<si><t xml:space="preserve">${encodeText(text)}</t></si>`,
    );
    return `<sst xmlns="${NAMESPACES.spreadsheet}">${items.join("")}</sst>`;
  }

  return { internText, renderXml };
}

function encodeText(text: string): string {
  return escapeMarkup(
    text.replace(INVALID_XML_CHARACTERS, "").replace(ESCAPE_SEQUENCE_START, "_x005F_"),
  );
}
