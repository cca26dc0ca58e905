import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { formatDay, joinDetails } from "@/lib/formatting";
import { createMoment } from "@/lib/time";
import { colors, radii, sizes } from "@/theme";

const MAX_DOT_COUNT = 3;
const MAX_DAY_FONT_SCALE = 1.3;

export interface CalendarMark {
  date: string;
  needsAnswer: boolean;
}

interface Props {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  marks: CalendarMark[];
  onPress: () => void;
}

/** A dot stands for a hunt day, and a ring for an unanswered invitation. */
export function CalendarDay({
  date,
  isToday,
  isSelected,
  marks,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const unselectedColor = isToday ? "primary" : "text";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDay(date, locale),
        isToday && t("hunts.card.today"),
        marks.length > 0 &&
          t("hunts.agenda.huntCount", { count: marks.length }),
        marks.some((mark) => mark.needsAnswer) && t("hunts.agenda.unanswered"),
      )}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="bodyMedium"
          color={isSelected ? "surface" : unselectedColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {createMoment(date, locale).date()}
        </AppText>
        <View style={styles.dots}>
          {marks.slice(0, MAX_DOT_COUNT).map((mark, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                mark.needsAnswer && styles.ring,
                isSelected && styles.selectedDot,
              ]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  tile: {
    width: "100%",
    maxWidth: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 3,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: {
    position: "absolute",
    bottom: 2,
    height: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  ring: { width: 8, height: 8, borderWidth: 2, borderColor: colors.accent },
  selectedDot: { borderColor: colors.surface },
});
