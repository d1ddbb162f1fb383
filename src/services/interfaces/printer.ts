/** In points. */
export interface PageSetup {
  width: number;
  height: number;
}

export interface Printer {
  /** Prints `html` without page margins, and returns the URI of a temporary PDF. */
  createPdf(html: string, page: PageSetup): Promise<string>;
  /** Also resolves when the user cancels. */
  openPrintPreview(pdfUri: string): Promise<void>;
}
