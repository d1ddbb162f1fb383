import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, test } from "./support/fixtures";
import { createReceiptPhoto } from "./support/receipts";

const FEED_PATH = join(mkdtempSync(join(tmpdir(), "plumslip-camera-")), "receipt.mjpeg");

test.use({
  permissions: ["camera"],
  launchOptions: async ({ launchOptions }, provideFixture) => {
    writeFileSync(FEED_PATH, (await createReceiptPhoto()).buffer);
    const cameraArguments = [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${FEED_PATH}`,
      "--use-fake-ui-for-media-stream",
    ];
    await provideFixture({ ...launchOptions, args: [...launchOptions.args, ...cameraArguments] });
  },
});

test("acceptance 2: extraction fills the Review form", async ({ app, page }) => {
  await app.open("/capture");
  await app.getButton(/^Camera/).click();
  await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0.2);
  await app.getButton("Take photo").click();

  await expect(app.getField("Vendor")).toHaveValue(/^Caf. Lumi.re$/);
  await expect(app.getButton("Date: 11/23/2025")).toBeVisible();
  await expect(app.getButton("Currency: EUR")).toBeVisible();
  await expect(app.getField("Total")).toHaveValue("12.40");
  await expect(app.getRadio("Meals, suggested")).toBeChecked();
  expect((await app.readState()).usage).toMatchObject([{ scans: 1 }]);
});

test("shoebox: the camera keeps shooting until the user is done", async ({ app }) => {
  await app.open("/camera");
  await app.getText("Several receipts").click();
  await app.getButton("Take photo").click();
  await expect(app.getButton("Review 1 receipt")).toBeVisible();
  await app.getButton("Take photo").click();
  await app.getButton("Review 2 receipts").click();

  await expect(app.getText("2 to review")).toBeVisible();
});
