import { useKeepAwake } from "expo-keep-awake";
import { WarningOctagonIcon } from "phosphor-react-native/src/icons/WarningOctagon";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { Screen } from "@/components/common/Screen";
import { useAcknowledgementText } from "@/hooks/alerts/useAcknowledgementText";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { capitalizeText } from "@/lib/formatting";
import { getAlertChangeKey } from "@/services/database/queries/emergencyAlerts";
import { findHuntDay } from "@/services/database/queries/huntDays";
import type { EmergencyAlert } from "@/services/database/schema/alerts";
import { acknowledgeAlert } from "@/services/operations/alerts";
import { setViewedAlertId } from "@/stores/alertStore";
import { colors, spacing } from "@/theme";

import { AlertPositionCard } from "./AlertPositionCard";
import { EmergencyCallButton } from "./EmergencyCallButton";
import { ResolveButton } from "./ResolveButton";

interface Props {
  alert: EmergencyAlert;
  otherAlertCount: number;
  onClose: () => void;
}

export function ReceivedAlert({
  alert,
  otherAlertCount,
  onClose,
}: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const huntDay = useDatabaseQuery(findHuntDay, alert.huntDayId);
  const acknowledgementStatus = useSyncStatus(
    getAlertChangeKey(alert.id, "acknowledgement"),
  );
  const acknowledgementText = useAcknowledgementText(alert);
  const age = useRelativeTime(alert.createdAt);
  const { formatTimestamp } = useAlertFormatters();
  const byline = t("alerts.raisedBy", {
    name: alert.senderName,
    time: formatTimestamp(alert.createdAt),
  });

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(
      `${t("alerts.instruction")} ${byline}`,
    );
  }, [t, byline]);

  /** Stops the vibration, and keeps the position on the screen. */
  function acknowledgeAndKeepVisible(): void {
    setViewedAlertId(alert.id);
    runOperation((session) => acknowledgeAlert(session, alert.id));
  }

  return (
    <Screen backgroundColor="danger" statusBarStyle="light">
      <ScrollView key={alert.id} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <WarningOctagonIcon size={52} weight="fill" color={colors.surface} />
          <View style={styles.headerTexts}>
            <AppText
              variant="secondaryStrong"
              color="surface"
              numberOfLines={1}
            >
              {huntDay?.title ?? t("alerts.title")}
            </AppText>
            <AppText variant="label" color="surface">
              {capitalizeText(age)}
            </AppText>
            {otherAlertCount > 0 && (
              <AppText variant="secondaryStrong" color="surface">
                {t("alerts.received.others", { count: otherAlertCount })}
              </AppText>
            )}
          </View>
        </View>
        <AppText role="heading" variant="screenTitle" color="surface">
          {t("alerts.instruction")}
        </AppText>
        <AppText variant="bodyMedium" color="surface">
          {byline}
        </AppText>
        {acknowledgementStatus.state !== "synced" && (
          <Notice message={t("alerts.received.acknowledgementNotSent")} />
        )}
        <AlertPositionCard
          alert={alert}
          territoryId={huntDay?.territoryId ?? null}
        />
        {alert.isAcknowledged && huntDay?.ownStatus === "organiser" && (
          <Card>
            <AppText variant="bodyMedium">{acknowledgementText}</AppText>
            <ResolveButton alertId={alert.id} />
          </Card>
        )}
      </ScrollView>
      <PinnedFooter>
        {/* One element for both actions, so that a double tap neither closes this alert nor acknowledges the next. */}
        <Button
          label={t(
            alert.isAcknowledged
              ? "common.actions.close"
              : "alerts.received.acknowledge",
          )}
          variant="onDanger"
          size="large"
          onPress={alert.isAcknowledged ? onClose : acknowledgeAndKeepVisible}
        />
        <EmergencyCallButton
          variant="onDangerOutline"
          onCall={acknowledgeAndKeepVisible}
        />
      </PinnedFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 12,
    paddingHorizontal: spacing.textMargin,
    paddingTop: spacing.cardPadding,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  headerTexts: { flex: 1 },
});
