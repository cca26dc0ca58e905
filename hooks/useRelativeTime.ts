import { useTranslation } from "react-i18next";

import { formatDate } from "@/lib/formatting";
import { DAY_MS, HOUR_MS, MINUTE_MS, moment } from "@/lib/time";

import { useCurrentTimeMs } from "./useCurrentTimeMs";
import { useLocale } from "./useLocale";

const MAX_RELATIVE_DAY_COUNT = 6;

/** "à l’instant", "il y a 2 h", "hier", then the date. */
export function useRelativeTime(timestamp: string): string {
  const { t } = useTranslation();
  const locale = useLocale();
  const currentTimeMs = useCurrentTimeMs(MINUTE_MS);
  const ageMs = currentTimeMs - Date.parse(timestamp);

  if (ageMs < MINUTE_MS) {
    return t("common.time.now");
  }
  if (ageMs < HOUR_MS) {
    return t("common.time.minutesAgo", {
      count: Math.floor(ageMs / MINUTE_MS),
    });
  }
  if (ageMs < DAY_MS) {
    return t("common.time.hoursAgo", { count: Math.floor(ageMs / HOUR_MS) });
  }
  const dayCount = moment(currentTimeMs)
    .startOf("day")
    .diff(moment(timestamp).startOf("day"), "days");
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t("common.time.daysAgo", { count: dayCount })
    : formatDate(timestamp, locale);
}
