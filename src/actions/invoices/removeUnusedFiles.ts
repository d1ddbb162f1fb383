import type { ActionContext } from "@/src/actions/actionContext";
import { removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { listInvoiceFiles } from "@/src/domain/invoices/invoice";

/** Removes those of `fileUris` that neither the profile nor any invoice refers to. */
export async function removeUnusedFiles(
  context: ActionContext,
  fileUris: readonly string[],
): Promise<void> {
  const { profile, invoices } = context.store.getState();
  const usedUris = new Set([profile.logoUri, ...[...invoices.values()].flatMap(listInvoiceFiles)]);
  await removeMediaFiles(
    context,
    fileUris.filter((fileUri) => !usedUris.has(fileUri)),
  );
}
