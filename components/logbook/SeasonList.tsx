import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/common/Notice";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { SectionTitle } from "@/components/common/SectionTitle";
import { HuntDayLinkCard } from "@/components/hunts/HuntDayLinkCard";
import { TotalsHero } from "@/components/summary/TotalsHero";
import { useLocale } from "@/hooks/useLocale";
import type { LoadState } from "@/hooks/usePull";
import { formatDate } from "@/lib/formatting";
import { formatSpeciesCounts } from "@/lib/reports/formatting";
import { formatSeason } from "@/lib/reports/seasons";
import { OUTCOMES } from "@/lib/reports/totals";
import type { Outing } from "@/services/database/queries/logbook";
import { spacing } from "@/theme";

import { SpeciesChart } from "./SpeciesChart";

function OutingCard({ huntDay, reports }: Outing): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(huntDay.startsAt, useLocale(), huntDay.timeZone);
  const results = OUTCOMES.flatMap((outcome) =>
    formatSpeciesCounts(reports, outcome),
  ).join(", ");
  return (
    <View style={styles.outing}>
      <HuntDayLinkCard
        huntDay={huntDay}
        tone="primary"
        subtitle={`${date}\n${results || t("logbook.noReport")}`}
      />
    </View>
  );
}

interface Props {
  seasonYear: number;
  outings: Outing[];
  /** How many of `outings` may lack reports on this phone. */
  outdatedCount: number;
  loadState: LoadState;
}

export function SeasonList({
  seasonYear,
  outings,
  outdatedCount,
  loadState,
}: Props): ReactNode {
  const { t } = useTranslation();
  const reports = outings.flatMap((outing) => outing.reports);

  return (
    <FlashList
      data={outings}
      keyExtractor={({ huntDay }) => huntDay.id}
      renderItem={({ item }) => <OutingCard {...item} />}
      refreshControl={renderRefreshControl(loadState)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <TotalsHero
            title={t("logbook.season", { season: formatSeason(seasonYear) })}
            subtitle={t("logbook.seasonPeriod")}
            reports={reports}
            lastFigure={{
              value: outings.length,
              label: t("logbook.outingCount", { count: outings.length }),
            }}
          />
          {outdatedCount > 0 && (
            <Notice message={t("logbook.outdated", { count: outdatedCount })} />
          )}
          {reports.length > 0 && <SpeciesChart reports={reports} />}
          <SectionTitle title={t("logbook.outings")} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.cardMargin },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  outing: { paddingBottom: spacing.gap },
});
