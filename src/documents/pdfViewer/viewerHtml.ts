import viewerScript from "@/assets/generated/pdfViewerScript.json";
import type { PdfViewerMode } from "@/src/domain/pdfViewerProtocol";

// A PDF is untrusted input, so its page can load nothing from the network.
const CONTENT_SECURITY_POLICY =
  "default-src data: blob:; style-src 'unsafe-inline'; script-src 'unsafe-inline' 'wasm-unsafe-eval'";

const SCROLLING_CSS =
  "body { margin: 12px } img { display: block; width: 100%; margin-bottom: 12px }";
const FITTED_CSS =
  "body { margin: 0; overflow: hidden } img { display: block; width: 100vw; height: 100vh; object-fit: contain }";

export function createPdfViewerHtml(mode: PdfViewerMode): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<style>${mode === "document" ? SCROLLING_CSS : FITTED_CSS}</style>
<body>
<script type="module">${viewerScript}</script>
</body>`;
}
