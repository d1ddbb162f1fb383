import { setSingleton } from "@/src/store/changes";

import type { ActionContext } from "./actionContext";

export async function setDefaultCurrency(
  { store }: ActionContext,
  defaultCurrency: string,
): Promise<void> {
  await store.commit(({ profile }) => [setSingleton("profile", { ...profile, defaultCurrency })]);
}
