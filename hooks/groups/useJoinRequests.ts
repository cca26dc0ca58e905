import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import {
  getGroupMembers,
  type GroupWithMembership,
  type MemberUser,
} from "@/services/database/queries/groups";

/** Returns the hunters whose request the user can answer. */
export function useJoinRequests(group: GroupWithMembership): MemberUser[] {
  const requesters = useDatabaseQuery(getGroupMembers, group.id, "requested");
  return group.role === "admin" ? requesters : [];
}
