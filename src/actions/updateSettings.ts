import type { Settings } from "@/src/domain/settings";
import { setSingleton } from "@/src/store/changes";

import type { ActionContext } from "./actionContext";

export async function updateSettings(
  { store }: ActionContext,
  fields: Partial<Omit<Settings, "installId">>,
): Promise<void> {
  await store.commit(({ settings }) => [setSingleton("settings", { ...settings, ...fields })]);
}
