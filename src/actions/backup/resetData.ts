import type { ActionContext } from "@/src/actions/actionContext";
import { createBuiltInCategories } from "@/src/domain/category";
import { createEmptyProfile } from "@/src/domain/invoices/businessProfile";
import { getRegionCurrency } from "@/src/domain/money";

import { replaceUserRecords } from "./replaceUserRecords";
import { runPendingCleanup } from "./runPendingCleanup";

/** Erases all records and files. A scan in flight is aborted, because its draft disappears. */
export async function resetData(context: ActionContext): Promise<void> {
  const emptyRecords = {
    profile: createEmptyProfile(getRegionCurrency(context.services.regionalFormat.region)),
    categories: createBuiltInCategories(),
    clients: [],
    expenses: [],
    invoices: [],
  };
  await replaceUserRecords(context, emptyRecords, null);
  await runPendingCleanup(context);
}
