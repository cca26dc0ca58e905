import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/common/ListRow";
import { SpeciesTile } from "@/components/species/SpeciesTile";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useLocale } from "@/hooks/useLocale";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { formatCoordinate, joinDetails } from "@/lib/formatting";
import {
  formatAnimalDetails,
  formatHunterName,
  formatReportTime,
} from "@/lib/reports/formatting";
import { formatAnimalCount } from "@/lib/species";
import {
  getReportKey,
  type ReportView,
} from "@/services/database/queries/animalReports";
import type { HuntDay } from "@/services/database/schema/hunts";

interface Props {
  huntDay: HuntDay;
  report: ReportView;
  /** Shows the report's coordinate in place of the animal's details. */
  hasCoordinate?: boolean;
}

export function ReportRow({
  huntDay,
  report,
  hasCoordinate = false,
}: Props): ReactNode {
  const locale = useLocale();
  const { state } = useSyncStatus(getReportKey(report.id));
  const byline = joinDetails(
    formatHunterName(report),
    formatReportTime(report, huntDay, locale),
  );
  const details = hasCoordinate
    ? formatCoordinate(report)
    : formatAnimalDetails(report, locale);

  return (
    <>
      <ListRow
        title={formatAnimalCount(report)}
        subtitle={details ? `${byline}\n${details}` : byline}
        leading={<SpeciesTile species={report.species} />}
        onPress={() =>
          router.push(`/hunt-days/${huntDay.id}/reports/${report.id}`)
        }
      />
      {state !== "synced" && (
        <View style={styles.badge}>
          <SyncBadge state={state} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", marginLeft: 48, marginBottom: 10 },
});
