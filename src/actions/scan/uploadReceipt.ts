import type { ActionContext } from "@/src/actions/actionContext";
import { isProActive } from "@/src/domain/entitlement";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { planUploadParts } from "@/src/domain/imageGeometry";
import type { ExtractionResponse, UploadFile } from "@/src/services/interfaces/extractor";

/** Sends the draft's file to the function, downscaled or sliced if it is a long receipt. */
export async function uploadReceipt(
  context: ActionContext,
  draft: DraftExpense,
  signal: AbortSignal,
): Promise<ExtractionResponse> {
  const { media, images, fileSystem } = context.services;
  // Android reports a missing file as a network error, which would be retried forever.
  const uri = draft.fileUri === null ? null : await media.get(draft.fileUri);
  if (uri === null) return { type: "permanentFailure", failure: "fileMissing" };

  if (draft.sourceType === "pdf") {
    return uploadFiles(context, [{ uri, name: "receipt.pdf", type: "application/pdf" }], signal);
  }

  let partUris: string[];
  try {
    partUris = await images.renderRegions(uri, planUploadParts);
  } catch {
    return { type: "permanentFailure", failure: "conversionFailed" };
  }
  const files = (partUris.length > 0 ? partUris : [uri]).map(describeJpeg);
  try {
    return await uploadFiles(context, files, signal);
  } finally {
    await Promise.allSettled(partUris.map(fileSystem.removeTemporaryFile));
  }
}

function describeJpeg(uri: string): UploadFile {
  return { uri, name: "receipt.jpg", type: "image/jpeg" };
}

function uploadFiles({ store, services }: ActionContext, files: UploadFile[], signal: AbortSignal) {
  const { settings, entitlement } = store.getState();
  const isPro = isProActive(entitlement, services.getNow());
  return services.extractDocument({
    files,
    installId: settings.installId,
    region: services.regionalFormat.region,
    priority: isPro,
    purchaseProof: isPro ? entitlement.proof : null,
    signal,
  });
}
