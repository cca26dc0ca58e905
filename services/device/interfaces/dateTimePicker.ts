import type { ComponentType } from "react";

import type { Locale } from "@/lib/time";

export interface DateTimePickerOptions {
  mode: "date" | "time";
  /** "YYYY-MM-DD" for a date, "HH:mm" for a time. */
  value: string;
  locale: Locale;
  onChange: (value: string) => void;
}

export interface DateTimePicker {
  /** Opens the system's dialog, which calls `onChange` on confirmation. Null where the system has none. */
  openDialog: ((options: DateTimePickerOptions) => void) | null;
  /** The view that the app puts in a sheet when `openDialog` is null. */
  InlinePicker: ComponentType<DateTimePickerOptions>;
}
