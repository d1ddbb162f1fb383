import { extname } from "node:path";

import sharp from "sharp";

import { EXTRACTION_URL } from "@/dev/addresses";
import { createFileUri } from "@/test/fixtures/files";
import { buildExpense } from "@/test/fixtures/records";

import { expect, test } from "./support/fixtures";
import { CAFE_RECEIPT, createReceiptPdf, createReceiptPhoto } from "./support/receipts";

async function pickPhotos(app, photos, options) {
  await app.open("/capture", options);
  await app.pickFiles(app.getButton(/^Photos/), photos);
}

async function openViewer(app, { name, buffer }) {
  const fileUri = createFileUri(extname(name).slice(1));
  await app.open(`/document/${encodeURIComponent(fileUri)}`, {
    state: { expenses: [buildExpense({ fileUri })] },
    files: { [fileUri]: buffer },
  });
}

test("a corrected scan is there with its photo after a restart", async ({ app, page }) => {
  await pickPhotos(app, await createReceiptPhoto());
  await app.getField("Vendor").fill("Lumière Lyon");
  await app.getField("Total").fill("13,40");
  await app.getButton("Save").click();
  await expect(app.getHeading("Expense")).toBeVisible();

  await page.goto("/expenses");
  await app.getButton(/Lumière Lyon.*€13\.40/).click();
  await app.getButton("Open the document full screen").click();

  await expect(page.getByRole("img", { name: "Document" })).toHaveJSProperty("naturalWidth", 900);
});

test("acceptance 9: offline capture saves a draft", async ({ app, context, page }) => {
  await app.open("/capture");
  await expect(app.getButton(/^Photos/)).toBeVisible();
  await context.setOffline(true);
  await app.pickFiles(app.getButton(/^Photos/), await createReceiptPhoto());
  await expect(app.getText("Saved as a draft")).toBeVisible();
  await app.getButton("Close").click();
  await app.getTab("Expenses").click();
  await app.getButton(/Draft/).click();
  expect((await app.readState()).usage).toEqual([]);

  // Reconnecting starts the upload by itself. It is held until Retry has been tapped as well.
  const heldRoutes = [];
  await page.route(EXTRACTION_URL, (route) => heldRoutes.push(route));
  await context.setOffline(false);
  await app.getButton("Retry").click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await app.getButton("Review and save").click();

  await expect(app.getField("Total")).toHaveValue("12.40");
  expect((await app.readState()).usage).toMatchObject([{ scans: 1 }]);
});

test("a PDF is read, previewed and given a thumbnail", async ({ app, context, page }) => {
  await app.open("/capture");
  await app.pickFiles(app.getButton(/^PDF/), await createReceiptPdf(context));

  await expect(app.getField("Total")).toHaveValue("12.40");
  await expect(page.frameLocator("iframe").first().locator("img")).toBeVisible();
  await expect
    .poll(async () => (await app.readExpenses())[0].thumbUri)
    .toEqual(expect.stringMatching(/\.jpg$/));
});

test("Zoom in doubles the width of a PDF page", async ({ app, context, page }) => {
  await openViewer(app, await createReceiptPdf(context));

  await app.getButton("Zoom in").click();

  await expect(page.frameLocator("iframe").first().locator("html")).toHaveCSS("width", "780px");
});

test("Zoom in doubles the width of a photo", async ({ app, page }) => {
  await openViewer(app, await createReceiptPhoto());

  await app.getButton("Zoom in").click();

  await expect
    .poll(() => page.getByRole("img", { name: "Document" }).boundingBox())
    .toMatchObject({ width: 780 });
});

test("a refused PDF names the reason and can be entered by hand with its file", async ({ app }) => {
  await app.open("/capture");
  await app.pickFiles(app.getButton(/^PDF/), {
    name: "cut.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.7 cut"),
  });
  await expect(app.getText(/^The file is damaged/)).toBeVisible();

  await app.getButton("Enter manually").click();

  await expect(app.getField("Total")).toHaveValue("");
  await expect(app.getButton("Open the document full screen")).toBeVisible();
});

