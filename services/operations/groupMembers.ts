import { joinDetails } from "@/lib/formatting";
import { CodedError } from "@/services/api/errors";
import type { MemberReference } from "@/services/api/groups";
import type { Database } from "@/services/database/database";
import {
  deleteMemberRow,
  deleteMemberRows,
  findMemberRow,
  getMemberKey,
  isLastAdmin,
  storeMembers,
} from "@/services/database/queries/groupMembers";
import {
  addToMemberCount,
  findGroup,
  getGroupKey,
  storeGroup,
  updateGroupRow,
} from "@/services/database/queries/groups";
import { findUser } from "@/services/database/queries/users";
import type { GroupRole, NewGroup } from "@/services/database/schema/groups";
import type { Session } from "@/services/session";
import {
  approveMemberHandler,
  joinGroupHandler,
  leaveGroupHandler,
  removeMemberHandler,
  setMemberRoleHandler,
} from "@/services/sync/features/groups/handlers";
import { enqueueWrite } from "@/services/sync/outbox";
import type { OutboxHandler } from "@/services/sync/types";

import { requireMembershipCapacity } from "./groups";

function subtractFromMemberCount(
  database: Database,
  member: MemberReference,
): void {
  if (findMemberRow(database, member)?.status === "active") {
    addToMemberCount(database, member.groupId, -1);
  }
}

function enqueueMemberWrite<Payload extends MemberReference>(
  session: Session,
  handler: OutboxHandler<Payload>,
  payload: Payload,
): void {
  const { database } = session;
  const { groupId, userId } = payload;
  // The next pull then fetches the members, even if this write is discarded.
  updateGroupRow(database, groupId, { storedMemberRevision: null });
  enqueueWrite(session, handler, {
    entityKey: getMemberKey(payload),
    parentKeys: [getGroupKey(groupId)],
    payload,
    summary: joinDetails(
      userId !== session.userId && findUser(database, userId)?.displayName,
      findGroup(database, groupId)?.name,
    ),
  });
}

/** Joins an open group, or asks to join an approval group. `group` may come from the server's search. */
export function joinGroup(session: Session, group: NewGroup): void {
  const { database, adapters, userId } = session;
  const member = { groupId: group.id, userId };

  requireMembershipCapacity(database);
  database.runTransaction(() => {
    storeGroup(database, group);
    storeMembers(database, [
      {
        ...member,
        role: "member",
        status: group.requiresApproval ? "requested" : "active",
      },
    ]);
    if (!group.requiresApproval) {
      addToMemberCount(database, group.id, 1);
    }
    enqueueMemberWrite(session, joinGroupHandler, {
      ...member,
      requestId: adapters.idGenerator.createId(),
    });
  });
}

/** Leaves a group, or cancels the request to join it. */
export function leaveGroup(session: Session, groupId: string): void {
  const { database, userId } = session;
  const member = { groupId, userId };

  if (isLastAdmin(database, groupId, userId)) {
    throw new CodedError(
      "last_group_admin",
      `The user is the last admin of groupId=${groupId}`,
    );
  }
  database.runTransaction(() => {
    subtractFromMemberCount(database, member);
    deleteMemberRows(database, groupId);
    enqueueMemberWrite(session, leaveGroupHandler, member);
  });
}

export function approveMember(session: Session, member: MemberReference): void {
  const { database } = session;
  database.runTransaction(() => {
    storeMembers(database, [{ ...member, role: "member", status: "active" }]);
    addToMemberCount(database, member.groupId, 1);
    enqueueMemberWrite(session, approveMemberHandler, member);
  });
}

export function setMemberRole(
  session: Session,
  member: MemberReference,
  role: GroupRole,
): void {
  const { database } = session;
  database.runTransaction(() => {
    storeMembers(database, [{ ...member, role, status: "active" }]);
    enqueueMemberWrite(session, setMemberRoleHandler, { ...member, role });
  });
}

/** Removes another member, or declines their request. */
export function removeMember(session: Session, member: MemberReference): void {
  const { database } = session;
  database.runTransaction(() => {
    subtractFromMemberCount(database, member);
    deleteMemberRow(database, member);
    enqueueMemberWrite(session, removeMemberHandler, member);
  });
}
