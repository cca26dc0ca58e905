import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import type { SyncStatus } from "@/services/database/queries/outboxItems";

interface Props {
  state: SyncStatus["state"];
  /** What takes the badge's position once the item is synced. */
  children?: ReactNode;
}

export function SyncBadge({ state, children }: Props): ReactNode {
  const { t } = useTranslation();
  switch (state) {
    case "pending":
      return <Badge tone="accent" icon={ClockIcon} label={t("sync.pending")} />;
    case "failed":
      return (
        <Badge
          tone="danger"
          icon={WarningCircleIcon}
          label={t("sync.failed")}
        />
      );
    case "synced":
      return children;
  }
}
