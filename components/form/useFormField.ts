import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { FIELD_ERRORS } from "@/src/domain/forms/fieldError";
import { useText } from "@/src/hooks/useText";

export interface FormFieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a control to a text value of a form, and translates the value's error. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldBinding<Values, Output>) {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name });
  const errorCode = FIELD_ERRORS.find((code) => code === fieldState.error?.message);
  const { ref: registerInput, onBlur } = field;
  return {
    value: String(field.value),
    onChange: (value: string) => field.onChange(value),
    onBlur,
    registerInput,
    error: errorCode && t(`common.fieldErrors.${errorCode}`),
  };
}
