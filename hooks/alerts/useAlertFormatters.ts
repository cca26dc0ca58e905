import { useTranslation } from "react-i18next";

import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useLocale } from "@/hooks/useLocale";
import { type AlertFix, formatAlertTime } from "@/lib/emergency";
import { formatDistance } from "@/lib/formatting";
import { MINUTE_MS } from "@/lib/time";

interface AlertFormatters {
  formatTimestamp: (timestamp: string) => string;
  /** "Position de 9 h 41, à 8 m près". */
  formatFixDetail: (fix: AlertFix) => string;
}

export function useAlertFormatters(): AlertFormatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const formatTimestamp = (timestamp: string): string =>
    formatAlertTime(timestamp, timeMs, locale);

  return {
    formatTimestamp,
    formatFixDetail: ({ recordedAt, accuracyM }) =>
      t("alerts.position.detail", {
        time: formatTimestamp(recordedAt),
        accuracy: formatDistance(accuracyM, locale),
      }),
  };
}
