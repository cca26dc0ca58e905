import { useTranslation } from "react-i18next";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { findHuntDay } from "@/services/database/queries/huntDays";
import type { EmergencyAlert } from "@/services/database/schema/alerts";

/** "Vue par 3 participants sur 17". */
export function useAcknowledgementText({
  huntDayId,
  acknowledgementCount,
}: EmergencyAlert): string {
  const { t } = useTranslation();
  // The receivers are the accepted invitees, plus the organiser, minus the sender.
  const acceptedCount =
    useDatabaseQuery(findHuntDay, huntDayId)?.acceptedCount ?? 0;
  return t("alerts.delivery.seen", {
    count: acknowledgementCount,
    receiverCount: Math.max(acceptedCount, acknowledgementCount),
  });
}
