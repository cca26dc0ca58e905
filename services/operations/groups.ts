import {
  type GroupFormValues,
  MAX_GROUPS_PER_USER,
} from "@/lib/validation/groups";
import { CodedError } from "@/services/api/errors";
import type { Database } from "@/services/database/database";
import { markPullCompleted } from "@/services/database/queries/completedPulls";
import { storeMembers } from "@/services/database/queries/groupMembers";
import {
  deleteGroupRow,
  findGroup,
  getGroupKey,
  getOwnGroups,
  storeGroup,
  updateGroupRow,
} from "@/services/database/queries/groups";
import { getSyncStatus } from "@/services/database/queries/outboxItems";
import type { Group } from "@/services/database/schema/groups";
import type { Session } from "@/services/session";
import {
  createGroupHandler,
  deleteGroupHandler,
  updateGroupHandler,
} from "@/services/sync/features/groups/handlers";
import { createGroupHuntDaysPull } from "@/services/sync/features/hunts/pulls";
import { createFeedPull } from "@/services/sync/features/posts/feedPulls";
import { enqueueWrite } from "@/services/sync/outbox";

export function requireMembershipCapacity(database: Database): void {
  if (getOwnGroups(database).length >= MAX_GROUPS_PER_USER) {
    throw new CodedError(
      "too_many_groups",
      `The user has ${MAX_GROUPS_PER_USER} memberships`,
    );
  }
}

/** Returns the id of the new group, whose admin is the user. */
export function createGroup(session: Session, values: GroupFormValues): string {
  const { database, adapters, userId } = session;
  const group = {
    ...values,
    id: adapters.idGenerator.createId(),
    description: values.description || null,
  };

  requireMembershipCapacity(database);
  database.runTransaction(() => {
    storeGroup(database, { ...group, memberCount: 1 });
    storeMembers(database, [
      { groupId: group.id, userId, role: "admin", status: "active" },
    ]);
    // A new group has no post or hunt day to pull, so its tabs show their empty states offline too.
    markPullCompleted(database, createFeedPull({ groupId: group.id }).key);
    markPullCompleted(database, createGroupHuntDaysPull(group.id).key);
    enqueueWrite(session, createGroupHandler, {
      entityKey: getGroupKey(group.id),
      isCreation: true,
      payload: group,
      summary: group.name,
    });
  });
  return group.id;
}

export function updateGroup(
  session: Session,
  groupId: string,
  values: GroupFormValues,
): void {
  const { database } = session;
  const { name, requiresApproval } = values;
  const entityKey = getGroupKey(groupId);
  const changes = {
    id: groupId,
    name,
    description: values.description || null,
  };
  // Sending an unchanged but outdated `false` would reopen the group, and delete its territory shares with no warning.
  const canOmitApproval =
    findGroup(database, groupId)?.requiresApproval === requiresApproval &&
    getSyncStatus(database, entityKey).state !== "failed";

  database.runTransaction(() => {
    updateGroupRow(database, groupId, { ...changes, requiresApproval });
    enqueueWrite(session, updateGroupHandler, {
      entityKey,
      payload: canOmitApproval ? changes : { ...changes, requiresApproval },
      summary: name,
    });
  });
}

export function deleteGroup(session: Session, group: Group): void {
  session.database.runTransaction(() => {
    deleteGroupRow(session.database, group.id);
    enqueueWrite(session, deleteGroupHandler, {
      entityKey: getGroupKey(group.id),
      payload: { groupId: group.id },
      summary: group.name,
    });
  });
}
