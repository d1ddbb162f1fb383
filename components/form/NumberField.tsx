import type { FieldValues } from "react-hook-form";

import { parseDecimalField, type Precision } from "@/src/domain/forms/amountInput";
import { formatNumberInput } from "@/src/domain/forms/numberInput";
import { useText } from "@/src/hooks/useText";

import { TextField, type TextFieldProps } from "./TextField";

const MAX_NUMBER_LENGTH = 30;

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  precision: Precision;
}

/** On blur, it shows the number as it was understood. */
export function NumberField<Values extends FieldValues, Output>({
  precision,
  ...fieldProps
}: NumberFieldProps<Values, Output>) {
  const { decimalSeparator } = useText().regionalFormat;

  function normalizeText(text: string) {
    const result = parseDecimalField(text, precision, decimalSeparator);
    return result.ok ? formatNumberInput(result.value, decimalSeparator) : text;
  }

  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_NUMBER_LENGTH}
      normalizeText={normalizeText}
      {...fieldProps}
    />
  );
}
