import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/form/TextField";
import type { FormFieldBinding } from "@/components/form/useFormField";
import { MAX_DESCRIPTION_LENGTH } from "@/src/domain/fieldSchemas";
import { useText } from "@/src/hooks/useText";

// The fields that a client and the business profile have in common.

export function NameField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField autoCapitalize="words" autoCorrect={false} {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  binding: FormFieldBinding<Values, Output>,
) {
  const { t } = useText();
  return (
    <TextField
      {...binding}
      label={t("invoices.fields.email")}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function AddressField<Values extends FieldValues, Output>(
  binding: FormFieldBinding<Values, Output>,
) {
  const { t } = useText();
  return (
    <TextField
      {...binding}
      label={t("invoices.fields.address")}
      maxLength={MAX_DESCRIPTION_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      multiline
    />
  );
}

export function TaxIdField<Values extends FieldValues, Output>(
  binding: FormFieldBinding<Values, Output>,
) {
  const { t } = useText();
  return (
    <TextField
      {...binding}
      label={t("invoices.fields.taxId")}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
