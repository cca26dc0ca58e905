import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Field } from "@/components/common/Field";
import { Touchable } from "@/components/common/Touchable";
import { MonthCalendar } from "@/components/hunts/MonthCalendar";
import { getLocalDate, getMonth } from "@/lib/calendar";
import type {
  DateTimePicker,
  DateTimePickerOptions,
} from "@/services/device/interfaces/dateTimePicker";
import { colors, radii, sizes } from "@/theme";

function createOptions(length: number, step: number): string[] {
  return Array.from({ length }, (_, index) =>
    String(index * step).padStart(2, "0"),
  );
}

const HOURS = createOptions(24, 1);
const MINUTES = createOptions(12, 5);

interface NumberGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({
  label,
  options,
  value,
  onChange,
}: NumberGridProps): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.cell, option === value && styles.selectedCell]}
          >
            <AppText
              variant="bodyMedium"
              color={option === value ? "surface" : "text"}
            >
              {option}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

function TimePicker({
  value,
  locale,
  onChange,
}: DateTimePickerOptions): ReactNode {
  const [hour, minute] = value.split(":");
  return (
    <>
      <NumberGrid
        label={locale === "fr" ? "Heure" : "Hour"}
        options={HOURS}
        value={hour}
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
      />
      <NumberGrid
        label="Minutes"
        options={MINUTES}
        value={minute}
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
      />
    </>
  );
}

function DatePicker({ value, onChange }: DateTimePickerOptions): ReactNode {
  const [month, setMonth] = useState(getMonth(value));
  const [today] = useState(() => getLocalDate(Date.now()));
  return (
    <MonthCalendar
      month={month}
      today={today}
      selectedDate={value}
      onMonthChange={setMonth}
      onDatePress={onChange}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return {
    openDialog: null,
    InlinePicker: (options) =>
      options.mode === "date" ? (
        <DatePicker {...options} />
      ) : (
        <TimePicker {...options} />
      ),
  };
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 4,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  cell: {
    width: "16.66%",
    minHeight: sizes.roundButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  selectedCell: { backgroundColor: colors.primary },
});
