import type { DateTimePickerOptions } from "@/services/device/interfaces/dateTimePicker";

export function createFakeDateTimePicker() {
  const picker = {
    /** What the user confirms in the next dialog. Null dismisses it. */
    nextValue: null as string | null,
    openDialog({ onChange }: DateTimePickerOptions) {
      if (picker.nextValue !== null) {
        onChange(picker.nextValue);
      }
    },
    InlinePicker: () => null,
  };
  return picker;
}
