import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { WarningOctagonIcon } from "phosphor-react-native/src/icons/WarningOctagon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useAcknowledgementText } from "@/hooks/alerts/useAcknowledgementText";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { getOpenAlerts } from "@/services/database/queries/emergencyAlerts";
import type { EmergencyAlert } from "@/services/database/schema/alerts";
import { colors, floatingShadow, radii, sizes, spacing } from "@/theme";

import { ResolutionNotice } from "./ResolutionNotice";
import { showAlertDetails } from "./showAlertDetails";

interface Props {
  /** Rounded, for use outside the tab bar. */
  isFloating?: boolean;
}

function AlertBar({
  alert,
  isFloating,
}: Props & { alert: EmergencyAlert }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { formatTimestamp } = useAlertFormatters();
  const acknowledgementText = useAcknowledgementText(alert);
  const isOwn = alert.senderId === userId;
  const deliveryText =
    alert.revision === null
      ? t("alerts.delivery.notSent")
      : acknowledgementText;

  return (
    <Touchable
      onPress={() => showAlertDetails(alert, userId)}
      style={[styles.bar, isFloating && styles.floatingBar]}
    >
      <WarningOctagonIcon size={26} weight="fill" color={colors.surface} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="surface" numberOfLines={1}>
          {isOwn
            ? t("alerts.bar.own")
            : t("alerts.bar.received", { name: alert.senderName })}
        </AppText>
        <AppText variant="label" color="surface">
          {isOwn
            ? deliveryText
            : t("alerts.delivery.raisedAt", {
                time: formatTimestamp(alert.createdAt),
              })}
        </AppText>
      </View>
      <CaretRightIcon size={20} weight="bold" color={colors.surface} />
    </Touchable>
  );
}

/** Leads to each open alert, then announces the resolution of the last one. */
export function AlertBars({ isFloating = false }: Props): ReactNode {
  const alerts = useDatabaseQuery(getOpenAlerts);
  if (alerts.length === 0) {
    return <ResolutionNotice style={!isFloating && styles.notice} />;
  }
  return alerts.map((alert) => (
    <AlertBar key={alert.id} alert={alert} isFloating={isFloating} />
  ));
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: sizes.row,
    paddingHorizontal: spacing.sheetMargin,
    paddingVertical: 6,
    backgroundColor: colors.danger,
  },
  floatingBar: {
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    ...floatingShadow,
  },
  texts: { flex: 1 },
  notice: { padding: spacing.cardMargin, backgroundColor: colors.background },
});
