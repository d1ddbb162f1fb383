import { TEST_NOW } from "@/test/fixtures/records";
import { RECEIPT_FILE_URI, SCREEN_STATE } from "@/test/fixtures/screens";

import { createReceiptPhoto } from "./receipts";

/** Opens `path` on the records and the date that `listScreens` is written for. */
export async function openWithScreenState({ app, page }, path) {
  await page.clock.setSystemTime(TEST_NOW);
  const files = { [RECEIPT_FILE_URI]: (await createReceiptPhoto()).buffer };
  await app.open(path, { state: SCREEN_STATE, files });
}
