import { router } from "expo-router";

import type { EmergencyAlert } from "@/services/database/schema/alerts";
import { setViewedAlertId } from "@/stores/alertStore";

export function showAlertDetails(alert: EmergencyAlert, ownId: string): void {
  if (alert.senderId === ownId) {
    router.navigate(`/emergency/${alert.huntDayId}`);
  } else {
    setViewedAlertId(alert.id);
  }
}
