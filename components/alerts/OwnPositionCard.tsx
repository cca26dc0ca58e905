import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import type { EmergencyFix } from "@/hooks/alerts/useEmergencyFix";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { useLocale } from "@/hooks/useLocale";
import { formatCoordinates } from "@/lib/emergency";

const AXES = ["latitude", "longitude"] as const;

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
  const locale = useLocale();
  const { formatFixDetail } = useAlertFormatters();

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t("alerts.position.title")}
      </AppText>
      {fix ? (
        <>
          {formatCoordinates(fix, locale).map((degrees, axisIndex) => (
            <View key={AXES[axisIndex]} accessible>
              <AppText variant="label" color="textSecondary">
                {t(`alerts.position.${AXES[axisIndex]}`)}
              </AppText>
              <AppText variant="screenTitle">{degrees}</AppText>
            </View>
          ))}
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
