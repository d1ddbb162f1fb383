import { escapeMarkup } from "@/src/documents/escapeMarkup";

const SCHEMA_ROOT = "http://schemas.openxmlformats.org";

export const NAMESPACES = {
  spreadsheet: `${SCHEMA_ROOT}/spreadsheetml/2006/main`,
  documentRelationships: `${SCHEMA_ROOT}/officeDocument/2006/relationships`,
  packageRelationships: `${SCHEMA_ROOT}/package/2006/relationships`,
  contentTypes: `${SCHEMA_ROOT}/package/2006/content-types`,
};

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export interface Relationship {
  type: "officeDocument" | "worksheet" | "styles" | "sharedStrings" | "hyperlink";
  target: string;
}

/** `index` is the relationship's index in the list given to `renderRelationships`. */
export function getRelationshipId(index: number): string {
  return `rId${index + 1}`;
}

export function renderRelationships(relationships: readonly Relationship[]): string {
  const elements = relationships.map(({ type, target }, index) => {
    const typeUri = `${NAMESPACES.documentRelationships}/${type}`;
    const targetMode = type === "hyperlink" ? ' TargetMode="External"' : "";
    return `<Relationship Id="${getRelationshipId(index)}" Type="${typeUri}" Target="${escapeMarkup(target)}"${targetMode}/>`;
  });
  return `<Relationships xmlns="${NAMESPACES.packageRelationships}">${elements.join("")}</Relationships>`;
}
