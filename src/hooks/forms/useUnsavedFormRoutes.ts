import { useState } from "react";

import { removeClosedForms } from "@/src/actions/unsavedForms";
import type { FormRoute } from "@/src/domain/forms/unsavedForm";
import { useSession } from "@/src/hooks/useSession";

export function useUnsavedFormRoutes() {
  const session = useSession();
  const [restoredRoutes] = useState(() =>
    session.store.getState().unsavedForms.map(({ route }) => route),
  );

  // A form cannot remove itself on unmount, as Android also unmounts it to recreate the activity.
  function handleRoutesChange(openRoutes: readonly FormRoute[]) {
    removeClosedForms(session, openRoutes).catch(console.error);
  }

  return { restoredRoutes, handleRoutesChange };
}
