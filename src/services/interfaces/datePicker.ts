import type { ComponentType } from "react";

export interface DatePickerProps {
  day: string;
  onChange: (day: string) => void;
}

export interface InlineDatePickerProps extends DatePickerProps {
  label: string;
  language: string;
  accentColor: string;
}

/** Android's picker is a system dialog. iOS's is a view, which the app shows in a sheet. */
export type DatePicker =
  | { type: "dialog"; open: (props: DatePickerProps) => void }
  | { type: "inline"; View: ComponentType<InlineDatePickerProps> };
