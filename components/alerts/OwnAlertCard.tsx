import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconTile } from "@/components/common/IconTile";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useAcknowledgementText } from "@/hooks/alerts/useAcknowledgementText";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { getAlertKey } from "@/services/database/queries/emergencyAlerts";
import type { EmergencyAlert } from "@/services/database/schema/alerts";

import { ResolveButton } from "./ResolveButton";

function DeliveryDetail({ alert }: { alert: EmergencyAlert }): ReactNode {
  const { t } = useTranslation();
  const { isPermitted } = useLocationPermission();
  const syncStatus = useSyncStatus(getAlertKey(alert.id));
  const acknowledgementText = useAcknowledgementText(alert);

  if (alert.acknowledgementCount > 0) {
    return <AppText variant="bodyStrong">{acknowledgementText}</AppText>;
  }
  if (alert.revision !== null) {
    return <AppText>{t("alerts.delivery.unseen")}</AppText>;
  }
  if (syncStatus.state === "failed") {
    return (
      <>
        <AppText>{t("alerts.delivery.refused")}</AppText>
        <SyncFailure item={syncStatus.failedItem} />
      </>
    );
  }
  // Only location updates run the app in the background.
  const canRetryInBackground = isPermitted && alert.position !== null;
  return (
    <AppText>
      {t(
        canRetryInBackground
          ? "alerts.delivery.retrying"
          : "alerts.delivery.retryingInForeground",
      )}
    </AppText>
  );
}

export function OwnAlertCard({ alert }: { alert: EmergencyAlert }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useAlertFormatters();
  const isSent = alert.revision !== null;
  const title = t(isSent ? "alerts.delivery.sent" : "alerts.delivery.notSent");

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          icon={isSent ? BroadcastIcon : CloudSlashIcon}
          tone={isSent ? "primary" : "danger"}
          weight="bold"
          size={48}
        />
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="cardTitle"
            color={isSent ? "text" : "danger"}
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t("alerts.delivery.raisedAt", {
              time: formatTimestamp(alert.createdAt),
            })}
          </AppText>
        </View>
      </View>
      <DeliveryDetail alert={alert} />
      <ResolveButton alertId={alert.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
