import type { Sheet } from "./sheet";

export interface WorkbookFile {
  fileName: string;
  sheets: Sheet[];
  bytes: Uint8Array;
}

export interface PackedReceipt {
  fileUri: string;
  path: string;
}

/** The documents of an accountant's pack, and their paths inside its ZIP file. */
export interface PackContents {
  /** By expense id. */
  receipts: ReadonlyMap<string, PackedReceipt>;
  /** By invoice id. */
  invoicePaths: ReadonlyMap<string, string>;
  /** Receipts that an expense refers to, but that are not on the device. */
  missingReceiptCount: number;
}

interface PreparedWorkbook extends WorkbookFile {
  format: "workbook";
}

export interface PreparedPack extends PackContents {
  format: "pack";
  fileName: string;
  workbooks: WorkbookFile[];
  /** The sheets of all `workbooks`. */
  sheets: Sheet[];
}

/** `contentKey` is equal for two exports with the same cells. */
export type PreparedExport = (PreparedWorkbook | PreparedPack) & { contentKey: string };
