import { loadPdfViewerHtml, MAX_VIEWABLE_BYTES } from "@/src/actions/loadPdfViewerHtml";
import { createTestContext } from "@/test/doubles/testContext";

const ANDROID_MAX_DATA_URL_LENGTH = 20 * 1024 * 1024;

const createBytes = (byteCount) => Buffer.alloc(byteCount, "%PDF-1.");

async function loadHtml(byteCount) {
  const context = await createTestContext();
  context.services.fileSystem.writeBytes("document/media/large.pdf", createBytes(byteCount));
  return loadPdfViewerHtml(context, "media/large.pdf", "document");
}

test("the page for the largest viewable PDF fits the data URL of Android's web view", async () => {
  const html = await loadHtml(MAX_VIEWABLE_BYTES);

  const dataUrl = `data:text/html;charset=utf-8;base64,${Buffer.from(html).toString("base64")}`;
  expect(dataUrl.length).toBeLessThan(ANDROID_MAX_DATA_URL_LENGTH);
});

test("a PDF of several chunks is embedded whole", async () => {
  const expectedBase64 = createBytes(250_000).toString("base64");

  expect((await loadHtml(250_000)).includes(`>${expectedBase64}<`)).toBe(true);
});

test("a larger PDF gets no page", async () => {
  expect(await loadHtml(MAX_VIEWABLE_BYTES + 1)).toBeNull();
});
