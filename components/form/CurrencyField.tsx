import { useState } from "react";

import { useText } from "@/src/hooks/useText";

import { CurrencySheet } from "./CurrencySheet";
import { PickerField } from "./PickerField";

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  warning?: string;
}

export function CurrencyField({ value, onChange, warning }: CurrencyFieldProps) {
  const { t } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("common.fields.currency");
  return (
    <>
      <PickerField label={label} text={value} warning={warning} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencySheet
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
