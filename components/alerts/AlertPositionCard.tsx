import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { OwnPositionMarker } from "@/components/map/OwnPositionMarker";
import { PinMarker } from "@/components/map/PinMarker";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useEmergencyFix } from "@/hooks/alerts/useEmergencyFix";
import { useLocale } from "@/hooks/useLocale";
import { useServices } from "@/hooks/useServices";
import { formatCoordinates } from "@/lib/emergency";
import { capitalizeText, joinDetails } from "@/lib/formatting";
import { formatRelativePosition } from "@/lib/liveFormatting";
import { isFixReliable } from "@/lib/livePositions";
import type { EmergencyAlert } from "@/services/database/schema/alerts";
import { radii, spacing } from "@/theme";

// In a shorter window, the map would push the distance and the coordinates out of view.
const MIN_WINDOW_HEIGHT_FOR_MAP = 740;

interface Props {
  alert: EmergencyAlert;
  territoryId: string | null;
}

export function AlertPositionCard({ alert, territoryId }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { mapEngine } = useServices().adapters;
  const { height, fontScale } = useWindowDimensions();
  const { formatFixDetail } = useAlertFormatters();
  const { fix: ownFix, isReliable: isOwnFixReliable } = useEmergencyFix(
    alert.huntDayId,
  );
  const { position } = alert;

  if (!position) {
    return (
      <Card>
        <AppText variant="cardTitle">{t("alerts.position.unknown")}</AppText>
        <AppText color="textSecondary">
          {t("alerts.position.unknownDetail")}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {mapEngine.isConfigured &&
        height / fontScale >= MIN_WINDOW_HEIGHT_FOR_MAP && (
          <View style={styles.map}>
            <TerritoryMap
              territoryId={territoryId}
              center={position}
              isInteractive={false}
            >
              <OwnPositionMarker />
              <PinMarker
                coordinate={position}
                label={alert.senderName}
                color="danger"
              />
            </TerritoryMap>
          </View>
        )}
      <View accessible style={styles.texts}>
        {ownFix && isOwnFixReliable && (
          <AppText variant="cardTitle">
            {capitalizeText(formatRelativePosition(ownFix, position, locale))}
          </AppText>
        )}
        <AppText variant="bodyMedium">
          {joinDetails(...formatCoordinates(position, locale))}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatFixDetail(position)}
        </AppText>
      </View>
      {!isFixReliable(position, Date.parse(alert.createdAt)) && (
        <Notice message={t("alerts.position.unreliable")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.gap },
  map: { height: 180, overflow: "hidden", borderRadius: radii.tile },
  texts: { gap: 2, padding: spacing.gap },
});
