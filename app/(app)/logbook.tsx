import { router } from "expo-router";
import { FileCsvIcon } from "phosphor-react-native/src/icons/FileCsv";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SeasonList } from "@/components/logbook/SeasonList";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { usePull } from "@/hooks/usePull";
import { useSession } from "@/hooks/useSession";
import { formatSeason } from "@/lib/reports/seasons";
import { MINUTE_MS } from "@/lib/time";
import {
  getOutdatedOutings,
  getOutings,
} from "@/services/database/queries/logbook";
import { exportLogbook } from "@/services/operations/huntExports";
import { huntDaysPull } from "@/services/sync/features/hunts/pulls";
import { spacing } from "@/theme";

export default function LogbookScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const locale = useLocale();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const allOutings = useDatabaseQuery(getOutings, timeMs);
  const outdatedIds = new Set(
    useDatabaseQuery(getOutdatedOutings, timeMs).map(({ id }) => id),
  );
  const loadState = usePull(huntDaysPull);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);

  const seasonYears = [
    ...new Set(allOutings.map((outing) => outing.seasonYear)),
  ];
  const seasonYear =
    seasonYears.find((year) => year === selectedYear) ?? seasonYears[0];
  const outings = allOutings.filter(
    (outing) => outing.seasonYear === seasonYear,
  );
  const csvExport = useAsyncAction(() =>
    exportLogbook(session, seasonYear, outings, locale),
  );

  if (outings.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t("logbook.title")} />
        <CardStack loadState={loadState}>
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("logbook.empty.title")}
              message={t("logbook.empty.message")}
            >
              <Button
                label={t("logbook.empty.action")}
                onPress={() => router.dismissTo("/agenda")}
              />
            </EmptyState>
          </LoadFallback>
        </CardStack>
      </Screen>
    );
  }

  return (
    <Screen hasHero>
      <ScreenHeader title={t("logbook.title")} />
      {seasonYears.length > 1 && (
        <View style={styles.seasons}>
          <ChipRow>
            {seasonYears.map((year) => (
              <Chip
                key={year}
                label={formatSeason(year)}
                isSelected={year === seasonYear}
                onPress={() => setSelectedYear(year)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <SeasonList
        key={seasonYear}
        seasonYear={seasonYear}
        outings={outings}
        outdatedCount={
          outings.filter(({ huntDay }) => outdatedIds.has(huntDay.id)).length
        }
        loadState={loadState}
      />
      <PinnedFooter>
        {csvExport.errorMessage !== null && (
          <Notice tone="danger" message={csvExport.errorMessage} />
        )}
        <Button
          label={t("logbook.export")}
          icon={FileCsvIcon}
          variant="secondary"
          isLoading={csvExport.isRunning}
          onPress={() => void csvExport.runAction()}
        />
      </PinnedFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  seasons: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
});
