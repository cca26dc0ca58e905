import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import { getInvitationKey } from "@/services/database/queries/invitations";
import type { SyncStatus } from "@/services/database/queries/outboxItems";
import type { HuntDay } from "@/services/database/schema/hunts";

/** The status of what the user can write: the hunt day for its organiser, their own invitation for anyone else. */
export function useHuntDaySyncStatus({
  id: huntDayId,
  organiserId,
}: HuntDay): SyncStatus {
  const { userId } = useSession();
  return useSyncStatus(
    organiserId === userId
      ? getHuntDayKey(huntDayId)
      : getInvitationKey({ huntDayId, userId }),
  );
}
