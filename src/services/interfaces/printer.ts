/** In points. */
export interface PageSetup {
  width: number;
  height: number;
}

export interface Printer {
  /** Returns the URI of a temporary PDF. */
  createPdf(html: string, page: PageSetup): Promise<string>;
  openPrintPreview(pdfUri: string): Promise<void>;
}
