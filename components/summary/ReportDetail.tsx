import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ListRow } from "@/components/common/ListRow";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SpeciesTile } from "@/components/species/SpeciesTile";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import type { HuntReport } from "@/hooks/summary/useRouteReport";
import { useLocale } from "@/hooks/useLocale";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import {
  formatCoordinate,
  formatKilograms,
  joinDetails,
} from "@/lib/formatting";
import { navigateBack } from "@/lib/navigation";
import { formatHunterName, formatReportTime } from "@/lib/reports/formatting";
import { formatAnimalCount } from "@/lib/species";
import { getReportKey } from "@/services/database/queries/animalReports";
import { deleteReport } from "@/services/operations/reports";

import { ReportsMapCard } from "./ReportsMapCard";
import { SearchOutcomeOptions } from "./SearchOutcomeOptions";

export function ReportDetail({
  huntDay,
  report,
  canEdit,
}: HuntReport): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const runOperation = useOperationRunner();
  const syncStatus = useSyncStatus(getReportKey(report.id));
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { author, note, sex, weightKg, tagNumber } = report;

  function confirmDeletion(): void {
    runOperation((session) => {
      deleteReport(session, report);
      navigateBack();
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t("summary.report.title")} />
      <CardStack>
        <Card>
          <View style={styles.row}>
            <SpeciesTile species={report.species} />
            <AppText role="heading" variant="cardTitle" style={styles.text}>
              {formatAnimalCount(report)}
            </AppText>
          </View>
          <View style={styles.row}>
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.text}
            >
              {joinDetails(
                t("summary.report.author", { name: author.displayName }),
                formatReportTime(report, huntDay, locale),
              )}
            </AppText>
            <SyncBadge state={syncStatus.state} />
          </View>
          {note !== null && <AppText selectable>{note}</AppText>}
          {syncStatus.state === "failed" && (
            <SyncFailure item={syncStatus.failedItem} />
          )}
        </Card>
        {report.kind === "wounded" && <SearchOutcomeOptions report={report} />}
        <RowGroup>
          <ListRow
            title={t("summary.columns.hunter")}
            trailing={formatHunterName(report)}
          />
          {sex !== null && (
            <ListRow
              title={t("summary.columns.sex")}
              trailing={t(`summary.sex.${sex}`)}
            />
          )}
          {weightKg !== null && (
            <ListRow
              title={t("summary.report.weight")}
              trailing={formatKilograms(weightKg, locale)}
            />
          )}
          {tagNumber !== null && (
            <ListRow
              title={t("summary.columns.tagNumber")}
              trailing={tagNumber}
            />
          )}
          <ListRow
            title={t("summary.columns.position")}
            trailing={formatCoordinate(report)}
          />
        </RowGroup>
        <ReportsMapCard huntDay={huntDay} reportId={report.id} />
      </CardStack>
      {canEdit && (
        <PinnedFooter>
          <ButtonRow>
            <Button
              label={t("common.actions.delete")}
              variant="destructive"
              onPress={() => setIsDialogVisible(true)}
            />
            <Button
              label={t("summary.report.correct")}
              onPress={() =>
                router.push(
                  `/hunt-days/${huntDay.id}/reports/${report.id}/edit`,
                )
              }
            />
          </ButtonRow>
        </PinnedFooter>
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={confirmDeletion}
        icon={TrashIcon}
        title={t("summary.report.deleteTitle")}
        message={t("summary.report.deleteMessage")}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
