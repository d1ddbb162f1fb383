import { z } from "zod";

export interface FormRoute {
  key: string;
  name: string;
  params?: object;
}

const formRouteSchema: z.ZodType<FormRoute> = z.object({
  key: z.string(),
  name: z.string(),
  params: z.looseObject({}).optional(),
});

/** The input of an open form, stored so that the form can be reopened after the process has ended. */
export const unsavedFormSchema = z.object({
  route: formRouteSchema,
  /** Validated by the form that restores them. */
  values: z.unknown(),
});
export type UnsavedForm = z.infer<typeof unsavedFormSchema>;

/** A route keeps its key when its params change, as when Review moves on to the next draft. */
export function isSameRoute(left: FormRoute, right: FormRoute): boolean {
  return left.key === right.key && JSON.stringify(left.params) === JSON.stringify(right.params);
}
