import { MANIFEST_KEY, STORE_VERSION } from "@/src/store/keys";
import { TEST_NOW } from "@/test/fixtures/records";
import { RECEIPT_FILE_URI, SCREEN_STATE } from "@/test/fixtures/screens";

import { writeRecords } from "./indexedDb";
import { createReceiptPhoto } from "./receipts";

/** Opens `path` on the records and the date that `listScreens` is written for. */
export async function openWithScreenState({ app, page }, path) {
  await page.clock.setSystemTime(TEST_NOW);
  const files = { [RECEIPT_FILE_URI]: (await createReceiptPhoto()).buffer };
  await app.open(path, { state: SCREEN_STATE, files });
}

export function openLocked(app, language = "en") {
  const state = { settings: { language, lockEnabled: true } };
  return app.open("/", { state, devOptions: { biometricOutcome: "failure" } });
}

export async function openWithNewerStore({ app, page }) {
  await app.open("/blank.html");
  await writeRecords(page, [[MANIFEST_KEY, JSON.stringify({ version: STORE_VERSION + 1 })]]);
  await page.goto("/");
}
