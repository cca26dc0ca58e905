import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { Notice } from "@/components/common/Notice";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { RowGroup } from "@/components/common/RowGroup";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useLocale } from "@/hooks/useLocale";
import type { LoadState } from "@/hooks/usePull";
import { joinDetails } from "@/lib/formatting";
import { formatDayWithYear } from "@/lib/huntFormatting";
import { formatActualHours } from "@/lib/reports/formatting";
import { HOUR_MS } from "@/lib/time";
import type { ReportView } from "@/services/database/queries/animalReports";
import { countAttendees } from "@/services/database/queries/huntRegister";
import type { HuntDay } from "@/services/database/schema/hunts";
import { spacing } from "@/theme";

import { OpenSearches } from "./OpenSearches";
import { ReportRow } from "./ReportRow";
import { ReportsMapCard } from "./ReportsMapCard";
import { SpeciesTotals } from "./SpeciesTotals";
import { TotalsHero } from "./TotalsHero";

interface Props {
  huntDay: HuntDay;
  reports: ReportView[];
  loadState: LoadState;
}

export function SummaryList({ huntDay, reports, loadState }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const timeMs = useCurrentTimeMs(HOUR_MS);
  const isOffline = useIsOffline();
  const attendeeCount = useDatabaseQuery(countAttendees, huntDay.id);

  function openReportForm(): void {
    router.push(`/hunt-days/${huntDay.id}/reports/new`);
  }

  return (
    <FlashList
      data={reports}
      keyExtractor={(report) => report.id}
      renderItem={({ item, index }) => (
        <RowGroupItem rowIndex={index} rowCount={reports.length}>
          <ReportRow huntDay={huntDay} report={item} />
        </RowGroupItem>
      )}
      refreshControl={renderRefreshControl(loadState)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <TotalsHero
            title={huntDay.title}
            subtitle={joinDetails(
              formatDayWithYear(
                huntDay.startsAt,
                timeMs,
                locale,
                huntDay.timeZone,
              ),
              formatActualHours(huntDay, locale),
            )}
            reports={reports}
            lastFigure={{
              value: attendeeCount,
              label: t("summary.participants", { count: attendeeCount }),
            }}
          />
          {(isOffline || loadState.status === "error") && (
            <Notice message={t("summary.outdated")} />
          )}
          {reports.length > 0 && (
            <>
              <OpenSearches huntDay={huntDay} reports={reports} />
              <SpeciesTotals reports={reports} />
              <RowGroup>
                <ListRow
                  title={t("summary.add")}
                  titleColor="primary"
                  leading={<IconTile icon={PlusIcon} weight="bold" />}
                  onPress={openReportForm}
                />
              </RowGroup>
              <ReportsMapCard huntDay={huntDay} />
              <SectionTitle title={t("summary.reports")} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          title={t("summary.empty.title")}
          message={t("summary.empty.message")}
        >
          <Button
            label={t("summary.add")}
            icon={PlusIcon}
            variant="secondary"
            onPress={openReportForm}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
