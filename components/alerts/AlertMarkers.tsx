import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MapLabel } from "@/components/map/MapLabel";
import { MapMarker } from "@/components/map/MapMarker";
import { Pin } from "@/components/map/Pin";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { getOpenAlerts } from "@/services/database/queries/emergencyAlerts";

import { showAlertDetails } from "./showAlertDetails";

const TIP_ANCHOR = { x: 0.5, y: 1 };

export function AlertMarkers({ huntDayId }: { huntDayId: string }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { formatTimestamp } = useAlertFormatters();
  const alerts = useDatabaseQuery(getOpenAlerts).filter(
    (alert) => alert.huntDayId === huntDayId,
  );

  return alerts.map(
    (alert) =>
      alert.position && (
        <MapMarker
          key={alert.id}
          coordinate={alert.position}
          label={`${t("alerts.sos.button")}, ${alert.senderName}`}
          anchor={TIP_ANCHOR}
          layer="top"
          onPress={() => showAlertDetails(alert, userId)}
        >
          <MapLabel
            title={t("alerts.sos.button")}
            detail={t("alerts.position.time", {
              time: formatTimestamp(alert.position.recordedAt),
            })}
          />
          <Pin color="danger" />
        </MapMarker>
      ),
  );
}
