import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { useIsOffline } from "@/hooks/useIsOffline";

/** Tells the user of a form, while offline, that saving queues it. */
export function OfflineNotice({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Notice
        icon={CloudSlashIcon}
        message={message ?? t("sync.offlineForm")}
      />
    )
  );
}
