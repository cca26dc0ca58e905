import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";

import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSyncStatus } from "@/hooks/useSyncStatus";

interface Props {
  entityKey: string;
  pendingMessage: string;
}

/** Renders nothing once `entityKey` is synced. */
export function RosterSyncNotice({
  entityKey,
  pendingMessage,
}: Props): ReactNode {
  const syncStatus = useSyncStatus(entityKey);
  switch (syncStatus.state) {
    case "failed":
      return (
        <Card>
          <SyncFailure item={syncStatus.failedItem} />
        </Card>
      );
    case "pending":
      return <Notice icon={ClockIcon} message={pendingMessage} />;
    case "synced":
      return null;
  }
}
