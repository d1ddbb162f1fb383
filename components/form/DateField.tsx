import { useState } from "react";

import { Button } from "@/components/base/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { useToday } from "@/src/hooks/useClock";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";
import { useTheme } from "@/src/theme/theme";

import type { FieldFrameProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

interface DateFieldProps extends FieldFrameProps {
  /** A day, or "" when none is chosen. */
  value: string;
  onChange: (day: string) => void;
}

export function DateField({ value, onChange, label, error, warning, hint }: DateFieldProps) {
  const { t, formatDay, language } = useText();
  const { colors } = useTheme();
  const { datePicker } = useServices();
  const today = useToday();
  const [pendingDay, setPendingDay] = useState<string | null>(null);

  function openPicker() {
    const day = value || today;
    if (datePicker.type === "dialog") datePicker.open({ day, onChange });
    else setPendingDay(day);
  }

  function confirmDay(day: string) {
    setPendingDay(null);
    onChange(day);
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        warning={warning}
        hint={hint}
        icon="calendar-outline"
        text={value ? formatDay(value, "numericDay") : t("common.chooseDate")}
        isPlaceholder={!value}
        onPress={openPicker}
      />
      {pendingDay !== null && datePicker.type === "inline" && (
        <Sheet
          title={label}
          onClose={() => setPendingDay(null)}
          footer={<Button label={t("common.done")} onPress={() => confirmDay(pendingDay)} />}
        >
          <datePicker.View
            day={pendingDay}
            label={label}
            language={language}
            accentColor={colors.link}
            onChange={setPendingDay}
          />
        </Sheet>
      )}
    </>
  );
}
