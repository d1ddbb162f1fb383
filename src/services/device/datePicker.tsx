import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { AppState, Platform } from "react-native";

import { convertDayToUtcNoon } from "@/src/domain/dates";
import type {
  DatePicker,
  DatePickerProps,
  InlineDatePickerProps,
} from "@/src/services/interfaces/datePicker";

// Hermes caches the time zone while the native picker does not, so both sides work in UTC.
function createUtcOptions({ day, onChange }: DatePickerProps) {
  return {
    mode: "date" as const,
    value: convertDayToUtcNoon(day),
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(0, 10)),
  };
}

function openAndroidDialog({ day, onChange }: DatePickerProps): void {
  // A system dialog would stay above the lock screen.
  const subscription = AppState.addEventListener("change", () => {
    void DateTimePickerAndroid.dismiss("date");
  });
  function handleChange(selectedDay: string) {
    subscription.remove();
    onChange(selectedDay);
  }
  DateTimePickerAndroid.open({
    ...createUtcOptions({ day, onChange: handleChange }),
    onDismiss: () => subscription.remove(),
  });
}

function IosCalendar({ label, language, accentColor, ...props }: InlineDatePickerProps) {
  return (
    <DateTimePicker
      {...createUtcOptions(props)}
      display="inline"
      aria-label={label}
      locale={language}
      accentColor={accentColor}
    />
  );
}

export const deviceDatePicker: DatePicker =
  Platform.OS === "android"
    ? { type: "dialog", open: openAndroidDialog }
    : { type: "inline", View: IosCalendar };
