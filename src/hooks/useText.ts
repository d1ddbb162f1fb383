import { createContext, use } from "react";

import type { Localizer } from "@/src/i18n/localizer";

export const LocalizerContext = createContext<Localizer | null>(null);

export function useText(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error("useText requires a LocalizerContext provider");
  return localizer;
}
