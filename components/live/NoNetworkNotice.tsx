import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Notice } from "@/components/common/Notice";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useSession } from "@/hooks/useSession";
import { formatAge } from "@/lib/liveFormatting";
import { MINUTE_MS, SECOND_MS } from "@/lib/time";

const DURATION_INTERVAL_MS = 10 * SECOND_MS;

export function NoNetworkNotice(): ReactNode {
  const { t } = useTranslation();
  const { connectivity, clock } = useSession();
  const offlineSinceMs = useStore(
    connectivity,
    (state) => state.offlineSinceMs,
  );
  const timeMs = useCurrentTimeMs(DURATION_INTERVAL_MS);
  if (offlineSinceMs === null) {
    return null;
  }

  const durationMs = timeMs - clock.convertDeviceTimeMs(offlineSinceMs);
  const message =
    durationMs < MINUTE_MS
      ? t("live.notices.offline")
      : t("live.notices.offlineSince", { duration: formatAge(durationMs) });
  return <Notice icon={CloudSlashIcon} message={message} />;
}
