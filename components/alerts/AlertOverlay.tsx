import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getOpenAlerts } from "@/services/database/queries/emergencyAlerts";
import { setViewedAlertId, useAlertStore } from "@/stores/alertStore";

import { ReceivedAlert } from "./ReceivedAlert";

/** Has no effect on an unacknowledged alert. */
function closeViewedAlert(): void {
  setViewedAlertId(null);
}

/** Covers the app with the oldest unacknowledged alert, or else with the one that the user is viewing. */
export function AlertOverlay(): ReactNode {
  const { t } = useTranslation();
  const alerts = useDatabaseQuery(getOpenAlerts);
  const viewedAlertId = useAlertStore((state) => state.viewedAlertId);
  const alert =
    alerts.find(({ isAcknowledged }) => !isAcknowledged) ??
    alerts.find(({ id }) => id === viewedAlertId);
  if (!alert) {
    return null;
  }

  const content = (
    <ReceivedAlert
      alert={alert}
      otherAlertCount={alerts.length - 1}
      onClose={closeViewedAlert}
    />
  );
  // iOS presents no Modal while a sheet, dialog or picker is open.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      visible
      aria-label={t("alerts.title")}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeViewedAlert}
    >
      {content}
    </Modal>
  );
}
