import { fetchGroup, fetchOwnGroups } from "@/services/api/groups";
import type { ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import {
  deleteMemberRow,
  getMemberKey,
  getMemberRows,
  storeMembers,
} from "@/services/database/queries/groupMembers";
import {
  deleteGroupRow,
  findGroup,
  getGroupKey,
  getOwnGroups,
  storeGroup,
  updateGroupRow,
} from "@/services/database/queries/groups";
import { storeUsers } from "@/services/database/queries/users";
import type { GroupMember } from "@/services/database/schema/groups";
import type { Session } from "@/services/session";
import type { PullGuard } from "@/services/sync/pullGuard";
import type { Pull } from "@/services/sync/types";

// A hunt day's participant limit. A larger group cannot be invited whole, so its members load with its page.
const MAX_PREFETCHED_MEMBER_COUNT = 200;

interface OwnGroups {
  groups: ApiSchemas["Group"][];
  details: ApiSchemas["GroupDetail"][];
}

function shouldFetchMembers(
  database: Database,
  group: ApiSchemas["Group"],
): boolean {
  const canReceiveRequests = group.role === "admin" && group.requiresApproval;
  return (
    group.status === "active" &&
    (group.memberCount <= MAX_PREFETCHED_MEMBER_COUNT || canReceiveRequests) &&
    group.memberRevision !== findGroup(database, group.id)?.storedMemberRevision
  );
}

/** Makes `members` the stored members of `groupId`, except for the rows that `guard` protects. */
function replaceMembers(
  database: Database,
  groupId: string,
  members: GroupMember[],
  guard: PullGuard,
): void {
  const canChange = (member: GroupMember): boolean =>
    guard.canOverwrite(getMemberKey(member));
  const receivedIds = new Set(members.map((member) => member.userId));

  storeMembers(database, members.filter(canChange));
  getMemberRows(database, groupId)
    .filter((member) => !receivedIds.has(member.userId) && canChange(member))
    .forEach((member) => deleteMemberRow(database, member));
}

function clearMembers(
  database: Database,
  groupId: string,
  guard: PullGuard,
): void {
  if (guard.canOverwrite(getGroupKey(groupId))) {
    replaceMembers(database, groupId, [], guard);
    updateGroupRow(database, groupId, { storedMemberRevision: null });
  }
}

/** False while the group, or the user's own membership of it, has an unsent write. */
function canOverwriteGroup(
  groupId: string,
  userId: string,
  guard: PullGuard,
): boolean {
  return (
    guard.canOverwrite(getGroupKey(groupId)) &&
    guard.canOverwrite(getMemberKey({ groupId, userId }))
  );
}

function storeOwnGroup(
  { database, userId }: Session,
  group: ApiSchemas["Group"],
  guard: PullGuard,
): void {
  const { id: groupId, role, status } = group;
  if (role && status && canOverwriteGroup(groupId, userId, guard)) {
    storeGroup(database, group);
    storeMembers(database, [{ groupId, userId, role, status }]);
  }
}

function storeGroupDetail(
  { database, userId }: Session,
  group: ApiSchemas["GroupDetail"],
  guard: PullGuard,
): void {
  if (!canOverwriteGroup(group.id, userId, guard)) {
    return;
  }
  storeGroup(database, group);
  if (group.members === null) {
    return;
  }
  storeUsers(
    database,
    group.members.map((member) => member.user),
  );
  replaceMembers(database, group.id, group.members, guard);
  updateGroupRow(database, group.id, {
    storedMemberRevision: guard.hasSkippedRows() ? null : group.memberRevision,
  });
}

/** The user's groups, with the members of those whose memberRevision has changed. */
export const groupsPull: Pull<OwnGroups> = {
  key: "groups",
  async fetchData({ api, database }) {
    const groups = await fetchOwnGroups(api);
    const details = await Promise.all(
      groups
        .filter((group) => shouldFetchMembers(database, group))
        .map((group) => fetchGroup(api, group.id)),
    );
    return { groups, details };
  },
  storeData(session, { groups, details }, guard) {
    const receivedIds = new Set(groups.map((group) => group.id));

    groups.forEach((group) => storeOwnGroup(session, group, guard));
    details.forEach((group) => storeGroupDetail(session, group, guard));
    getOwnGroups(session.database)
      .filter((group) => !receivedIds.has(group.id))
      .forEach((group) => clearMembers(session.database, group.id, guard));
  },
};

export function createGroupPull(
  groupId: string,
): Pull<ApiSchemas["GroupDetail"]> {
  return {
    key: getGroupKey(groupId),
    fetchData({ api, database }) {
      // A small group's members are always fetched, since a new name or photo leaves memberRevision unchanged.
      const group = findGroup(database, groupId);
      const isLarge = group && group.memberCount > MAX_PREFETCHED_MEMBER_COUNT;
      return fetchGroup(
        api,
        groupId,
        isLarge ? group.storedMemberRevision : null,
      );
    },
    storeData: storeGroupDetail,
    deleteUnavailableData({ database }, guard) {
      clearMembers(database, groupId, guard);
      if (guard.canDelete(getGroupKey(groupId))) {
        deleteGroupRow(database, groupId);
      }
    },
  };
}
