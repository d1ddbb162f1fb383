import { type FormRoute, isSameRoute, type UnsavedForm } from "@/src/domain/forms/unsavedForm";
import { setSingleton } from "@/src/store/changes";

import type { ActionContext } from "./actionContext";

/** A form keeps its index, so `unsavedForms` stays in the order of the navigation stack. */
export async function storeUnsavedForm(
  { store }: ActionContext,
  { key, name, params }: FormRoute,
  values: unknown,
): Promise<void> {
  await store.commit(({ unsavedForms }) => {
    const formsByKey = new Map(unsavedForms.map((form) => [form.route.key, form]));
    formsByKey.set(key, { route: { key, name, params }, values });
    return [setSingleton("unsavedForms", [...formsByKey.values()])];
  });
}

export function removeUnsavedForm(context: ActionContext, route: FormRoute): Promise<void> {
  return filterUnsavedForms(context, (form) => !isSameRoute(form.route, route));
}

export function removeClosedForms(
  context: ActionContext,
  openRoutes: readonly FormRoute[],
): Promise<void> {
  return filterUnsavedForms(context, (form) =>
    openRoutes.some((route) => isSameRoute(form.route, route)),
  );
}

async function filterUnsavedForms(
  { store }: ActionContext,
  shouldKeep: (form: UnsavedForm) => boolean,
) {
  await store.commit(({ unsavedForms }) =>
    unsavedForms.every(shouldKeep)
      ? []
      : [setSingleton("unsavedForms", unsavedForms.filter(shouldKeep))],
  );
}
