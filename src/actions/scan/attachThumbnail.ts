import type { ActionContext } from "@/src/actions/actionContext";
import { removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { createRefusal } from "@/src/domain/outcome";
import { updateRecords } from "@/src/store/changes";

/** Stores the rendered first page of an expense's PDF as its thumbnail. */
export async function attachThumbnail(
  context: ActionContext,
  expenseId: string,
  jpegBase64: string,
): Promise<void> {
  const { fileSystem, media, createId } = context.services;
  const uri = await fileSystem.writeBase64(`cache/${createId()}.jpg`, jpegBase64);
  const thumbUri = await media.put(uri, "jpg");
  const outcome = await context.store.commit(({ expenses }) =>
    expenses.has(expenseId)
      ? [updateRecords("expenses", [expenseId], { thumbUri })]
      : createRefusal("deleted"),
  );
  if (!outcome.ok) await removeMediaFiles(context, [thumbUri]);
}
