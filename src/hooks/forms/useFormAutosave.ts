import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import type { FieldValues, UseFormSubscribe } from "react-hook-form";
import { useDebouncedCallback } from "use-debounce";

import { removeUnsavedForm, storeUnsavedForm } from "@/src/actions/unsavedForms";
import { useOnAppState } from "@/src/hooks/useOnAppState";
import { useSession } from "@/src/hooks/useSession";

export const AUTOSAVE_DELAY_MS = 500;

/** Stores a form's values after each pause in typing, as an unsaved form of the current route. */
export function useFormAutosave<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  hasUnsavedChanges: boolean,
): void {
  const session = useSession();
  const route = useRoute();
  const storeValues = useDebouncedCallback((values: Values) => {
    const commit = hasUnsavedChanges
      ? storeUnsavedForm(session, route, values)
      : removeUnsavedForm(session, route);
    commit.catch(console.error);
  }, AUTOSAVE_DELAY_MS);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [storeValues, subscribe],
  );
  // Timers stop in the background, where the system can end the process without notice.
  useOnAppState("background", storeValues.flush);
}
