import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/common/Field";
import { Notice } from "@/components/common/Notice";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useLocale } from "@/hooks/useLocale";
import { formatTime } from "@/lib/formatting";
import { formatDayWithYear } from "@/lib/huntFormatting";
import { convertScheduleToPeriod, type HuntSchedule } from "@/lib/huntSchedule";
import { MINUTE_MS } from "@/lib/time";
import type { HuntDayFormValues } from "@/lib/validation/hunts";
import { spacing } from "@/theme";

import { DateTimeField } from "./DateTimeField";

export function ScheduleFields({
  control,
}: {
  control: Control<HuntDayFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const { field, fieldState } = useController({ control, name: "schedule" });
  const { date, startTime, endTime, endsNextDay, timeZone } = field.value;
  const { startsAt, endsAt } = convertScheduleToPeriod(field.value);

  function updateSchedule(changes: Partial<HuntSchedule>): void {
    field.onChange({ ...field.value, ...changes });
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t("hunts.form.date")}
        value={date}
        formattedValue={formatDayWithYear(startsAt, timeMs, locale, timeZone)}
        onChange={(value) => updateSchedule({ date: value })}
      />
      <Field errorMessage={fieldState.error?.message}>
        <View style={styles.times}>
          <View style={styles.time}>
            <DateTimeField
              mode="time"
              label={t("hunts.form.startTime")}
              value={startTime}
              formattedValue={formatTime(startsAt, locale, timeZone)}
              onChange={(value) => updateSchedule({ startTime: value })}
            />
          </View>
          <View style={styles.time}>
            <DateTimeField
              mode="time"
              label={t("hunts.form.endTime")}
              value={endTime}
              formattedValue={formatTime(endsAt, locale, timeZone)}
              onChange={(value) => updateSchedule({ endTime: value })}
            />
          </View>
        </View>
        {(endsNextDay || endTime <= startTime) && (
          <SwitchRow
            title={t("hunts.form.endsNextDay")}
            value={endsNextDay}
            onChange={(value) => updateSchedule({ endsNextDay: value })}
          />
        )}
      </Field>
      {endsAt > startsAt && Date.parse(endsAt) < timeMs && (
        <Notice message={t("hunts.form.pastSchedule")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", gap: spacing.gap },
  time: { flex: 1 },
});
