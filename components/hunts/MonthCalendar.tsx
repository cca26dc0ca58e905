import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CalendarDotIcon } from "phosphor-react-native/src/icons/CalendarDot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { RoundButton } from "@/components/common/RoundButton";
import { useLocale } from "@/hooks/useLocale";
import { addMonths, getMonth, getMonthWeeks } from "@/lib/calendar";
import { capitalizeText } from "@/lib/formatting";
import { createMoment } from "@/lib/time";
import { sizes, spacing } from "@/theme";

import { CalendarDay, type CalendarMark } from "./CalendarDay";

const CARD_PADDING = 4;
// In a narrower window, the margins would make a day smaller than a touch target.
const MIN_WIDTH_WITH_MARGINS =
  7 * sizes.touchTarget + 2 * (spacing.cardMargin + CARD_PADDING);

interface Props {
  month: string;
  today: string;
  selectedDate: string | null;
  marks?: CalendarMark[];
  onMonthChange: (month: string) => void;
  onDatePress: (date: string) => void;
}

export function MonthCalendar({
  month,
  today,
  selectedDate,
  marks = [],
  onMonthChange,
  onDatePress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const weeks = getMonthWeeks(month);
  const isFullWidth = useWindowDimensions().width < MIN_WIDTH_WITH_MARGINS;

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="header"
          style={styles.cell}
        >
          {capitalizeText(createMoment(month, locale).format("MMMM YYYY"))}
        </AppText>
        {month !== getMonth(today) && (
          <RoundButton
            icon={CalendarDotIcon}
            label={t("hunts.agenda.currentMonth")}
            onPress={() => onMonthChange(getMonth(today))}
            style={styles.button}
          />
        )}
        <RoundButton
          icon={CaretLeftIcon}
          label={t("hunts.agenda.previousMonth")}
          isRepeatable
          onPress={() => onMonthChange(addMonths(month, -1))}
          style={styles.button}
        />
        <RoundButton
          icon={CaretRightIcon}
          label={t("hunts.agenda.nextMonth")}
          isRepeatable
          onPress={() => onMonthChange(addMonths(month, 1))}
          style={styles.button}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="secondary"
            color="textSecondary"
            isCentered
            style={styles.cell}
          >
            {createMoment(date, locale).format("dd").charAt(0).toUpperCase()}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            getMonth(date) === month ? (
              <CalendarDay
                key={date}
                date={date}
                isToday={date === today}
                isSelected={date === selectedDate}
                marks={marks.filter((mark) => mark.date === date)}
                onPress={() => onDatePress(date)}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: CARD_PADDING, paddingBottom: 8 },
  fullWidthCard: {
    marginHorizontal: -spacing.cardMargin,
    paddingHorizontal: 0,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 16,
    paddingRight: 4,
  },
  button: { borderWidth: 0 },
  week: { flexDirection: "row" },
  cell: { flex: 1 },
});
