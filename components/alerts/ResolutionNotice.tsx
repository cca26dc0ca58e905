import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { Notice } from "@/components/common/Notice";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { MINUTE_MS } from "@/lib/time";
import { findLastResolution } from "@/services/database/queries/emergencyAlerts";

const DISPLAY_DURATION_MS = 10 * MINUTE_MS;

/** Says that an alert was just resolved, or that its resolution has not left this phone. */
export function ResolutionNotice({
  style,
}: Pick<ViewProps, "style">): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useAlertFormatters();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const resolution = useDatabaseQuery(findLastResolution);
  if (!resolution) {
    return null;
  }

  const { senderName: name, resolvedAt, isSent } = resolution;
  if (isSent && timeMs - Date.parse(resolvedAt) > DISPLAY_DURATION_MS) {
    return null;
  }
  const message = isSent
    ? t("alerts.resolution.notice", { name, time: formatTimestamp(resolvedAt) })
    : t("alerts.resolution.notSent", { name });
  return (
    <View style={style}>
      <Notice icon={InfoIcon} message={message} />
    </View>
  );
}
