import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { SpeciesTile } from "@/components/species/SpeciesTile";
import { formatOutcomeCount } from "@/lib/reports/formatting";
import {
  type CountedReport,
  getSpeciesTotals,
  OUTCOMES,
} from "@/lib/reports/totals";
import type { ReportKind } from "@/lib/species";
import { colors, spacing } from "@/theme";

// The rest of the row holds the bar's label.
const MAX_BAR_WIDTH_PERCENT = 62;
const BAR_COLORS: Record<ReportKind, string> = {
  shot: colors.primary,
  seen: colors.primaryTint,
  wounded: colors.accent,
  missed: colors.borderStrong,
};

export function SpeciesChart({
  reports,
}: {
  reports: CountedReport[];
}): ReactNode {
  const { t } = useTranslation();
  const totals = getSpeciesTotals(reports);
  const maxCount = Math.max(
    ...totals.flatMap(({ counts }) => Object.values(counts)),
  );

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="header">
        {t("logbook.chart")}
      </AppText>
      {totals.map(({ label, species, counts }) => (
        <View key={label} accessible style={styles.species}>
          <SpeciesTile species={species} />
          <View style={styles.bars}>
            <AppText variant="bodyMedium">{label}</AppText>
            {OUTCOMES.filter((outcome) => counts[outcome] > 0).map(
              (outcome) => (
                <View key={outcome} style={styles.barRow}>
                  <View
                    style={[
                      styles.bar,
                      {
                        width: `${(MAX_BAR_WIDTH_PERCENT * counts[outcome]) / maxCount}%`,
                        backgroundColor: BAR_COLORS[outcome],
                      },
                    ]}
                  />
                  <AppText variant="secondary" color="textSecondary">
                    {formatOutcomeCount(outcome, counts, species)}
                  </AppText>
                </View>
              ),
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  species: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  bars: { flex: 1 },
  barRow: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  bar: { flexShrink: 1, height: 12, minWidth: 4, borderRadius: 4 },
});
