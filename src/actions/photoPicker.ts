import type { Settings } from "@/src/domain/settings";

import type { ActionContext } from "./actionContext";
import { saveLogo } from "./invoices/profile";
import { captureReceipt } from "./scan/captureReceipt";
import type { ScanContext } from "./scan/scanQueue";
import { updateSettings } from "./updateSettings";

/** Records `purpose` first, because Android may destroy the app while the picker is open. */
export async function pickPhotos(
  context: ActionContext,
  purpose: Settings["photoPickPurpose"],
  maxCount: number,
): Promise<string[]> {
  if (context.store.getState().settings.photoPickPurpose !== purpose) {
    await updateSettings(context, { photoPickPurpose: purpose });
  }
  return context.services.pickers.pickPhotos(maxCount);
}

/** Finishes a pick whose result arrived after Android had destroyed the app. */
export async function recoverPickedPhotos(context: ScanContext): Promise<void> {
  const { photoPickPurpose } = context.store.getState().settings;
  for (const uri of await context.services.pickers.recoverPickedPhotos()) {
    if (photoPickPurpose === "receipt") await captureReceipt(context, uri, "photo");
    else await saveLogo(context, uri);
  }
}
