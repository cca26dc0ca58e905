import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { NumeralRow } from "@/components/common/NumeralRow";
import { formatOutcomeLabel } from "@/lib/reports/formatting";
import { type CountedReport, countOutcomes } from "@/lib/reports/totals";
import { spacing } from "@/theme";

interface Props {
  title: string;
  subtitle: string;
  reports: CountedReport[];
  /** Follows the numbers of animals shot and seen. */
  lastFigure: { value: number; label: string };
}

export function TotalsHero({
  title,
  subtitle,
  reports,
  lastFigure,
}: Props): ReactNode {
  const { shot, seen } = countOutcomes(reports);
  return (
    <View style={styles.hero}>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.subtitle}
      >
        {subtitle}
      </AppText>
      <NumeralRow
        figures={[
          { value: shot, label: formatOutcomeLabel("shot", shot) },
          { value: seen, label: formatOutcomeLabel("seen", seen) },
          lastFigure,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.gap,
  },
  subtitle: { marginTop: 4, marginBottom: 14 },
});
