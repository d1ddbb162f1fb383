/** "document" scrolls and zooms; "firstPage" fits the view; "thumbnail" posts a JPEG of page 1. */
export type PdfViewerMode = "document" | "firstPage" | "thumbnail";

/** The id of the element whose text is the PDF in base64, and whose `data-mode` is the mode. */
export const PDF_ELEMENT_ID = "pdf";

/** The viewer page posts exactly one of these, as JSON. */
export type PdfViewerMessage =
  { type: "rendered" } | { type: "thumbnail"; jpegBase64: string } | { type: "failed" };

/** What the app posts to the viewer page, as JSON. At a `scale` of 1 the pages fit its width. */
export interface PdfZoomCommand {
  scale: number;
}
