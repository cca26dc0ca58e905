import NativePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { DATE_FORMAT, TIME_FORMAT } from "@/lib/calendar";
import { moment } from "@/lib/time";
import type {
  DateTimePicker,
  DateTimePickerOptions,
} from "@/services/device/interfaces/dateTimePicker";
import { colors } from "@/theme";

const MONDAY = 1;
// A date with no daylight saving change, on which every time exists.
const REFERENCE_DATE = "2020-01-15";
// Both have a 24-hour clock and weeks from Monday.
const IOS_LOCALES = { fr: "fr-FR", en: "en-GB" };

interface NativeValueProps {
  mode: DateTimePickerOptions["mode"];
  value: Date;
  onValueChange: (event: DateTimePickerChangeEvent, date: Date) => void;
}

function getValueProps({
  mode,
  value,
  onChange,
}: DateTimePickerOptions): NativeValueProps {
  const isDate = mode === "date";
  return {
    mode,
    value: moment(
      isDate ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`,
    ).toDate(),
    onValueChange: (_event, date) =>
      onChange(moment(date).format(isDate ? DATE_FORMAT : TIME_FORMAT)),
  };
}

function openAndroidDialog(options: DateTimePickerOptions): void {
  DateTimePickerAndroid.open({
    ...getValueProps(options),
    is24Hour: true,
    firstDayOfWeek: MONDAY,
  });
}

function InlinePicker(options: DateTimePickerOptions): ReactNode {
  return (
    <NativePicker
      {...getValueProps(options)}
      display={options.mode === "date" ? "inline" : "spinner"}
      locale={IOS_LOCALES[options.locale]}
      accentColor={colors.primary}
      themeVariant="light"
      style={styles.picker}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return {
    openDialog: Platform.OS === "android" ? openAndroidDialog : null,
    InlinePicker,
  };
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
