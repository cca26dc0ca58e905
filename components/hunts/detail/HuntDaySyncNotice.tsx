import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useHuntDaySyncStatus } from "@/hooks/hunts/useHuntDaySyncStatus";
import type { HuntDayView } from "@/services/database/queries/huntDays";

export function HuntDaySyncNotice({
  huntDay,
}: {
  huntDay: HuntDayView;
}): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useHuntDaySyncStatus(huntDay);
  return (
    <>
      {syncStatus.state === "failed" ? (
        <Card>
          <AppText role="heading" variant="header">
            {t("sync.failed")}
          </AppText>
          <SyncFailure item={syncStatus.failedItem} />
        </Card>
      ) : (
        <OfflineBanner style={styles.banner} />
      )}
      {syncStatus.state === "pending" && (
        <Notice
          icon={ClockIcon}
          message={t(
            huntDay.ownStatus === "organiser"
              ? "hunts.detail.pendingChange"
              : "hunts.detail.pendingAnswer",
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
});
