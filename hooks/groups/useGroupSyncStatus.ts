import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { getMemberKey } from "@/services/database/queries/groupMembers";
import { getGroupKey } from "@/services/database/queries/groups";
import type { SyncStatus } from "@/services/database/queries/outboxItems";

/** Returns the status of the group's writes or, once they are synced, of the user's own membership. */
export function useGroupSyncStatus(groupId: string): SyncStatus {
  const { userId } = useSession();
  const groupStatus = useSyncStatus(getGroupKey(groupId));
  const membershipStatus = useSyncStatus(getMemberKey({ groupId, userId }));
  return groupStatus.state === "synced" ? membershipStatus : groupStatus;
}
