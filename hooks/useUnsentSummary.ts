import { useTranslation } from "react-i18next";

import { joinDetails } from "@/lib/formatting";
import { countOutboxItems } from "@/services/database/queries/outboxItems";

import { useDatabaseQuery } from "./useDatabaseQuery";

interface UnsentSummary {
  unsentCount: number;
  hasFailedItem: boolean;
  /** "2 envois en attente · 1 échec", or an empty string. */
  description: string;
}

export function useUnsentSummary(): UnsentSummary {
  const { t } = useTranslation();
  const pendingCount = useDatabaseQuery(countOutboxItems, "pending");
  const failedCount = useDatabaseQuery(countOutboxItems, "failed");

  return {
    unsentCount: pendingCount + failedCount,
    hasFailedItem: failedCount > 0,
    description: joinDetails(
      pendingCount > 0 && t("sync.pendingCount", { count: pendingCount }),
      failedCount > 0 && t("sync.failedCount", { count: failedCount }),
    ),
  };
}
