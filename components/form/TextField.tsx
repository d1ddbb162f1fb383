import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { MAX_NAME_LENGTH } from "@/src/domain/fieldSchemas";
import { spacing } from "@/src/theme/metrics";
import { TEXT_STYLES } from "@/src/theme/typography";

import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { TextInput, type TextInputProps } from "./TextInput";
import { useFieldBoxStyle } from "./useFieldBoxStyle";
import { type FormFieldBinding, useFormField } from "./useFormField";

type InputOptions = Pick<
  TextInputProps,
  | "autoCapitalize"
  | "autoCorrect"
  | "autoFocus"
  | "inputMode"
  | "maxLength"
  | "multiline"
  | "placeholder"
  | "onSubmitEditing"
>;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FormFieldBinding<Values, Output>, Omit<FieldFrameProps, "error">, InputOptions {
  /** A unit shown inside the box, such as a currency code. */
  suffix?: string;
  isLarge?: boolean;
  /** Rewrites the text when the field loses focus. */
  normalizeText?: (text: string) => string;
  onTextChange?: (text: string) => void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  warning,
  hint,
  suffix,
  isLarge,
  normalizeText,
  onTextChange,
  ...inputOptions
}: TextFieldProps<Values, Output>) {
  const { value, error, onChange, onBlur, registerInput } = useFormField({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, warning, isFocused });

  function handleChange(text: string) {
    onChange(text);
    onTextChange?.(text);
  }

  function handleBlur() {
    setIsFocused(false);
    if (normalizeText) onChange(normalizeText(value));
    onBlur();
  }

  return (
    <FieldFrame label={label} error={error} warning={warning} hint={hint}>
      <View style={boxStyle}>
        <TextInput
          ref={registerInput}
          aria-label={label}
          accessibilityHint={error ?? warning ?? hint}
          value={value}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[isLarge && styles.large, inputOptions.multiline && styles.multiline]}
          {...inputOptions}
        />
        {suffix !== undefined && (
          <Text variant="smallStrong" color="textMuted">
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  large: {
    minHeight: 56,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.sm, textAlignVertical: "top" },
});
