import type { InlineDatePickerProps } from "@/src/services/interfaces/datePicker";
import { useTheme } from "@/src/theme/theme";

export function BrowserDateInput({ day, label, accentColor, onChange }: InlineDatePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="date"
      required
      max="9999-12-31"
      aria-label={label}
      defaultValue={day}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: 16,
        border: `2px solid ${accentColor}`,
        borderRadius: 16,
        font: "17px Inter-Regular",
        color: colors.text,
        background: colors.surface,
        colorScheme: scheme,
      }}
    />
  );
}
