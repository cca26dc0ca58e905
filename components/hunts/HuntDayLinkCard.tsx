import { router } from "expo-router";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Touchable } from "@/components/common/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { createMoment } from "@/lib/time";
import type { HuntDay } from "@/services/database/schema/hunts";
import { colors, radii, type Tone, tones } from "@/theme";

// On a narrower screen, or with larger text, the badge goes below the title.
const MIN_WIDTH_FOR_TRAILING_BADGE = 350;

interface Props {
  huntDay: HuntDay;
  tone: Tone;
  subtitle: string;
  /** Replaces the caret. */
  badge?: ReactNode;
  /** Buttons below the pressable area. */
  children?: ReactNode;
}

/** The layout of a card that opens a hunt day: its date, its title and one line of details. */
export function HuntDayLinkCard({
  huntDay,
  tone,
  subtitle,
  badge,
  children,
}: Props): ReactNode {
  const start = createMoment(huntDay.startsAt, useLocale(), huntDay.timeZone);
  const { fill, content } = tones[tone];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.push(`/hunt-days/${huntDay.id}`)}
        style={styles.row}
      >
        <View style={[styles.dateTile, { backgroundColor: colors[fill] }]}>
          <AppText variant="badge" color={content}>
            {start.format("ddd").replace(".", "").toUpperCase()}
          </AppText>
          <AppText variant="cardTitle" color={content}>
            {start.date()}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
            {huntDay.title}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={3}
            style={styles.text}
          >
            {subtitle}
          </AppText>
          {isNarrow && badge}
        </View>
        {!isNarrow && badge}
        {!badge && (
          <CaretRightIcon size={16} weight="bold" color={colors.text} />
        )}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingRight: 4 },
  dateTile: {
    minWidth: 52,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    borderRadius: radii.tile,
  },
  texts: { flex: 1, alignItems: "flex-start", gap: 2 },
  text: { alignSelf: "stretch" },
});
