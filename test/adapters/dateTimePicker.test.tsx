import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createDateTimePicker } from "@/services/device/adapters/dateTimePicker";
import type { DateTimePickerOptions } from "@/services/device/interfaces/dateTimePicker";

// On Android, importing the library requires its native modules.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns what reaches the library: the dialog's options on Android, the view's props on iOS. */
function getLibraryProps(
  mode: DateTimePickerOptions["mode"],
  value: string,
  onChange = jest.fn(),
) {
  const options = { mode, value, onChange, locale: "fr" } as const;
  const { openDialog, InlinePicker } = createDateTimePicker();
  if (Platform.OS === "android") {
    openDialog(options);
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }
  render(<InlinePicker {...options} />);
  return screen.UNSAFE_getByType(NativePicker).props;
}

test("a date opens the picker at local noon", () => {
  expect(getLibraryProps("date", "2027-10-31").value).toEqual(
    new Date(2027, 9, 31, 12),
  );
});

test("the picker has a 24-hour clock", () => {
  expect(getLibraryProps("time", "16:00")).toMatchObject(
    Platform.OS === "android" ? { is24Hour: true } : { locale: "fr-FR" },
  );
});

test.each([
  { mode: "date", value: "2027-01-09", expectedValue: "2027-10-31" },
  { mode: "time", value: "08:30", expectedValue: "00:05" },
] as const)(
  "a picked $mode is reported as $expectedValue",
  ({ mode, value, expectedValue }) => {
    const onChange = jest.fn();

    getLibraryProps(mode, value, onChange).onValueChange(
      {},
      new Date(2027, 9, 31, 0, 5),
    );

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  },
);
