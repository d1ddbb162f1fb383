import type { ActionContext } from "@/src/actions/actionContext";
import { ZIP_MIME_TYPE } from "@/src/documents/archive/zipWriter";
import { WORKBOOK_MIME_TYPE } from "@/src/documents/workbook/buildWorkbook";
import type { PreparedExport } from "@/src/domain/exporting/preparedExport";
import { createRefusal, type Outcome } from "@/src/domain/outcome";
import { FREE_MONTHLY_LIMITS, getRemainingQuota, incrementUsage } from "@/src/domain/quota";
import { setSingleton } from "@/src/store/changes";

const MIME_TYPES = { workbook: WORKBOOK_MIME_TYPE, pack: ZIP_MIME_TYPE };

/**
 * Opens the share sheet with the export's file at `uri`. An export counts once, and only if the
 * sheet opened, which is known when it closes.
 */
export async function shareExport(
  { store, services }: ActionContext,
  { format, contentKey }: PreparedExport,
  uri: string,
): Promise<Outcome<"quotaExceeded">> {
  const state = store.getState();
  const openedAt = services.getNow();
  const isCounted = state.settings.countedExportKeys.includes(contentKey);
  if (!isCounted && getRemainingQuota(state, "exports", openedAt) === 0) {
    return createRefusal("quotaExceeded");
  }

  await services.sharing.shareFile(uri, MIME_TYPES[format]);
  if (isCounted) return { ok: true };

  return store.commit(({ usage, settings }) => {
    const countedExportKeys = [contentKey, ...settings.countedExportKeys].slice(
      0,
      FREE_MONTHLY_LIMITS.exports,
    );
    return [
      setSingleton("usage", incrementUsage(usage, "exports", openedAt)),
      setSingleton("settings", { ...settings, countedExportKeys }),
    ];
  });
}
