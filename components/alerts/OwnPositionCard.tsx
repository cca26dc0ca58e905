import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import type { EmergencyFix } from "@/hooks/alerts/useEmergencyFix";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { useLocale } from "@/hooks/useLocale";
import { formatCoordinates } from "@/lib/emergency";
import { getDistanceM } from "@/lib/geometry/direction";
import type { Coordinate } from "@/lib/geometry/types";

const AXES = ["latitude", "longitude"] as const;
// A receiver's drift must not change the digits while they are read aloud.
const MIN_DISPLAYED_MOVEMENT_M = 10;

function SpokenCoordinate({
  coordinate,
}: {
  coordinate: Coordinate;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [displayedCoordinate, setDisplayedCoordinate] = useState(coordinate);
  if (
    getDistanceM(displayedCoordinate, coordinate) >= MIN_DISPLAYED_MOVEMENT_M
  ) {
    setDisplayedCoordinate(coordinate);
  }

  return formatCoordinates(displayedCoordinate, locale).map(
    (degrees, axisIndex) => (
      <View key={AXES[axisIndex]} accessible>
        <AppText variant="label" color="textSecondary">
          {t(`alerts.position.${AXES[axisIndex]}`)}
        </AppText>
        <AppText variant="screenTitle" style={styles.degrees}>
          {degrees}
        </AppText>
      </View>
    ),
  );
}

function MissingPosition(): ReactNode {
  const { t } = useTranslation();
  const { permission, isPermitted, requestPermission } =
    useLocationPermission();
  if (permission === null || isPermitted) {
    return (
      <Notice icon={GpsSlashIcon} message={t("alerts.position.searching")} />
    );
  }
  return (
    <Notice icon={GpsSlashIcon} message={t("alerts.position.notPermitted")}>
      <Button
        label={t("alerts.position.permit")}
        variant="secondary"
        size="small"
        onPress={() =>
          void (permission === "blocked"
            ? Linking.openSettings()
            : requestPermission())
        }
      />
    </Notice>
  );
}

/** The coordinates to read aloud. */
export function OwnPositionCard({ fix, isReliable }: EmergencyFix): ReactNode {
  const { t } = useTranslation();
  const { formatFixDetail } = useAlertFormatters();

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t("alerts.position.title")}
      </AppText>
      {fix ? (
        <>
          <SpokenCoordinate coordinate={fix} />
          <AppText variant="secondary" color="textSecondary">
            {formatFixDetail(fix)}
          </AppText>
          {!isReliable && <Notice message={t("alerts.position.unreliable")} />}
        </>
      ) : (
        <MissingPosition />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ degrees: { letterSpacing: 1.5 } });
