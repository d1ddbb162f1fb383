/** The credit notes among the UNTDID 1001 document types that EN 16931 allows. */
const CREDIT_NOTE_TYPE_CODES = [
  "81",
  "83",
  "261",
  "262",
  "296",
  "308",
  "381",
  "396",
  "420",
  "458",
  "532",
];

export function isCreditNoteType(typeCode = ""): boolean {
  return CREDIT_NOTE_TYPE_CODES.includes(typeCode);
}
