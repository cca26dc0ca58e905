import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { TabHeader } from "@/components/common/TabHeader";
import { AgendaList } from "@/components/hunts/AgendaList";
import { MonthCalendar } from "@/components/hunts/MonthCalendar";
import {
  AGENDA_SEGMENTS,
  type AgendaSegment,
  useAgendaEntries,
} from "@/hooks/hunts/useAgendaEntries";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { getMonthItems } from "@/lib/agenda";
import { getLocalDate, getMonth } from "@/lib/calendar";
import { MINUTE_MS } from "@/lib/time";
import { spacing } from "@/theme";

export default function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const today = getLocalDate(timeMs);
  const [segment, setSegment] = useState<AgendaSegment>("own");
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { entries, loadState } = useAgendaEntries(segment, month, timeMs);
  const markedEntries = entries.filter(
    ({ huntDay, phase }) =>
      phase !== "cancelled" && huntDay.ownStatus !== "declined",
  );

  function selectMonth(newMonth: string): void {
    setMonth(newMonth);
    setSelectedDate(null);
  }

  function openForm(): void {
    router.push({
      pathname: "/hunt-days/new",
      params: selectedDate ? { date: selectedDate } : {},
    });
  }

  return (
    <Screen>
      <TabHeader title={t("common.tabs.agenda")}>
        <RoundButton
          icon={PlusIcon}
          label={t("hunts.agenda.create")}
          isPrimary
          onPress={openForm}
        />
      </TabHeader>
      <AgendaList
        items={
          selectedDate
            ? entries.filter(({ date }) => date === selectedDate)
            : getMonthItems(entries, month, today)
        }
        month={month}
        loadState={loadState}
        header={
          <View style={styles.header}>
            <SegmentedControl
              options={AGENDA_SEGMENTS.map((value) => ({
                value,
                label: t(`hunts.agenda.${value}`),
              }))}
              value={segment}
              onChange={setSegment}
            />
            <MonthCalendar
              month={month}
              today={today}
              selectedDate={selectedDate}
              marks={markedEntries}
              onMonthChange={selectMonth}
              onDatePress={(date) =>
                setSelectedDate(date === selectedDate ? null : date)
              }
            />
          </View>
        }
        footer={
          selectedDate ? (
            <Button
              variant="text"
              label={t("hunts.agenda.wholeMonth")}
              onPress={() => setSelectedDate(null)}
            />
          ) : null
        }
        emptyState={
          <EmptyState
            isCompact
            title={t(
              `hunts.agenda.${selectedDate ? "emptyDay" : "emptyMonth"}.${segment}`,
            )}
            message={t(`hunts.agenda.emptyMessage.${segment}`)}
          >
            <Button
              size="small"
              label={t("hunts.agenda.schedule")}
              onPress={openForm}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
