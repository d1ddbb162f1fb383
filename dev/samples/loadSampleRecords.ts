import type { ActionContext } from "@/src/actions/actionContext";
import { replaceUserRecords } from "@/src/actions/backup/replaceUserRecords";
import { splitIntoBatches } from "@/src/domain/batches";
import { createBuiltInCategories } from "@/src/domain/category";
import { getLocalDay } from "@/src/domain/dates";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import { planStoredReceipt, planThumbnail } from "@/src/domain/imageGeometry";
import type { Services } from "@/src/services/interfaces/services";

import { COUNTRIES } from "./countries";
import type { Purchase } from "./purchase";
import { createRandom } from "./random";
import { drawReceiptImage, encodeJpeg } from "./receiptImage";
import { createSampleExpense } from "./sampleExpense";
import { createSampleInvoices } from "./sampleInvoices";
import { createSamplePurchases } from "./samplePurchases";

export interface SampleSet {
  label: string;
  expenseCount: number;
  invoiceCount: number;
}

export const SAMPLE_SETS: SampleSet[] = [
  { label: "A year", expenseCount: 200, invoiceCount: 14 },
  { label: "10,000 expenses", expenseCount: 10_000, invoiceCount: 1_000 },
];

/** Drawing the images takes most of the time, so only this many expenses get one. */
const MAX_IMAGE_COUNT = 200;
const IMAGE_BATCH_SIZE = 20;
const RANDOM_SEED = 4217;

async function createExpenseWithImage(
  { media, createId }: Services,
  purchase: Purchase,
): Promise<SavedExpense> {
  const image = await drawReceiptImage(purchase);
  return {
    ...createSampleExpense(purchase, createId),
    sourceType: "camera",
    fileUri: await media.put(encodeJpeg(image, planStoredReceipt), "jpg"),
    thumbUri: await media.put(encodeJpeg(image, planThumbnail), "jpg"),
  };
}

/** Replaces all records, as a restore does. `onProgress` receives a fraction from 0 to 1. */
export async function loadSampleRecords(
  context: ActionContext,
  { expenseCount, invoiceCount }: SampleSet,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { createId, getNow } = context.services;
  const today = getLocalDay(getNow());
  const purchases = createSamplePurchases(expenseCount, today, createRandom(RANDOM_SEED));

  const expenses = purchases
    .slice(MAX_IMAGE_COUNT)
    .map((purchase) => createSampleExpense(purchase, createId));
  const batches = splitIntoBatches(purchases.slice(0, MAX_IMAGE_COUNT), IMAGE_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    const tasks = batch.map((purchase) => createExpenseWithImage(context.services, purchase));
    expenses.push(...(await Promise.all(tasks)));
    onProgress((index + 1) / batches.length);
  }

  const { currency } = COUNTRIES.US;
  const invoiceRecords = createSampleInvoices({ count: invoiceCount, today, currency, createId });
  const records = { ...invoiceRecords, expenses, categories: createBuiltInCategories() };
  await replaceUserRecords(context, records, null);
}
