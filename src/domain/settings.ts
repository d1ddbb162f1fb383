import { z } from "zod";

import { idSchema, timestampSchema } from "./fieldSchemas";
import { type Language, languageSchema } from "./locale";

export const settingsSchema = z.object({
  installId: idSchema,
  language: languageSchema,
  lockEnabled: z.boolean(),
  expenseLayout: z.enum(["list", "grid"]),
  lastBackupAt: timestampSchema.nullable(),
  /** The last few exports that were counted. Sharing one of them again is free. */
  countedExportKeys: z.array(z.string()),
  /** What the photo picker was last opened for. Android may restart the app behind the picker. */
  photoPickPurpose: z.enum(["receipt", "logo"]),
  /** Set from the moment a restore or reset switches the records until the old data is removed. */
  isCleanupPending: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(installId: string, language: Language): Settings {
  return {
    installId,
    language,
    lockEnabled: false,
    expenseLayout: "list",
    lastBackupAt: null,
    countedExportKeys: [],
    photoPickPurpose: "receipt",
    isCleanupPending: false,
  };
}
