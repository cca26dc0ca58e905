import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { type LoadState, usePull } from "@/hooks/usePull";
import {
  findGroup,
  type GroupWithMembership,
} from "@/services/database/queries/groups";
import { createGroupPull } from "@/services/sync/features/groups/pulls";

export function useGroup(groupId: string): {
  group: GroupWithMembership | undefined;
  loadState: LoadState;
} {
  const loadState = usePull(createGroupPull(groupId));
  const group = useDatabaseQuery(findGroup, groupId);
  // A deleted group keeps its row while an unsent item refers to it. An unsent group is a 404 too, but has a membership.
  const isDeleted = loadState.status === "unavailable" && !group?.status;
  return { group: isDeleted ? undefined : group, loadState };
}
