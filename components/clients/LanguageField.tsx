import type { FieldValues } from "react-hook-form";

import { Chip } from "@/components/base/Chip";
import { ChipField } from "@/components/form/ChipField";
import { type FormFieldBinding, useFormField } from "@/components/form/useFormField";
import { LANGUAGES } from "@/src/domain/locale";
import { useText } from "@/src/hooks/useText";
import { LANGUAGE_NAMES } from "@/src/i18n/languageNames";

export function LanguageField<Values extends FieldValues, Output>(
  binding: FormFieldBinding<Values, Output>,
) {
  const { t } = useText();
  const { value, onChange } = useFormField(binding);
  return (
    <ChipField label={t("invoices.fields.language")}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipField>
  );
}
