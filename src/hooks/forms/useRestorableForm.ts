import { zodResolver } from "@hookform/resolvers/zod";
import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { type DefaultValues, type FieldValues, useForm, useFormState } from "react-hook-form";
import type { z } from "zod";

import { isSameRoute } from "@/src/domain/forms/unsavedForm";
import { useSession } from "@/src/hooks/useSession";

import { useFormAutosave } from "./useFormAutosave";

/** A schema of a form's values, piped into the transform that parses them. */
type FormSchema<Values, Fields> = z.ZodType<Fields, Values> & { in: z.ZodType<Values> };

/** `useForm` for a screen whose input must survive the end of the app's process. */
export function useRestorableForm<Values extends FieldValues, Fields>(
  schema: FormSchema<Values, Fields>,
  createDefaultValues: () => Values,
) {
  const { store } = useSession();
  const route = useRoute();
  const [restoredValues] = useState(() => {
    const unsavedForm = store
      .getState()
      .unsavedForms.find((form) => isSameRoute(form.route, route));
    return unsavedForm && schema.in.safeParse(unsavedForm.values).data;
  });
  const [defaultValues] = useState(() => restoredValues ?? createDefaultValues());

  const form = useForm<Values, unknown, Fields>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const hasUnsavedChanges = isDirty || restoredValues !== undefined;
  useFormAutosave(form.subscribe, hasUnsavedChanges);

  return { form, hasUnsavedChanges };
}
