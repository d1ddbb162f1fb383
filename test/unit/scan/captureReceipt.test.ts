import sharp from "sharp";

import { MAX_UPLOAD_BYTES } from "@/contract/extraction";

import { createBlankJpeg, createScanContext, SUCCESS_RESPONSE } from "./scanContext";

/** Scans `image` and returns the metadata of the uploaded parts and the stored files. */
async function scanImage(image) {
  const context = await createScanContext();
  const { fileSystem, extractDocument, media } = context.services;
  const readMetadata = (uri) => sharp(fileSystem.readBytes(uri)).metadata();
  let uploads;
  extractDocument.mockImplementation(async ({ files }) => {
    uploads = await Promise.all(files.map(({ uri }) => readMetadata(uri)));
    return SUCCESS_RESPONSE;
  });

  const { fileUri, thumbUri } = context.getExpense(
    await context.scanReceipt(await image.toBuffer()),
  );
  return {
    uploads,
    stored: await readMetadata(await media.get(fileUri)),
    thumbnail: await readMetadata(await media.get(thumbUri)),
    cachedFiles: await fileSystem.listFiles("cache"),
  };
}

test("fault case 19: a sideways photo is uploaded upright at 2000 px", async () => {
  const { uploads, thumbnail } = await scanImage(
    createBlankJpeg(4000, 3000).withMetadata({ orientation: 6 }),
  );

  expect(uploads).toMatchObject([{ width: 1500, height: 2000 }]);
  expect(thumbnail).toMatchObject({ width: 360, height: 480 });
});

test("a small photo is not enlarged", async () => {
  expect((await scanImage(createBlankJpeg(600, 800))).uploads).toMatchObject([
    { width: 600, height: 800 },
  ]);
});

test("a small photo loses its metadata too", async () => {
  const { stored } = await scanImage(createBlankJpeg().withExif({ IFD3: { GPSLatitudeRef: "N" } }));

  expect(stored.exif).toBeUndefined();
});

test("fault case 20: a HEIF image is uploaded as JPEG", async () => {
  const { uploads } = await scanImage(createBlankJpeg().heif({ compression: "av1" }));

  expect(uploads).toMatchObject([{ format: "jpeg" }]);
});

test("fault case 21: a long receipt is stored at its full width", async () => {
  expect((await scanImage(createBlankJpeg(900, 7200))).stored).toMatchObject({
    width: 900,
    height: 7200,
  });
});

test("fault case 21: a long receipt is uploaded in slices at its full width", async () => {
  const { uploads } = await scanImage(createBlankJpeg(900, 7200));

  expect(uploads).toMatchObject(Array(4).fill({ width: 900, height: 1800 }));
});

test("a receipt too long for five slices is scaled to fit them", async () => {
  const { uploads } = await scanImage(createBlankJpeg(600, 12_000));

  expect(uploads).toMatchObject(Array(5).fill({ width: 500, height: 2000 }));
});

test("a receipt three times as tall as wide is uploaded whole", async () => {
  expect((await scanImage(createBlankJpeg(900, 2700))).uploads).toMatchObject([{ height: 2000 }]);
});

test("a scan leaves no temporary file", async () => {
  expect((await scanImage(createBlankJpeg(300, 2400))).cachedFiles).toEqual([]);
});

describe.each([
  ["fault case 20: an image that cannot be converted", "not an image", "photo", "conversionFailed"],
  ["an empty PDF", "", "pdf", "emptyFile"],
  ["a text file picked as a PDF", "plain text", "pdf", "unsupportedType"],
  ["a PDF over the size limit", "%PDF-".padEnd(MAX_UPLOAD_BYTES + 1), "pdf", "fileTooLarge"],
])("%s", (_name, content, source, failure) => {
  test("is rejected without an upload", async () => {
    const context = await createScanContext();

    const id = await context.scanReceipt(content, source);

    expect(context.getExpense(id).scan).toEqual({ state: "rejected", failure });
    expect(context.services.extractDocument).not.toHaveBeenCalled();
    expect(context.getScanCount()).toBe(0);
  });

  test("is kept with its draft", async () => {
    const context = await createScanContext();

    const { fileUri } = context.getExpense(await context.scanReceipt(content, source));

    expect(context.services.fileSystem.files.get(`document/${fileUri}`)).toHaveLength(
      content.length,
    );
  });
});

test("a draft that cannot be stored leaves no file behind", async () => {
  const context = await createScanContext();
  context.services.storage.shouldFailWrite = () => true;

  await expect(context.captureFile()).rejects.toThrow("failed");

  expect(await context.services.fileSystem.listFiles("document/media")).toEqual([]);
});
