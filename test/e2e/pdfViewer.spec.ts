import { expect, test } from "@playwright/test";

import { createPdfViewerHtml } from "@/src/documents/pdfViewer/viewerHtml";

/** The built-ins that pdf.js uses and the web view of iOS 16.4 lacks. */
const RECENT_BUILT_INS = [
  "ArrayBuffer.prototype.transferToFixedLength",
  "Blob.prototype.bytes",
  "Map.prototype.getOrInsertComputed",
  "Math.sumPrecise",
  "Promise.try",
  "Promise.withResolvers",
  "ReadableStream.prototype[Symbol.asyncIterator]",
  "Response.prototype.bytes",
  "Uint8Array.fromBase64",
  "Uint8Array.prototype.toHex",
  "URL.parse",
  "window.Float16Array",
  "window.Iterator",
];

async function renderThumbnail(context, pdfBytes, removedBuiltIns) {
  const page = await context.newPage();
  for (const name of removedBuiltIns) await page.evaluate(`delete ${name}`);
  await page.evaluate(() => {
    window.events = [];
    window.ReactNativeWebView = { postMessage: (json) => window.events.push(JSON.parse(json)) };
  });
  const waitForEvent = async (index) =>
    (await page.waitForFunction((eventIndex) => window.events[eventIndex], index)).jsonValue();
  const postCommand = (command) =>
    page.evaluate((json) => window.postMessage(json, "*"), JSON.stringify(command));

  await page.setContent(createPdfViewerHtml("thumbnail"));
  await waitForEvent(0);
  await postCommand({ type: "appendChunk", base64: pdfBytes.toString("base64") });
  await postCommand({ type: "render", mode: "thumbnail" });
  return waitForEvent(1);
}

test("an older web view draws a PDF's text as a current one does", async ({ context, page }) => {
  await page.setContent("<h1>Invoice INV-0001</h1>");
  const pdfBytes = await page.pdf();
  const { jpegBase64 } = await renderThumbnail(context, pdfBytes, []);

  const result = await renderThumbnail(context, pdfBytes, RECENT_BUILT_INS);

  expect(result).toEqual({ type: "thumbnail", jpegBase64 });
});
