// The app and the viewer page exchange these messages as JSON. The page posts "ready", the app sends
// the PDF in chunks and then "render", and the page posts one result.

/** "document" scrolls and zooms; "firstPage" fits the view; "thumbnail" posts a JPEG of page 1. */
export type PdfViewerMode = "document" | "firstPage" | "thumbnail";

export type PdfViewerCommand =
  | { type: "appendChunk"; base64: string }
  | { type: "render"; mode: PdfViewerMode }
  /** At a `scale` of 1 the pages fit the view's width. */
  | { type: "zoom"; scale: number };

export type PdfViewerResult =
  { type: "rendered" } | { type: "thumbnail"; jpegBase64: string } | { type: "failed" };

export type PdfViewerEvent = { type: "ready" } | PdfViewerResult;
