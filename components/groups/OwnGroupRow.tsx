import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import { ListRow } from "@/components/common/ListRow";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useGroupSyncStatus } from "@/hooks/groups/useGroupSyncStatus";
import { useJoinRequests } from "@/hooks/groups/useJoinRequests";
import { joinDetails } from "@/lib/formatting";
import type { GroupWithMembership } from "@/services/database/queries/groups";

import { GroupCover } from "./GroupCover";

export function OwnGroupRow({
  group,
}: {
  group: GroupWithMembership;
}): ReactNode {
  const { t } = useTranslation();
  const { state } = useGroupSyncStatus(group.id);
  const requestCount = useJoinRequests(group).length;

  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails(
        t("groups.memberCount", { count: group.memberCount }),
        group.role === "admin" && t("groups.details.admin"),
        group.status === "requested" && t("groups.details.requested"),
      )}
      leading={<GroupCover groupId={group.id} />}
      badge={
        (requestCount > 0 || state !== "synced") && (
          <SyncBadge state={state}>
            <Badge
              tone="accent"
              label={t("groups.requestCount", { count: requestCount })}
            />
          </SyncBadge>
        )
      }
      onPress={() => router.push(`/groups/${group.id}`)}
    />
  );
}