test("fault case 19: all eight EXIF orientations are stored upright with the same total", async ({
  app,
}) => {
  // The inverse of each orientation, so that a viewer that obeys the tag shows the receipt upright.
  const inverseOrientations = [1, 2, 3, 4, 5, 8, 7, 6];
  const photo = await createReceiptPhoto();
  const photos = await Promise.all(
    inverseOrientations.map(async (inverse, index) => {
      const tagged = await sharp(photo.buffer).withMetadata({ orientation: inverse }).toBuffer();
      const rotated = await sharp(tagged).autoOrient().toBuffer();
      return {
        ...photo,
        buffer: await sharp(rotated)
          .withMetadata({ orientation: index + 1 })
          .toBuffer(),
      };
    }),
  );

  await pickPhotos(app, photos, { devOptions: { subscription: "yearly" } });
  await expect(app.getText("8 to review")).toBeVisible({ timeout: 60_000 });

  const files = await app.readFiles();
  for (const { total, fileUri } of await app.readExpenses()) {
    expect({ total, ...(await sharp(files[fileUri]).metadata()) }).toMatchObject({
      total: 1240,
      width: 900,
      height: 1200,
    });
  }
});

test("fault case 21: the total at the end of a very long receipt is read", async ({ app }) => {
  const items = Array.from({ length: 30 }, (_, index) => [
    [`Article ${index + 1}`, "4,70"],
    "",
    "",
    "",
  ]).flat();
  const rows = [...items, ["Sac", "2,27"], "", "", null, "", ["TOTAL", "143,27"]];

  await pickPhotos(app, await createReceiptPhoto({ ...CAFE_RECEIPT, rows }));

  await expect(app.getField("Total")).toHaveValue("143.27");
});

test("shoebox: ten receipts take one tap each after picking", async ({ app }) => {
  const totals = Array.from({ length: 10 }, (_, index) => `${index + 11}.50`);
  const photos = await Promise.all(
    totals.map((total) =>
      createReceiptPhoto({
        vendor: "Kiosk Nord",
        rows: ["50667 Köln", "23.11.2025", null, ["SUMME EUR", total]],
      }),
    ),
  );
  await pickPhotos(app, photos, { devOptions: { subscription: "yearly" } });

  for (const total of totals) {
    await expect(app.getField("Total")).toHaveValue(total);
    await app.getButton(total === totals.at(-1) ? "Save" : "Save and next").click();
  }

  await expect(app.getHeading("Expense")).toBeVisible();
  const { expenses } = await app.readState();
  expect([...expenses.values()].map(({ status }) => status)).toEqual(Array(10).fill("saved"));
});

test("a scan takes the vendor name and category that the user last saved", async ({ app }) => {
  const expenses = [
    buildExpense({ vendor: "Lumière Lyon", extractedVendor: "Café Lumière", categoryId: "Travel" }),
  ];

  await pickPhotos(app, await createReceiptPhoto(), { state: { expenses } });

  await expect(app.getField("Vendor")).toHaveValue("Lumière Lyon");
  await expect(app.getRadio("Travel, suggested")).toBeChecked();
});

test("discarding a scan removes the draft and its files", async ({ app }) => {
  await pickPhotos(app, await createReceiptPhoto());
  await expect(app.getField("Total")).toBeVisible();

  await app.getButton("Close").click();
  await app.getButton("Discard").click();

  await expect(app.getTab("Dashboard")).toBeVisible();
  expect((await app.readState()).expenses.size).toBe(0);
  expect(await app.readFiles()).toEqual({});
});

test("a denied camera permission offers Settings and Photos", async ({ app }) => {
  await app.open("/camera");

  await expect(app.getHeading("Camera access is off")).toBeVisible();
  await expect(app.getButton("Open Settings")).toBeVisible();
  await expect(app.getButton("Choose from Photos")).toBeVisible();
});
